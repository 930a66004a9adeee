from tsuzuri.api.schema import ApiModel


class GroupResponse(ApiModel):
    id: str
    name: str
    is_locked: bool
