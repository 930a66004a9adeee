from pydantic import SecretStr

from dev.stand_ins.institution_connector import VALID_CREDENTIALS, create_accounts
from dev.stand_ins.institutions import BANK
from tsuzuri.general_ledger.client import (
    GeneralLedgerAccount,
    GeneralLedgerLink,
    GeneralLedgerLoginError,
)
from tsuzuri.institutions.directory import load_built_in_directory
from tsuzuri.institutions.institution import Institution
from tsuzuri.vault.credentials import Credentials

# The one general ledger account.
EMAIL = "ledger@example.com"
PASSWORD = "ledger-password"

OUTDATED_CREDENTIALS = VALID_CREDENTIALS.model_copy(update={"password": SecretStr("outdated")})


def create_link(
    institution: Institution,
    *,
    credentials: Credentials = VALID_CREDENTIALS,
    custom_name: str | None = None,
) -> GeneralLedgerLink:
    return GeneralLedgerLink(
        id=f"link-{institution.id}",
        institution_id=institution.id,
        credentials=credentials,
        accounts=[
            GeneralLedgerAccount(
                **account.model_dump(exclude={"transactions"}), custom_name=custom_name
            )
            for account in create_accounts(institution)
        ],
    )


class StandInGeneralLedgerClient:
    async def fetch_links(self, *, email: str, password: SecretStr) -> list[GeneralLedgerLink]:
        if (email, password.get_secret_value()) != (EMAIL, PASSWORD):
            raise GeneralLedgerLoginError
        directory = load_built_in_directory()
        return [
            create_link(BANK),
            create_link(directory["0005"], custom_name="生活費の口座"),
            create_link(directory["rakuten-card"], credentials=OUTDATED_CREDENTIALS),
            create_link(directory["mobile-suica"]),
            create_link(directory["d-point"]),
        ]
