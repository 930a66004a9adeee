from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.deletion import delete_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.imports.annotation_undo import revert_annotations
from tsuzuri.imports.balances import revert_closing_balance
from tsuzuri.imports.errors import ImportStateError
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.imports.overlaps import (
    list_account_ids,
    list_overlapping_imports,
    reassign_shared_rows,
    replay_import,
)
from tsuzuri.merges.service import restore_merged_entries
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import Transaction
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User


def delete_unused_accounts(session: Session, user: User, *, account_ids: set[str]) -> None:
    """Delete those of `account_ids` that an undone import created and that nothing uses."""
    has_rows = exists().where(
        Transaction.user_id == user.id,
        or_(Transaction.account_id == Account.id, Transaction.transfer_account_id == Account.id),
    )
    query = (
        select(Account)
        .join(ImportAccount)
        .join(StatementImport)
        .where(Account.id.in_(account_ids))
        .where(ImportAccount.is_created, StatementImport.status == ImportStatus.UNDONE)
        .where(Account.connection_id.is_(None), Account.reconciled_date.is_(None), ~has_rows)
    )
    if accounts := session.scalars(query).all():
        delete_accounts(session, user, accounts)


def delete_imported_rows(session: Session, user: User, undone: StatementImport) -> int:
    """Delete the rows of `undone` that the user has not edited, and return how many remain."""
    is_imported = (Transaction.user_id == user.id) & (Transaction.import_id == undone.id)
    is_removable = is_imported & Transaction.edited_at.is_(None)
    transaction_ids = session.scalars(select(Transaction.id).where(is_removable)).all()
    restore_merged_entries(session, user, transaction_ids=transaction_ids)
    delete_transactions(session, user, is_removable)
    return session.execute(select(func.count()).where(is_imported)).scalar_one()


def revert_changes(session: Session, user: User, undone: StatementImport) -> None:
    if undone.start_date is None or undone.end_date is None:
        # The file had no readable row.
        return
    overlaps = list_overlapping_imports(session, user, undone)
    reassign_shared_rows(session, user, undone, overlaps)
    revert_annotations(session, user, undone)
    undone.kept_count = delete_imported_rows(session, user, undone)
    for import_account in undone.accounts:
        if import_account.account is not None:
            revert_closing_balance(session, import_account.account, import_account)
    recalculate_ledger(session, user, start_date=undone.start_date, end_date=undone.end_date)
    for overlap in overlaps:
        replay_import(session, user, overlap, account_ids=list_account_ids(undone))


def revert_import(session: Session, user: User, statement_import: StatementImport) -> None:
    """Revert the import's changes, except to edited and shared rows. It is idempotent."""
    if statement_import.status == ImportStatus.UNDONE:
        return
    if statement_import.status != ImportStatus.COMPLETED:
        raise ImportStateError(f"A {statement_import.status} import cannot be undone")

    revert_changes(session, user, statement_import)
    statement_import.status = ImportStatus.UNDONE
    statement_import.duplicate_keys = None
    statement_import.file_rows = None
    statement_import.annotations = None
    delete_unused_accounts(session, user, account_ids=list_account_ids(statement_import))
    session.flush()
    # The database has cleared the ids of deleted accounts.
    session.expire_all()
