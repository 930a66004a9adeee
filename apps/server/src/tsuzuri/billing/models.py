from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import String, Text
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, UserForeignKey, create_binary_string_type

# A store renews at `expires_at`. This delays the downgrade until the worker has verified again.
RENEWAL_LEEWAY = timedelta(hours=1)


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class Subscription(Base):
    __tablename__ = "subscriptions"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    # The store's id, constant across renewals. It is unique, so one purchase serves one user.
    purchase_id: Mapped[str] = mapped_column(create_binary_string_type(255), unique=True)
    purchase_token: Mapped[str] = mapped_column(Text)
    product_id: Mapped[str] = mapped_column(String(100))
    status: Mapped[SubscriptionStatus]
    expires_at: Mapped[datetime]
    # None once the store has reported the purchase as expired.
    next_verification_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def premium_until(self) -> datetime | None:
        if self.status == SubscriptionStatus.EXPIRED:
            return None
        return self.expires_at + RENEWAL_LEEWAY
