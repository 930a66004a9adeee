from collections.abc import Sequence
from contextlib import suppress
from itertools import pairwise

from tsuzuri.statements.amounts import parse_amount
from tsuzuri.statements.statement import ClosingBalance, StatementRow

# A row and the balance that is printed beside it.
RowWithBalance = tuple[StatementRow, int | None]


def parse_balance(cell: str) -> int | None:
    """Return None for an unreadable balance too: the row itself is still complete."""
    with suppress(ValueError):
        return parse_amount(cell)
    return None


def count_reconciled_rows(rows: Sequence[RowWithBalance]) -> int:
    """Count the rows whose balance follows from the row before."""
    return sum(
        previous_balance is not None and previous_balance + row.amount_jpy == balance
        for (_, previous_balance), (row, balance) in pairwise(rows)
    )


def sort_oldest_first(
    rows: Sequence[RowWithBalance], *, is_newest_first: bool
) -> list[RowWithBalance]:
    """Order the rows within each day by their balances, else as the file runs."""
    if rows[0][0].date != rows[-1][0].date:
        is_newest_first = rows[0][0].date > rows[-1][0].date
    orders = [rows[::-1], rows] if is_newest_first else [rows, rows[::-1]]
    sorted_orders = [sorted(order, key=lambda pair: pair[0].date) for order in orders]
    return max(sorted_orders, key=count_reconciled_rows)


def find_closing_balance(
    rows: Sequence[RowWithBalance], *, is_newest_first: bool
) -> ClosingBalance | None:
    """Return the last printed balance plus the rows after it."""
    if all(balance is None for _, balance in rows):
        return None
    sorted_rows = sort_oldest_first(rows, is_newest_first=is_newest_first)
    balance_jpy = 0
    for row, balance in sorted_rows:
        balance_jpy = balance_jpy + row.amount_jpy if balance is None else balance
    return ClosingBalance(sorted_rows[-1][0].date, balance_jpy)
