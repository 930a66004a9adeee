from datetime import date

from dateutil.relativedelta import relativedelta

from tsuzuri.api.errors import ApiError
from tsuzuri.clock import get_today
from tsuzuri.users.models import Plan, User

FREE_CONNECTION_LIMIT = 10
FREE_GROUP_LIMIT = 1
FREE_HISTORY = relativedelta(years=1)


class PlanLimitError(ApiError):
    """A 403 that the app answers with the premium prompt. `details.limit` names the limit."""

    status_code = 403
    code = "plan_limit"


def get_history_start_date(user: User) -> date | None:
    """Return the first viewable date, or None if all history is viewable."""
    return None if user.plan == Plan.PREMIUM else get_today() - FREE_HISTORY


def enforce_connection_limit(user: User, *, new_active_count: int) -> None:
    """`new_active_count` includes the requested change. The caller holds the user's row lock."""
    if user.plan == Plan.FREE and new_active_count > FREE_CONNECTION_LIMIT:
        raise PlanLimitError(
            f"The free plan allows {FREE_CONNECTION_LIMIT} connections", limit="connections"
        )


def is_group_locked(user: User, *, index: int) -> bool:
    """`index` is the group's zero-based position in creation order."""
    return user.plan == Plan.FREE and index >= FREE_GROUP_LIMIT


def enforce_group_limit(user: User, *, index: int) -> None:
    """Refuse to create or use the group at `index`. A writer holds the user's row lock."""
    if is_group_locked(user, index=index):
        raise PlanLimitError(f"The free plan allows {FREE_GROUP_LIMIT} group", limit="groups")


def require_premium(user: User, *, feature: str) -> None:
    if user.plan == Plan.FREE:
        raise PlanLimitError(f"{feature} requires the premium plan", limit=feature)
