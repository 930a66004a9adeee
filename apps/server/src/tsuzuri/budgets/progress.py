from dataclasses import dataclass

from sqlalchemy.orm import Session

from tsuzuri.budgets.queries import list_budgets
from tsuzuri.budgets.spending import select_category_spending
from tsuzuri.periods.period import Period
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


@dataclass(frozen=True)
class BudgetProgress:
    category_id: str
    limit_jpy: int
    spent_jpy: int


def get_limits(session: Session, user: User, *, month: str) -> dict[str, int]:
    """Return the limits in force in `month`, keyed by top-level category id."""
    newest_limits = {
        budget.category_id: budget.limit_jpy
        for budget in list_budgets(session, user)
        if budget.month <= month
    }
    return {category_id: limit for category_id, limit in newest_limits.items() if limit > 0}


def list_budget_progress(session: Session, user: User, *, period: Period) -> list[BudgetProgress]:
    """Return one item, ordered by category id, per category that has a limit in `period`."""
    limits = get_limits(session, user, month=period.month)
    if not limits:
        return []
    query = select_category_spending(
        Transaction.user_id == user.id, start_date=period.start_date, end_date=period.end_date
    )
    spending = {category_id: int(amount) for category_id, amount in session.execute(query)}
    return [
        BudgetProgress(category_id, limit_jpy, spending.get(category_id, 0))
        for category_id, limit_jpy in sorted(limits.items())
    ]
