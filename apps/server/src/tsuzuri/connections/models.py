from datetime import datetime
from enum import StrEnum

from sqlalchemy import String, false
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)


class ConnectionStatus(StrEnum):
    OK = "ok"
    SYNCING = "syncing"
    LOGIN_ERROR = "login_error"
    MAINTENANCE = "maintenance"
    DISABLED = "disabled"


class Connection(Base):
    __tablename__ = "connections"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    institution_id: Mapped[str] = mapped_column(create_binary_string_type(64))
    institution_name: Mapped[str] = mapped_column(String(100))
    status: Mapped[ConnectionStatus]
    last_sync_at: Mapped[datetime | None]
    credential_ref: Mapped[str] = mapped_column(UUID_TYPE)
    # When a worker may claim the connection; null stops syncing. A claim moves it to the end of
    # the lease, so the connection of a crashed worker becomes due again.
    next_sync_at: Mapped[datetime | None] = mapped_column(index=True)
    # Identifies the one claim whose result may be stored.
    lease_id: Mapped[str | None] = mapped_column(UUID_TYPE)
    # Set when a connection in `login_error` is disabled, so that enabling restores that status.
    is_login_rejected: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Consecutive failed fetches, which set the backoff.
    failure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
