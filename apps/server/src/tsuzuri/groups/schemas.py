from typing import Annotated

from pydantic import Field

from tsuzuri.api.schema import ApiModel, Name, Uuid

MAX_GROUP_ACCOUNTS = 1_000

AccountIds = Annotated[list[Uuid], Field(max_length=MAX_GROUP_ACCOUNTS)]


class GroupCreate(ApiModel):
    name: Name
    account_ids: AccountIds = []


class GroupUpdate(ApiModel):
    name: Name | None = None
    account_ids: AccountIds | None = None


class GroupResponse(ApiModel):
    id: str
    name: str
    # Kept after a downgrade, but it cannot be viewed or edited.
    is_locked: bool
