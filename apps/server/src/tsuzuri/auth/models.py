from datetime import datetime

from sqlalchemy.orm import Mapped

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, UserForeignKey


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
