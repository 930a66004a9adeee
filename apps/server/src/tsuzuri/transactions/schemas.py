import datetime
from typing import Annotated, Literal

from pydantic import StrictInt, StringConstraints

from tsuzuri.api.schema import ApiModel, CalendarDate, CategoryId, Uuid
from tsuzuri.transactions.models import (
    MAX_MEMO_LENGTH,
    MAX_PAYEE_LENGTH,
    TransactionKind,
    TransactionSource,
)

Payee = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_PAYEE_LENGTH)]
Memo = Annotated[str, StringConstraints(max_length=MAX_MEMO_LENGTH)]
EntryKind = Literal[TransactionKind.EXPENSE, TransactionKind.INCOME, TransactionKind.TRANSFER]


class TransactionResponse(ApiModel):
    id: str
    account_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    payee_key: str
    merchant_name: str | None
    category_id: str
    memo: str
    source: TransactionSource
    kind: TransactionKind
    excluded: bool
    transfer_account_id: str | None
    transfer_peer_id: str | None
    merge_candidate_id: str | None
    created_at: datetime.datetime


class TransactionCreate(ApiModel):
    """`id` comes from the app, which makes a retry idempotent."""

    id: Uuid
    account_id: Uuid
    date: CalendarDate
    amount_jpy: StrictInt
    kind: EntryKind
    category_id: CategoryId
    payee: Payee = ""
    memo: Memo = ""
    source: Literal[TransactionSource.MANUAL, TransactionSource.RECEIPT] = TransactionSource.MANUAL
    transfer_account_id: Uuid | None = None


class TransactionUpdate(ApiModel):
    """An absent or null field keeps its value."""

    category_id: CategoryId | None = None
    # Also give the new category or transfer to the payee's other rows.
    apply_to_payee: bool = False
    memo: Memo | None = None
    excluded: bool | None = None
    kind: EntryKind | None = None
    transfer_account_id: Uuid | None = None
    # Only manual and receipt entries accept the remaining fields.
    account_id: Uuid | None = None
    date: CalendarDate | None = None
    amount_jpy: StrictInt | None = None
    payee: Payee | None = None
