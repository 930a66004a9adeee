import datetime
from typing import Annotated

from pydantic import Field, StrictInt

from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY, ApiModel, CalendarDate, Name, Uuid

Amount = Annotated[StrictInt, Field(ge=1, le=MAX_MANUAL_AMOUNT_JPY)]


class SavingsGoalResponse(ApiModel):
    id: str
    name: str
    target_jpy: int
    monthly_jpy: int
    account_id: str | None
    contributed_jpy: int = 0


class SavingsGoalInput(ApiModel):
    name: Name
    target_jpy: Amount
    monthly_jpy: Amount
    account_id: Uuid | None = None


class ContributionResponse(ApiModel):
    id: str
    date: datetime.date
    amount_jpy: int


class ContributionCreate(ApiModel):
    date: CalendarDate
    amount_jpy: Amount
