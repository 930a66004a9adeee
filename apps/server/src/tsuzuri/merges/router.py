from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.auth.dependencies import LockedUser
from tsuzuri.merges import service
from tsuzuri.merges.schemas import MergeDecision
from tsuzuri.transactions.schemas import TransactionResponse

router = APIRouter(prefix="/merges", tags=["merges"])


@router.post("/accept")
def accept_merge(
    body: MergeDecision, user: LockedUser, session: DatabaseSession
) -> TransactionResponse:
    transaction = service.accept_merge(
        session, user, transaction_id=body.transaction_id, entry_id=body.entry_id
    )
    return TransactionResponse.model_validate(transaction)


@router.post("/dismiss")
def dismiss_merge(
    body: MergeDecision, user: LockedUser, session: DatabaseSession
) -> TransactionResponse:
    transaction = service.dismiss_merge(
        session, user, transaction_id=body.transaction_id, entry_id=body.entry_id
    )
    return TransactionResponse.model_validate(transaction)
