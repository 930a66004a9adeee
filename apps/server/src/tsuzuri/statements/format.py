"""The types that describe a format. Column names are normalized header cells."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum, auto

from tsuzuri.accounts.models import AccountType
from tsuzuri.transactions.external_ids import ImportOrigin
from tsuzuri.transactions.models import TransactionKind


class Sign(Enum):
    """How the value of a column contributes to the amount of a row."""

    AS_WRITTEN = auto()
    # A purchase is positive and a refund negative.
    INVERTED = auto()
    # The next two ignore the written sign.
    OUTFLOW = auto()
    INFLOW = auto()
    # The rest are provisional, and signs.py checks them against the whole file.
    # An outflow if it has the sign of most withdrawals in the file, else a reversal.
    WITHDRAWAL = auto()
    # Like INVERTED, unless the file writes its purchases negative.
    CHARGE = auto()
    # Like AS_WRITTEN, unless the file writes its outflows positive.
    UNSTATED = auto()
    # Only the running balance can decide.
    UNKNOWN = auto()


AmountColumns = Mapping[str, Sign]


@dataclass(frozen=True)
class RowRule:
    """Overrides for the rows in which `pattern` is found in the NFKC form of `column`."""

    column: str
    pattern: str
    amounts: AmountColumns | None = None
    payee_prefix: str | None = None
    payee_columns: tuple[str, ...] | None = None
    account_columns: tuple[str, ...] | None = None
    transfer_account_column: str | None = None
    category_id: str | None = None
    kind: TransactionKind | None = None
    excluded: bool | None = None
    is_pending: bool | None = None
    # See `Transaction.funding_card`.
    funding_card: str | None = None


@dataclass(frozen=True, kw_only=True)
class StatementFormat:
    id: str
    # The institution or app that writes the file. Empty for an unlisted one.
    name: str
    account_type: AccountType
    origin: ImportOrigin = ImportOrigin.STATEMENT

    # One column, or three for the year, the month and the day.
    date_columns: tuple[str, ...]
    amounts: AmountColumns
    # Payee and memo columns are joined with spaces. A header needs one of the payee columns.
    payee_columns: tuple[str, ...]
    # Columns that a header needs besides the date, amounts and payee.
    signature_columns: tuple[str, ...] = ()
    memo_columns: tuple[str, ...] = ()
    balance_column: str | None = None
    # A row in a currency other than yen is unreadable.
    currency_column: str | None = None
    fee_columns: tuple[str, ...] = ()
    # Not for numeric ids, which a spreadsheet rounds.
    provider_id_column: str | None = None
    # Distinguishes 分割, リボ and ボーナス払い from a single payment.
    payment_type_column: str | None = None
    # The first of these that is filled names the row's account.
    account_columns: tuple[str, ...] = ()
    category_columns: tuple[str, str] | None = None
    # Later rules take precedence.
    rules: tuple[RowRule, ...] = ()

    # The order of a file whose dates and balances do not determine it.
    is_newest_first: bool = False
    # The oldest row of a transit card's history has a balance but no amount.
    allows_empty_amount: bool = False
    # An undated line without an amount continues the memo of the row above.
    has_continuation_lines: bool = False

    # A file without a header is recognized by a line that matches one of `marker_patterns`. Each
    # of `line_patterns` names the columns with its groups. Both apply to the tab-joined cells.
    marker_patterns: tuple[str, ...] = ()
    line_patterns: tuple[str, ...] = ()
