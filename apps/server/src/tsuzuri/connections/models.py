from datetime import datetime
from enum import StrEnum

from sqlalchemy import String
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
    created_at: Mapped[CreatedAt]
