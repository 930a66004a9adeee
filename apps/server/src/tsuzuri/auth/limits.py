from datetime import timedelta

from fastapi import Request

from tsuzuri.api.dependencies import Context
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit

# Per e-mail address, registered or not, so that a 429 reveals nothing.
LOGIN_LIMIT = RateLimit("login", max_attempts=10, window=timedelta(minutes=15))
PASSWORD_RESET_LIMIT = RateLimit("password_reset", max_attempts=5, window=timedelta(days=1))
# Per user.
PASSWORD_CHECK_LIMIT = RateLimit("password_check", max_attempts=10, window=timedelta(minutes=15))
EMAIL_CONFIRMATION_LIMIT = RateLimit(
    "email_confirmation", max_attempts=10, window=timedelta(days=1)
)


def enforce_ip_limit(request: Request, context: Context) -> None:
    """Rate-limit an unauthenticated route by the IP address of the client."""
    limit = RateLimit(
        "auth_ip", context.settings.auth_requests_per_ip_per_hour, window=timedelta(hours=1)
    )
    enforce_rate_limit(context, limit, subject=request.client.host if request.client else "")
