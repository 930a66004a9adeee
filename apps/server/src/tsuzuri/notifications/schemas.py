from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY, ApiModel, Uuid
from tsuzuri.notifications.models import MAX_PUSH_TOKEN_LENGTH, NotificationKind
from tsuzuri.notifications.push_sender import PushPlatform

ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class NotificationPreferencesResponse(ApiModel):
    """`alertEmailOn`, `budgetAlertOn` and `monthlySummaryOn` take effect only on premium."""

    push_new_tx: bool = False
    alert_email_on: bool = False
    alert_threshold_jpy: int = Field(default=100_000, ge=1, le=MAX_MANUAL_AMOUNT_JPY)
    budget_alert_on: bool = True
    monthly_summary_on: bool = True
    reminder_time: ClockTime | None = None


class NotificationPreferencesUpdate(NotificationPreferencesResponse):
    """Only the fields that are sent change. A null `reminderTime` turns the reminder off."""


class NotificationResponse(ApiModel):
    id: str
    kind: NotificationKind
    title: str
    body: str
    transaction_id: str | None
    ticket_id: str | None
    created_at: datetime
    read_at: datetime | None


class MarkReadRequest(ApiModel):
    # The newest notification that the user has seen. Later ones stay unread.
    newest_id: Uuid


class PushTokenRequest(ApiModel):
    platform: PushPlatform
    token: str = Field(pattern=r"^[!-~]+$", max_length=MAX_PUSH_TOKEN_LENGTH)
