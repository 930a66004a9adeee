import pytest

from tests.helpers.ledger import add_row, create_account, edit_row, get_error, get_row
from tsuzuri.clock import get_today


@pytest.fixture
def card(user):
    return create_account(user, "楽天カード", "card")


def add_payment(user, account_id, payee, amount_jpy=-1000, **fields):
    return add_row(user, account_id, get_today(), amount_jpy, payee, **fields)


def get_category_id(user, transaction_id):
    return get_row(user, transaction_id)["categoryId"]


def list_rules(user):
    return [(rule["payee"], rule["categoryId"]) for rule in user.get("/rules").json()]


def test_edit_teaches_the_next_row_of_the_payee(user, card):
    edit_row(user, add_payment(user, card, "ﾛｰｿﾝ"), categoryId="social")

    assert get_category_id(user, add_payment(user, card, "ロ－ソン", -200)) == "social"


def test_rule_comes_before_the_merchant_code(user, card):
    edit_row(user, add_payment(user, card, "ﾛｰｿﾝ"), categoryId="social")

    row_id = add_payment(user, card, "ﾛｰｿﾝ", -200, merchant_code="5411")

    assert get_category_id(user, row_id) == "social"


def test_paypay_edit_teaches_that_merchant_only(user, card):
    edit_row(user, add_payment(user, card, "ペイペイ＊ダイソー"), categoryId="education")

    row_ids = [
        add_payment(user, card, "ペイペイ＊ダイソー", -200),
        add_payment(user, card, "ペイペイ＊ヤマダシヨウカイ", -300),
    ]

    assert [get_category_id(user, row_id) for row_id in row_ids] == ["education", "uncategorized"]


def test_rule_ignores_the_approval_number(user, card):
    edit_row(
        user, add_payment(user, card, "JCBデビット A0000001 まいばすけっと"), categoryId="social"
    )

    row_id = add_payment(user, card, "JCBデビット A0000002 まいばすけっと", -200)

    assert get_category_id(user, row_id) == "social"


def test_payees_that_differ_in_a_voicing_mark_have_separate_rules(user):
    user.add_entry(payee="ハハ", categoryId="social")
    user.add_entry(payee="パパ", categoryId="food")

    assert list_rules(user) == [("パパ", "food"), ("ハハ", "social")]


def test_manual_entry_teaches_its_payee(user, card):
    user.add_entry(payee="やまだ商会", categoryId="car")

    assert get_category_id(user, add_payment(user, card, "ﾔﾏﾀﾞ商会")) == "car"


def test_entry_without_a_payee_teaches_nothing(user):
    user.add_entry()

    assert list_rules(user) == []


def test_latest_edit_replaces_the_rule(user):
    edit_row(user, user.add_entry(payee="やまだ商会")["id"], categoryId="car")

    assert list_rules(user) == [("やまだ商会", "car")]


def test_choosing_uncategorized_deletes_the_rule(user):
    edit_row(user, user.add_entry(payee="やまだ商会")["id"], categoryId="uncategorized")

    assert list_rules(user) == []


def test_salary_rule_does_not_apply_to_purchases_from_the_employer(user, card):
    user.add_entry(payee="イオン", kind="income", categoryId="salary", amountJpy=90000)

    assert get_category_id(user, add_payment(user, card, "ｲｵﾝ")) == "food.groceries"


def test_purchase_rule_applies_to_a_card_refund(user, card):
    user.add_entry(payee="やまだ商会", categoryId="car")

    assert get_category_id(user, add_payment(user, card, "やまだ商会", 300)) == "car"


def test_rule_of_another_user_does_not_apply(user, other_user, card):
    other_user.add_entry(payee="やまだ商会", categoryId="car")

    assert get_category_id(user, add_payment(user, card, "やまだ商会")) == "uncategorized"


def test_edit_leaves_earlier_rows_unless_asked(user, card):
    earlier_id = add_payment(user, card, "やまだ商会", -200)

    edit_row(user, add_payment(user, card, "やまだ商会"), categoryId="car")

    assert get_category_id(user, earlier_id) == "uncategorized"


def test_apply_to_payee_sends_the_earlier_rows_to_other_phones(user, card):
    row_ids = [add_payment(user, card, "やまだ商会", amount) for amount in (-100, -200)]
    add_payment(user, card, "すずき商会")
    cursor = user.sync()["cursor"]

    edit_row(user, row_ids[0], categoryId="car", applyToPayee=True)

    assert [row["categoryId"] for row in user.sync(cursor)["transactions"]] == ["car", "car"]


def test_apply_to_payee_leaves_income_from_the_payee(user):
    salary = user.add_entry(payee="イオン", kind="income", categoryId="salary", amountJpy=90000)

    edit_row(user, user.add_entry(payee="イオン")["id"], categoryId="social", applyToPayee=True)

    assert get_category_id(user, salary["id"]) == "salary"


def test_apply_to_payee_leaves_other_rows_without_a_payee(user):
    other_entry = user.add_entry()

    edit_row(user, user.add_entry()["id"], categoryId="social", applyToPayee=True)

    assert get_category_id(user, other_entry["id"]) == "food"


@pytest.fixture
def rule_path(user):
    user.add_entry(payee="やまだ商会", categoryId="car")
    return f"/rules/{user.get('/rules').json()[0]['id']}"


def test_changed_rule_applies_to_the_next_row(user, card, rule_path):
    user.patch(rule_path, json={"categoryId": "health"})

    assert get_category_id(user, add_payment(user, card, "やまだ商会")) == "health"


def test_changed_rule_can_apply_to_existing_rows(user, rule_path):
    user.patch(rule_path, json={"categoryId": "health", "applyToPayee": True})

    assert [row["categoryId"] for row in user.list_transactions()] == ["health"]


def test_outflow_rule_refuses_an_income_category(user, rule_path):
    response = user.patch(rule_path, json={"categoryId": "salary"})

    assert get_error(response) == (422, "category_kind_mismatch")


def test_deleted_rule_no_longer_applies(user, card, rule_path):
    user.delete(rule_path)

    assert get_category_id(user, add_payment(user, card, "やまだ商会")) == "uncategorized"
