from enum import StrEnum
from typing import Annotated

from pydantic import Field, StringConstraints

from tsuzuri.api.schema import ApiModel
from tsuzuri.vault.credentials import Secret


class GeneralLedgerLogin(ApiModel):
    """Sent with each request, because the server stores no general ledger password."""

    email: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=254)]
    password: Secret


class LinkCopyRequest(GeneralLedgerLogin):
    link_ids: Annotated[
        list[Annotated[str, StringConstraints(max_length=128)]], Field(min_length=1, max_length=200)
    ]


class GeneralLedgerAccountResponse(ApiModel):
    name: str
    balance_jpy: int


class GeneralLedgerLinkResponse(ApiModel):
    id: str
    institution_id: str
    institution_name: str
    accounts: list[GeneralLedgerAccountResponse]


class CopyOutcome(StrEnum):
    COPIED = "copied"
    ALREADY_LINKED = "already_linked"
    OVER_LIMIT = "over_limit"
    # The link no longer exists, or no connector supports its institution.
    UNAVAILABLE = "unavailable"


class LinkCopyResult(ApiModel):
    link_id: str
    outcome: CopyOutcome
    # With COPIED: the new connection, whose first sync shows whether the login works.
    connection_id: str | None = None
