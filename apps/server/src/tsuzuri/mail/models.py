from datetime import datetime

from sqlalchemy import Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import (
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)

MAX_SUBJECT_LENGTH = 255


class QueuedEmail(Base):
    __tablename__ = "queued_emails"
    __table_args__ = (
        UniqueConstraint("user_id", "deduplication_key"),
        Index(None, "next_attempt_at"),
        Index(None, "created_at"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    deduplication_key: Mapped[str | None] = mapped_column(create_binary_string_type(128))
    recipient: Mapped[str] = mapped_column(String(254))
    # Both are emptied on delivery, because they can hold a one-time code.
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH))
    body: Mapped[str] = mapped_column(Text)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # None once the message is sent or permanently refused.
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
