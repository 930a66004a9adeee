from datetime import datetime

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, UserForeignKey
from tsuzuri.users.models import User

MAX_REASON_LENGTH = 200


class PlanGrant(Base):
    """Premium given by staff, independent of any purchase."""

    __tablename__ = "plan_grants"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    expires_at: Mapped[datetime]
    reason: Mapped[str] = mapped_column(String(MAX_REASON_LENGTH))
    granted_by: Mapped[str] = mapped_column(String(254))
    created_at: Mapped[CreatedAt]

    user: Mapped[User] = relationship()


class PendingConnectionChoice(Base):
    """Exists from a downgrade that disabled connections until the user chooses which stay."""

    __tablename__ = "pending_connection_choices"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
