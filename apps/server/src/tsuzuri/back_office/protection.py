from starlette.middleware.base import RequestResponseEndpoint
from starlette.requests import Request
from starlette.responses import PlainTextResponse, Response

SAFE_METHODS = {"GET", "HEAD", "OPTIONS"}
SECURITY_HEADERS = {
    "Content-Security-Policy": "frame-ancestors 'none'; form-action 'self'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def is_cross_origin(request: Request) -> bool:
    """Browsers send Origin with every unsafe request, so one without it is not a forgery."""
    origin = request.headers.get("origin")
    return origin is not None and origin.partition("://")[2] != request.headers.get("host")


async def protect_request(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """Refuse forged requests from sibling subdomains, which a SameSite cookie admits."""
    if request.method not in SAFE_METHODS and is_cross_origin(request):
        return PlainTextResponse("Cross-origin request refused", status_code=403)
    response = await call_next(request)
    response.headers.update(SECURITY_HEADERS)
    return response
