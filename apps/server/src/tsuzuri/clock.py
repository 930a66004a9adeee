from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

TOKYO = ZoneInfo("Asia/Tokyo")


def get_now() -> datetime:
    return datetime.now(UTC)


def get_tokyo_date(instant: datetime) -> date:
    return instant.astimezone(TOKYO).date()


def get_today() -> date:
    """Return the calendar date in Tokyo, whatever the time zone of the host."""
    return get_tokyo_date(get_now())
