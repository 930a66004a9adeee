"""Finds the card that a payment settles, if that card's purchases are in the ledger."""

import datetime
from collections import Counter
from collections.abc import Iterable, Iterator, Mapping
from functools import cache, partial

from dateutil.relativedelta import relativedelta

from tsuzuri.accounts.models import AccountType
from tsuzuri.payees.movement import SETTLEMENT_MOVEMENTS, Movement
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


def list_instalment_changes(
    card: LedgerAccount, activity: AccountActivity
) -> list[tuple[datetime.date, int]]:
    """Return, by date, the instalment purchases of `card` and the repayments of them.

    A repayment is what a settlement paid beyond the other purchases of its period.
    """
    changes = Counter(activity.instalments[card.id])
    if not changes:
        return []
    paid_by_period: Counter[Period] = Counter()
    for payee_key, amounts in activity.settlements.items():
        if names_account(payee_key, card):
            for date, amount_jpy in amounts.items():
                paid_by_period[estimate_period(date)] += amount_jpy
    for (after, through), paid_jpy in paid_by_period.items():
        charged_jpy = sum_days(activity.single_payments[card.id], after=after, through=through)
        changes[through] -= max(paid_jpy - charged_jpy, 0)
    return sorted(changes.items())


def get_instalment_debt(changes: Iterable[tuple[datetime.date, int]], row: Candidate) -> int:
    """Return what remains to be paid of the purchases before the period that `row` settles."""
    previous_closing_date, _ = estimate_period(row.date)
    debt_jpy = 0
    for date, amount_jpy in changes:
        if row.date - INSTALMENT_TERM < date <= previous_closing_date:
            debt_jpy = max(debt_jpy + amount_jpy, 0)
    return debt_jpy


def find_card_with_exact_bill(
    row: Candidate, cards: Iterable[LedgerAccount], activity: AccountActivity
) -> LedgerAccount | None:
    """Prefer a card that `row` names to one that it may name."""
    other_cards = [card for card in cards if card.id != row.account_id]
    named_cards = [card for card in other_cards if names_account(row.payee_key, card)]
    possible_cards = [
        card
        for card in other_cards
        if row.movement == Movement.CARD_SETTLEMENT and may_name_account(row.payee_key, card)
    ]
    for card in dict.fromkeys([*named_cards, *possible_cards]):
        if has_exact_bill(row, activity.charges[card.id]):
            return card
    return None


def find_settled_cards(
    rows: Iterable[Candidate], accounts: Iterable[LedgerAccount], activity: AccountActivity
) -> dict[str, str]:
    """Map the id of each settlement to its card's: exact bills first, then the closest ones.

    Purchases cover a payment only once, so the bill of a second card from one issuer still counts.
    """
    cards = [account for account in accounts if account.type == AccountType.CARD]
    payments = [row for row in rows if row.movement in SETTLEMENT_MOVEMENTS and row.amount_jpy < 0]
    card_ids = {}
    paid_by_bill: Counter[tuple[str, Period]] = Counter()
    for row in payments:
        if card := find_card_with_exact_bill(row, cards, activity):
            card_ids[row.id] = card.id
            paid_by_bill[card.id, estimate_period(row.date)] -= row.amount_jpy

    estimates = [
        (row, card, estimate_bill(row, card, activity))
        for row in payments
        for card in cards
        if row.id not in card_ids
        and card.id != row.account_id
        and names_account(row.payee_key, card)
    ]
    list_changes = cache(partial(list_instalment_changes, activity=activity))
    for row, card, bill_jpy in sorted(
        estimates, key=lambda each: abs(each[0].amount_jpy + each[2])
    ):
        bill_key = card.id, estimate_period(row.date)
        missing_jpy = -row.amount_jpy * MIN_COVERED_SHARE - (bill_jpy - paid_by_bill[bill_key])
        if row.id not in card_ids and (
            missing_jpy <= 0 or missing_jpy <= get_instalment_debt(list_changes(card), row)
        ):
            card_ids[row.id] = card.id
            paid_by_bill[bill_key] -= row.amount_jpy
    return card_ids
