import uuid
from datetime import date

from sqlalchemy import insert

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.accounts.service import create_manual_account, record_dated_balance
from tsuzuri.balances.service import update_balances
from tsuzuri.clock import get_today
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.models import Transaction


def create_account(user, type=AccountType.DEPOSIT):
    """Add an account whose balance is unknown, and return its id."""
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        account = create_manual_account(session, locked_user, name="Account", type=type)
        update_balances(session, locked_user, start_date=get_today())
        return account.id


def report_balance(user, account_id, day, balance_jpy):
    """Record a dated balance, as a connection sync or a statement would."""
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        account = session.get_one(Account, account_id)
        record_dated_balance(account, balance_jpy=balance_jpy, balance_date=date.fromisoformat(day))
        update_balances(session, locked_user, start_date=get_today())


def insert_expenses(user, account_id, dates):
    """Store a ¥100 expense on each of `dates` in one statement."""
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        shared_values = {
            "user_id": user.id,
            "account_id": account_id,
            "amount_jpy": -100,
            "payee": "",
            "payee_key": "",
            "category_id": "food",
            "source": "import",
            "kind": "expense",
            "revision": locked_user.revision,
        }
        rows = [{**shared_values, "id": str(uuid.uuid4()), "date": day} for day in dates]
        session.execute(insert(Transaction), rows)
        update_balances(session, locked_user, start_date=min(dates))
