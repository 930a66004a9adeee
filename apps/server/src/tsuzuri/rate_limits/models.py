from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, create_binary_string_type


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(create_binary_string_type(64), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
