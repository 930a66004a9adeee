from typing import Annotated

from fastapi import APIRouter, Query

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import CurrentUser
from tsuzuri.balances.history import list_asset_snapshots
from tsuzuri.balances.schemas import AssetHistoryResponse

router = APIRouter(tags=["balances"])


@router.get("/asset-history")
def get_asset_history(
    user: CurrentUser,
    session: DatabaseSession,
    group_id: Annotated[Uuid | None, Query(alias="groupId")] = None,
) -> AssetHistoryResponse:
    return AssetHistoryResponse(snapshots=list_asset_snapshots(session, user, group_id=group_id))
