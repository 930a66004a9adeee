"""Sums the yen that enter and leave each account."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date

from sqlalchemy import case, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.bills.due_bills import list_billed_accounts
from tsuzuri.bills.models import CardBill
from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

# The account that a transfer moves without having a row there.
UNPAIRED_ACCOUNT_ID = case(
    (Transaction.transfer_peer_id.is_(None), Transaction.transfer_account_id)
).label("unpaired_account_id")
# A payment that a card funds passes through the e-money account without changing its balance.
MOVES_BALANCE = or_(
    Transaction.funding_card.is_(None),
    Transaction.movement.is_not_distinct_from(Movement.TOP_UP) & (Transaction.amount_jpy > 0),
)

Movements = defaultdict[str, Counter[date]]


def add_bill_corrections(
    session: Session, movements: Movements, accounts: Sequence[Account], *, start_date: date
) -> None:
    query = select(CardBill.account_id, CardBill.date, CardBill.correction_jpy).where(
        CardBill.account_id.in_([account.id for account in accounts]),
        CardBill.date >= start_date,
        CardBill.is_applied,
        CardBill.correction_jpy != 0,
    )
    for account_id, day, correction_jpy in session.execute(query):
        movements[account_id][day] += correction_jpy


def sum_movements_by_account(
    session: Session, user: User, accounts: Sequence[Account], *, start_date: date
) -> Movements:
    """Return the net yen that entered each of `accounts` on each day from `start_date`."""
    account_ids = [account.id for account in accounts]
    keys = (Transaction.account_id, UNPAIRED_ACCOUNT_ID, Transaction.date)
    query = (
        select_date_range(user, *keys, func.sum(Transaction.amount_jpy), start_date=start_date)
        .where(or_(Transaction.account_id.in_(account_ids), UNPAIRED_ACCOUNT_ID.in_(account_ids)))
        .where(MOVES_BALANCE)
        .group_by(*keys)
    )
    movements: Movements = defaultdict(Counter)
    for account_id, other_account_id, day, amount_jpy in session.execute(query):
        movements[account_id][day] += int(amount_jpy)
        if other_account_id is not None:
            movements[other_account_id][day] -= int(amount_jpy)
    if billed_accounts := list_billed_accounts(accounts):
        add_bill_corrections(session, movements, billed_accounts, start_date=start_date)
    return movements


def sum_reconciled_movements(session: Session, user: User, account: Account, *, day: date) -> int:
    """Return the net yen that entered `account` on `day` by rows older than `reconciled_at`."""
    is_own_row = Transaction.account_id == account.id
    amount_jpy = case((is_own_row, Transaction.amount_jpy), else_=-Transaction.amount_jpy)
    query = select_date_range(user, func.sum(amount_jpy), start_date=day, end_date=day).where(
        or_(is_own_row, UNPAIRED_ACCOUNT_ID.in_([account.id])),
        Transaction.created_at < account.reconciled_at,
        MOVES_BALANCE,
    )
    return int(session.scalar(query) or 0)
