import re
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import zip_longest

from tsuzuri.receipts.amount_roles import Role, classify_label, clean_label
from tsuzuri.receipts.text_row import TextRow

# An amount follows a yen sign, has a thousands separator, precedes 円 or ends its row.
# 半, 羊, 学, 未 and Y are how a yen sign is misread. Wide digits are read with spaces.
AMOUNT_PATTERN = re.compile(
    r"""
    (?P<minus>[-▲△]\ ?)?
    (?:
        (?:¥|(?<![^ (計])[半羊学未Y])\ ?(?P<inner_minus>-)?
        (?P<prefixed>[0-9](?:[0-9,. ]*[0-9])?)(?![0-9]*\ ?[点個%])
      | (?<![0-9@])(?<![0-9][,./:])  # Not a unit price or the end of a longer number.
        (?:
            (?P<grouped>[0-9]{1,3}(?:[,.]\ ?[0-9]{3})+)(?![0-9,%]|\ ?[A-Za-z点個枚ポ円])
          | (?P<bare>[0-9]{1,3}(?:\ ?[,.]\ ?[0-9]{3})+|[0-9](?:\ [0-9]){2,}|[0-9]+)
            (?:\ ?(?P<suffix>円)|(?=[ )*※外内軽.-]*$))
        )
    )
    """,
    re.VERBOSE,
)
NUMBER_PATTERN = re.compile(
    r"0|[1-9][0-9]{0,6}|[1-9][0-9]{0,2}([,.][0-9]{3})|[1-9]([,.][0-9]{3}){2}"
)
MISREAD_YEN_SIGN_PATTERN = re.compile("[147](?=[1-9])")


@dataclass(frozen=True)
class Amount:
    label: str
    # As printed, with thousands separators.
    number: str
    role: Role
    has_currency_sign: bool
    is_large: bool

    @property
    def value_jpy(self) -> int:
        return int(re.sub("[,.]", "", self.number))

    @property
    def is_price(self) -> bool:
        """Whether the number is formatted as money, unlike a count or an identifier."""
        return self.has_currency_sign or not self.number.isdigit()


def parse_row_amounts(row: TextRow) -> Iterator[Amount]:
    label_start = 0
    for match in AMOUNT_PATTERN.finditer(row.text):
        label = clean_label(row.text[label_start : match.start()])
        label_start = match.end()
        number = (match["prefixed"] or match["grouped"] or match["bare"]).replace(" ", "")
        is_negative = bool(match["minus"] or match["inner_minus"])
        is_identifier = is_negative and row.text[: match.start()][-1:].isdigit()
        if NUMBER_PATTERN.fullmatch(number) and not is_identifier:
            yield Amount(
                label,
                number,
                role=Role.DISCOUNT if is_negative else classify_label(label),
                has_currency_sign=bool(match["prefixed"] or match["suffix"]),
                is_large=row.is_large,
            )


def parse_amounts(rows: Sequence[TextRow]) -> Iterator[Amount]:
    """Yield the amounts in printed order. One without a label takes the label above it."""
    role_above = Role.UNKNOWN
    for row in rows:
        amounts = list(parse_row_amounts(row))
        for amount in amounts:
            is_unlabelled = not amount.label and amount.role is Role.UNKNOWN
            if is_unlabelled and amount.is_price:
                amount = replace(amount, role=role_above)
            yield amount
            role_above = Role.UNKNOWN
        if not amounts:
            role_above = classify_label(clean_label(row.text))


def restore_yen_signs(amounts: Sequence[Amount]) -> Iterator[Amount]:
    """Read 4980 as ¥980 if no other row shows 4980 and one shows the price 980."""
    value_counts = Counter(amount.value_jpy for amount in amounts)
    prices = {amount.value_jpy for amount in amounts if amount.is_price}
    for amount in amounts:
        is_suspect = not amount.has_currency_sign and value_counts[amount.value_jpy] == 1
        if is_suspect and MISREAD_YEN_SIGN_PATTERN.match(amount.number):
            corrected = replace(amount, number=amount.number[1:], has_currency_sign=True)
            if corrected.value_jpy in prices:
                amount = corrected
        yield amount


def infer_roles_from_order(amounts: Sequence[Amount]) -> Iterator[Amount]:
    has_total = is_paid = False
    for amount, next_amount in zip_longest(amounts, amounts[1:]):
        if amount.role is Role.UNKNOWN and next_amount and next_amount.role is Role.CHANGE:
            amount = replace(amount, role=Role.TENDERED)
        # A card slip below the receipt has a 合計 too, which can be a part of the total.
        elif amount.role is Role.TOTAL and is_paid:
            amount = replace(amount, role=Role.PAYMENT)
        has_total |= amount.role is Role.TOTAL
        is_paid |= has_total and amount.role in (Role.PAYMENT, Role.TENDERED)
        yield amount


def find_amounts(rows: Sequence[TextRow]) -> list[Amount]:
    amounts = list(restore_yen_signs(list(parse_amounts(rows))))
    return list(infer_roles_from_order(amounts))
