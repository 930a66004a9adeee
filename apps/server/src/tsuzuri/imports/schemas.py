import datetime
from typing import Annotated

from pydantic import Field

from tsuzuri.accounts.models import AccountType
from tsuzuri.accounts.service import MAX_MANUAL_ACCOUNT_COUNT
from tsuzuri.api.schema import ApiModel, Uuid
from tsuzuri.imports.models import ImportStatus
from tsuzuri.statements.statement import UnreadableCause


class ImportAccountResponse(ApiModel):
    # The name and type that a new account gets. `account_id` is null until it exists.
    name: str
    type: AccountType
    account_id: str | None
    row_count: int
    balance_jpy: int | None
    balance_date: datetime.date | None


class ImportResponse(ApiModel):
    id: str
    status: ImportStatus
    format_id: str
    # Empty for an unlisted institution.
    format_name: str
    accounts: list[ImportAccountResponse]
    start_date: datetime.date | None
    end_date: datetime.date | None
    new_count: int
    duplicate_count: int
    unreadable_count: int
    hidden_count: int
    inflow_jpy: int
    outflow_jpy: int
    processed_count: int
    kept_count: int
    error_code: str | None
    created_at: datetime.datetime


class UnreadableRowResponse(ApiModel):
    line_number: int
    cause: UnreadableCause


class SampleRowResponse(ApiModel):
    date: datetime.date
    amount_jpy: int
    payee: str


class ImportPreviewResponse(ImportResponse):
    is_year_inferred: bool
    # The first of the unreadable rows, and the latest of the new rows.
    unreadable_rows: list[UnreadableRowResponse]
    sample_rows: list[SampleRowResponse]


class AccountMapping(ApiModel):
    """One id for each of the preview's `accounts`, in order. Null creates an account."""

    account_ids: Annotated[list[Uuid | None], Field(max_length=MAX_MANUAL_ACCOUNT_COUNT)]
