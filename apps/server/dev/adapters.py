from dev.stand_ins.general_ledger import StandInGeneralLedgerClient
from dev.stand_ins.institution_connector import StandInInstitutionConnector
from dev.stand_ins.institutions import FICTIONAL_INSTITUTIONS
from dev.stand_ins.purchase_verifier import StandInPurchaseVerifier
from dev.stand_ins.push_sender import StandInPushSender
from tsuzuri.adapters import Adapters


def create_stand_in_adapters() -> Adapters:
    return Adapters(
        institution_connector=StandInInstitutionConnector(),
        general_ledger_client=StandInGeneralLedgerClient(),
        push_sender=StandInPushSender(),
        purchase_verifier=StandInPurchaseVerifier(),
        additional_institutions=FICTIONAL_INSTITUTIONS,
    )
