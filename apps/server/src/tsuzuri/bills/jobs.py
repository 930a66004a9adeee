from datetime import timedelta

from sqlalchemy import exists, false, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.balances.service import update_balances
from tsuzuri.bills.models import CardBill
from tsuzuri.clock import get_today
from tsuzuri.context import AppContext
from tsuzuri.job import Job
from tsuzuri.sync.revisions import increment_revision
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.batches import process_users
from tsuzuri.users.models import User


def update_user_balances(session: Session, user: User) -> None:
    increment_revision(session, user)
    update_balances(session, user, start_date=get_today())


def apply_bills_due_today(context: AppContext) -> None:
    """With a bank balance in the ledger, a bill waits for a newer one, not for the clock."""
    user_ids = (
        select(Account.user_id)
        .join(CardBill)
        .where(CardBill.is_applied == false(), CardBill.date <= get_today())
    )
    has_bank_balance = exists().where(
        Account.user_id == User.id,
        Account.type == AccountType.DEPOSIT,
        Account.balance_date > MIN_DATE,
    )
    process_users(context, update_user_balances, where=User.id.in_(user_ids) & ~has_bank_balance)


def recalculate_user_ledger(session: Session, user: User) -> None:
    increment_revision(session, user)
    user.needs_recalculation = False
    recalculate_ledger(session, user, start_date=MIN_DATE, end_date=MAX_DATE)


def recalculate_migrated_ledgers(context: AppContext) -> None:
    process_users(context, recalculate_user_ledger, where=User.needs_recalculation.is_(True))


JOBS = [
    Job(apply_bills_due_today, interval=timedelta(hours=1)),
    Job(recalculate_migrated_ledgers, interval=timedelta(hours=1)),
]
