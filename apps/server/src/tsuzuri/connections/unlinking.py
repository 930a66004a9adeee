from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.deletion import delete_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.clock import get_today
from tsuzuri.connections.models import Connection
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User
from tsuzuri.vault.service import delete_credentials


def unlink_connection(
    session: Session, user: User, connection: Connection, *, deletes_history: bool
) -> None:
    accounts = session.scalars(select(Account).filter_by(connection_id=connection.id)).all()
    for account in accounts:
        account.connection_id = None
    session.flush()
    delete_credentials(session, credential_ref=connection.credential_ref)
    session.delete(connection)
    if deletes_history:
        delete_accounts(session, user, accounts)
    else:
        recalculate_ledger(session, user, start_date=get_today(), end_date=get_today())
