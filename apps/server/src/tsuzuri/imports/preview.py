from collections.abc import Sequence

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.errors import ApiError
from tsuzuri.database.ownership import get_owned
from tsuzuri.imports.errors import ImportStateError
from tsuzuri.imports.ledger_rows import build_incoming_rows, compare_rows, record_totals
from tsuzuri.imports.models import ImportAccount, ImportStatus, StatementImport
from tsuzuri.imports.payload import STATEMENT_CODEC, load_statement
from tsuzuri.imports.schemas import ImportPreviewResponse, ImportResponse
from tsuzuri.statements.statement import Statement
from tsuzuri.users.models import User

MAX_OPEN_PREVIEWS = 10
MAX_LISTED_UNREADABLE_ROWS = 50
SAMPLE_ROW_COUNT = 5


def build_preview(
    session: Session, user: User, statement_import: StatementImport, statement: Statement
) -> ImportPreviewResponse:
    session.flush()
    comparison = compare_rows(session, user, build_incoming_rows(statement_import, statement))
    record_totals(statement_import, user, comparison)
    return ImportPreviewResponse.model_validate(
        {
            **dict(ImportResponse.model_validate(statement_import)),
            "is_year_inferred": statement.is_year_inferred,
            "unreadable_rows": statement.unreadable_rows[:MAX_LISTED_UNREADABLE_ROWS],
            "sample_rows": comparison.new_rows[::-1][:SAMPLE_ROW_COUNT],
        }
    )


def delete_surplus_previews(session: Session, user: User) -> None:
    is_preview = StatementImport.status == ImportStatus.PREVIEW
    surplus_ids = session.scalars(
        select(StatementImport.id)
        .where(StatementImport.user_id == user.id, is_preview)
        .order_by(StatementImport.created_at.desc())
        .offset(MAX_OPEN_PREVIEWS)
    ).all()
    session.execute(delete(StatementImport).where(StatementImport.id.in_(surplus_ids), is_preview))


def create_preview(
    session: Session, user: User, statement: Statement, accounts: list[ImportAccount]
) -> ImportPreviewResponse:
    dates = [row.date for row in statement.rows]
    statement_import = StatementImport(
        user_id=user.id,
        format_id=statement.format.id,
        format_name=statement.format.name,
        payload=STATEMENT_CODEC.encode(statement),
        start_date=min(dates, default=None),
        end_date=max(dates, default=None),
        unreadable_count=len(statement.unreadable_rows),
        accounts=accounts,
    )
    session.add(statement_import)
    delete_surplus_previews(session, user)
    return build_preview(session, user, statement_import, statement)


def remap_preview(
    session: Session,
    user: User,
    statement_import: StatementImport,
    *,
    account_ids: Sequence[str | None],
) -> ImportPreviewResponse:
    if statement_import.status != ImportStatus.PREVIEW:
        raise ImportStateError(f"A {statement_import.status} import accepts no accountIds")
    if len(account_ids) != len(statement_import.accounts):
        raise ApiError(f"accountIds must have {len(statement_import.accounts)} items")
    for import_account, account_id in zip(statement_import.accounts, account_ids, strict=True):
        import_account.account = (
            get_owned(session, Account, user_id=user.id, row_id=account_id) if account_id else None
        )
    return build_preview(session, user, statement_import, load_statement(statement_import))
