"""Reads the date column as a whole, because one cell can omit the year or be ambiguous."""

import calendar
import re
import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from contextlib import suppress
from datetime import date, timedelta
from itertools import pairwise
from typing import NoReturn

from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.statements.errors import AmbiguousDateError

ERA_YEAR_OFFSETS = {"h": 1988, "平": 1988, "r": 2018, "令": 2018}
SPREADSHEET_EPOCH = date(1899, 12, 30)
LEAP_YEAR = 2000
MAX_DATE_LENGTH = 50
MONTH_NAMES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]

# A weekday, a time of day, and the marks that prevent a spreadsheet's type conversion.
NOISE_PATTERN = re.compile(
    r"\(.{1,3}\)|.曜日|(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?|[t\s]\d{1,2}[:時].*|[='\"]"
)
SEPARATOR = r"\s*[-/.年月\s]\s*"
ERA_PATTERN = re.compile(r"^(h|r|平成?|令和?)\.?\s*(\d{1,2}|元)")
COMPACT_PATTERN = re.compile(r"(\d{4}|\d{2})(\d{2})(\d{2})(?:\.0)?")
SERIAL_PATTERN = re.compile(r"(\d{5})(?:\.\d+)?")
NUMERIC_PATTERN = re.compile(rf"(?:(\d{{1,4}}){SEPARATOR})?(\d{{1,2}}){SEPARATOR}(\d{{1,4}})\s*日?")
MONTH_NAME_PATTERN = re.compile(rf"({'|'.join(MONTH_NAMES)})[a-z]*")

# The fields of a date as written. Two fields are a month and a day.
DateFields = tuple[str, ...]
# Indexes of the year, the month and the day.
FieldOrder = tuple[int, int, int]
YEAR_FIRST, MONTH_FIRST, DAY_FIRST = (0, 1, 2), (2, 0, 1), (2, 1, 0)


def convert_era(match: re.Match[str]) -> str:
    return str(ERA_YEAR_OFFSETS[match[1][0]] + int(match[2].replace("元", "1")))


def split_date(cell: str) -> DateFields | None:
    """Return None unless `cell` has the shape of a date."""
    text = unicodedata.normalize("NFKC", cell[:MAX_DATE_LENGTH]).lower()
    text = ERA_PATTERN.sub(convert_era, NOISE_PATTERN.sub("", text).strip())
    if match := NUMERIC_PATTERN.fullmatch(text) or COMPACT_PATTERN.fullmatch(text):
        return tuple(field for field in match.groups() if field)
    if match := SERIAL_PATTERN.fullmatch(text):
        return tuple((SPREADSHEET_EPOCH + timedelta(days=int(match[1]))).isoformat().split("-"))
    if (match := MONTH_NAME_PATTERN.search(text)) and (numbers := re.findall(r"\d+", text)):
        day, *years = sorted(numbers, key=lambda number: len(number) > 2)
        return (*years[:1], str(MONTH_NAMES.index(match[1]) + 1), day)
    return None


def build_date(year: int, month: int, day: int) -> date | None:
    with suppress(ValueError, OverflowError):
        if MIN_DATE <= (value := date(year, month, day)) <= MAX_DATE:
            return value
    return None


def apply_order(fields: DateFields, order: FieldOrder) -> date | None:
    year, month, day = (fields[index] for index in (YEAR_FIRST if len(fields[0]) == 4 else order))
    if len(year) == 2:
        return build_date(2000 + int(year), int(month), int(day))
    return build_date(int(year), int(month), int(day))


def raise_ambiguous_date(fields: DateFields, *, line_number: int) -> NoReturn:
    raise AmbiguousDateError(
        f"Line {line_number}: the date {'/'.join(fields)} has more than one reading; "
        "save the dates as yyyy/mm/dd",
        line=line_number,
    )


def choose_order(line_numbers: Mapping[DateFields, int], today: date) -> FieldOrder:
    """Return the order that reads the most dates. Year first, the Japanese order, wins a tie."""
    short_dates = sorted(
        (fields for fields in line_numbers if len(fields[0]) != 4), key=line_numbers.__getitem__
    )

    def count_dates(order: FieldOrder) -> int:
        dates = (apply_order(fields, order) for fields in short_dates)
        return sum(value is not None and value.year <= today.year + 1 for value in dates)

    order = max((YEAR_FIRST, MONTH_FIRST, DAY_FIRST), key=count_dates)
    if order == MONTH_FIRST and count_dates(MONTH_FIRST) == count_dates(DAY_FIRST):
        for fields in short_dates:
            if apply_order(fields, MONTH_FIRST) != apply_order(fields, DAY_FIRST):
                raise_ambiguous_date(fields, line_number=line_numbers[fields])
    # 07-03-25 is less likely to be in 2007 than to start with a month or a year of the Reiwa era.
    max_ambiguous_year = max(12, today.year - ERA_YEAR_OFFSETS["r"])
    year_first_dates = [fields for fields in short_dates if apply_order(fields, YEAR_FIRST)]
    years = [int(fields[0]) for fields in year_first_dates]
    if order == YEAR_FIRST and years and max(years) <= max_ambiguous_year:
        raise_ambiguous_date(year_first_dates[0], line_number=line_numbers[year_first_dates[0]])
    return order


def count_spanned_days(days: Iterable[date]) -> int:
    """Return the number of days from the first of `days` to the last, if they ascend."""
    return sum((later - earlier).days % 366 for earlier, later in pairwise(days))


def infer_years(days: Sequence[date], latest_date: date) -> list[date | None]:
    """Move each of `days` from `LEAP_YEAR` to the latest year that keeps the file's order."""
    is_ascending = count_spanned_days(days) < count_spanned_days(reversed(days))
    year, next_day = latest_date.year, latest_date.replace(year=LEAP_YEAR)
    dates = []
    for index, day in enumerate(reversed(days) if is_ascending else days):
        # A row that is a few days out of order does not start another year.
        if (day - next_day).days > (31 if index else 0):
            year -= 1
        while (day.month, day.day) == (2, 29) and not calendar.isleap(year):
            year -= 1
        dates.append(build_date(year, day.month, day.day))
        next_day = day
    return dates[::-1] if is_ascending else dates


def resolve_dates(
    fields_by_line: Mapping[int, DateFields], *, today: date, latest_year: int | None
) -> dict[int, date | None]:
    """Return the date of each line, or None for an impossible one.

    Dates without a year end as late as `today` and `latest_year` allow.
    """
    line_numbers: dict[DateFields, int] = {
        fields: line_number
        for line_number, fields in reversed(list(fields_by_line.items()))
        if len(fields) == 3
    }
    order = choose_order(line_numbers, today)
    dates_by_fields = {fields: apply_order(fields, order) for fields in line_numbers}
    dates = {number: dates_by_fields.get(fields) for number, fields in fields_by_line.items()}
    yearless_days = {
        number: day
        for number, fields in fields_by_line.items()
        if len(fields) == 2 and (day := build_date(LEAP_YEAR, int(fields[0]), int(fields[1])))
    }
    latest_date = min(today, date(latest_year or today.year, 12, 31))
    inferred_dates = infer_years(list(yearless_days.values()), latest_date)
    return dates | dict(zip(yearless_days, inferred_dates, strict=True))
