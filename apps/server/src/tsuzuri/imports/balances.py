"""Records a file's closing balance on its account, and reverts it on undo."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.accounts.service import record_dated_balance
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport


def record_closing_balance(account: Account, import_account: ImportAccount) -> None:
    """A linked account keeps the balance that its institution reports."""
    balance_jpy, balance_date = import_account.balance_jpy, import_account.balance_date
    if balance_jpy is not None and balance_date is not None and account.connection_id is None:
        record_dated_balance(account, balance_jpy=balance_jpy, balance_date=balance_date)


def apply_closing_balance(account: Account, import_account: ImportAccount) -> None:
    import_account.previous_balance_jpy = account.dated_balance_jpy
    import_account.previous_balance_date = account.balance_date
    record_closing_balance(account, import_account)


def revert_closing_balance(session: Session, account: Account, undone: ImportAccount) -> None:
    """Restore the balance from before `undone`, then reapply those of the remaining imports."""
    if undone.previous_balance_jpy is None or undone.previous_balance_date is None:
        return
    undone_balance = (undone.balance_jpy, undone.balance_date)
    remaining_imports = session.scalars(
        select(ImportAccount)
        .join(StatementImport)
        .where(
            ImportAccount.account_id == account.id,
            StatementImport.id != undone.import_id,
            StatementImport.status == ImportStatus.COMPLETED,
        )
        .order_by(StatementImport.created_at)
    ).all()
    for remaining in remaining_imports:
        if (remaining.previous_balance_jpy, remaining.previous_balance_date) == undone_balance:
            remaining.previous_balance_jpy = undone.previous_balance_jpy
            remaining.previous_balance_date = undone.previous_balance_date
    is_current = (account.dated_balance_jpy, account.balance_date) == undone_balance
    if is_current and account.connection_id is None:
        account.dated_balance_jpy = undone.previous_balance_jpy
        account.balance_date = undone.previous_balance_date
        for remaining in remaining_imports:
            record_closing_balance(account, remaining)
