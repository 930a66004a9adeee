import pytest

from tests.helpers.ledger import get_totals
from tests.helpers.statements import build_bank_file, build_file, import_file

HEADER = "取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法"


@pytest.fixture
def user(premium_user):
    return premium_user


def import_paypay_file(user, *lines):
    import_file(user, build_file(HEADER, *lines, encoding="utf-8"))


def test_refund_from_an_unknown_shop_is_not_income(user):
    import_paypay_file(
        user,
        "2025/03/03 10:00:00,-,1200,返金,こもれび堂,PayPay残高",
        "2025/03/02 10:00:00,1200,-,支払い,こもれび堂,PayPay残高",
    )

    assert get_totals(user) == (0, 0)


def test_payout_to_a_bank_is_neither_spending_nor_income(user):
    import_file(user, build_bank_file("2025/3/3,振込,ペイペイ（カ,,2000,9000"))

    import_paypay_file(user, "2025/03/02 10:00:00,2000,-,口座送金,三菱UFJ銀行,PayPay残高")

    assert get_totals(user) == (0, 0)


def test_money_from_a_friend_named_like_a_chain_is_not_a_refund(user):
    import_paypay_file(user, "2025/03/02 10:00:00,-,2000,受け取った金額,まつや,PayPay残高")

    assert get_totals(user) == (0, 2000)
