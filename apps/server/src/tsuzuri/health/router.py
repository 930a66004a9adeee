from fastapi import APIRouter

from tsuzuri.api.dependencies import Context
from tsuzuri.api.errors import ApiError
from tsuzuri.health.schema_version import has_pending_migrations

router = APIRouter(include_in_schema=False)


class MigrationsPendingError(ApiError):
    status_code = 503
    code = "migrations_pending"


@router.get("/health")
async def get_health() -> dict[str, str]:
    """Liveness. It runs no query, because a restart does not end a database outage."""
    return {"status": "ok"}


@router.get("/ready")
def get_readiness(context: Context) -> dict[str, str]:
    if has_pending_migrations(context.engine):
        raise MigrationsPendingError("The database schema is outdated: run `tsuzuri migrate`")
    return {"status": "ok"}
