"""Stores the result of a fetch, in one database transaction."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.api.schema import MIN_DATE
from tsuzuri.clock import get_today, get_tokyo_date
from tsuzuri.connections.attachment import attach_accounts
from tsuzuri.connections.cancellation import cancel_rows
from tsuzuri.connections.connector import FetchedAccount
from tsuzuri.connections.fetching import FetchResult, LoginRejected, Unavailable
from tsuzuri.connections.leases import Lease
from tsuzuri.connections.models import Connection
from tsuzuri.connections.scheduling import mark_login_error, mark_synced, mark_unavailable
from tsuzuri.context import AppContext
from tsuzuri.notifications.events import notify_login_error, notify_new_transactions
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.deduplication import reconcile_synced_rows
from tsuzuri.transactions.ingestion import IncomingRow, ingest_rows
from tsuzuri.transactions.models import TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger, recalculate_transfers
from tsuzuri.users.models import User


def store_accounts(
    session: Session, user: User, connection: Connection, fetched_accounts: Sequence[FetchedAccount]
) -> None:
    today = get_today()
    rows = []
    cancelled_keys = []
    accounts = attach_accounts(session, connection, fetched_accounts)
    for account, fetched in zip(accounts, fetched_accounts, strict=True):
        account.dated_balance_jpy = fetched.balance_jpy
        account.balance_date = today
        rows += [
            IncomingRow(account.id, **row.model_dump())
            for row in fetched.transactions
            if row.external_id not in fetched.cancelled_external_ids
        ]
        cancelled_keys += [
            (account.id, external_id) for external_id in fetched.cancelled_external_ids
        ]
    cancel_rows(session, user, cancelled_keys)
    new_rows = reconcile_synced_rows(session, user, rows)
    transaction_ids = ingest_rows(session, user, new_rows, source=TransactionSource.SYNC)

    if connection.last_sync_at is None:
        # A new account can be the other side of any earlier row.
        recalculate_transfers(session, user)
    elif not new_rows:
        # A balance can change without a row, as the market value of securities does.
        recalculate_ledger(session, user, start_date=today, end_date=today)

    # After a long pause, a fetch can return rows that the free plan hides.
    first_notified_date = max(
        get_tokyo_date(connection.created_at), get_history_start_date(user) or MIN_DATE
    )
    recent_ids = [
        transaction_id
        for transaction_id, row in zip(transaction_ids, new_rows, strict=True)
        if row.date >= first_notified_date
    ]
    if recent_ids:
        notify_new_transactions(session, user, connection=connection, transaction_ids=recent_ids)


def store_fetch_result(context: AppContext, lease: Lease, result: FetchResult) -> None:
    with context.session_factory() as session:
        user = begin_revision(session, user_id=lease.user_id)
        connection = session.get(Connection, lease.connection_id, with_for_update=True)
        # An unlink, a relink or another worker's claim has ended the lease.
        if connection is None or connection.lease_id != lease.id:
            return
        match result:
            case LoginRejected():
                mark_login_error(connection)
                notify_login_error(session, user, connection=connection)
            case Unavailable(ends_at):
                mark_unavailable(connection, ends_at=ends_at)
            case fetched_accounts:
                store_accounts(session, user, connection, fetched_accounts)
                mark_synced(connection)
        session.commit()
