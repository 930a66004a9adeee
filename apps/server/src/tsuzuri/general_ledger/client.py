from collections.abc import Sequence
from typing import Protocol

from pydantic import SecretStr

from tsuzuri.connections.connector import AccountName, FetchedAccount, FetchedModel
from tsuzuri.vault.credentials import Credentials


class GeneralLedgerAccount(FetchedAccount):
    """`external_id` equals the one that the connector reports. `transactions` is ignored."""

    # The name that the user gave the account in the general ledger app.
    custom_name: AccountName | None = None


class GeneralLedgerLink(FetchedModel):
    id: str
    # An id of this server's directory. Links to other institutions are not listed.
    institution_id: str
    credentials: Credentials
    accounts: Sequence[GeneralLedgerAccount]


class GeneralLedgerLoginError(Exception):
    """The general ledger app rejected the e-mail address or password."""


class GeneralLedgerClient(Protocol):
    """Reads an account of the operator's general ledger app."""

    async def fetch_links(self, *, email: str, password: SecretStr) -> Sequence[GeneralLedgerLink]:
        """Raise GeneralLedgerLoginError; any other exception means that the app is unavailable.

        The timeout cancels this coroutine, so it must not block the event loop.
        """
        ...
