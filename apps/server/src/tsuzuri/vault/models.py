from sqlalchemy import LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from tsuzuri.database.base import Base, PrimaryKey, UserForeignKey


class VaultEntry(Base):
    __tablename__ = "vault_entries"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    # A Fernet token of the JSON array [login ID, password].
    ciphertext: Mapped[bytes] = mapped_column(LargeBinary)
