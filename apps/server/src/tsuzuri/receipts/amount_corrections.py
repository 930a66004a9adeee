"""Corrects the value or the role of an amount from the other amounts of its receipt."""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import zip_longest

from tsuzuri.receipts.amount_roles import Role
from tsuzuri.receipts.amounts import Amount, calculate_net_payments, parse_amounts
from tsuzuri.receipts.text_row import TextRow

MISREAD_YEN_SIGN_PATTERN = re.compile("[147](?=[1-9])")


def restore_yen_signs(amounts: Sequence[Amount]) -> Iterator[Amount]:
    """Read 4980 as ¥980 if no other row shows 4980 and 980 is a price or the cash paid."""
    value_counts = Counter(amount.value_jpy for amount in amounts)
    prices = {amount.value_jpy for amount in amounts if amount.is_price}
    net_payments = calculate_net_payments(amounts)
    for amount in amounts:
        is_supported = value_counts[amount.value_jpy] > 1 or amount.value_jpy in net_payments
        is_suspect = not amount.has_currency_sign and not is_supported
        if is_suspect and MISREAD_YEN_SIGN_PATTERN.match(amount.number):
            corrected = replace(amount, number=amount.number[1:], has_currency_sign=True)
            if corrected.value_jpy in prices | net_payments:
                amount = corrected
        yield amount


def infer_roles_from_order(amounts: Sequence[Amount]) -> Iterator[Amount]:
    has_total = is_paid = False
    for amount, next_amount in zip_longest(amounts, amounts[1:]):
        if amount.role is Role.UNKNOWN and next_amount and next_amount.role is Role.CHANGE:
            amount = replace(amount, role=Role.TENDERED)
        # A card slip below the receipt has a 合計 too, which can be a part of the total.
        elif amount.role is Role.TOTAL and (is_paid or amount.is_on_card_slip):
            amount = replace(amount, role=Role.PAYMENT)
        has_total |= amount.role is Role.TOTAL
        is_paid |= has_total and amount.role in (Role.PAYMENT, Role.TENDERED)
        yield amount


def find_amounts(rows: Sequence[TextRow]) -> list[Amount]:
    amounts = list(restore_yen_signs(list(parse_amounts(rows))))
    return list(infer_roles_from_order(amounts))
