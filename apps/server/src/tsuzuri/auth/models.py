from datetime import datetime
from enum import StrEnum

from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, UserForeignKey


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class CodePurpose(StrEnum):
    EMAIL_CONFIRMATION = "email_confirmation"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(Base):
    """A code sent to `email`. A user has at most one per purpose."""

    __tablename__ = "one_time_codes"
    __table_args__ = (UniqueConstraint("user_id", "purpose"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    purpose: Mapped[CodePurpose]
    email: Mapped[str] = mapped_column(String(254))
    code_hash: Mapped[str] = mapped_column(String(64))
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)
