from datetime import timedelta

import pytest

from tsuzuri.context import create_context
from tsuzuri.rate_limits.service import RateLimit, RateLimitedError, enforce_rate_limit

LIMIT = RateLimit("test", max_attempts=1, window=timedelta(minutes=1))


def test_limit_holds_across_processes(context):
    other_context = create_context(context.settings, context.adapters)
    enforce_rate_limit(context, LIMIT, subject="a")

    with pytest.raises(RateLimitedError):
        enforce_rate_limit(other_context, LIMIT, subject="a")


def test_new_window_allows_max_attempts_again(context, time_machine):
    enforce_rate_limit(context, LIMIT, subject="a")
    time_machine.shift(timedelta(minutes=2))
    enforce_rate_limit(context, LIMIT, subject="a")

    with pytest.raises(RateLimitedError):
        enforce_rate_limit(context, LIMIT, subject="a")
