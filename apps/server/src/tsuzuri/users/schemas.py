from datetime import datetime

from tsuzuri.api.schema import ApiModel
from tsuzuri.periods.period import BusinessDayShift
from tsuzuri.users.models import AgeBand, Language, Plan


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
