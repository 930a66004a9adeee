import asyncio
from datetime import timedelta

import structlog
from pydantic import TypeAdapter
from starlette.concurrency import run_in_threadpool

from tsuzuri.api.errors import ApiError, NotFoundError
from tsuzuri.context import AppContext
from tsuzuri.general_ledger.client import GeneralLedgerLink, GeneralLedgerLoginError
from tsuzuri.general_ledger.schemas import GeneralLedgerLogin
from tsuzuri.institutions.directory import get_directory
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit

# Below the app's request timeout of 15 s.
TIMEOUT_SECONDS = 10.0
LOGIN_RATE_LIMIT = RateLimit("general_ledger_login", max_attempts=20, window=timedelta(hours=1))

logger = structlog.get_logger()
LINKS_VALIDATOR = TypeAdapter(list[GeneralLedgerLink])


class GeneralLedgerLoginFailedError(ApiError):
    """Not a 401, which would sign the user out of this app."""

    code = "general_ledger_login_failed"


class GeneralLedgerUnavailableError(ApiError):
    status_code = 424
    code = "general_ledger_unavailable"


async def fetch_links(
    context: AppContext, login: GeneralLedgerLogin, *, user_id: str
) -> list[GeneralLedgerLink]:
    """Wait for the general ledger app without holding a database session or a thread."""
    await run_in_threadpool(enforce_rate_limit, context, LOGIN_RATE_LIMIT, subject=user_id)
    client = context.adapters.general_ledger_client
    if client is None:
        raise NotFoundError("This server has no general ledger client")
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            response = await client.fetch_links(email=login.email, password=login.password)
        links = LINKS_VALIDATOR.validate_python(response)
    except GeneralLedgerLoginError:
        raise GeneralLedgerLoginFailedError("email or password is incorrect") from None
    except Exception as error:
        # An adapter's message and traceback can quote the password, so only the type is logged.
        logger.warning("general_ledger_fetch_failed", error_type=type(error).__name__)
        raise GeneralLedgerUnavailableError("The general ledger app is unavailable") from None
    directory = get_directory(context.adapters)
    return [link for link in links if link.institution_id in directory]
