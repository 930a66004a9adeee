from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tsuzuri.database.base import UUID_TYPE, Base, CreatedAt, PrimaryKey, UserForeignKey
from tsuzuri.users.models import User

MAX_SUBJECT_LENGTH = 80
MAX_MESSAGE_LENGTH = 4_000


class TicketStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"


class SupportMessage(Base):
    __tablename__ = "support_messages"

    id: Mapped[PrimaryKey]
    ticket_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("support_tickets.id", ondelete="CASCADE")
    )
    is_from_staff: Mapped[bool]
    body: Mapped[str] = mapped_column(Text)
    created_at: Mapped[CreatedAt]


class SupportTicket(Base):
    __tablename__ = "support_tickets"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    subject: Mapped[str] = mapped_column(String(MAX_SUBJECT_LENGTH))
    status: Mapped[TicketStatus]
    # Orders the staff queue. A follow-up to an open ticket leaves it unchanged.
    status_changed_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship()
    messages: Mapped[list[SupportMessage]] = relationship(
        order_by=SupportMessage.created_at, lazy="selectin"
    )
