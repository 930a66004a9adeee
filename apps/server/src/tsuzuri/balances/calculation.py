from collections.abc import Mapping
from datetime import date, timedelta
from typing import NamedTuple


class DayBalance(NamedTuple):
    date: date
    balance_jpy: int
    is_reported: bool


def backfill_opening_balance(movements: Mapping[date, int], reports: Mapping[date, int]) -> int:
    """Return the balance before all `movements`, counted back from the earliest of `reports`."""
    report_date = min(reports)
    return reports[report_date] - sum(
        amount for day, amount in movements.items() if day <= report_date
    )


def create_opening_row(
    movements: Mapping[date, int], reports: Mapping[date, int]
) -> DayBalance | None:
    """Return the row that precedes the first movement, unless a report is earlier."""
    if not movements or min(movements) > min(reports):
        return None
    opening_date = min(movements) - timedelta(days=1)
    return DayBalance(opening_date, backfill_opening_balance(movements, reports), False)


def calculate_daily_balances(
    previous_row: DayBalance | None, movements: Mapping[date, int], reports: Mapping[date, int]
) -> list[DayBalance]:
    """Return the rows to store after `previous_row`. A report overrides the running balance.

    Without `previous_row`, the earliest day must be one of `reports`.
    """
    rows = []
    newest_report_date = max(reports, default=None)
    for day in sorted(movements.keys() | reports.keys()):
        previous_balance = previous_row.balance_jpy if previous_row else 0
        balance = reports.get(day, previous_balance + movements.get(day, 0))
        row = DayBalance(day, balance, day in reports)
        if day == newest_report_date or adds_information(row, previous_row):
            rows.append(row)
            previous_row = row
    return rows


def adds_information(row: DayBalance, previous_row: DayBalance | None) -> bool:
    if previous_row is None or row.balance_jpy != previous_row.balance_jpy:
        return True
    # A report that confirms a derived balance is kept, because it bounds later corrections.
    return row.is_reported and not previous_row.is_reported
