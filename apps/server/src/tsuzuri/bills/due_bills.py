"""Decides which assumed payments a card's balance includes."""

import datetime
from collections.abc import Sequence

from sqlalchemy import ColumnElement, exists, func, select, true, tuple_, update
from sqlalchemy.orm import Session, aliased

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.bills.models import CardBill
from tsuzuri.clock import get_today

# Holidays and an estimated schedule can put the real payment this long after the due date.
MAX_PAYMENT_DELAY = datetime.timedelta(days=7)
# A bill is assumed paid once a period closes this long after it, whatever the bank's balance date.
MAX_BANK_BALANCE_AGE = datetime.timedelta(days=60)


def list_billed_accounts(accounts: Sequence[Account]) -> list[Account]:
    """An e-money account has the bills of a funding card that is not in the ledger."""
    return [
        account for account in accounts if account.type in {AccountType.CARD, AccountType.EMONEY}
    ]


def build_paid_condition(accounts: Sequence[Account]) -> ColumnElement[bool]:
    """Select the bills that have been paid.

    A bank balance from before a due date still holds that money, so the bill stays a debt. Once
    the card has much newer purchases, it is the bank balance that is out of date.
    """
    deposits = (account for account in accounts if account.type == AccountType.DEPOSIT)
    bank_date = max((account.balance_date for account in deposits), default=MIN_DATE)
    newer_bill = aliased(CardBill)
    has_much_newer_purchases = exists().where(
        newer_bill.account_id == CardBill.account_id,
        newer_bill.date > CardBill.date,
        newer_bill.charged_jpy != 0,
        func.datediff(newer_bill.closing_date, CardBill.date) >= MAX_BANK_BALANCE_AGE.days,
    )
    has_left_bank = (
        (CardBill.date <= bank_date - MAX_PAYMENT_DELAY) | has_much_newer_purchases
        if bank_date > MIN_DATE
        else true()
    )
    return ~CardBill.is_assumed | ((CardBill.date <= get_today()) & has_left_bank)


def apply_due_bills(session: Session, accounts: Sequence[Account]) -> list[datetime.date]:
    """Update `is_applied` of the bills of `accounts`, and return the dates of those that change."""
    account_ids = [account.id for account in list_billed_accounts(accounts)]
    if not account_ids:
        return []
    key_columns = (CardBill.account_id, CardBill.date, CardBill.position)
    rows = session.execute(
        select(*key_columns).where(
            CardBill.account_id.in_(account_ids),
            CardBill.is_applied != build_paid_condition(accounts),
        )
    ).all()
    if rows:
        session.execute(
            update(CardBill)
            .where(tuple_(*key_columns).in_(rows))
            .values(is_applied=~CardBill.is_applied),
            execution_options={"synchronize_session": False},
        )
    return [row.date for row in rows]
