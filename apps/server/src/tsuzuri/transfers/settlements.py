"""Finds the card that a payment settles, if that card's purchases are in the ledger."""

import datetime
from collections.abc import Iterable, Iterator, Mapping

from dateutil.relativedelta import relativedelta

from tsuzuri.accounts.models import AccountType
from tsuzuri.payees.movement import Movement
from tsuzuri.transfers.accounts import LedgerAccount, may_name_account, names_account
from tsuzuri.transfers.activity import INSTALMENT_TERM, AccountActivity, sum_days
from tsuzuri.transfers.candidates import Candidate

# Day 31 stands for the last day of any month.
CLOSING_DAYS = (4, 5, 10, 15, 20, 25, 27, 31)
MAX_CLOSING_GAP = datetime.timedelta(days=45)
MAX_PURCHASE_AGE = datetime.timedelta(days=76)
# Late postings and unknown closing days keep a period's sum from equalling its bill.
MIN_COVERED_SHARE = 0.5

Period = tuple[datetime.date, datetime.date]


def get_period(month: datetime.date, *, closing_day: int) -> Period:
    """Return the closing dates in the month before `month` and in `month`."""
    return month + relativedelta(months=-1, day=closing_day), month + relativedelta(day=closing_day)


def estimate_period(payment_date: datetime.date) -> Period:
    """Apply the usual schedules: closing 10th, paid 2nd; 15th, paid 10th; month end, paid 27th."""
    # A payment on the 1st is the previous month's, delayed by a weekend.
    due_date = payment_date - datetime.timedelta(days=1)
    closing_day = 10 if due_date.day < 8 else 15 if due_date.day < 15 else 31
    return get_period(due_date - relativedelta(months=1), closing_day=closing_day)


def list_possible_periods(payment_date: datetime.date) -> Iterator[Period]:
    yield payment_date - MAX_PURCHASE_AGE, payment_date
    for month_offset in range(3):
        for closing_day in CLOSING_DAYS:
            month = payment_date - relativedelta(months=month_offset)
            previous_closing_date, closing_date = get_period(month, closing_day=closing_day)
            if payment_date - MAX_CLOSING_GAP <= closing_date <= payment_date:
                yield previous_closing_date, closing_date


def has_exact_bill(row: Candidate, charges: Mapping[datetime.date, int]) -> bool:
    return bool(charges) and any(
        sum_days(charges, after=after, through=through) == -row.amount_jpy
        for after, through in list_possible_periods(row.date)
    )


def estimate_bill(row: Candidate, card: LedgerAccount, activity: AccountActivity) -> int:
    after, through = estimate_period(row.date)
    return sum_days(activity.charges[card.id], after=after, through=through)


def is_bill_covered(row: Candidate, card: LedgerAccount, activity: AccountActivity) -> bool:
    missing_jpy = -row.amount_jpy * MIN_COVERED_SHARE - estimate_bill(row, card, activity)
    if missing_jpy <= 0:
        return True
    after, _ = estimate_period(row.date)
    instalments = activity.instalments[card.id]
    return sum_days(instalments, after=row.date - INSTALMENT_TERM, through=after) >= missing_jpy


def find_settled_card(
    row: Candidate, accounts: Iterable[LedgerAccount], activity: AccountActivity
) -> LedgerAccount | None:
    """Prefer a card whose bill equals the payment, then the named card with the closest bill."""
    cards = [
        card for card in accounts if card.type == AccountType.CARD and card.id != row.account_id
    ]
    named_cards = [card for card in cards if names_account(row.payee_key, card)]
    possible_cards = [
        card
        for card in cards
        if row.movement == Movement.CARD_SETTLEMENT and may_name_account(row.payee_key, card)
    ]
    for card in dict.fromkeys([*named_cards, *possible_cards]):
        if has_exact_bill(row, activity.charges[card.id]):
            return card
    return min(
        (card for card in named_cards if is_bill_covered(row, card, activity)),
        key=lambda card: abs(estimate_bill(row, card, activity) + row.amount_jpy),
        default=None,
    )
