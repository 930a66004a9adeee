from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

TOKYO = ZoneInfo("Asia/Tokyo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    """Return the calendar date in Tokyo, whatever the time zone of the host."""
    return datetime.now(TOKYO).date()
