from typing import Annotated

from fastapi import APIRouter, Query

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import CategoryId, Uuid
from tsuzuri.auth.dependencies import LockedUser
from tsuzuri.categories import deletion, service
from tsuzuri.categories.schemas import CategoryCreate, CategoryResponse, CategoryUpdate

router = APIRouter(prefix="/categories", tags=["categories"])


@router.post("", status_code=201)
def create_category(
    body: CategoryCreate, user: LockedUser, session: DatabaseSession
) -> CategoryResponse:
    return CategoryResponse.model_validate(service.create_category(session, user, body))


@router.patch("/{category_id}")
def rename_category(
    category_id: Uuid, body: CategoryUpdate, user: LockedUser, session: DatabaseSession
) -> CategoryResponse:
    category = service.rename_category(session, user, category_id=category_id, name=body.name)
    return CategoryResponse.model_validate(category)


@router.delete("/{category_id}", status_code=204)
def delete_category(
    category_id: Uuid,
    destination_id: Annotated[CategoryId, Query(alias="destinationId")],
    user: LockedUser,
    session: DatabaseSession,
) -> None:
    deletion.delete_category(session, user, category_id=category_id, destination_id=destination_id)
