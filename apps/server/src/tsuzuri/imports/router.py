from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form, UploadFile

from tsuzuri.accounts.models import Account
from tsuzuri.api.body_limit import MULTIPART_OVERHEAD_BYTES
from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.schema import MAX_DATE, MIN_DATE, Uuid
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.clock import get_today
from tsuzuri.database.ownership import get_owned
from tsuzuri.imports.account_mapping import map_accounts
from tsuzuri.imports.models import StatementImport
from tsuzuri.imports.preview import create_preview, remap_preview
from tsuzuri.imports.queries import list_started_imports, lock_import
from tsuzuri.imports.runner import mark_running, run_import
from tsuzuri.imports.schemas import AccountMapping, ImportPreviewResponse, ImportResponse
from tsuzuri.imports.undo import revert_import
from tsuzuri.institutions.directory import get_directory, get_institution
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit
from tsuzuri.statements.reader import parse_statement
from tsuzuri.statements.table import MAX_FILE_BYTES

UPLOAD_LIMIT = RateLimit("statement_upload", max_attempts=300, window=timedelta(hours=1))

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("", status_code=201, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
def preview_import(
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    account_id: Annotated[Uuid | None, Form(alias="accountId")] = None,
    institution_id: Annotated[str | None, Form(alias="institutionId", max_length=64)] = None,
    latest_year: Annotated[
        int | None, Form(alias="latestYear", ge=MIN_DATE.year, le=MAX_DATE.year)
    ] = None,
) -> ImportPreviewResponse:
    """Read a CSV file and report what importing it would add. The ledger does not change."""
    enforce_rate_limit(context, UPLOAD_LIMIT, subject=user.id)
    account = (
        get_owned(session, Account, user_id=user.id, row_id=account_id) if account_id else None
    )
    institution = (
        get_institution(context.adapters, institution_id=institution_id) if institution_id else None
    )
    statement = parse_statement(file.file.read(), today=get_today(), latest_year=latest_year)
    directory = get_directory(context.adapters)
    accounts = map_accounts(
        session, user, statement, directory, account=account, institution=institution
    )
    return create_preview(session, user, statement, accounts)


@router.get("")
def list_imports(user: CurrentUser, session: DatabaseSession) -> list[ImportResponse]:
    return [ImportResponse.model_validate(row) for row in list_started_imports(session, user)]


@router.get("/{import_id}")
def get_import(import_id: Uuid, user: CurrentUser, session: DatabaseSession) -> ImportResponse:
    statement_import = get_owned(session, StatementImport, user_id=user.id, row_id=import_id)
    return ImportResponse.model_validate(statement_import)


@router.put("/{import_id}/accounts")
def map_import_accounts(
    import_id: Uuid, body: AccountMapping, user: CurrentUser, session: DatabaseSession
) -> ImportPreviewResponse:
    statement_import = lock_import(session, user, import_id=import_id)
    return remap_preview(session, user, statement_import, account_ids=body.account_ids)


@router.post("/{import_id}/start", status_code=202)
def start_import(
    import_id: Uuid,
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    background_tasks: BackgroundTasks,
) -> ImportResponse:
    """Start or retry an import, which runs after the response. Poll it with `get_import`."""
    statement_import = lock_import(session, user, import_id=import_id)
    if mark_running(statement_import):
        background_tasks.add_task(run_import, context, user_id=user.id, import_id=import_id)
    return ImportResponse.model_validate(statement_import)


@router.post("/{import_id}/undo")
def undo_import(import_id: Uuid, user: LockedUser, session: DatabaseSession) -> ImportResponse:
    statement_import = lock_import(session, user, import_id=import_id)
    revert_import(session, user, statement_import)
    return ImportResponse.model_validate(statement_import)
