from tsuzuri.api.schema import ApiModel


class BudgetResponse(ApiModel):
    id: str
    category_id: str
    month: str
    limit_jpy: int
