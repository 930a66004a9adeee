import datetime

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.categories.models import CATEGORY_ID_TYPE
from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH


class CategoryRule(Base):
    """A payee's category or transfer, per direction, because an employer can also be a shop."""

    __tablename__ = "category_rules"
    __table_args__ = (UniqueConstraint("user_id", "payee_key", "is_inflow"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    payee_key: Mapped[str] = mapped_column(create_binary_string_type(MAX_PAYEE_LENGTH))
    is_inflow: Mapped[bool]
    # The text of the row that taught the rule, for display.
    payee: Mapped[str] = mapped_column(String(MAX_PAYEE_LENGTH))
    category_id: Mapped[str] = mapped_column(CATEGORY_ID_TYPE)
    # A transfer rule has the category Uncategorized.
    is_transfer: Mapped[bool] = mapped_column(default=False)
    transfer_account_id: Mapped[str | None] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="SET NULL")
    )
    updated_at: Mapped[datetime.datetime]
