from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.deletion import delete_accounts
from tsuzuri.accounts.models import Account
from tsuzuri.imports.balances import withdraw_closing_balance
from tsuzuri.imports.errors import ImportStateError
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.imports.overlaps import reassign_shared_rows
from tsuzuri.merges.service import restore_merged_entries
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import Transaction
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User


def delete_unused_accounts(session: Session, user: User, *, import_id: str) -> None:
    """Delete the accounts that the import created and that nothing else has used since."""
    has_rows = exists().where(
        Transaction.user_id == user.id,
        or_(Transaction.account_id == Account.id, Transaction.transfer_account_id == Account.id),
    )
    query = (
        select(Account)
        .join(ImportAccount)
        .where(ImportAccount.import_id == import_id, ImportAccount.is_created)
        .where(Account.connection_id.is_(None), Account.reconciled_date.is_(None), ~has_rows)
    )
    if accounts := session.scalars(query).all():
        delete_accounts(session, user, accounts)


def revert_import(session: Session, user: User, statement_import: StatementImport) -> None:
    """Delete the import's rows, except edited and shared ones. Repeating it is safe."""
    if statement_import.status == ImportStatus.UNDONE:
        return
    start_date, end_date = statement_import.start_date, statement_import.end_date
    if statement_import.status != ImportStatus.COMPLETED:
        raise ImportStateError(f"A {statement_import.status} import cannot be undone")

    reassign_shared_rows(session, user, statement_import)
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
    delete_unused_accounts(session, user, import_id=statement_import.id)

    kept_count = session.execute(select(func.count()).where(is_imported)).scalar_one()
    statement_import.kept_count = kept_count
    statement_import.status = ImportStatus.UNDONE
    session.flush()
    # The database has cleared the ids of deleted accounts.
    session.expire_all()
