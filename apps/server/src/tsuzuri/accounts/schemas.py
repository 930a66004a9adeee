from datetime import date

from tsuzuri.accounts.models import AccountType
from tsuzuri.api.schema import ApiModel


class AccountResponse(ApiModel):
    id: str
    connection_id: str | None
    institution_id: str | None
    institution_name: str | None
    name: str
    type: AccountType
    is_wallet: bool
    balance_jpy: int
    balance_date: date
    group_ids: list[str] = []
