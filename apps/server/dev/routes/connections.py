"""Controls the stand-in connector for one of the caller's connections, and queues a sync."""

from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import Field

from dev.stand_ins.institution_connector import StandInInstitutionConnector
from tsuzuri.api.dependencies import Context
from tsuzuri.api.schema import ApiModel, CalendarDate
from tsuzuri.clock import get_now, get_today
from tsuzuri.connections.connector import (
    AmountJpy,
    FetchedTransaction,
    LoginRejectedError,
    MaintenanceError,
    MerchantCode,
)
from tsuzuri.connections.models import Connection
from tsuzuri.connections.router import LockedConnection
from tsuzuri.connections.scheduling import request_sync
from tsuzuri.connections.service import refuse_disabled
from tsuzuri.database.base import generate_id
from tsuzuri.transactions.schemas import Payee

MAINTENANCE_DURATION = timedelta(hours=1)

router = APIRouter(prefix="/connections/{connection_id}")


class BankTransactionCreate(ApiModel):
    amount_jpy: AmountJpy
    payee: Payee
    merchant_code: MerchantCode | None = None
    date: CalendarDate = Field(default_factory=get_today)


def get_connector(context: Context) -> StandInInstitutionConnector:
    connector = context.adapters.institution_connector
    assert isinstance(connector, StandInInstitutionConnector)
    return connector


def queue_sync(connection: LockedConnection) -> Connection:
    """The worker sees the queued sync only after the route has run and committed."""
    refuse_disabled(connection)
    request_sync(connection)
    return connection


Connector = Annotated[StandInInstitutionConnector, Depends(get_connector)]
QueuedConnection = Annotated[Connection, Depends(queue_sync)]


@router.post("/transactions", status_code=204)
def add_bank_transaction(
    body: BankTransactionCreate, connection: QueuedConnection, connector: Connector
) -> None:
    transaction = FetchedTransaction(external_id=generate_id(), **body.model_dump())
    connector.added_transactions[connection.id].append(transaction)


@router.post("/maintenance", status_code=204)
def start_maintenance(connection: QueuedConnection, connector: Connector) -> None:
    connector.next_errors[connection.id] = MaintenanceError(get_now() + MAINTENANCE_DURATION)


@router.post("/login-error", status_code=204)
def force_login_error(connection: QueuedConnection, connector: Connector) -> None:
    connector.next_errors[connection.id] = LoginRejectedError()
