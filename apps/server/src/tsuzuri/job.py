from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from tsuzuri.context import AppContext


@dataclass(frozen=True)
class Job:
    """A periodic task. `run` claims its rows with SKIP LOCKED, so workers can run concurrently."""

    run: Callable[[AppContext], None]
    interval: timedelta
