from collections.abc import Sequence

from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.budgets.models import Budget
from tsuzuri.budgets.schemas import BudgetLimit
from tsuzuri.categories.queries import get_category, list_categories
from tsuzuri.users.models import User


class BudgetCategoryError(ApiError):
    code = "budget_category_invalid"


def list_budget_category_ids(session: Session, user: User) -> list[str]:
    """Return the categories that can have a limit: top-level ones that are not income."""
    return [
        category.id
        for category in list_categories(session, user)
        if category.parent_id is None and not category.is_income
    ]


def set_limits(session: Session, user: User, *, month: str, limits: Sequence[BudgetLimit]) -> None:
    category_ids = set(list_budget_category_ids(session, user))
    for limit in limits:
        if limit.category_id not in category_ids:
            category = get_category(session, user, category_id=limit.category_id)
            raise BudgetCategoryError(f"{category.id} is not a top-level expense category")
    statement = insert(Budget)
    session.execute(
        statement.on_duplicate_key_update(limit_jpy=statement.inserted.limit_jpy),
        [{"user_id": user.id, "month": month, **limit.model_dump()} for limit in limits],
    )
