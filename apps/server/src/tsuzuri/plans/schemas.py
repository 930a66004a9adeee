from pydantic import Field

from tsuzuri.api.schema import ApiModel, Uuid


class ConnectionChoice(ApiModel):
    connection_ids: list[Uuid] = Field(min_length=1, max_length=1_000)
