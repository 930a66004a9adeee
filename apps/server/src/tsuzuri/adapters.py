from dataclasses import dataclass

from tsuzuri.billing.verifier import PurchaseVerifier
from tsuzuri.connections.connector import InstitutionConnector
from tsuzuri.general_ledger.client import GeneralLedgerClient
from tsuzuri.institutions.institution import Institution
from tsuzuri.notifications.push_sender import PushSender


@dataclass(frozen=True)
class Adapters:
    """Outside systems that an entry point hands in. `None` turns the dependent feature off."""

    institution_connector: InstitutionConnector | None = None
    general_ledger_client: GeneralLedgerClient | None = None
    push_sender: PushSender | None = None
    purchase_verifier: PurchaseVerifier | None = None
    # Institutions that the connector supports and the built-in directory lacks.
    additional_institutions: tuple[Institution, ...] = ()
