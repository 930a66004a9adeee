from sqlalchemy import String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.categories.models import CATEGORY_ID_TYPE
from tsuzuri.database.base import Base, PrimaryKey, UserForeignKey


class Budget(Base):
    """A category's limit from `month` until the category's next row. Zero means no limit."""

    __tablename__ = "budgets"
    __table_args__ = (UniqueConstraint("user_id", "category_id", "month"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    category_id: Mapped[str] = mapped_column(CATEGORY_ID_TYPE)
    month: Mapped[str] = mapped_column(String(7))
    limit_jpy: Mapped[int]
