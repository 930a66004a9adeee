from dataclasses import dataclass

from tsuzuri.billing.verifier import PurchaseVerifier
from tsuzuri.connections.connector import InstitutionConnector
from tsuzuri.general_ledger.client import GeneralLedgerClient
from tsuzuri.institutions.institution import Institution
from tsuzuri.notifications.push_sender import PushSender


@dataclass(frozen=True)
class Adapters:
    """External systems that an entry point injects. `None` disables the dependent feature."""

    institution_connector: InstitutionConnector | None = None
    general_ledger_client: GeneralLedgerClient | None = None
    push_sender: PushSender | None = None
    purchase_verifier: PurchaseVerifier | None = None
    # Institutions that the connector supports and the built-in directory lacks.
    additional_institutions: tuple[Institution, ...] = ()
