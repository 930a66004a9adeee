"""Suggests, for each account in a file, the user's account or a new one."""

from collections import Counter
from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.accounts.service import MAX_MANUAL_ACCOUNT_COUNT, TooManyAccountsError
from tsuzuri.imports.account_description import DEFAULT_NAMES, describe_account
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.institutions.institution import Institution
from tsuzuri.payees.normalization import compact_text
from tsuzuri.statements.statement import Statement
from tsuzuri.users.models import User


def count_rows_by_account_name(statement: Statement) -> Counter[str]:
    row_counts = Counter(row.account_name for row in statement.rows)
    row_counts.update(
        row.transfer_account_name for row in statement.rows if row.transfer_account_name is not None
    )
    if len(row_counts) > MAX_MANUAL_ACCOUNT_COUNT:
        raise TooManyAccountsError(
            f"The file names more than {MAX_MANUAL_ACCOUNT_COUNT} accounts",
            max=MAX_MANUAL_ACCOUNT_COUNT,
        )
    return row_counts


def get_previous_account_ids(
    session: Session, user: User, statement: Statement
) -> dict[str, str | None]:
    """Return, by name, the account that the latest import of this format wrote to."""
    query = (
        select(ImportAccount.name, ImportAccount.account_id)
        .join(StatementImport)
        .where(
            StatementImport.user_id == user.id,
            StatementImport.status == ImportStatus.COMPLETED,
            StatementImport.format_id == statement.format.id,
        )
        .order_by(StatementImport.created_at)
    )
    return {row.name: row.account_id for row in session.execute(query)}


def suggest_account(
    accounts: Sequence[Account], description: ImportAccount, *, previous_account_id: str | None
) -> Account | None:
    name_key = compact_text(description.name)
    previous_accounts = [account for account in accounts if account.id == previous_account_id]
    has_own_name = description.name not in DEFAULT_NAMES.values()
    same_name_accounts = [
        account for account in accounts if has_own_name and compact_text(account.name) == name_key
    ]
    same_type_accounts = [account for account in accounts if account.type == description.type]
    same_institution_accounts = [
        account
        for account in same_type_accounts
        if account.is_wallet
        or (account.institution_id and account.institution_id == description.institution_id)
    ]
    return next(iter([*previous_accounts, *same_name_accounts, *same_institution_accounts]), None)


def map_accounts(
    session: Session,
    user: User,
    statement: Statement,
    directory: Mapping[str, Institution],
    *,
    account: Account | None,
    institution: Institution | None,
) -> list[ImportAccount]:
    """`account` and `institution` are the user's preselection, for a file of one account."""
    accounts = session.scalars(
        select(Account).where(Account.user_id == user.id).order_by(Account.created_at)
    ).all()
    previous_account_ids = get_previous_account_ids(session, user, statement)
    chosen_account = None if statement.format.account_columns else account
    import_accounts = []
    row_counts = count_rows_by_account_name(statement).most_common()
    for position, (source_name, row_count) in enumerate(row_counts):
        import_account = describe_account(
            user, statement, directory, source_name=source_name, institution=institution
        )
        import_account.position = position
        import_account.row_count = row_count
        import_account.account = chosen_account or suggest_account(
            accounts,
            import_account,
            previous_account_id=previous_account_ids.get(import_account.name),
        )
        import_accounts.append(import_account)
    return import_accounts
