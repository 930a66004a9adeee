from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import (
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)

# Holds a built-in key or the UUID of a user's category, so it has no foreign key.
CATEGORY_ID_TYPE = create_binary_string_type(36)


class UserCategory(Base):
    __tablename__ = "user_categories"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str] = mapped_column(String(30))
    parent_id: Mapped[str | None] = mapped_column(CATEGORY_ID_TYPE)
    is_income: Mapped[bool]
    created_at: Mapped[CreatedAt]
