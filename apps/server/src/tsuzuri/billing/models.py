from datetime import datetime
from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, UserForeignKey


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Subscription(Base):
    __tablename__ = "subscriptions"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    product_id: Mapped[str] = mapped_column(String(100))
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime]
