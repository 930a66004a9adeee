import re
import time
import uuid
from http import HTTPStatus

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")

logger = structlog.get_logger()


def get_request_id(scope: Scope) -> str:
    """Return the id that a proxy assigned, or a new one."""
    request_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid.uuid4().hex


class RequestLoggingMiddleware:
    """Adds a request id to the response and to every log record, and logs each request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = get_request_id(scope)
        # Not unbound afterwards, so that the server's record of an unhandled exception has it.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR.value
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            # The query string is left out, because it can hold a user's text.
            logger.info(
                "request",
                method=scope["method"],
                path=scope["path"],
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
                client_ip=scope["client"] and scope["client"][0],
            )
