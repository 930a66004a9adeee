from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import UUID_TYPE, Base, CreatedAt, PrimaryKey, UserForeignKey


class Group(Base):
    __tablename__ = "account_groups"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str] = mapped_column(String(30))
    created_at: Mapped[CreatedAt]


class GroupMember(Base):
    __tablename__ = "account_group_members"

    group_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("account_groups.id", ondelete="CASCADE"), primary_key=True
    )
    account_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
