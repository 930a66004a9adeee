from datetime import datetime
from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.clock import get_now
from tsuzuri.database.base import (
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)
from tsuzuri.periods.period import BusinessDayShift


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class Language(StrEnum):
    JA = "ja"
    EN = "en"


class AgeBand(StrEnum):
    UNDER_30 = "under_30"
    THIRTIES = "30s"
    FORTIES = "40s"
    FIFTIES = "50s"
    SIXTIES = "60s"
    OVER_70 = "70_plus"


class ConsentKind(StrEnum):
    TERMS = "terms"
    AGGREGATION = "aggregation"
    BANK_DATA = "bank_data"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(create_binary_string_type(254), unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str] = mapped_column(String(255))
    created_at: Mapped[CreatedAt]
    premium_until: Mapped[datetime | None]
    consent_version: Mapped[str] = mapped_column(String(16))
    bank_data_consent: Mapped[bool]
    language: Mapped[Language]
    household_size: Mapped[int | None]
    age_band: Mapped[AgeBand | None]
    month_start_day: Mapped[int] = mapped_column(default=1)
    month_start_shift: Mapped[BusinessDayShift] = mapped_column(default=BusinessDayShift.NONE)
    # Incremented under this row's lock by every write that the app must see.
    revision: Mapped[int] = mapped_column(default=1)
    # Set by a migration that changes how totals are derived; the worker then clears it.
    needs_recalculation: Mapped[bool] = mapped_column(default=False, index=True)
    # Set by account deletion; the worker then deletes the row and all that cascades from it.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def plan(self) -> Plan:
        """Derived from the clock, so expiry takes effect without any job or request."""
        is_premium = self.premium_until is not None and self.premium_until > get_now()
        return Plan.PREMIUM if is_premium else Plan.FREE

    @property
    def is_email_verified(self) -> bool:
        return self.email_verified_at is not None


class ConsentRecord(Base):
    """One grant or withdrawal. Rows are only appended, so they form the audit trail."""

    __tablename__ = "consent_records"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    kind: Mapped[ConsentKind]
    version: Mapped[str] = mapped_column(String(16))
    is_granted: Mapped[bool]
    created_at: Mapped[CreatedAt]
