"""Billing periods. Statements name none, so they follow from the usual Japanese schedules."""

import datetime
from collections.abc import Collection
from functools import lru_cache
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

# Stands for the last day of any month.
MONTH_END = 31
CLOSING_DAYS = (4, 5, 10, 15, 20, 25, 27, MONTH_END)
# A bill is due in the month after its closing date.
DUE_DAYS_BY_CLOSING_DAY = {10: 4, 15: 10, MONTH_END: 27}
# Names from counterparties.csv. Other issuers are assumed to close at the month's end.
CLOSING_DAYS_BY_ISSUER = {
    "イオンカード": 10,
    "セゾンカード": 10,
    "UCカード": 10,
    "ビューカード": 10,
    "三井住友カード": 15,
    "JCBカード": 15,
    "三菱UFJニコス": 15,
    "dカード": 15,
    "au PAY カード": 15,
}
MAX_CLOSING_GAP = datetime.timedelta(days=45)
MAX_PURCHASE_AGE = datetime.timedelta(days=76)


class Period(NamedTuple):
    """The days after `previous_closing_date`, up to and including `closing_date`."""

    previous_closing_date: datetime.date
    closing_date: datetime.date

    def list_dates(self) -> list[datetime.date]:
        ordinals = range(self.closing_date.toordinal(), self.previous_closing_date.toordinal(), -1)
        return [datetime.date.fromordinal(ordinal) for ordinal in ordinals]


def get_issuer_closing_day(issuer_names: Collection[str]) -> int:
    closing_days = (CLOSING_DAYS_BY_ISSUER.get(name, MONTH_END) for name in issuer_names)
    return max(closing_days, default=MONTH_END)


def get_next_closing_date(date: datetime.date, *, closing_day: int) -> datetime.date:
    """Return the first closing date after `date`."""
    closing_date = date + relativedelta(day=closing_day)
    return closing_date if closing_date > date else date + relativedelta(months=1, day=closing_day)


def get_due_date(closing_date: datetime.date, *, closing_day: int) -> datetime.date:
    return closing_date + relativedelta(months=1, day=DUE_DAYS_BY_CLOSING_DAY[closing_day])


def get_period(month: datetime.date, *, closing_day: int) -> Period:
    """Return the period that closes in the month of `month`."""
    return Period(
        month + relativedelta(months=-1, day=closing_day), month + relativedelta(day=closing_day)
    )


def estimate_closing_day(payment_date: datetime.date) -> int:
    """Return the key of DUE_DAYS_BY_CLOSING_DAY whose due day is nearest to `payment_date`."""
    if 2 <= payment_date.day <= 8:
        return 10
    return 15 if 9 <= payment_date.day <= 15 else MONTH_END


@lru_cache(maxsize=4096)
def estimate_period(payment_date: datetime.date) -> Period:
    # A payment on the 1st is the previous month's, delayed by a weekend.
    due_date = payment_date - datetime.timedelta(days=1)
    closing_day = estimate_closing_day(payment_date)
    return get_period(due_date - relativedelta(months=1), closing_day=closing_day)


@lru_cache(maxsize=4096)
def list_possible_periods(payment_date: datetime.date) -> tuple[Period, ...]:
    """Return the periods that a payment on `payment_date` can settle, the likeliest first."""
    monthly_periods = (
        get_period(payment_date - relativedelta(months=month_offset), closing_day=closing_day)
        for month_offset in (1, 2, 0)
        for closing_day in CLOSING_DAYS
    )
    return (
        estimate_period(payment_date),
        *(
            period
            for period in monthly_periods
            if payment_date - MAX_CLOSING_GAP <= period.closing_date <= payment_date
        ),
        # A card's first statement can hold more than one month.
        Period(payment_date - MAX_PURCHASE_AGE, payment_date),
    )
