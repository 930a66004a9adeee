"""Collects the evidence that supports each value as the total of a receipt."""

from collections.abc import Sequence
from enum import Enum, auto
from itertools import accumulate, combinations

from tsuzuri.receipts.amount_roles import Role
from tsuzuri.receipts.amounts import Amount, calculate_net_payments, select_values

TAX_RATES_PERCENT = (8, 10)
# Bounds the number of combinations. A receipt has at most two tax rates and a few discounts.
MAX_TERM_COUNT = 6


class Evidence(Enum):
    TOTAL_LABEL = auto()
    POSSIBLE_TOTAL_LABEL = auto()
    TENDERED_MINUS_CHANGE = auto()
    ADJUSTED_SUBTOTAL = auto()
    PAYMENT = auto()
    PAYMENT_SUM = auto()
    SUBTOTAL = auto()
    ITEM_SUM = auto()
    TAX_BASES = auto()
    INCLUDED_TAX = auto()
    REPETITION = auto()
    LARGE_TEXT = auto()
    ONLY_PRICE = auto()


def get_subset_sums(values: Sequence[int]) -> set[int]:
    """Return every sum of `values`, 0 included: a row may itself be the sum of other rows."""
    terms = values[-MAX_TERM_COUNT:]
    return {sum(subset) for size in range(len(terms) + 1) for subset in combinations(terms, size)}


def calculate_payment_sums(amounts: Sequence[Amount]) -> set[int]:
    """Return the sums of split payments, and the cash of a payment without change."""
    payments = sorted(set(select_values(amounts, Role.PAYMENT)))
    cash_values = calculate_net_payments(amounts) or set(select_values(amounts, Role.TENDERED))
    sums = {payment + cash for payment in get_subset_sums(payments) for cash in cash_values | {0}}
    # A single payment and a net cash payment are evidence of their own.
    return sums - set(payments) - calculate_net_payments(amounts)


def calculate_adjusted_subtotals(amounts: Sequence[Amount]) -> set[int]:
    """Return each subtotal with some of the discounts and taxes that are printed below it."""
    results = set()
    for index, subtotal in enumerate(amounts):
        if subtotal.role not in (Role.SUBTOTAL, Role.TOTAL):
            continue
        taxes = get_subset_sums(select_values(amounts[index:], Role.TAX))
        discounts = get_subset_sums(select_values(amounts[index:], Role.DISCOUNT))
        adjustments = {tax - discount for tax in taxes for discount in discounts} - {0}
        results |= {subtotal.value_jpy + adjustment for adjustment in adjustments}
    return results


def calculate_tax_base_totals(amounts: Sequence[Amount]) -> set[int]:
    bases = get_subset_sums(select_values(amounts, Role.TAX_BASE)) - {0}
    taxes = get_subset_sums(select_values(amounts, Role.TAX))
    return {base + tax for base in bases for tax in taxes}


def find_tax_inclusive_values(amounts: Sequence[Amount]) -> set[int]:
    """Return the printed values that contain one of the printed taxes at a standard rate."""
    taxes = set(select_values(amounts, Role.INCLUDED_TAX, Role.TAX)) - {0}
    return {
        amount.value_jpy
        for amount in amounts
        for rate in TAX_RATES_PERCENT
        if any(abs(amount.value_jpy * rate / (100 + rate) - tax) < 1 for tax in taxes)
    }


def find_item_sums(amounts: Sequence[Amount]) -> set[int]:
    """Return the printed values that are the sum of two or more items directly above them."""
    sums = set()
    terms: list[int] = []
    for amount in amounts:
        if amount.value_jpy in list(accumulate(reversed(terms)))[1:]:
            sums.add(amount.value_jpy)
        if amount.role is Role.DISCOUNT:
            terms.append(-amount.value_jpy)
        elif amount.role in (Role.UNKNOWN, Role.POSSIBLE_TOTAL) and amount.value_jpy > 0:
            terms.append(amount.value_jpy)
    return sums


def collect_evidence(amounts: Sequence[Amount]) -> dict[Evidence, set[int]]:
    """Return the values that each kind of evidence supports."""
    unlabelled = [amount for amount in amounts if amount.role is Role.UNKNOWN]
    neutral_values = select_values(amounts, Role.UNKNOWN, Role.TOTAL, Role.POSSIBLE_TOTAL)
    prices = {amount.value_jpy for amount in unlabelled if amount.is_price}
    return {
        Evidence.TOTAL_LABEL: set(select_values(amounts, Role.TOTAL)),
        Evidence.POSSIBLE_TOTAL_LABEL: set(select_values(amounts, Role.POSSIBLE_TOTAL)),
        Evidence.TENDERED_MINUS_CHANGE: calculate_net_payments(amounts),
        Evidence.ADJUSTED_SUBTOTAL: calculate_adjusted_subtotals(amounts),
        Evidence.PAYMENT: set(select_values(amounts, Role.PAYMENT)),
        Evidence.PAYMENT_SUM: calculate_payment_sums(amounts),
        Evidence.SUBTOTAL: set(select_values(amounts, Role.SUBTOTAL)),
        Evidence.ITEM_SUM: find_item_sums(amounts),
        Evidence.TAX_BASES: calculate_tax_base_totals(amounts),
        Evidence.INCLUDED_TAX: find_tax_inclusive_values(amounts),
        Evidence.REPETITION: {value for value in neutral_values if neutral_values.count(value) > 1},
        Evidence.LARGE_TEXT: {
            amount.value_jpy for amount in amounts if amount.is_large and amount.is_price
        },
        Evidence.ONLY_PRICE: prices if len(prices) == 1 else set(),
    }
