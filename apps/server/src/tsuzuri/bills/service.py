"""Allocates each card's payments to its purchases, so that a bill counts exactly once."""

import datetime
from collections.abc import Sequence
from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from tsuzuri.bills.bonus_payments import mark_bonus_payments
from tsuzuri.bills.calculation import Bill, BillCalculator, create_opening_bill
from tsuzuri.bills.charges import Charges
from tsuzuri.bills.funding import assign_funded_rows
from tsuzuri.bills.payments import Payment, Transfers, add_transferred_charges, list_payments
from tsuzuri.bills.remainders import Remainder, replace_remainders
from tsuzuri.bills.storage import load_last_bills, replace_bills
from tsuzuri.transfers.accounts import LedgerAccount
from tsuzuri.transfers.candidates import Transfer
from tsuzuri.transfers.window import LedgerWindow
from tsuzuri.users.models import User


@dataclass
class BillingResult:
    bills_by_account: dict[str, list[Bill]] = field(default_factory=dict)
    remainders: list[Remainder] = field(default_factory=list)
    # By the id of a settlement. None for one that covers nothing and is spending itself.
    transfers: dict[str, Transfer | None] = field(default_factory=dict)


def record_settlement(
    result: BillingResult, payment: Payment, transfer: Transfer, *, remainder_jpy: int
) -> None:
    assert payment.account_id is not None, "Only a payment with an account_id has a bill"
    if remainder_jpy == payment.amount_jpy and transfer.peer_id is None:
        result.transfers[payment.row.id] = None
        return
    result.transfers[payment.row.id] = Transfer(payment.account_id, transfer.peer_id)
    if remainder_jpy:
        result.remainders.append(Remainder(payment.row, payment.account_id, remainder_jpy))


def add_account_bills(
    result: BillingResult,
    account: LedgerAccount,
    *,
    charges: Charges,
    payments: Sequence[Payment],
    transfers: Transfers,
    last_bill: Bill | None,
) -> None:
    if last_bill is None and not payments and not charges.total.dates:
        result.bills_by_account[account.id] = []
        return
    last_bill = last_bill or create_opening_bill(account, charges, payments)
    calculator = BillCalculator(account, charges, last_bill)
    for payment in payments:
        remainder_jpy = calculator.apply_payment(payment)
        if payment.is_detected:
            transfer = transfers[payment.row.id] or Transfer()
            record_settlement(result, payment, transfer, remainder_jpy=remainder_jpy)
    calculator.assume_remaining_payments()
    result.bills_by_account[account.id] = calculator.bills


def calculate_bills(
    session: Session, user: User, window: LedgerWindow, transfers: Transfers
) -> BillingResult:
    """Continue each account's stored bills from `window.start_date`."""
    charges = add_transferred_charges(window.charges, window.rows, transfers, window.accounts)
    payments = list_payments(window.rows, transfers, window.accounts, charges)
    assign_funded_rows(payments, window.rows, transfers)
    payments = [payment for payment in payments if payment.row.date >= window.start_date]
    mark_bonus_payments(session, user, payments)
    last_bills = load_last_bills(session, user, before=window.start_date)

    result = BillingResult()
    for account in window.accounts.values():
        add_account_bills(
            result,
            account,
            charges=charges[account.id],
            payments=[payment for payment in payments if payment.account_id == account.id],
            transfers=transfers,
            last_bill=last_bills.get(account.id),
        )
    return result


def save_bills(
    session: Session, user: User, result: BillingResult, *, start_date: datetime.date
) -> list[datetime.date]:
    """Return the dates of the changes that `Transaction.revision` does not record."""
    return [
        *replace_bills(session, result.bills_by_account, start_date=start_date),
        *replace_remainders(session, user, result.remainders, start_date=start_date),
    ]
