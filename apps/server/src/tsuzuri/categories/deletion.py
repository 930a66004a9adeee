from collections.abc import Collection

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.budgets.models import Budget
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.models import UserCategory
from tsuzuri.categories.queries import get_category
from tsuzuri.database.ownership import get_owned
from tsuzuri.merges.models import MergedEntry
from tsuzuri.rules.models import CategoryRule
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


class CategoryDestinationInvalidError(ApiError):
    code = "category_destination_invalid"


def move_budgets(
    session: Session, user: User, *, category_ids: Collection[str], destination_id: str
) -> None:
    """Add the limits of `category_ids` to those of `destination_id`, month by month."""
    is_involved = (Budget.user_id == user.id) & Budget.category_id.in_(
        [*category_ids, destination_id]
    )
    current_limits: dict[str, int] = {}
    limits_by_month: dict[str, int] = {}
    # A limit carries forward, so each month sums the latest limit of every category.
    for budget in session.scalars(select(Budget).where(is_involved).order_by(Budget.month)):
        current_limits[budget.category_id] = budget.limit_jpy
        limits_by_month[budget.month] = sum(current_limits.values())
    session.execute(delete(Budget).where(is_involved))
    session.add_all(
        Budget(user_id=user.id, category_id=destination_id, month=month, limit_jpy=limit_jpy)
        for month, limit_jpy in limits_by_month.items()
    )


def delete_category(session: Session, user: User, *, category_id: str, destination_id: str) -> None:
    """Delete a category with its subcategories, moving their rows, rules and budgets.

    Rules and budgets are deleted if the destination is Uncategorized.
    """
    category = get_owned(session, UserCategory, user_id=user.id, row_id=category_id)
    destination = get_category(session, user, category_id=destination_id)
    child_query = select(UserCategory.id).filter_by(user_id=user.id, parent_id=category.id)
    category_ids = [category.id, *session.scalars(child_query)]
    is_uncategorized = destination.id == UNCATEGORIZED
    if destination.id in category_ids:
        raise CategoryDestinationInvalidError(f"destinationId {destination.id} is being deleted")
    if destination.is_income != category.is_income and not is_uncategorized:
        raise CategoryDestinationInvalidError("destinationId must not mix income and spending")

    session.execute(
        update(Transaction)
        .where(Transaction.user_id == user.id, Transaction.category_id.in_(category_ids))
        .values(category_id=destination.id, revision=user.revision)
    )
    if is_uncategorized:
        for model in (CategoryRule, Budget):
            session.execute(
                delete(model).where(model.user_id == user.id, model.category_id.in_(category_ids))
            )
    else:
        # Budgets exist for top-level categories only.
        move_budgets(
            session,
            user,
            category_ids=category_ids,
            destination_id=destination.parent_id or destination.id,
        )
    for referrer in (CategoryRule, MergedEntry):
        session.execute(
            update(referrer)
            .where(referrer.user_id == user.id, referrer.category_id.in_(category_ids))
            .values(category_id=destination.id)
        )
    session.execute(delete(UserCategory).where(UserCategory.id.in_(category_ids)))
