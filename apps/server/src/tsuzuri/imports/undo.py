from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.deletion import delete_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.imports.annotation_undo import revert_annotations
from tsuzuri.imports.balances import withdraw_closing_balance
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


def revert_import(session: Session, user: User, statement_import: StatementImport) -> None:
    """Revert the import's changes, except to edited and shared rows. It is idempotent."""
    if statement_import.status == ImportStatus.UNDONE:
        return
    start_date, end_date = statement_import.start_date, statement_import.end_date
    if statement_import.status != ImportStatus.COMPLETED:
        raise ImportStateError(f"A {statement_import.status} import cannot be undone")

    account_ids = list_account_ids(statement_import)
    overlaps = list_overlapping_imports(session, user, statement_import) if start_date else []
    reassign_shared_rows(session, user, statement_import, overlaps)
    revert_annotations(session, user, statement_import)
    is_imported = (Transaction.user_id == user.id) & (Transaction.import_id == statement_import.id)
    is_removable = is_imported & Transaction.edited_at.is_(None)
    transaction_ids = session.scalars(select(Transaction.id).where(is_removable)).all()
    restore_merged_entries(session, user, transaction_ids=transaction_ids)
    delete_transactions(session, user, is_removable)
    for import_account in statement_import.accounts:
        if import_account.account is not None:
            withdraw_closing_balance(session, import_account.account, import_account)
    if start_date and end_date:
        recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
    for overlap in overlaps:
        replay_import(session, user, overlap, account_ids=account_ids)

    kept_count = session.execute(select(func.count()).where(is_imported)).scalar_one()
    statement_import.kept_count = kept_count
    statement_import.status = ImportStatus.UNDONE
    statement_import.duplicate_keys = None
    statement_import.file_rows = None
    statement_import.annotations = None
    delete_unused_accounts(session, user, account_ids=account_ids)
    session.flush()
    # The database has cleared the ids of deleted accounts.
    session.expire_all()
