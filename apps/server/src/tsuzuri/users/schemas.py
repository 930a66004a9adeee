from datetime import datetime
from typing import Annotated

from pydantic import Field, StrictBool, StrictInt

from tsuzuri.api.schema import ApiModel
from tsuzuri.auth.schemas import Password
from tsuzuri.periods.period import BusinessDayShift
from tsuzuri.users.models import AgeBand, Language, Plan

# Stands for six or more, like the last row of budgets/national_spending.csv.
MAX_HOUSEHOLD_SIZE = 6


class UserResponse(ApiModel):
    id: str
    email: str
    is_email_verified: bool
    created_at: datetime
    plan: Plan
    premium_until: datetime | None
    consent_version: str
    bank_data_consent: bool
    language: Language
    household_size: int | None
    age_band: AgeBand | None
    month_start_day: int
    month_start_shift: BusinessDayShift


class ProfileUpdate(ApiModel):
    """An absent field is unchanged. Null clears `household_size` or `age_band`."""

    language: Language | None = None
    household_size: Annotated[StrictInt, Field(ge=1, le=MAX_HOUSEHOLD_SIZE)] | None = None
    age_band: AgeBand | None = None
    month_start_day: Annotated[StrictInt, Field(ge=1, le=31)] | None = None
    month_start_shift: BusinessDayShift | None = None
    bank_data_consent: StrictBool | None = None


class AccountDeletionRequest(ApiModel):
    password: Password
