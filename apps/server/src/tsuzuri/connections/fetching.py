import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

import structlog
from pydantic import Field, TypeAdapter

from tsuzuri.connections.connector import (
    FetchedAccount,
    FetchRequest,
    LoginRejectedError,
    MaintenanceError,
)
from tsuzuri.connections.leases import Lease
from tsuzuri.connections.service import NotLinkableError
from tsuzuri.context import AppContext
from tsuzuri.institutions.directory import get_institution
from tsuzuri.vault.service import load_credentials

logger = structlog.get_logger()

accounts_validator: TypeAdapter[list[FetchedAccount]] = TypeAdapter(
    Annotated[list[FetchedAccount], Field(min_length=1, max_length=100)]
)


@dataclass(frozen=True)
class LoginRejected:
    pass


@dataclass(frozen=True)
class Unavailable:
    ends_at: datetime | None = None


FetchResult = list[FetchedAccount] | LoginRejected | Unavailable


def call_connector(context: AppContext, lease: Lease) -> list[FetchedAccount]:
    connector = context.adapters.institution_connector
    if connector is None:
        raise NotLinkableError("adapters.institution_connector is None")
    with context.session_factory() as session:
        credentials = load_credentials(
            session, context.settings, credential_ref=lease.credential_ref
        )
    request = FetchRequest(
        connection_id=lease.connection_id,
        institution=get_institution(context.adapters, institution_id=lease.institution_id),
        credentials=credentials,
        start_date=lease.start_date,
    )
    timeout_seconds = context.settings.connector_timeout_seconds
    accounts = asyncio.run(asyncio.wait_for(connector.fetch_accounts(request), timeout_seconds))
    # One invalid row rejects the whole response: storing the rest would give wrong totals.
    return accounts_validator.validate_python(accounts)


def fetch_connection(context: AppContext, lease: Lease) -> FetchResult:
    try:
        return call_connector(context, lease)
    except LoginRejectedError:
        return LoginRejected()
    except MaintenanceError as error:
        return Unavailable(error.ends_at.astimezone(UTC) if error.ends_at else None)
    except Exception as error:
        # An adapter's message and traceback can quote the credentials, so only the type is logged.
        logger.warning(
            "connection_fetch_failed",
            connection_id=lease.connection_id,
            institution_id=lease.institution_id,
            error_type=type(error).__name__,
        )
        return Unavailable()
