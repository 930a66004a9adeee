"""Computes one card's remaining debt after each bill."""

import datetime
from collections.abc import Sequence
from typing import NamedTuple

from tsuzuri.bills.charges import Charges
from tsuzuri.bills.payments import Payment
from tsuzuri.bills.periods import (
    Period,
    estimate_closing_day,
    get_due_date,
    get_issuer_closing_day,
    get_next_closing_date,
)
from tsuzuri.transactions.models import ENTRY_SOURCES
from tsuzuri.transfers.accounts import LedgerAccount

# Two payments whose periods are further apart than this have an unpaid period between them.
MAX_PERIOD_GAP = datetime.timedelta(days=20)
# A purchase this shortly before a closing date can be posted on the next bill.
MAX_POSTING_DELAY = datetime.timedelta(days=10)
# The ledger holds no instalment plans, so an assumed payment repays a twelfth of the instalment
# debt, or the usual monthly amount of revolving credit if that is more.
ASSUMED_INSTALMENT_COUNT = 12
MIN_ASSUMED_INSTALMENT_JPY = 10_000


class Bill(NamedTuple):
    # The date of the payment.
    date: datetime.date
    closing_date: datetime.date
    # The day of the month on which the next period is expected to close.
    closing_day: int
    # No row records the payment.
    is_assumed: bool
    # The charges since the previous bill's `closing_date`.
    charged_jpy: int = 0
    # The single payments and the instalments that remain unpaid after this bill.
    carried_jpy: int = 0
    instalment_jpy: int = 0
    # The change in the account's balance that no row records.
    correction_jpy: int = 0


def create_opening_bill(
    account: LedgerAccount, charges: Charges, payments: Sequence[Payment]
) -> Bill:
    """Return an empty bill that closes before all `charges` and the periods of all `payments`."""
    closing_date = min(
        [date - datetime.timedelta(days=1) for date in charges.total.dates[:1]]
        + [payment.period.previous_closing_date for payment in payments]
    )
    closing_day = get_issuer_closing_day(account.counterparty_names)
    return Bill(closing_date, closing_date, closing_day, is_assumed=True)


class BillCalculator:
    """Appends to `bills` the bills after `last_bill`. Pass it the payments in date order."""

    def __init__(self, account: LedgerAccount, charges: Charges, last_bill: Bill) -> None:
        self.account = account
        self.charges = charges
        self.last_bill = last_bill
        self.bills: list[Bill] = []

    def close_period(self, closing_date: datetime.date) -> Bill:
        """Return `last_bill` with the charges up to `closing_date` added to its debt."""
        bill = self.last_bill
        period = Period(bill.closing_date, max(closing_date, bill.closing_date))
        charged_jpy = self.charges.total.sum_period(period)
        instalment_jpy = self.charges.instalments.sum_period(period)
        return bill._replace(
            closing_date=period.closing_date,
            charged_jpy=charged_jpy,
            carried_jpy=bill.carried_jpy + charged_jpy - instalment_jpy,
            instalment_jpy=bill.instalment_jpy + instalment_jpy,
        )

    def get_dated_debt(self) -> int:
        """Return the debt at the end of `account.balance_date`.

        An entered balance is stored as that day's balance plus the next day's adjustment.
        """
        entry_date = self.account.balance_date + datetime.timedelta(days=1)
        return self.charges.adjustments.amounts_by_date[entry_date] - self.account.dated_balance_jpy

    def limit_assumed_payment(self, bill: Bill) -> int:
        """Return `bill.correction_jpy` less the part that a dated balance shows as already paid."""
        balance_date = self.account.balance_date
        if not self.last_bill.closing_date <= balance_date < bill.date:
            return bill.correction_jpy
        total = self.charges.total
        # Negative if the period closes before `balance_date`.
        new_debt_jpy = total.sum_until(bill.closing_date) - total.sum_until(balance_date)
        return min(bill.correction_jpy, max(self.get_dated_debt() + new_debt_jpy, 0))

    def assume_next_payment(
        self, *, max_closing_date: datetime.date, max_date: datetime.date
    ) -> None:
        closing_day = self.last_bill.closing_day
        closing_date = get_next_closing_date(self.last_bill.closing_date, closing_day=closing_day)
        bill = self.close_period(min(closing_date, max_closing_date))
        repaid_jpy = min(
            bill.instalment_jpy,
            max(bill.instalment_jpy // ASSUMED_INSTALMENT_COUNT, MIN_ASSUMED_INSTALMENT_JPY),
        )
        due_date = get_due_date(closing_date, closing_day=closing_day)
        paid_bill = bill._replace(
            date=max(bill.date, min(due_date, max_date)),
            is_assumed=True,
            carried_jpy=0,
            instalment_jpy=bill.instalment_jpy - repaid_jpy,
            correction_jpy=bill.carried_jpy + repaid_jpy,
        )
        self.last_bill = paid_bill._replace(correction_jpy=self.limit_assumed_payment(paid_bill))
        if bill.charged_jpy or bill.carried_jpy or repaid_jpy:
            self.bills.append(self.last_bill)

    def assume_earlier_payments(self, payment: Payment) -> None:
        """Pay the periods between `last_bill` and the period of `payment`."""
        closing_date = payment.period.previous_closing_date
        gap = closing_date - self.last_bill.closing_date
        if self.last_bill.is_assumed or gap > MAX_PERIOD_GAP:
            while self.last_bill.closing_date < closing_date:
                self.assume_next_payment(max_closing_date=closing_date, max_date=payment.row.date)

    def assume_remaining_payments(self) -> None:
        last_charge_date = max(self.charges.total.dates, default=datetime.date.min)
        while (
            self.last_bill.closing_date < last_charge_date
            or self.last_bill.carried_jpy
            or self.last_bill.instalment_jpy
        ):
            self.assume_next_payment(max_closing_date=datetime.date.max, max_date=datetime.date.max)

    def is_late_posting(self, amount_jpy: int) -> bool:
        """Tell whether the last charges of an assumed `last_bill` can explain `amount_jpy`."""
        closing_date = self.last_bill.closing_date
        period = Period(closing_date - MAX_POSTING_DELAY, closing_date)
        return self.last_bill.is_assumed and amount_jpy <= self.charges.total.sum_period(period)

    def get_settled_debt(self, payment: Payment, *, paid_jpy: int) -> int:
        """Return how much of the account's balance `payment` settles.

        A balance that is dated after the closing date includes the purchases that have no row.
        """
        if payment.period.closing_date <= self.account.balance_date < payment.row.date:
            return max(paid_jpy, min(payment.amount_jpy, self.get_dated_debt()))
        return paid_jpy

    def get_remainder(self, payment: Payment, *, paid_jpy: int) -> int:
        """Return the part of `payment` that no row explains and that counts as spending."""
        remainder_jpy = max(payment.amount_jpy - paid_jpy - max(payment.funded_jpy, 0), 0)
        is_explained = payment.includes_bonus_purchases or (
            paid_jpy > 0 and self.is_late_posting(remainder_jpy)
        )
        return remainder_jpy if payment.is_detected and not is_explained else 0

    def apply_payment(self, payment: Payment) -> int:
        """Pay single payments first, then instalments. Return the remainder of `payment`."""
        self.assume_earlier_payments(payment)
        bill = self.close_period(payment.period.closing_date)
        paid_jpy = min(payment.amount_jpy, bill.carried_jpy + bill.instalment_jpy)
        repaid_jpy = min(bill.instalment_jpy, max(paid_jpy - bill.carried_jpy, 0))
        remainder_jpy = self.get_remainder(payment, paid_jpy=paid_jpy)
        bill = bill._replace(
            date=payment.row.date,
            is_assumed=False,
            carried_jpy=bill.carried_jpy - (paid_jpy - repaid_jpy),
            instalment_jpy=bill.instalment_jpy - repaid_jpy,
            correction_jpy=0,
        )
        # A typed transfer moves the balance by its full amount, and implies no schedule.
        if payment.row.source not in ENTRY_SOURCES:
            # The rows move the balance by the payment less its remainder.
            recorded_jpy = payment.amount_jpy - remainder_jpy
            bill = bill._replace(
                closing_day=estimate_closing_day(payment.row.date),
                correction_jpy=self.get_settled_debt(payment, paid_jpy=paid_jpy) - recorded_jpy,
            )
        self.last_bill = bill
        self.bills.append(bill)
        return remainder_jpy
