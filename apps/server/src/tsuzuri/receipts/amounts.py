import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from tsuzuri.receipts.amount_roles import Role, classify_label, clean_label
from tsuzuri.receipts.text_row import TextRow

# An amount follows a yen sign, has a thousands separator, precedes 円 or ends its row.
# 半, 羊, 学, 未, V and Y are how a yen sign is misread. Wide digits are read with spaces.
AMOUNT_PATTERN = re.compile(
    r"""
    (?P<minus>[-▲△]\ ?)?
    (?:
        (?:¥|(?<![^ (計])[半羊学未VY])\ ?(?P<inner_minus>-)?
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
# The words after an amount in an advertisement: 3,000円以上で500円引.
OFFER_PATTERN = re.compile("円? ?(以上|引|分|毎|ごと|につき|(?i:off))")
CARD_SLIP_PATTERN = re.compile("(売上|利用|支払)票")


@dataclass(frozen=True)
class Amount:
    label: str
    # As printed, with thousands separators.
    number: str
    role: Role
    has_currency_sign: bool
    is_large: bool
    # Whether the amount is below the heading of a card slip that follows the receipt.
    is_on_card_slip: bool = False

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
        is_offer = OFFER_PATTERN.match(row.text, match.end()) is not None
        if NUMBER_PATTERN.fullmatch(number) and not is_identifier and not is_offer:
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
    has_price = is_on_card_slip = False
    for row in rows:
        is_on_card_slip |= has_price and CARD_SLIP_PATTERN.search(row.text) is not None
        amounts = list(parse_row_amounts(row))
        has_price |= any(amount.is_price for amount in amounts)
        for amount in amounts:
            is_unlabelled = not amount.label and amount.role is Role.UNKNOWN
            if is_unlabelled and amount.is_price:
                amount = replace(amount, role=role_above)
            yield replace(amount, is_on_card_slip=is_on_card_slip)
            role_above = Role.UNKNOWN
        if not amounts:
            role_above = classify_label(clean_label(row.text))


def select_values(amounts: Sequence[Amount], *roles: Role) -> list[int]:
    return [amount.value_jpy for amount in amounts if amount.role in roles]


def calculate_net_payments(amounts: Sequence[Amount]) -> set[int]:
    return {
        tendered - change
        for tendered in select_values(amounts, Role.TENDERED)
        for change in select_values(amounts, Role.CHANGE)
    }
