from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.database.base import Base

ModelT = TypeVar("ModelT", bound=Base)


@dataclass(frozen=True)
class Job:
    """A periodic task. `run` claims its rows with SKIP LOCKED, so workers can run concurrently."""

    run: Callable[[AppContext], None]
    interval: timedelta


def claim_due_row(
    context: AppContext,
    model: type[ModelT],
    *,
    due_at: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    delay: timedelta,
) -> ModelT | None:
    """Return one row whose `due_at` has passed, and commit a `due_at` that is `delay` from now.

    The caller then holds no row lock, and a row that fails is retried without blocking others.
    """
    with context.session_factory.begin() as session:
        query = select(model).where(due_at <= get_now()).limit(1).with_for_update(skip_locked=True)
        row = session.scalar(query)
        if row:
            setattr(row, due_at.key, get_now() + delay)
        return row
