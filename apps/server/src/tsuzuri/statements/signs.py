"""Reads a list of purchases, such as a household's own spreadsheet, that writes no signs."""

from collections.abc import Sequence

from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES
from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.statements.statement import StatementRow


def is_income(row: StatementRow) -> bool:
    return BUILT_IN_CATEGORIES[match_payee(row.payee, is_inflow=True).category_id].is_income


def negate_unsigned_purchases(rows: Sequence[StatementRow]) -> None:
    """Make every row but income an outflow, if no row is negative and one names a merchant."""
    if any(row.amount_jpy < 0 for row in rows):
        return
    purchases = [row for row in rows if not is_income(row)]
    if any(find_merchant(row.payee) for row in purchases):
        for row in purchases:
            row.amount_jpy = -row.amount_jpy
