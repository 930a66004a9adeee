from datetime import datetime

from sqlalchemy import JSON, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.categories.models import CATEGORY_ID_TYPE
from tsuzuri.database.base import Base, PrimaryKey, UserForeignKey
from tsuzuri.users.models import AgeBand


class Budget(Base):
    """A category's limit from `month` until the category's next row. Zero means no limit."""

    __tablename__ = "budgets"
    __table_args__ = (UniqueConstraint("user_id", "category_id", "month"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    category_id: Mapped[str] = mapped_column(CATEGORY_ID_TYPE)
    month: Mapped[str] = mapped_column(String(7))
    limit_jpy: Mapped[int]


class PeerCohort(Base):
    """Median monthly yen per category, for a user whose spending is not part of it."""

    __tablename__ = "peer_cohorts"

    household_size: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    age_band: Mapped[AgeBand] = mapped_column(primary_key=True)
    medians_jpy: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)
    next_update_at: Mapped[datetime]


class PeerCohortMember(Base):
    """The medians of a cohort without the spending of `user_id`, who belongs to it."""

    __tablename__ = "peer_cohort_members"

    household_size: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    age_band: Mapped[AgeBand] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    medians_jpy: Mapped[dict[str, int]] = mapped_column(JSON)
