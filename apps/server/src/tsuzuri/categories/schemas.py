from tsuzuri.api.schema import ApiModel, CategoryId, Name


class CategoryResponse(ApiModel):
    id: str
    name: str
    name_en: str | None = None
    parent_id: str | None
    is_income: bool
    user_defined: bool = True


class CategoryCreate(ApiModel):
    name: Name
    parent_id: CategoryId | None = None
    # A subcategory takes this from its parent.
    is_income: bool = False


class CategoryUpdate(ApiModel):
    name: Name
