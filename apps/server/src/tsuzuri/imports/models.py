import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.dialects.mysql import LONGBLOB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.clock import get_now
from tsuzuri.database.base import (
    UUID_TYPE,
    Base,
    CreatedAt,
    PrimaryKey,
    UserForeignKey,
    create_binary_string_type,
)


class ImportStatus(StrEnum):
    PREVIEW = "preview"
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"
    UNDONE = "undone"


class StatementImport(Base):
    """Holds neither the file nor its name: both can contain an account number."""

    __tablename__ = "imports"
    __table_args__ = (Index(None, "status", "updated_at"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PREVIEW)
    format_id: Mapped[str] = mapped_column(String(32))
    format_name: Mapped[str] = mapped_column(String(32))
    # The parsed statement, until the import completes.
    payload: Mapped[bytes | None] = mapped_column(LONGBLOB, deferred=True)
    # The next two let the undo of an overlapping import keep this file's rows; see overlaps.py.
    duplicate_keys: Mapped[bytes | None] = mapped_column(LONGBLOB, deferred=True)
    file_rows: Mapped[bytes | None] = mapped_column(LONGBLOB, deferred=True)
    # The changes that the file made to stored rows; see annotations.py.
    annotations: Mapped[bytes | None] = mapped_column(LONGBLOB, deferred=True)
    start_date: Mapped[datetime.date | None]
    end_date: Mapped[datetime.date | None]
    new_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    unreadable_count: Mapped[int]
    # The next three describe the new rows. Hidden ones are older than the plan shows.
    hidden_count: Mapped[int] = mapped_column(default=0)
    inflow_jpy: Mapped[int] = mapped_column(default=0)
    outflow_jpy: Mapped[int] = mapped_column(default=0)
    processed_count: Mapped[int] = mapped_column(default=0)
    # The rows that an undo left in the ledger.
    kept_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None] = mapped_column(String(64))
    created_at: Mapped[CreatedAt]
    # Progress updates it, so an old value on a running import means that its process has exited.
    updated_at: Mapped[datetime.datetime] = mapped_column(default=get_now, onupdate=get_now)

    accounts: Mapped[list["ImportAccount"]] = relationship(
        order_by="ImportAccount.position", lazy="selectin", passive_deletes=True
    )


class ImportAccount(Base):
    """An account that a file covers, and the user's account that receives its rows."""

    __tablename__ = "import_accounts"

    import_id: Mapped[str] = mapped_column(
        UUID_TYPE, ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    # As the file names it. Empty in a file that covers one account.
    source_name: Mapped[str] = mapped_column(create_binary_string_type(100))
    row_count: Mapped[int]
    # Null requests a new account, described by the next three.
    account_id: Mapped[str | None] = mapped_column(
        UUID_TYPE, ForeignKey("accounts.id", ondelete="SET NULL")
    )
    name: Mapped[str] = mapped_column(String(100))
    type: Mapped[AccountType]
    institution_id: Mapped[str | None] = mapped_column(create_binary_string_type(64))
    is_created: Mapped[bool] = mapped_column(default=False)
    # The file's closing balance, and the account's dated balance before the import.
    balance_jpy: Mapped[int | None]
    balance_date: Mapped[datetime.date | None]
    previous_balance_jpy: Mapped[int | None]
    previous_balance_date: Mapped[datetime.date | None]

    account: Mapped[Account | None] = relationship(lazy="selectin")
