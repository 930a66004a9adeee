"""Uses the running balance that a file prints beside its rows."""

from collections.abc import Container, Sequence
from itertools import pairwise

from tsuzuri.statements.rows import ParsedLine
from tsuzuri.statements.statement import ClosingBalance, StatementRow


def count_reconciled_rows(lines: Sequence[ParsedLine]) -> tuple[int, int]:
    """Count the rows whose amount is the change in balance: in either sign, and in their own."""
    pairs = [
        (row.balance_jpy - previous.balance_jpy, row.amount_jpy)
        for previous, row in pairwise(line.row for line in lines)
        if previous.balance_jpy is not None and row.balance_jpy is not None
    ]
    return (
        sum(abs(change_jpy) == abs(amount_jpy) for change_jpy, amount_jpy in pairs),
        sum(change_jpy == amount_jpy for change_jpy, amount_jpy in pairs),
    )


def sort_oldest_first(lines: list[ParsedLine], *, is_newest_first: bool) -> list[ParsedLine]:
    """Order each day's rows by their balances, else by `lines`. Without balances, do not sort."""
    if all(line.row.balance_jpy is None for line in lines):
        return lines
    first_date, last_date = lines[0].row.date, lines[-1].row.date
    if first_date != last_date:
        is_newest_first = first_date > last_date
    orders = [lines[::-1], lines] if is_newest_first else [lines, lines[::-1]]
    sorted_orders = [sorted(order, key=lambda line: line.row.date) for order in orders]
    return max(sorted_orders, key=count_reconciled_rows)


def derive_amounts(
    sorted_lines: Sequence[ParsedLine], uncertain_lines: Container[ParsedLine]
) -> dict[ParsedLine, int]:
    """Return the signed amount of each uncertain line that two printed balances determine."""
    amounts = {}
    expected_balance_jpy = None
    pending_lines = []
    for line in sorted_lines:
        if line in uncertain_lines:
            pending_lines.append(line)
        elif expected_balance_jpy is not None:
            expected_balance_jpy += line.row.amount_jpy
        if line.row.balance_jpy is None:
            continue
        if expected_balance_jpy is not None and len(pending_lines) == 1:
            change_jpy = line.row.balance_jpy - expected_balance_jpy
            if abs(change_jpy) == abs(pending_lines[0].row.amount_jpy):
                amounts[pending_lines[0]] = change_jpy
        expected_balance_jpy, pending_lines = line.row.balance_jpy, []
    return amounts


def find_missing_amounts(sorted_lines: Sequence[ParsedLine]) -> list[ParsedLine]:
    """Return the lines whose amount is 0 although the balance changes."""
    return [
        line
        for previous, line in pairwise(sorted_lines)
        if line.row.amount_jpy == 0
        and None not in (previous.row.balance_jpy, line.row.balance_jpy)
        and previous.row.balance_jpy != line.row.balance_jpy
    ]


def find_closing_balance(sorted_rows: Sequence[StatementRow]) -> ClosingBalance | None:
    """Return the last printed balance plus the rows after it."""
    later_sum_jpy = 0
    for row in reversed(sorted_rows):
        if row.balance_jpy is not None:
            return ClosingBalance(sorted_rows[-1].date, row.balance_jpy + later_sum_jpy)
        later_sum_jpy += row.amount_jpy
    return None
