"""Maps the accounts that an institution reports to the user's accounts."""

from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.connections.connector import FetchedAccount
from tsuzuri.connections.models import Connection


def select_institution_accounts(connection: Connection) -> Select[Account]:
    return select(Account).filter_by(
        user_id=connection.user_id, institution_id=connection.institution_id
    )


def find_account(
    session: Session, connection: Connection, fetched: FetchedAccount
) -> Account | None:
    """Find the account from an earlier sync, else the only manual account that it can be."""
    query = select_institution_accounts(connection)
    if account := session.scalar(query.filter_by(external_id=fetched.external_id)):
        return account
    manual_accounts = session.scalars(query.filter_by(external_id=None, type=fetched.type)).all()
    return manual_accounts[0] if len(manual_accounts) == 1 else None


def attach_account(session: Session, connection: Connection, fetched: FetchedAccount) -> Account:
    account = find_account(session, connection, fetched) or Account(
        user_id=connection.user_id,
        institution_id=connection.institution_id,
        institution_name=connection.institution_name,
        name=fetched.name,
        type=fetched.type,
        balance_date=MIN_DATE,
    )
    account.external_id = fetched.external_id
    # An account that two logins report, such as a family card, stays with the first.
    account.connection_id = account.connection_id or connection.id
    session.add(account)
    session.flush()
    return account


def attach_accounts(
    session: Session, connection: Connection, fetched_accounts: Sequence[FetchedAccount]
) -> list[Account]:
    """Return the account of each of `fetched_accounts`, in the same order."""
    accounts = [attach_account(session, connection, fetched) for fetched in fetched_accounts]
    query = select_institution_accounts(connection).filter_by(connection_id=connection.id)
    for account in session.scalars(query).all():
        # A closed account keeps its history and becomes a manual one, which the user can delete.
        if account not in accounts:
            account.connection_id = None
    return accounts
