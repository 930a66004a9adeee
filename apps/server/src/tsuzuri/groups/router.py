from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import LockedUser
from tsuzuri.groups import service
from tsuzuri.groups.schemas import GroupCreate, GroupResponse, GroupUpdate

router = APIRouter(prefix="/groups", tags=["groups"])


@router.post("", status_code=201)
def create_group(body: GroupCreate, user: LockedUser, session: DatabaseSession) -> GroupResponse:
    group = service.create_group(session, user, body)
    return GroupResponse(id=group.id, name=group.name, is_locked=False)


@router.patch("/{group_id}")
def update_group(
    group_id: Uuid, body: GroupUpdate, user: LockedUser, session: DatabaseSession
) -> GroupResponse:
    group = service.update_group(session, user, group_id=group_id, update=body)
    return GroupResponse(id=group.id, name=group.name, is_locked=False)


@router.delete("/{group_id}", status_code=204)
def delete_group(group_id: Uuid, user: LockedUser, session: DatabaseSession) -> None:
    service.delete_group(session, user, group_id=group_id)
