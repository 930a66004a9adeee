from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, CreatedAt, PrimaryKey, create_binary_string_type


class StaffMember(Base):
    __tablename__ = "staff_members"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(create_binary_string_type(254), unique=True)
    password_hash: Mapped[str] = mapped_column(String(255))
    # Stored in the session cookie. Incrementing it invalidates every cookie issued so far.
    session_version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]
