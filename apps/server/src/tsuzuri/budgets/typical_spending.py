from collections import defaultdict
from collections.abc import Sequence
from statistics import median

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from tsuzuri.budgets.spending import IS_SPENDING, select_category_spending
from tsuzuri.clock import get_today
from tsuzuri.periods.period import (
    BusinessDayShift,
    Period,
    add_months,
    get_period,
    get_period_containing,
)
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

SAMPLE_MONTH_COUNT = 6

# Monthly yen, keyed by top-level category id.
CategoryAmounts = dict[str, float]


def list_ended_periods(*, start_day: int, shift: BusinessDayShift) -> list[Period]:
    current_month = get_period_containing(get_today(), start_day=start_day, shift=shift).month
    return [
        get_period(add_months(current_month, offset), start_day=start_day, shift=shift)
        for offset in range(-SAMPLE_MONTH_COUNT, 0)
    ]


def calculate_medians(samples: Sequence[CategoryAmounts]) -> CategoryAmounts:
    """Return each category's median. A sample without the category counts as ¥0."""
    category_ids = {category_id for sample in samples for category_id in sample}
    return {
        category_id: median(sample.get(category_id, 0) for sample in samples)
        for category_id in category_ids
    }


def get_median_spending(
    session: Session, *, user_ids: Sequence[str], periods: Sequence[Period]
) -> dict[str, CategoryAmounts]:
    is_user_row = Transaction.user_id.in_(user_ids)
    # Unlike MIN(date), this stops at each user's first matching row.
    first_date = (
        select(Transaction.date)
        .where(Transaction.user_id == User.id, IS_SPENDING)
        .order_by(Transaction.user_id, Transaction.date)
        .limit(1)
        .scalar_subquery()
    )
    first_dates = dict(
        session.execute(select(User.id, first_date).where(User.id.in_(user_ids))).all()
    )
    period_index = case(
        *[(Transaction.date <= period.end_date, index) for index, period in enumerate(periods)]
    ).label("period_index")
    query = (
        select_category_spending(
            is_user_row, start_date=periods[0].start_date, end_date=periods[-1].end_date
        )
        .add_columns(Transaction.user_id, period_index)
        .group_by(Transaction.user_id, period_index)
    )
    months_by_user: dict[str, dict[int, CategoryAmounts]] = defaultdict(lambda: defaultdict(dict))
    for category_id, amount, user_id, index in session.execute(query):
        if first_dates[user_id] <= periods[index].start_date:
            months_by_user[user_id][index][category_id] = int(amount)
    return {
        user_id: calculate_medians(list(months.values()))
        for user_id, months in months_by_user.items()
    }


def get_typical_spending(session: Session, users: Sequence[User]) -> dict[str, CategoryAmounts]:
    """Return, per user id, the median spending over that user's recent complete months.

    A month is complete once it has ended, if it has spending and the ledger began no later than
    its first day. A user without such a month is omitted.
    """
    user_ids_by_calendar = defaultdict(list)
    for user in users:
        user_ids_by_calendar[user.month_start_day, user.month_start_shift].append(user.id)
    spending_by_user: dict[str, CategoryAmounts] = {}
    for (start_day, shift), user_ids in user_ids_by_calendar.items():
        periods = list_ended_periods(start_day=start_day, shift=shift)
        spending_by_user |= get_median_spending(session, user_ids=user_ids, periods=periods)
    return spending_by_user
