from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StrictInt

from tsuzuri.accounts.models import AccountType
from tsuzuri.api.schema import MAX_BALANCE_JPY, ApiModel, CalendarDate, Name
from tsuzuri.institutions.schemas import InstitutionId

BalanceJpy = Annotated[StrictInt, Field(ge=-MAX_BALANCE_JPY, le=MAX_BALANCE_JPY)]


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
    # Rows of the day after `balance_date` that were created before it do not move the balance.
    reconciled_at: datetime | None = None
    group_ids: list[str] = []


class AccountCreate(ApiModel):
    name: Name
    type: AccountType
    institution_id: InstitutionId | None = None
    # The balance at the start of today. Without it, the balance is the sum of the account's rows.
    balance_jpy: BalanceJpy | None = None
    # Today on the phone. Defaults to the date in Tokyo.
    date: CalendarDate | None = None


class AccountUpdate(ApiModel):
    name: Name


class BalanceUpdate(ApiModel):
    balance_jpy: BalanceJpy
    # Today on the phone, which differs from the date in Tokyo when the user is abroad.
    date: CalendarDate
    # Record a shortfall of a cash account as spending instead of as an adjustment.
    is_shortfall_spending: bool = False
