"""Decides the signs that a header does not determine, from the file's balances and wording."""

from collections.abc import Mapping, Sequence

from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES, UNCATEGORIZED
from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.payees.normalization import compile_folded_pattern, fold_characters
from tsuzuri.statements.balance import derive_amounts
from tsuzuri.statements.format import Sign
from tsuzuri.statements.rows import ParsedLine

INFLOW_PATTERN = compile_folded_pattern("入金|預入|受取|返金|返品|取消")
REMITTANCE_PATTERN = compile_folded_pattern("振込|振替|送金|フリコミ")
# A file of mostly refunds is plausible for up to this many different payees.
MAX_REFUNDING_PAYEE_COUNT = 2

Lines = Sequence[ParsedLine]
DerivedAmounts = Mapping[ParsedLine, int]


def negate_amounts(lines: Lines) -> None:
    for line in lines:
        line.row.amount_jpy = -line.row.amount_jpy


def has_inflow_wording(line: ParsedLine) -> bool:
    category = BUILT_IN_CATEGORIES[match_payee(line.row.payee, is_inflow=True).category_id]
    return category.is_income or INFLOW_PATTERN.search(fold_characters(line.row.payee)) is not None


def has_outflow_wording(line: ParsedLine) -> bool:
    return match_payee(line.row.payee, is_inflow=False).category_id != UNCATEGORIZED


def is_inverted(lines: Lines, derived_amounts: DerivedAmounts, *, default: bool) -> bool:
    """Return whether the balances contradict `lines`, or `default` unless they are unanimous."""
    votes = {
        derived_amounts[line] != line.row.amount_jpy for line in lines if line in derived_amounts
    }
    return votes.pop() if len(votes) == 1 else default


def has_mostly_inflows(lines: Lines) -> bool:
    return 2 * sum(line.row.amount_jpy > 0 for line in lines) > len(lines)


def has_inverted_purchases(lines: Lines) -> bool:
    """Return True if too many of the purchases in `lines` are inflows for them to be refunds."""
    purchases = [
        line for line in lines if line.sign == Sign.CHARGE or find_merchant(line.row.payee)
    ]
    refunding_payees = {line.row.payee for line in purchases if line.row.amount_jpy > 0}
    return has_mostly_inflows(purchases) and len(refunding_payees) > MAX_REFUNDING_PAYEE_COUNT


def is_spending_list(lines: Lines) -> bool:
    """Return True if unsigned `lines` name a merchant, or several payees of no remittance."""
    payees = {line.row.payee for line in lines}
    other_payees = [each for each in payees if not REMITTANCE_PATTERN.search(fold_characters(each))]
    return len(other_payees) > 1 or any(map(find_merchant, payees))


def resolve_unsigned_lines(lines: Lines, *, has_unsigned_outflow: bool) -> Lines:
    """Negate the outflows among the positive `lines`, and return the undecidable lines."""
    lines = [line for line in lines if not has_inflow_wording(line)]
    if has_unsigned_outflow:
        negate_amounts([line for line in lines if has_outflow_wording(line)])
        return [line for line in lines if line.row.amount_jpy > 0]
    if is_spending_list(lines):
        negate_amounts(lines)
    return []


def filter_lines(lines: Lines, *signs: Sign) -> list[ParsedLine]:
    return [line for line in lines if line.sign in signs and line.row.amount_jpy]


def resolve_signs(sorted_lines: Lines) -> Lines:
    """Correct the signs of `sorted_lines` in place, and return the undecidable lines."""
    withdrawals = filter_lines(sorted_lines, Sign.WITHDRAWAL)
    if all(line.row.amount_jpy < 0 for line in withdrawals):
        # No withdrawal was written negative, so none is uncertain.
        withdrawals = []
    assumed_lines = filter_lines(sorted_lines, Sign.CHARGE, Sign.UNSTATED)
    unknown_lines = filter_lines(sorted_lines, Sign.UNKNOWN)
    derived_amounts = derive_amounts(sorted_lines, {*withdrawals, *assumed_lines, *unknown_lines})

    is_signed = any(line.sign == Sign.CHARGE or line.row.amount_jpy < 0 for line in assumed_lines)
    if is_inverted(withdrawals, derived_amounts, default=has_mostly_inflows(withdrawals)):
        negate_amounts(withdrawals)
        is_signed = True
    if is_signed and is_inverted(
        assumed_lines, derived_amounts, default=has_inverted_purchases(assumed_lines)
    ):
        negate_amounts(assumed_lines)
    for line, amount_jpy in derived_amounts.items():
        line.row.amount_jpy = amount_jpy

    undecidable_lines = [line for line in unknown_lines if line not in derived_amounts]
    if not is_signed:
        undecidable_lines += resolve_unsigned_lines(
            [line for line in assumed_lines if line not in derived_amounts],
            has_unsigned_outflow=any(line.row.amount_jpy < 0 for line in sorted_lines),
        )
    return undecidable_lines
