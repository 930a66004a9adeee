import pytest

from tests.helpers.ledger import add_row, create_account, edit_row, get_row, get_totals

PAYEE = "振込 ﾔﾏﾀﾞ ﾊﾅｺ"


@pytest.fixture
def bank(user):
    return create_account(user, "みずほ銀行", "deposit")


@pytest.fixture
def savings(user):
    return create_account(user, "家族の貯金", "deposit")


@pytest.fixture
def marked_id(user, bank, savings):
    row_id = add_row(user, bank, "2026-04-25", -30000, PAYEE)
    edit_row(user, row_id, kind="transfer")
    edit_row(user, row_id, transferAccountId=savings)
    return row_id


def add_next_row(user, bank):
    return get_row(user, add_row(user, bank, "2026-05-25", -20000, PAYEE))


def list_rules(user):
    return user.get("/rules").raise_for_status().json()


def test_next_row_of_a_marked_payee_moves_to_the_same_account(user, bank, savings, marked_id):
    add_next_row(user, bank)

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 50000)


def test_marking_without_an_account_teaches_a_rule(user, bank):
    edit_row(user, add_row(user, bank, "2026-04-25", -30000, PAYEE), kind="transfer")

    assert add_next_row(user, bank)["kind"] == "transfer"


@pytest.mark.parametrize("order", [1, -1])
def test_next_row_is_paired_with_the_other_statement(user, bank, savings, marked_id, order):
    rows = [(bank, "2026-05-25", -20000, PAYEE), (savings, "2026-05-25", 20000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ")]

    for row in rows[::order]:
        add_row(user, *row)

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 50000)


def test_rule_is_listed_with_its_account(user, savings, marked_id):
    [rule] = list_rules(user)

    assert (rule["isTransfer"], rule["transferAccountId"]) == (True, savings)


def test_rule_does_not_apply_in_the_other_direction(user, bank, marked_id):
    add_row(user, bank, "2026-05-25", 5000, PAYEE)

    assert get_totals(user) == (0, 5000)


def test_rule_does_not_apply_in_its_own_destination(user, savings, marked_id):
    assert add_next_row(user, savings)["kind"] == "expense"


def test_category_from_a_file_outranks_the_rule(user, bank, marked_id):
    add_row(user, bank, "2026-05-25", -20000, PAYEE, category_id="social")

    assert get_totals(user) == (20000, 0)


def test_unmarking_deletes_the_rule(user, marked_id):
    edit_row(user, marked_id, kind="expense")

    assert list_rules(user) == []


def test_giving_the_rule_a_category_counts_the_next_row(user, bank, marked_id):
    path = f"/rules/{list_rules(user)[0]['id']}"
    user.patch(path, json={"categoryId": "social"}).raise_for_status()

    row = add_next_row(user, bank)

    assert (row["kind"], row["categoryId"]) == ("expense", "social")


def test_rule_applies_without_its_deleted_account(user, bank, savings, marked_id):
    user.delete(f"/accounts/{savings}").raise_for_status()

    row = add_next_row(user, bank)

    assert (row["kind"], row["transferAccountId"]) == ("transfer", None)


def test_marking_a_purchase_at_a_known_shop_teaches_nothing(user):
    card = create_account(user, "楽天カード", "card")

    edit_row(user, add_row(user, card, "2026-04-25", -3000, "ﾛｰｿﾝ"), kind="transfer")

    assert list_rules(user) == []


def test_apply_to_payee_marks_the_earlier_rows(user, bank, savings):
    add_row(user, bank, "2025-08-25", -20000, PAYEE)
    row_id = add_row(user, bank, "2026-05-25", -30000, PAYEE)

    edit_row(user, row_id, kind="transfer", transferAccountId=savings, applyToPayee=True)

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 50000)
