import hashlib
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, literal, select
from sqlalchemy.dialects.mysql import insert

from tsuzuri.api.errors import ApiError
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.database.base import UtcDateTime
from tsuzuri.rate_limits.models import RateLimitCounter


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


def hash_key(limit: RateLimit, subject: str) -> str:
    """Keep e-mail and IP addresses out of the table."""
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


def enforce_rate_limit(context: AppContext, limit: RateLimit, *, subject: str) -> None:
    """Count one attempt of `subject` in its own transaction, so a failed request counts too."""
    key_hash = hash_key(limit, subject)
    now = get_now()
    window_end = literal(now + limit.window, UtcDateTime)
    is_expired = RateLimitCounter.expires_at <= now
    upsert = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=window_end)
        .on_duplicate_key_update(
            # MySQL assigns left to right, so `expires_at` must come last.
            [
                ("attempt_count", case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1)),
                ("expires_at", case((is_expired, window_end), else_=RateLimitCounter.expires_at)),
            ]
        )
    )
    with context.engine.begin() as connection:
        connection.execute(upsert)
        attempt_count = connection.execute(
            select(RateLimitCounter.attempt_count).where(RateLimitCounter.key_hash == key_hash)
        ).scalar_one()
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(f"{limit.name} allows {limit.max_attempts} per {limit.window}")


def reset_rate_limit(context: AppContext, limit: RateLimit, *, subject: str) -> None:
    key_hash = hash_key(limit, subject)
    with context.engine.begin() as connection:
        connection.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))


def delete_expired_counters(context: AppContext) -> None:
    with context.engine.begin() as connection:
        connection.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_now()))
