from tsuzuri.api.schema import ApiModel


class SavingsGoalResponse(ApiModel):
    id: str
    name: str
    target_jpy: int
    monthly_jpy: int
