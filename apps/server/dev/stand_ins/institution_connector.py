from collections import defaultdict

from pydantic import SecretStr

from dev.stand_ins.fixed_statements import create_fixed_account
from dev.stand_ins.household import simulate_household
from dev.stand_ins.institutions import FICTIONAL_INSTITUTIONS
from tsuzuri.clock import get_today
from tsuzuri.connections.connector import (
    FetchedAccount,
    FetchedTransaction,
    FetchRequest,
    LoginRejectedError,
)
from tsuzuri.institutions.institution import Institution
from tsuzuri.vault.credentials import Credentials

# The one pair that every institution accepts.
LOGIN_ID = "demo"
PASSWORD = "demo-password"
VALID_CREDENTIALS = Credentials(login_id=SecretStr(LOGIN_ID), password=SecretStr(PASSWORD))


def create_accounts(institution: Institution) -> list[FetchedAccount]:
    if institution in FICTIONAL_INSTITUTIONS:
        return simulate_household(get_today())[institution.id]
    return [create_fixed_account(institution.kind)]


class StandInInstitutionConnector:
    """Returns fixed rows dated before today, plus what the dev routes add by connection id."""

    def __init__(self) -> None:
        self.added_transactions: defaultdict[str, list[FetchedTransaction]] = defaultdict(list)
        # Raised by the connection's next fetch only.
        self.next_errors: dict[str, Exception] = {}

    def supports_institution(self, institution: Institution) -> bool:
        return True

    async def fetch_accounts(self, request: FetchRequest) -> list[FetchedAccount]:
        if request.connection_id in self.next_errors:
            raise self.next_errors.pop(request.connection_id)
        if request.credentials != VALID_CREDENTIALS:
            raise LoginRejectedError
        main_account, *other_accounts = create_accounts(request.institution)
        added_rows = list(self.added_transactions[request.connection_id])
        changes = {
            "balance_jpy": main_account.balance_jpy + sum(row.amount_jpy for row in added_rows),
            "transactions": [*main_account.transactions, *added_rows],
        }
        return [main_account.model_copy(update=changes), *other_accounts]
