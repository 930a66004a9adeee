from datetime import date, datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)
from tsuzuri.notifications.push_sender import PushPlatform

MAX_PUSH_TOKEN_LENGTH = 512


class NotificationKind(StrEnum):
    NEW_TRANSACTIONS = "new_transactions"
    LOGIN_ERROR = "login_error"
    BUDGET_WARNING = "budget_warning"
    BUDGET_REACHED = "budget_reached"
    MONTHLY_SUMMARY = "monthly_summary"
    SUPPORT_REPLY = "support_reply"


class NotificationPreferences(Base):
    """A user without a row has the defaults of `NotificationPreferencesResponse`."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    push_new_tx: Mapped[bool]
    alert_email_on: Mapped[bool]
    alert_threshold_jpy: Mapped[int]
    budget_alert_on: Mapped[bool]
    monthly_summary_on: Mapped[bool]
    reminder_time: Mapped[str | None] = mapped_column(String(5))


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "user_id", "created_at"),
        Index(None, "is_push_pending", "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    kind: Mapped[NotificationKind]
    # Values for the kind's template. Text is rendered on read, in the user's current language.
    parameters: Mapped[dict[str, Any]] = mapped_column(JSON)
    # The transaction that a tap opens. It has no foreign key, because the row can be deleted.
    transaction_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    deduplication_key: Mapped[str | None] = mapped_column(create_binary_string_type(128))
    is_push_pending: Mapped[bool]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]

    @property
    def ticket_id(self) -> str | None:
        """The support ticket that a tap opens."""
        return self.parameters.get("ticket_id")


class PushToken(Base):
    """A device's token. It is deleted with its auth session, so signing out ends pushes."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(
        create_binary_string_type(MAX_PUSH_TOKEN_LENGTH), primary_key=True
    )
    platform: Mapped[PushPlatform]
    auth_session_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("auth_sessions.id", ondelete="CASCADE")
    )


class PremiumCheck(Base):
    """When a user's budgets and summary were last evaluated. Unchanged ledgers are skipped."""

    __tablename__ = "premium_checks"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    revision: Mapped[int]
    summary_date: Mapped[date]
