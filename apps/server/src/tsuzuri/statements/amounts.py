import re
import unicodedata
from collections.abc import Mapping
from contextlib import suppress

from tsuzuri.statements.format import AmountColumns, Sign

MAX_AMOUNT_JPY = 999_999_999_999
# Nearly every cell has this form, which needs no normalization.
PLAIN_NUMBER_PATTERN = re.compile(r"-?(?:[0-9]{1,12}|[0-9]{1,3}(?:,[0-9]{3}){1,3})")
# CP932 encodes the yen sign as a backslash, and passbooks pad with asterisks.
# `="1"` and `'1` prevent a spreadsheet's type conversion.
DECORATION_PATTERN = re.compile(r"""[¥\\円\s="*]|^'|JPY""", re.IGNORECASE)
MINUS_SIGNS = str.maketrans("−‐–—―ー▲△", "--------")
# `1.000` is refused: it is a thousand in some locales and one in others.
NUMBER_PATTERN = re.compile(r"([0-9]{1,15}|[0-9]{1,3}(?:[,'’][0-9]{3}){1,4})(?:[.,]00?)?")
NEGATIVE_PATTERN = re.compile(r"-(.+)|(.+)-|\((.+)\)")


def parse_amount(cell: str) -> int | None:
    """Return None for an empty cell. Raise ValueError unless it holds whole yen."""
    if not cell:
        return None
    if PLAIN_NUMBER_PATTERN.fullmatch(cell):
        return int(cell.replace(",", ""))
    text = unicodedata.normalize("NFKC", cell).translate(MINUS_SIGNS)
    text = DECORATION_PATTERN.sub("", text)
    if not text.strip("-"):
        return None
    negative = NEGATIVE_PATTERN.fullmatch(text)
    unsigned_text = "".join(negative.groups("")) if negative else text.removeprefix("+")
    number = NUMBER_PATTERN.fullmatch(unsigned_text)
    if number is None or (magnitude := int(re.sub("[,'’]", "", number[1]))) > MAX_AMOUNT_JPY:
        raise ValueError(f"The amount is not whole yen up to {MAX_AMOUNT_JPY}")
    return -magnitude if negative else magnitude


def parse_balance(cell: str) -> int | None:
    """Return None for an unreadable balance too, because the row itself is still complete."""
    with suppress(ValueError):
        return parse_amount(cell)
    return None


def apply_sign(value: int, sign: Sign) -> int:
    match sign:
        case Sign.AS_WRITTEN | Sign.UNSTATED | Sign.UNKNOWN:
            return value
        case Sign.INVERTED | Sign.WITHDRAWAL | Sign.CHARGE:
            return -value
        case Sign.OUTFLOW:
            return -abs(value)
        case Sign.INFLOW:
            return abs(value)


def read_signed_amount(cells: Mapping[str, str], columns: AmountColumns) -> tuple[int, Sign] | None:
    """Return the signed sum of `columns` and the `Sign` applied, or None if all are empty."""
    result = None
    for column, sign in columns.items():
        value = parse_amount(cells.get(column, ""))
        if value is None or (result and not value):
            continue
        previous_jpy, previous_sign = result or (0, sign)
        # An unquoted `8,400` shifts its last digits into the next column.
        if previous_jpy and Sign.WITHDRAWAL in (previous_sign, sign):
            raise ValueError("The line has both a withdrawal and a deposit")
        result = previous_jpy + apply_sign(value, sign), sign
    return result
