from tsuzuri.api.schema import ApiModel


class CategoryResponse(ApiModel):
    id: str
    name: str
    name_en: str | None = None
    parent_id: str | None
    is_income: bool
    user_defined: bool = True
