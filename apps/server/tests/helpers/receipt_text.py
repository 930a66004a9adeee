from datetime import date

from tsuzuri.receipts.parser import parse_receipt
from tsuzuri.receipts.text_row import TextRow

TODAY = date(2026, 3, 10)


def parse_lines(*lines):
    """Parse a receipt whose rows are given as strings or, for a logo, as `TextRow`s."""
    rows = [TextRow(line) if isinstance(line, str) else line for line in lines]
    return parse_receipt(rows, today=TODAY)
