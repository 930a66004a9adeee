import datetime

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import UUID_TYPE, Base, CreatedAt, PrimaryKey, UserForeignKey


class SavingsGoal(Base):
    __tablename__ = "savings_goals"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str] = mapped_column(String(30))
    target_jpy: Mapped[int]
    monthly_jpy: Mapped[int]
    # Progress is this account's balance, or the sum of the contributions if it is null.
    account_id: Mapped[str | None] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="SET NULL")
    )
    created_at: Mapped[CreatedAt]


class GoalContribution(Base):
    """Money set aside for a goal. It is not a transaction and moves no balance."""

    __tablename__ = "goal_contributions"

    id: Mapped[PrimaryKey]
    goal_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("savings_goals.id", ondelete="CASCADE")
    )
    date: Mapped[datetime.date]
    amount_jpy: Mapped[int]
    created_at: Mapped[CreatedAt]
