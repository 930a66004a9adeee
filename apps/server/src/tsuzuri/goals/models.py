from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, UserForeignKey


class SavingsGoal(Base):
    __tablename__ = "savings_goals"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str] = mapped_column(String(30))
    target_jpy: Mapped[int]
    monthly_jpy: Mapped[int]
    created_at: Mapped[CreatedAt]
