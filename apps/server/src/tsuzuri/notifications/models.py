from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, UserForeignKey


class NotificationPreferences(Base):
    __tablename__ = "notification_preferences"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    push_new_tx: Mapped[bool]
    alert_email_on: Mapped[bool]
    alert_threshold_jpy: Mapped[int]
    reminder_time: Mapped[str | None] = mapped_column(String(5))


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
