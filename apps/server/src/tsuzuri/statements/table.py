"""Decodes the bytes of a file into lines of cells."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

import charset_normalizer

from tsuzuri.statements.errors import MalformedCsvError, NotCsvError, StatementTooLargeError

MAX_FILE_MEGABYTES = 20
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_CELL_COUNT = 200
# Terminal color codes, control characters, and no-break and zero-width spaces.
INVISIBLE_PATTERN = re.compile(
    r"\x1b\[[0-9;]*m|[\x00-\x1f\x7f-\xa0\u200b\u200e\u200f\u2028\u2029\ufeff]"
)


@dataclass(slots=True)
class Line:
    number: int
    cells: list[str]


def decode_file(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTES:
        raise StatementTooLargeError(
            f"The file exceeds {MAX_FILE_MEGABYTES} MB", maxMegabytes=MAX_FILE_MEGABYTES
        )
    # The default threshold rejects statements that are mostly full-width symbols and digits.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "cp932", "utf_16"], threshold=1.0
    ).best()
    if match is None:
        raise NotCsvError("The file is not UTF-8, UTF-16 or CP932 text; save it as CSV")
    # macOS stores voiced kana decomposed.
    return unicodedata.normalize("NFC", str(match))


def clean_cells(cells: list[str]) -> list[str]:
    if INVISIBLE_PATTERN.search("".join(cells)):
        cells = [INVISIBLE_PATTERN.sub(" ", cell) for cell in cells]
    return list(map(str.strip, cells))


def read_lines(text: str, *, delimiter: str, is_strict: bool) -> Iterator[Line]:
    """Yield the lines that have any content. `is_strict` refuses unbalanced quotes."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    line_number = 1
    try:
        for raw_cells in reader:
            if any(raw_cells) and any(cells := clean_cells(raw_cells[:MAX_CELL_COUNT])):
                yield Line(line_number, cells)
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise MalformedCsvError(
            f"Line {line_number} is not valid CSV: {error}", line=line_number
        ) from error
