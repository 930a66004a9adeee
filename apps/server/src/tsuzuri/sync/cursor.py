import datetime
from dataclasses import dataclass

from tsuzuri.users.models import Plan

CURSOR_PATTERN = r"^(free|premium)_[0-9]{1,18}(_[0-9]{4}-[0-9]{2}-[0-9]{2}_[0-9a-f-]{36})?$"


@dataclass(frozen=True)
class SyncCursor:
    """The position of a device in the order (revision, date, id).

    `last_row` is set while `revision` has been delivered only in part. `plan` records which
    history window the device holds.
    """

    plan: Plan
    revision: int
    last_row: tuple[datetime.date, str] | None = None


def format_cursor(cursor: SyncCursor) -> str:
    return "_".join(str(part) for part in (cursor.plan, cursor.revision, *(cursor.last_row or ())))


def parse_cursor(text: str) -> SyncCursor | None:
    """Return None if `text`, which matches `CURSOR_PATTERN`, holds an impossible date."""
    plan, revision, *last_row = text.split("_")
    if not last_row:
        return SyncCursor(Plan(plan), int(revision))
    try:
        last_date = datetime.date.fromisoformat(last_row[0])
    except ValueError:
        return None
    return SyncCursor(Plan(plan), int(revision), (last_date, last_row[1]))
