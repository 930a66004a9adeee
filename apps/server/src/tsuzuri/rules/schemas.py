import datetime

from tsuzuri.api.schema import ApiModel, CategoryId


class RuleResponse(ApiModel):
    id: str
    payee: str
    payee_key: str
    is_inflow: bool
    category_id: str
    is_transfer: bool
    transfer_account_id: str | None
    updated_at: datetime.datetime


class RuleUpdate(ApiModel):
    category_id: CategoryId
    # Also recategorize the payee's existing rows.
    apply_to_payee: bool = False
