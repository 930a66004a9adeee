from fastapi import APIRouter

from tsuzuri.api.dependencies import DatabaseSession
from tsuzuri.api.schema import Uuid
from tsuzuri.auth.dependencies import LockedUser
from tsuzuri.transactions import editing, service
from tsuzuri.transactions.schemas import TransactionCreate, TransactionResponse, TransactionUpdate

router = APIRouter(prefix="/transactions", tags=["transactions"])


@router.post("", status_code=201)
def create_transaction(
    body: TransactionCreate, user: LockedUser, session: DatabaseSession
) -> TransactionResponse:
    return TransactionResponse.model_validate(service.create_transaction(session, user, body))


@router.patch("/{transaction_id}")
def update_transaction(
    transaction_id: Uuid, body: TransactionUpdate, user: LockedUser, session: DatabaseSession
) -> TransactionResponse:
    transaction = editing.update_transaction(
        session, user, transaction_id=transaction_id, update=body
    )
    return TransactionResponse.model_validate(transaction)


@router.delete("/{transaction_id}", status_code=204)
def delete_transaction(transaction_id: Uuid, user: LockedUser, session: DatabaseSession) -> None:
    service.delete_transaction(session, user, transaction_id=transaction_id)
