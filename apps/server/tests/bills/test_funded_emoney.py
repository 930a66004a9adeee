import itertools

import pytest

from tests.helpers.ledger import add_row, get_spending_by_category, get_totals
from tests.helpers.statements import build_bank_file, build_file, import_file, undo_import

PAYPAY_HEADER = "取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法"
PAYPAY_CARD_HEADER = "利用日/キャンセル日,利用店名・商品名,利用者,支払区分,利用金額,手数料"
SUICA_HEADER = "月日,種別,利用場所,種別,利用場所,残高,入金・利用額"

PAYPAY_FILE = build_file(
    PAYPAY_HEADER,
    "2026/04/20 12:00:00,1200,-,支払い,定食の山田屋,クレジット VISA 1234",
    "2026/04/10 12:00:00,800,-,支払い,ダイソー,クレジット VISA 1234",
)
CARD_FILE = build_file(
    PAYPAY_CARD_HEADER,
    "2026/4/20,ﾃｲｼﾖｸﾉﾔﾏﾀﾞﾔ,本人,1回,1200,0",
    "2026/4/15,ﾕﾆｸﾛ,本人,1回,5000,0",
    "2026/4/10,ﾍﾟｲﾍﾟｲ ﾀﾞｲｿｰ,本人,1回,800,0",
)
BANK_FILE = build_bank_file("2026/5/27,口座振替,ペイペイカ－ド,7000,,93000,,,")
FILES = {"paypay": PAYPAY_FILE, "card": CARD_FILE, "bank": BANK_FILE}


def list_nonzero_balances(user):
    balances = (account["balanceJpy"] for account in user.get_snapshot()["accounts"])
    return [balance_jpy for balance_jpy in balances if balance_jpy]


def import_paypay_rows(user, *lines):
    import_file(user, build_file(PAYPAY_HEADER, *lines))


@pytest.mark.parametrize(
    "file_names", [*itertools.permutations(["paypay", "bank"]), *itertools.permutations(FILES)]
)
def test_card_funded_payments_count_once_in_any_order(user, file_names):
    for file_name in file_names:
        import_file(user, FILES[file_name])

    assert (get_totals(user), list_nonzero_balances(user)) == ((7000, 0), [93000])


def test_only_the_rest_of_the_bill_is_a_card_payment(user):
    import_file(user, PAYPAY_FILE)

    import_file(user, BANK_FILE)

    assert get_spending_by_category(user)["card_payment"] == 5000


@pytest.mark.parametrize("file_name", ["paypay", "card"])
def test_undoing_one_statement_keeps_the_totals(user, file_name):
    results = {name: import_file(user, content) for name, content in FILES.items()}

    undo_import(user, results[file_name])

    assert (get_totals(user), list_nonzero_balances(user)) == ((7000, 0), [93000])


def test_partly_imported_card_counts_each_payment_once(user):
    import_file(user, PAYPAY_FILE)
    import_file(user, BANK_FILE)

    import_file(user, build_file(PAYPAY_CARD_HEADER, "2026/4/10,ﾍﾟｲﾍﾟｲ ﾀﾞｲｿｰ,本人,1回,800,0"))

    assert (get_totals(user), list_nonzero_balances(user)) == ((7000, 0), [93000])


def test_card_funded_payment_leaves_the_paypay_balance(user):
    import_file(user, PAYPAY_FILE)

    assert list_nonzero_balances(user) == []


@pytest.mark.parametrize(
    ("method", "issuer", "expected_spending_jpy"),
    [
        ("PayPay残高", "ペイペイカ－ド", 7800),
        ("PayPayカード VISA 1234", "ラクテンカ－ド", 7800),
        ("VISA 1234", "ラクテンカ－ド", 7000),
    ],
)
def test_payment_is_part_only_of_the_bill_of_its_card(
    user, bank, method, issuer, expected_spending_jpy
):
    import_paypay_rows(user, f"2026/04/10 12:00:00,800,-,支払い,ダイソー,{method}")

    add_row(user, bank, "2026-05-27", -7000, issuer)

    assert get_totals(user) == (expected_spending_jpy, 0)


def test_payment_of_a_later_period_is_not_part_of_the_bill(user):
    import_paypay_rows(user, "2026/05/10 12:00:00,800,-,支払い,ダイソー,クレジット VISA 1234")

    import_file(user, BANK_FILE)

    assert get_totals(user) == (7800, 0)


def test_refund_to_the_card_reduces_the_funded_part_of_the_bill(user):
    import_paypay_rows(
        user,
        "2026/04/12 12:00:00,-,300,返金,ダイソー,クレジット VISA 1234",
        "2026/04/10 12:00:00,800,-,支払い,ダイソー,クレジット VISA 1234",
    )

    import_file(user, BANK_FILE)

    assert get_totals(user) == (7000, 0)


def test_card_funded_top_up_inside_a_settlement_is_not_spending(user, bank):
    lines = ("04/11,入,板橋,出,恵比寿,2780,-220", "04/10,ｶｰﾄﾞ,モバイル,,,3000,+3000")
    import_file(user, build_file(SUICA_HEADER, *lines))

    add_row(user, bank, "2026-05-27", -7000, "ラクテンカ－ド")

    assert get_spending_by_category(user) == {"transport.train": 220, "card_payment": 4000}
