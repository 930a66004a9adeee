from calendar import monthrange
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

import jpholiday
from dateutil.relativedelta import relativedelta

# A period that starts on this day or later lies mostly in the next month and takes its name.
FIRST_START_DAY_OF_NEXT_MONTH = 16
BANK_HOLIDAYS = {(12, 31), (1, 1), (1, 2), (1, 3)}
SATURDAY = 5


class BusinessDayShift(StrEnum):
    NONE = "none"
    PREVIOUS = "previous"
    NEXT = "next"


@dataclass(frozen=True)
class Period:
    """One ledger month, named `month` (yyyy-mm). Both dates are inclusive."""

    month: str
    start_date: date
    end_date: date


def add_months(month: str, month_count: int) -> str:
    return f"{date.fromisoformat(f'{month}-01') + relativedelta(months=month_count):%Y-%m}"


def is_business_day(day: date) -> bool:
    is_bank_holiday = (day.month, day.day) in BANK_HOLIDAYS
    return day.weekday() < SATURDAY and not is_bank_holiday and not jpholiday.is_holiday(day)


def get_start_date(month: str, start_day: int, shift: BusinessDayShift) -> date:
    start_month = add_months(month, -1) if start_day >= FIRST_START_DAY_OF_NEXT_MONTH else month
    first_day = date.fromisoformat(f"{start_month}-01")
    day = first_day.replace(day=min(start_day, monthrange(first_day.year, first_day.month)[1]))
    while shift != BusinessDayShift.NONE and not is_business_day(day):
        day += timedelta(days=1 if shift == BusinessDayShift.NEXT else -1)
    return day


def get_period(month: str, *, start_day: int, shift: BusinessDayShift) -> Period:
    next_start_date = get_start_date(add_months(month, 1), start_day, shift)
    return Period(
        month, get_start_date(month, start_day, shift), next_start_date - timedelta(days=1)
    )


def get_period_containing(day: date, *, start_day: int, shift: BusinessDayShift) -> Period:
    period = get_period(f"{day:%Y-%m}", start_day=start_day, shift=shift)
    while not period.start_date <= day <= period.end_date:
        month = add_months(period.month, -1 if day < period.start_date else 1)
        period = get_period(month, start_day=start_day, shift=shift)
    return period
