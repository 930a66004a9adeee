import pytest

from tests.helpers.ledger import add_row, create_account, edit_row, get_row, get_totals
from tsuzuri.transactions.models import TransactionKind


@pytest.fixture
def pair(user, bank, savings):
    return (
        add_row(user, bank, "2025-06-06", -50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ"),
        add_row(user, savings, "2025-06-09", 50000, "振込＊ヤマダ　タロウ"),
    )


def test_move_between_own_accounts_is_neither_income_nor_spending(user, pair):
    assert get_totals(user) == (0, 0)


def test_rows_of_a_pair_refer_to_each_other(user, pair):
    assert [get_row(user, row_id)["transferPeerId"] for row_id in pair] == [pair[1], pair[0]]


def test_pair_moves_each_balance_once(user, bank, savings, pair):
    assert (user.get_balance(bank), user.get_balance(savings)) == (-50000, 50000)


def test_equal_and_opposite_amounts_with_different_names_are_not_paired(user, bank, savings):
    add_row(user, bank, "2025-06-06", -5000, "振込 ｽｽﾞｷ ｲﾁﾛｳ")

    add_row(user, savings, "2025-06-06", 5000, "振込＊タナカ　ハナコ")

    assert get_totals(user) == (5000, 5000)


def test_rows_weeks_apart_are_not_paired(user, bank, savings):
    add_row(user, bank, "2025-06-06", -50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ")

    add_row(user, savings, "2025-06-27", 50000, "振込＊ヤマダ　タロウ")

    assert get_totals(user) == (50000, 50000)


def test_one_inflow_pairs_with_only_one_of_two_outflows(user, bank, pair):
    add_row(user, bank, "2025-06-06", -50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ")

    assert get_totals(user) == (50000, 0)


def test_sweep_moves_money_to_the_securities_account(user, savings):
    securities = create_account(user, "SBI証券", "securities")
    add_row(user, securities, "2025-06-06", 10000, "振替入金")

    add_row(user, savings, "2025-06-06", -10000, "振替　ＳＢＩ証券")

    assert (get_totals(user), user.get_balance(securities)) == ((0, 0), 10000)


def test_sweep_to_an_account_outside_the_ledger_is_not_spending(user, savings):
    add_row(user, savings, "2025-06-06", -200000, "ＳＢＩハイブリッド預金")

    assert get_totals(user) == (0, 0)


def test_payee_that_the_user_counted_as_spending_is_no_longer_a_sweep(user, bank):
    row_id = add_row(user, bank, "2025-05-06", -10000, "ﾉﾑﾗｼﾖｳｹﾝ")
    edit_row(user, row_id, kind="expense", categoryId="other_expense")

    add_row(user, bank, "2025-06-06", -10000, "ﾉﾑﾗｼﾖｳｹﾝ")

    assert get_totals(user) == (20000, 0)


def test_sweep_is_not_paired_with_an_unrelated_deposit(user, bank, savings):
    add_row(user, savings, "2025-06-06", -10000, "振替　ＳＢＩ証券")

    add_row(user, bank, "2025-06-06", 10000, "振込 ｽｽﾞｷ ｲﾁﾛｳ")

    assert get_totals(user) == (0, 10000)


def test_unmarking_one_row_separates_both(user, pair):
    edit_row(user, pair[0], kind="expense")

    assert get_totals(user) == (50000, 50000)


def test_separated_pair_stays_separate_after_another_import(user, bank, pair):
    edit_row(user, pair[0], kind="expense")

    add_row(user, bank, "2025-06-07", -100, "ﾛｰｿﾝ")

    assert get_totals(user) == (50100, 50000)


def test_marking_a_separated_row_again_restores_the_pair(user, savings, pair):
    edit_row(user, pair[0], kind="expense")

    edit_row(user, pair[0], kind="transfer", transferAccountId=savings)

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 50000)


def test_marking_a_row_pairs_it_with_the_row_in_the_chosen_account(user, bank, savings):
    outflow_id = add_row(user, bank, "2025-06-06", -5000, "振込 ﾔﾏﾀﾞ ﾊﾅｺ")
    add_row(user, savings, "2025-06-06", 5000, "振込＊ヤマダ　タロウ")

    edit_row(user, outflow_id, kind="transfer", transferAccountId=savings)

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 5000)


def test_typed_transfer_pairs_with_the_row_that_arrives_later(user, bank, savings):
    user.add_entry(
        accountId=bank,
        transferAccountId=savings,
        kind="transfer",
        date="2025-06-06",
        amountJpy=-5000,
    )

    add_row(user, savings, "2025-06-06", 5000, "振込＊ヤマダ　タロウ")

    assert (get_totals(user), user.get_balance(savings)) == ((0, 0), 5000)


def test_deleting_a_typed_transfer_releases_its_peer(user, bank, savings):
    entry = user.add_entry(
        accountId=bank,
        transferAccountId=savings,
        kind="transfer",
        date="2025-06-06",
        amountJpy=-5000,
    )
    add_row(user, savings, "2025-06-06", 5000, "振込＊ヤマダ　タロウ")

    user.delete(f"/transactions/{entry['id']}").raise_for_status()

    assert get_totals(user) == (0, 5000)


def test_deleting_one_account_releases_the_other_row(user, savings, pair):
    user.delete(f"/accounts/{savings}").raise_for_status()

    assert get_totals(user) == (50000, 0)


def test_rows_that_a_file_declares_transfers_are_paired(user, bank, savings):
    add_row(user, bank, "2025-06-06", -5000, "貯金へ", kind=TransactionKind.TRANSFER)

    row_id = add_row(user, savings, "2025-06-06", 5000, "入金", kind=TransactionKind.TRANSFER)

    assert get_row(user, row_id)["transferAccountId"] == bank


def test_rows_of_two_users_are_never_paired(user, other_user, bank):
    add_row(user, bank, "2025-06-06", -50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ")
    other_user.set_premium()
    other_bank = create_account(other_user, "みずほ銀行", "deposit")

    add_row(other_user, other_bank, "2025-06-06", 50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ")

    assert get_totals(other_user) == (0, 50000)
