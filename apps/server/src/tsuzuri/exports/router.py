from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Response

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth.dependencies import CurrentUser
from tsuzuri.exports.records import build_records_json
from tsuzuri.exports.spreadsheet import build_transactions_csv
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit
from tsuzuri.users.models import User

router = APIRouter(prefix="/exports", tags=["exports"])

EXPORT_LIMIT = RateLimit("export", max_attempts=20, window=timedelta(hours=1))


def begin_export(user: CurrentUser, session: DatabaseSession, context: Context) -> User:
    enforce_rate_limit(context, EXPORT_LIMIT, subject=user.id)
    # The shared lock blocks the user's writes, so that all tables are read at one revision.
    session.refresh(user, with_for_update={"read": True})
    return user


ExportingUser = Annotated[User, Depends(begin_export)]


@router.get(
    "/transactions.csv",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def export_transactions(user: ExportingUser, session: DatabaseSession) -> Response:
    """Every transaction, including history that the free plan hides."""
    content = build_transactions_csv(session, user)
    return Response(content, media_type="text/csv")


@router.get("/records.json")
def export_records(user: ExportingUser, session: DatabaseSession) -> Response:
    """Every record of the user except secrets, as one array per table."""
    content = build_records_json(session, user)
    return Response(content, media_type="application/json")
