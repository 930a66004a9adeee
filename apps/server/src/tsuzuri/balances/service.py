from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def update_balances(session: Session, user: User, *, start_date: date) -> None:
    """Recompute the balances of `user` after rows dated `start_date` or later changed."""
    amount_sum = func.coalesce(func.sum(Transaction.amount_jpy), 0)
    for account in session.scalars(select(Account).where(Account.user_id == user.id)).all():
        account.balance_jpy = account.dated_balance_jpy
        if account.connection_id is not None:
            continue
        later_rows = select(amount_sum).where(Transaction.date > account.balance_date)
        own_rows = later_rows.where(Transaction.account_id == account.id)
        unpaired_transfers = later_rows.where(
            Transaction.transfer_account_id == account.id, Transaction.transfer_peer_id.is_(None)
        )
        account.balance_jpy += int(session.execute(own_rows).scalar_one())
        account.balance_jpy -= int(session.execute(unpaired_transfers).scalar_one())
