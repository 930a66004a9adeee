"""Writes an import to the ledger in one database transaction."""

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.accounts.service import TooManyAccountsError, create_manual_account
from tsuzuri.balances.service import update_balances
from tsuzuri.context import AppContext
from tsuzuri.imports.annotations import annotate_duplicates, record_annotations
from tsuzuri.imports.balances import apply_closing_balance
from tsuzuri.imports.custom_categories import assign_custom_categories
from tsuzuri.imports.errors import ImportStateError
from tsuzuri.imports.ledger_rows import build_incoming_rows, compare_rows, record_totals
from tsuzuri.imports.models import ImportStatus, StatementImport
from tsuzuri.imports.overlaps import record_overlap
from tsuzuri.imports.payload import load_statement
from tsuzuri.institutions.directory import get_directory
from tsuzuri.sync.revisions import begin_revision
from tsuzuri.transactions.ingestion import ingest_rows
from tsuzuri.transactions.models import TransactionSource
from tsuzuri.users.models import User

logger = structlog.get_logger()


def mark_running(statement_import: StatementImport) -> bool:
    """Return False for a repeated request, whose import is running or has completed."""
    if statement_import.status == ImportStatus.UNDONE:
        raise ImportStateError("An undone import cannot start again; upload the file again")
    if statement_import.status in (ImportStatus.RUNNING, ImportStatus.COMPLETED):
        return False
    statement_import.status = ImportStatus.RUNNING
    statement_import.processed_count = 0
    statement_import.error_code = None
    return True


def publish_state(context: AppContext, import_id: str, **values: object) -> None:
    """Commit `values` in a separate transaction, so that a poll can read them."""
    with context.engine.begin() as connection:
        connection.execute(
            update(StatementImport)
            .where(StatementImport.id == import_id, StatementImport.status == ImportStatus.RUNNING)
            .values(**values)
        )


def prepare_accounts(
    context: AppContext, session: Session, user: User, statement_import: StatementImport
) -> None:
    directory = get_directory(context.adapters)
    # A second preview of one file must not create its accounts a second time.
    query = select(Account).where(
        Account.user_id == user.id, Account.created_at > statement_import.created_at
    )
    recent_accounts = {account.name: account for account in session.scalars(query)}
    for import_account in statement_import.accounts:
        import_account.account = import_account.account or recent_accounts.get(import_account.name)
        if import_account.account is None:
            import_account.account = create_manual_account(
                session,
                user,
                name=import_account.name,
                type=import_account.type,
                institution=directory.get(import_account.institution_id or ""),
            )
            import_account.is_created = True
        apply_closing_balance(import_account.account, import_account)
    session.flush()


def write_import(
    context: AppContext, session: Session, user: User, statement_import: StatementImport
) -> None:
    """Update `statement_import` last, because its row lock would block `publish_state`."""
    statement = load_statement(statement_import)
    prepare_accounts(context, session, user, statement_import)
    assign_custom_categories(session, user, statement.rows)
    rows = build_incoming_rows(statement_import, statement)
    comparison = compare_rows(session, user, rows)
    new_rows = comparison.new_rows
    annotations = annotate_duplicates(session, user, comparison)
    ingest_rows(
        session,
        user,
        new_rows,
        source=TransactionSource.IMPORT,
        import_id=statement_import.id,
        on_progress=lambda count: publish_state(
            context, statement_import.id, processed_count=count
        ),
    )
    if not new_rows and statement.closing_balance:
        update_balances(session, user, start_date=statement.closing_balance.date)
    record_totals(statement_import, user, comparison)
    record_overlap(statement_import, rows, comparison)
    record_annotations(statement_import, annotations)
    statement_import.processed_count = len(new_rows)
    statement_import.status = ImportStatus.COMPLETED
    statement_import.payload = None


def run_import(context: AppContext, *, user_id: str, import_id: str) -> None:
    """Complete a running import, or mark it failed. The user's lock serializes repeated calls."""
    try:
        with context.session_factory.begin() as session:
            user = begin_revision(session, user_id=user_id)
            statement_import = session.get_one(StatementImport, import_id)
            if statement_import.status == ImportStatus.RUNNING:
                write_import(context, session, user, statement_import)
    except Exception as error:
        logger.exception("import_failed", import_id=import_id)
        is_account_limit = isinstance(error, TooManyAccountsError)
        error_code = "import_account_limit" if is_account_limit else "import_failed"
        publish_state(context, import_id, status=ImportStatus.FAILED, error_code=error_code)
