from http import HTTPStatus

from fastapi import FastAPI, Request, Response
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tsuzuri.api.error_handlers import create_error_response
from tsuzuri.api.errors import ErrorResponse

# An upload route overrides this with FastAPI's `max_body_size` option.
DEFAULT_MAX_BODY_BYTES = 256 * 1024
# The allowance for boundaries, part headers and other fields, on top of an uploaded file.
MULTIPART_OVERHEAD_BYTES = 64 * 1024
TOO_LARGE_STATUS = HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value


def create_too_large_response() -> Response:
    error = ErrorResponse(code="content_too_large", message="The body exceeds the route's limit")
    return create_error_response(TOO_LARGE_STATUS, error)


def is_plain_text_413(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == TOO_LARGE_STATUS
        and Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")
    )


class TooLargeResponseMiddleware:
    """Replaces Starlette's plain-text 413, which it sends without calling exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await create_too_large_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def limit_body_size(app: FastAPI) -> None:
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES)
    app.add_middleware(TooLargeResponseMiddleware)

    # A body without Content-Length is refused by an exception while it is being read.
    @app.exception_handler(TOO_LARGE_STATUS)
    async def handle_too_large(_request: Request, _error: Exception) -> Response:
        return create_too_large_response()
