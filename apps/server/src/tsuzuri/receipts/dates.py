import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import suppress
from datetime import date, timedelta
from itertools import pairwise

from tsuzuri.api.schema import MIN_DATE
from tsuzuri.receipts.text_row import TextRow

REIWA_OFFSET = 2018
HEISEI_OFFSET = 1988
ERA_OFFSETS = {"令和": REIWA_OFFSET, "R": REIWA_OFFSET, "平成": HEISEI_OFFSET, "H": HEISEI_OFFSET}
WEEKDAYS = "月火水木金土日"
MONTH_NAMES = ("jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec")

MONTH = r"(?P<month>1[0-2]|0?[1-9])"
DAY = r"(?P<day>3[01]|[12][0-9]|0?[1-9])"
FULL_YEAR = r"(?P<year>20[0-9]{2})"
YEAR = r"(?:(?P<era>令和|平成|(?<![A-Za-z])[RH])[ .]?)?(?P<year>20[0-9]{2}|(?<![0-9])[0-9]{1,2}|元)"
MONTH_NAME = rf"(?P<month>(?i:{'|'.join(MONTH_NAMES)}))[A-Za-z]*"
COMPACT_DATE = rf"{FULL_YEAR}(?P<month>0[1-9]|1[0-2])(?P<day>[0-3][0-9])"
# Recognition can drop the space between the day and the time.
END = r"(?:(?![0-9])|(?=(?:[01]?[0-9]|2[0-3]):))"
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"{YEAR} ?年 ?{MONTH} ?月 ?{DAY}",
        # Railway tickets pad a single digit with a hyphen: 2025.-4.-1.
        rf"{YEAR} ?(?P<separator>[/.-])[ -]?{MONTH} ?(?P=separator)[ -]?{DAY}{END}",
        rf"{FULL_YEAR} ?[^0-9] ?{MONTH} ?[^0-9] ?{DAY} ?(?=日|\(| [0-9]{{1,2}}:)",
        rf"(?<![0-9]){COMPACT_DATE} (?=[0-9]{{1,2}}:)",
        rf"(?<![0-9]){MONTH}/{DAY}/{FULL_YEAR}",
        rf"{MONTH_NAME}[ .]*{DAY}[ ,]+{FULL_YEAR}",
        rf"(?<![0-9]){DAY}[ -]?{MONTH_NAME}[ ,-]*{FULL_YEAR}",
        # A timestamp inside a transaction number.
        rf"{COMPACT_DATE}(?:[01][0-9]|2[0-3])(?:[0-5][0-9]){{2}}",
    )
]
WEEKDAY_PATTERN = re.compile(rf"日? ?\(? ?([{WEEKDAYS}])(?:曜|\))")
TIME_PATTERN = re.compile(r"[0-9] ?[:時] ?[0-5][0-9]")
# Expiry dates, campaign periods and the dates of other events.
UNRELATED_DATE_PATTERN = re.compile(
    "期限|期間|会期|失効|満了|まで|迄|次回|前回|生年|予定|入会|可能日"
)
# The start of a stay or the day of a service, which counts only if no other date is printed.
SERVICE_DATE_PATTERN = re.compile(
    "入庫|入車|チェックイン|到着|貸渡|有効|より|から|[~〜]|仕上|渡し|配[送達]|届け|上映|公演|搭乗"
)
SERVICE_DATE_WEIGHT = 0.1
LABEL_ROW_PATTERN = re.compile(r"[^0-9]{0,8}(日|期限|期間)\W*")


def list_possible_years(match: re.Match[str]) -> list[int]:
    year = 1 if match["year"] == "元" else int(match["year"])
    era = match.groupdict().get("era")
    if year >= 2000:
        return [year]
    if era:
        return [ERA_OFFSETS[era] + year]
    separator = match.groupdict().get("separator")
    # Street addresses and version numbers have this shape too.
    is_ambiguous = separator == "-" or (separator and len(match["year"]) == 1)
    if is_ambiguous and not TIME_PATTERN.search(match.string):
        return []
    return [2000 + year, REIWA_OFFSET + year, HEISEI_OFFSET + year]


def list_possible_dates(match: re.Match[str], *, today: date) -> list[date]:
    month_text = match["month"].lower()
    month = int(month_text) if month_text.isdigit() else MONTH_NAMES.index(month_text) + 1
    dates = []
    for year in list_possible_years(match):
        with suppress(ValueError):
            dates.append(date(year, month, int(match["day"])))
    # One day of tolerance for a register whose clock or business day runs ahead.
    return [value for value in dates if MIN_DATE <= value <= today + timedelta(days=1)]


def score_dates(text: str, *, today: date) -> Iterator[tuple[date, int]]:
    """Yield the dates in `text`. The date of a purchase comes with a time or a weekday."""
    matches = next(filter(None, (list(pattern.finditer(text)) for pattern in DATE_PATTERNS)), [])
    for match in matches:
        weekday_match = WEEKDAY_PATTERN.match(text, match.end())
        weekday = WEEKDAYS.index(weekday_match[1]) if weekday_match else None
        if dates := list_possible_dates(match, today=today):
            best_date = max(dates, key=lambda value: (value.weekday() == weekday, value))
            has_time = TIME_PATTERN.search(text, match.end()) is not None
            yield best_date, 1 + (best_date.weekday() == weekday) + 2 * has_time


def list_row_dates(text: str, *, today: date) -> list[tuple[date, int]]:
    # Spaces inside a date are noise, but only a space ends the day in 2025/4/1 18:21.
    compact_text = text.replace(" ", "")
    variants = (compact_text, text) if "年" in text else (text, compact_text)
    return next(filter(None, (list(score_dates(variant, today=today)) for variant in variants)), [])


def get_date_weight(text: str, *, previous_text: str) -> float:
    """Weigh the dates in `text` by their label, which can be the whole of the row above."""
    is_previous_label = LABEL_ROW_PATTERN.fullmatch(previous_text) is not None
    label = f"{previous_text} {text}" if is_previous_label else text
    if UNRELATED_DATE_PATTERN.search(label):
        return 0
    return SERVICE_DATE_WEIGHT if SERVICE_DATE_PATTERN.search(label) else 1


def find_date(rows: Sequence[TextRow], *, today: date) -> date | None:
    """Return the date of the purchase. Among equal scores the first one printed wins."""
    scores: defaultdict[date, float] = defaultdict(float)
    for previous_text, text in pairwise(["", *(row.text for row in rows)]):
        if weight := get_date_weight(text, previous_text=previous_text):
            for value, score in list_row_dates(text, today=today):
                scores[value] += weight * score
    return max(scores, key=scores.__getitem__, default=None)
