import pytest

from tests.helpers.ledger import add_row, create_account, get_totals
from tests.helpers.statements import build_bank_file, import_file, undo_import
from tsuzuri.bills.jobs import apply_bills_due_today

RAKUTEN_CARD = "ラクテンカ－ト゛サ－ヒ゛ス"


@pytest.fixture
def purchases(user, card):
    """Due on April 27, May 27 and June 27. Today is June 15."""
    add_row(user, card, "2026-03-12", -30000, "ﾕﾆｸﾛ")
    add_row(user, card, "2026-04-12", -4000, "ｽｼﾛｰ")
    add_row(user, card, "2026-05-12", -500, "ﾛｰｿﾝ")


def import_bank_balance(user, day):
    return import_file(user, build_bank_file(f"{day},給料,,,1000,200000,,,"))


def test_card_without_its_bank_owes_only_the_bills_that_are_not_due(user, card, purchases):
    assert user.get_balance(card) == -500


def test_assumed_payment_adds_no_row(user, purchases):
    assert len(user.list_transactions()) == 3


def test_bill_is_due_by_the_schedule_of_its_issuer(user):
    card = create_account(user, "JCBカード", "card")

    add_row(user, card, "2026-05-15", -4000, "ｽｼﾛｰ")
    add_row(user, card, "2026-05-16", -500, "ﾛｰｿﾝ")

    assert user.get_balance(card) == -500


def test_asset_history_shows_each_assumed_payment(user, purchases):
    snapshots = user.get("/asset-history").raise_for_status().json()["snapshots"]

    totals = {snapshot["date"]: snapshot["totalJpy"] for snapshot in snapshots}
    assert (totals["2026-04-12"], totals["2026-04-27"]) == (-34000, -4000)


def test_worker_applies_a_bill_on_its_due_date(user, card, purchases, time_machine):
    cursor = user.sync()["cursor"]
    time_machine.move_to("2026-06-27T03:00:00+00:00")

    apply_bills_due_today(user.context)

    accounts = user.sync(cursor)["snapshot"]["accounts"]
    assert [account["balanceJpy"] for account in accounts if account["id"] == card] == [0]


def test_settlement_replaces_the_assumed_payment(user, bank, card, purchases):
    add_row(user, bank, "2026-04-27", -30000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((34500, 0), -500)


def test_bill_from_before_the_first_bank_row_is_paid(user, card, purchases):
    import_file(user, build_bank_file(f"2026/5/27,口座振替,{RAKUTEN_CARD},4000,,200000,,,"))

    assert user.get_balance(card) == -500


def test_bill_stays_a_debt_while_the_bank_balance_predates_it(user, card, purchases):
    import_bank_balance(user, "2026/5/20")

    assert user.get_balance(card) == -4500


def test_newer_bank_balance_pays_the_bill(user, card, purchases):
    import_bank_balance(user, "2026/5/20")

    import_bank_balance(user, "2026/6/10")

    assert user.get_balance(card) == -500


def test_undoing_the_bank_import_pays_the_bill_again(user, card, purchases):
    undo_import(user, import_bank_balance(user, "2026/5/20"))

    assert user.get_balance(card) == -500


def test_outdated_bank_balance_keeps_only_the_newest_bills_as_debt(user, card, purchases):
    import_bank_balance(user, "2025/9/1")

    add_row(user, card, "2025-10-12", -600000, "ﾕﾆｸﾛ")

    assert user.get_balance(card) == -34500


@pytest.mark.parametrize("payment_date", ["2026-04-15", "2026-05-27"])
def test_typed_payment_replaces_the_assumed_payment(user, bank, card, payment_date):
    add_row(user, card, "2026-04-12", -4000, "ｽｼﾛｰ")

    user.add_entry(
        accountId=bank, transferAccountId=card, kind="transfer", date=payment_date, amountJpy=-4000
    )

    assert user.get_balance(card) == 0


def test_payment_on_the_card_without_purchases_is_no_asset(user, card):
    add_row(user, card, "2026-05-27", 5000, "前回分口座振替金額")

    assert user.get_balance(card) == 0


def test_refund_that_the_issuer_pays_out_leaves_no_balance(user, bank, card):
    add_row(user, card, "2026-04-12", 3000, "ﾕﾆｸﾛ")

    add_row(user, bank, "2026-05-27", 3000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((-3000, 0), 0)


def test_settlement_pays_off_a_typed_opening_debt(user, bank):
    body = {"name": "楽天カード", "type": "card", "balanceJpy": -50000}
    card = user.post("/accounts", json=body).raise_for_status().json()["id"]

    add_row(user, bank, "2026-06-29", -42000, RAKUTEN_CARD)

    assert (get_totals(user), user.get_balance(card)) == ((42000, 0), -8000)
