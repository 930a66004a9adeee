from typing import Annotated

from fastapi import APIRouter, Query

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.auth.dependencies import CurrentUser
from tsuzuri.sync import service
from tsuzuri.sync.cursor import CURSOR_PATTERN, parse_cursor
from tsuzuri.sync.schemas import SyncResponse

router = APIRouter(tags=["sync"])


@router.get("/sync")
def get_changes(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    since: Annotated[str | None, Query(pattern=CURSOR_PATTERN)] = None,
) -> SyncResponse:
    cursor = parse_cursor(since) if since else None
    return service.get_changes(session, user, context.adapters, cursor=cursor)
