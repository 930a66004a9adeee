from datetime import datetime

from tsuzuri.api.schema import ApiModel


class NotificationPreferencesResponse(ApiModel):
    push_new_tx: bool = False
    alert_email_on: bool = False
    alert_threshold_jpy: int = 100_000
    reminder_time: str | None = None


class NotificationResponse(ApiModel):
    id: str
    created_at: datetime
    read_at: datetime | None
