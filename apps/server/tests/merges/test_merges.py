from datetime import timedelta

import pytest

from tests.helpers.clock import TODAY
from tests.helpers.ledger import (
    add_row,
    build_row,
    create_account,
    edit_row,
    get_error,
    get_row,
    get_totals,
)


@pytest.fixture
def card(user):
    return create_account(user, "楽天カード", "card")


@pytest.fixture
def card_row(card):
    return build_row(card, TODAY + timedelta(days=2), -1234, "ﾌｱﾐﾘ-ﾏ-ﾄ/ID")


@pytest.fixture
def entry(user):
    return user.add_entry(
        amountJpy=-1234,
        payee="ファミリーマート",
        categoryId="social",
        memo="差し入れ",
        source="receipt",
    )


@pytest.fixture
def decision(user, entry, card_row):
    return {"transactionId": user.ingest([card_row])[0], "entryId": entry["id"]}


def list_candidate_ids(user):
    return [row["mergeCandidateId"] for row in user.list_transactions() if row["mergeCandidateId"]]


def test_card_row_after_a_receipt_is_suggested_for_merging(user, entry, decision):
    assert get_row(user, decision["transactionId"])["mergeCandidateId"] == entry["id"]


def test_entry_typed_after_the_card_row_is_suggested_too(user, card_row):
    user.ingest([card_row])

    entry = user.add_entry(amountJpy=-1234)

    assert list_candidate_ids(user) == [entry["id"]]


def test_nothing_is_merged_without_a_decision(user, decision):
    assert get_totals(user) == (2468, 0)


@pytest.mark.parametrize(
    ("day_offset", "amount_jpy", "payee"),
    [(0, -1235, "ﾌｱﾐﾘ-ﾏ-ﾄ"), (10, -1234, "ﾌｱﾐﾘ-ﾏ-ﾄ"), (0, -1234, "ﾕﾆｸﾛ"), (0, 1234, "ﾌｱﾐﾘ-ﾏ-ﾄ")],
)
def test_different_purchase_is_not_suggested(user, card, entry, day_offset, amount_jpy, payee):
    add_row(user, card, TODAY + timedelta(days=day_offset), amount_jpy, payee)

    assert list_candidate_ids(user) == []


def test_entry_on_another_card_is_not_suggested(user, card_row):
    user.add_entry(amountJpy=-1234, accountId=create_account(user, "JCBカード", "card"))

    user.ingest([card_row])

    assert list_candidate_ids(user) == []


def test_entry_is_suggested_for_only_one_of_two_rows(user, card, entry, decision):
    user.ingest([build_row(card, TODAY, -1234, "ﾌｱﾐﾘ-ﾏ-ﾄ")])

    assert list_candidate_ids(user) == [entry["id"]]


def test_accepted_merge_counts_the_purchase_once(user, decision):
    user.post("/merges/accept", json=decision)

    assert (get_totals(user), user.get_balance(user.wallet_id)) == ((1234, 0), 0)


def test_merged_row_takes_the_category_and_memo_of_the_entry(user, decision):
    row = user.post("/merges/accept", json=decision).json()

    assert (row["categoryId"], row["memo"]) == ("social", "差し入れ")


def test_merged_row_keeps_a_category_that_the_user_gave_it(user, decision):
    edit_row(user, decision["transactionId"], categoryId="health")

    assert user.post("/merges/accept", json=decision).json()["categoryId"] == "health"


def test_duplicate_does_not_return_with_a_repeated_sync(user, card_row, decision):
    user.post("/merges/accept", json=decision)

    user.ingest([card_row])

    assert get_totals(user) == (1234, 0)


def test_merged_row_is_not_suggested_for_a_second_entry(user, decision):
    user.post("/merges/accept", json=decision)

    user.add_entry(amountJpy=-1234)

    assert list_candidate_ids(user) == []


def test_dismissed_suggestion_does_not_return(user, card, decision):
    user.post("/merges/dismiss", json=decision)

    add_row(user, card, TODAY, -100, "ﾛｰｿﾝ")

    assert (list_candidate_ids(user), get_totals(user)) == ([], (2568, 0))


def test_dismissal_survives_a_change_of_the_entry_date(user, entry, decision):
    user.post("/merges/dismiss", json=decision).raise_for_status()

    edit_row(user, entry["id"], date=(TODAY - timedelta(days=1)).isoformat())

    assert list_candidate_ids(user) == []


def test_deleting_the_entry_withdraws_the_suggestion(user, entry, decision):
    user.delete(f"/transactions/{entry['id']}")

    assert list_candidate_ids(user) == []


def test_decision_on_a_withdrawn_suggestion_is_refused(user, entry, decision):
    edit_row(user, entry["id"], amountJpy=-999)

    assert get_error(user.post("/merges/accept", json=decision)) == (409, "merge_not_suggested")


def test_deleting_the_card_restores_the_merged_entry(user, card, decision):
    user.post("/merges/accept", json=decision)

    user.delete(f"/accounts/{card}")

    [row] = user.list_transactions()
    assert (row["source"], row["amountJpy"], row["memo"]) == ("receipt", -1234, "差し入れ")


def test_merging_a_typed_withdrawal_puts_the_cash_in_the_wallet_once(user):
    bank = create_account(user, "みずほ銀行", "deposit")
    entry = user.add_entry(
        accountId=bank, transferAccountId=user.wallet_id, kind="transfer", amountJpy=-10000
    )
    row_id = add_row(user, bank, TODAY, -10000, "ＡＴＭ　セブン銀行")

    user.post("/merges/accept", json={"transactionId": row_id, "entryId": entry["id"]})

    assert (user.get_balance(bank), user.get_balance(user.wallet_id)) == (-10000, 10000)


def test_wallet_shortfall_is_not_suggested_for_a_card_row_of_the_same_amount(user, card):
    user.add_entry(amountJpy=-1000, categoryId="other_expense.unaccounted")

    row_id = add_row(user, card, TODAY, -1000, "青空堂")

    assert get_row(user, row_id)["mergeCandidateId"] is None
