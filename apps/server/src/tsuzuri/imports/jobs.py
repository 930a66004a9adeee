from datetime import timedelta

from sqlalchemy import delete, select

from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.imports.models import ImportStatus, StatementImport
from tsuzuri.imports.runner import run_import
from tsuzuri.job import Job

PROGRESS_TIMEOUT = timedelta(minutes=1)
UNFINISHED_IMPORT_LIFETIME = timedelta(days=1)


def claim_stalled_import(context: AppContext) -> StatementImport | None:
    with context.session_factory.begin() as session:
        statement_import = session.scalar(
            select(StatementImport)
            .where(
                StatementImport.status == ImportStatus.RUNNING,
                StatementImport.updated_at < get_now() - PROGRESS_TIMEOUT,
            )
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if statement_import is not None:
            statement_import.updated_at = get_now()
        return statement_import


def resume_stalled_imports(context: AppContext) -> None:
    """Rerun the imports without progress for `PROGRESS_TIMEOUT`, whose process has exited."""
    while statement_import := claim_stalled_import(context):
        run_import(context, user_id=statement_import.user_id, import_id=statement_import.id)


def delete_abandoned_imports(context: AppContext) -> None:
    with context.engine.begin() as connection:
        connection.execute(
            delete(StatementImport).where(
                StatementImport.status.in_([ImportStatus.PREVIEW, ImportStatus.FAILED]),
                StatementImport.updated_at < get_now() - UNFINISHED_IMPORT_LIFETIME,
            )
        )


JOBS = [
    Job(resume_stalled_imports, interval=timedelta(seconds=30)),
    Job(delete_abandoned_imports, interval=timedelta(hours=1)),
]
