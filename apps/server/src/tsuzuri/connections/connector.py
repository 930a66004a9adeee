import datetime
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Protocol

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StrictInt, StringConstraints

from tsuzuri.accounts.models import AccountType
from tsuzuri.api.schema import MAX_BALANCE_JPY, CalendarDate
from tsuzuri.institutions.institution import Institution
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH
from tsuzuri.vault.credentials import Credentials

ExternalId = Annotated[str, StringConstraints(min_length=1, max_length=128)]
AccountName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
AmountJpy = Annotated[StrictInt, Field(ge=-MAX_BALANCE_JPY, le=MAX_BALANCE_JPY)]
# An ISO 18245 merchant category code.
MerchantCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")]
TruncatedPayee = Annotated[
    str,
    StringConstraints(strip_whitespace=True),
    AfterValidator(lambda payee: payee[:MAX_PAYEE_LENGTH]),
]


class FetchedModel(BaseModel):
    """Base of what an adapter returns. The server validates each instance again on receipt."""

    model_config = ConfigDict(frozen=True, revalidate_instances="always", hide_input_in_errors=True)


class FetchedTransaction(FetchedModel):
    # Unique within the account, and the same in every fetch.
    external_id: ExternalId
    date: CalendarDate
    # Negative for an outflow.
    amount_jpy: AmountJpy
    payee: TruncatedPayee
    merchant_code: MerchantCode | None = None
    # A card purchase paid by 分割, リボ or ボーナス払い, reported once at its full price.
    is_instalment: bool = False


class FetchedAccount(FetchedModel):
    # Unique within the institution, and the same in every fetch. Never a card number.
    external_id: ExternalId
    name: AccountName
    type: AccountType
    # Negative for a card's unpaid amount. Points are converted to yen.
    balance_jpy: AmountJpy
    transactions: Sequence[FetchedTransaction] = ()
    # Rows of earlier fetches that the institution has withdrawn. A revised row is cancelled here,
    # and returned in `transactions` under a new external id.
    cancelled_external_ids: frozenset[ExternalId] = frozenset()


@dataclass(frozen=True)
class FetchRequest:
    connection_id: str
    institution: Institution
    credentials: Credentials
    # The first date to return. None requests all the history that the institution has.
    start_date: datetime.date | None


class LoginRejectedError(Exception):
    """The institution rejected the login ID or password."""


class MaintenanceError(Exception):
    """The institution is closed, until the timezone-aware `ends_at` if it announces an end."""

    def __init__(self, ends_at: datetime.datetime | None = None) -> None:
        super().__init__(f"The institution is under maintenance: ends_at={ends_at}")
        self.ends_at = ends_at


class InstitutionConnector(Protocol):
    """Fetches accounts and transactions from an institution."""

    def supports_institution(self, institution: Institution) -> bool: ...

    async def fetch_accounts(self, request: FetchRequest) -> Sequence[FetchedAccount]:
        """Raise LoginRejectedError or MaintenanceError; any other exception is retried.

        The timeout cancels this coroutine, so it must not block the event loop.
        """
        ...
