import datetime
from dataclasses import dataclass
from enum import StrEnum

from tsuzuri.statements.format import StatementFormat
from tsuzuri.transactions.models import TransactionKind


@dataclass(slots=True)
class StatementRow:
    """One dated line of a file. An outflow is negative."""

    date: datetime.date
    amount_jpy: int
    payee: str
    memo: str = ""
    # The instalment fee that is printed beside a purchase, positive when charged.
    fee_jpy: int = 0
    provider_id: str = ""
    is_instalment: bool = False
    # The running balance after this row.
    balance_jpy: int | None = None
    # The month, from 1 to 12, in which a card bills this row.
    billing_month: int | None = None
    # The card has not settled this row, so a later file can spell its payee differently.
    is_pending: bool = False
    funding_card: str | None = None
    # Set by files that hold several accounts. The second is the destination of a transfer.
    account_name: str = ""
    transfer_account_name: str | None = None
    category_id: str | None = None
    # A category that the user made in another app and that has no built-in equivalent.
    custom_category_name: str = ""
    kind: TransactionKind | None = None
    excluded: bool = False


class UnreadableCause(StrEnum):
    DATE = "date"
    AMOUNT = "amount"
    DIRECTION = "direction"
    COLUMN_COUNT = "column_count"


@dataclass(frozen=True, slots=True)
class UnreadableRow:
    """Holds no cell text, which could be a holder's name or a card number."""

    line_number: int
    cause: UnreadableCause


@dataclass(frozen=True, slots=True)
class ClosingBalance:
    date: datetime.date
    balance_jpy: int


@dataclass(frozen=True)
class Statement:
    format: StatementFormat
    rows: list[StatementRow]
    unreadable_rows: list[UnreadableRow]
    closing_balance: ClosingBalance | None
    is_year_inferred: bool
