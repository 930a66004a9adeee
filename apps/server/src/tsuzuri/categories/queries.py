from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES
from tsuzuri.categories.models import UserCategory
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.database.ownership import get_owned
from tsuzuri.users.models import User


def list_categories(session: Session, user: User) -> list[CategoryResponse]:
    query = (
        select(UserCategory)
        .where(UserCategory.user_id == user.id)
        .order_by(UserCategory.created_at)
    )
    user_categories = [CategoryResponse.model_validate(row) for row in session.scalars(query)]
    return [*BUILT_IN_CATEGORIES.values(), *user_categories]


def get_category(session: Session, user: User, *, category_id: str) -> CategoryResponse:
    if category_id in BUILT_IN_CATEGORIES:
        return BUILT_IN_CATEGORIES[category_id]
    category = get_owned(session, UserCategory, user_id=user.id, row_id=category_id)
    return CategoryResponse.model_validate(category)


def list_income_category_ids(session: Session, user: User) -> set[str]:
    return {category.id for category in list_categories(session, user) if category.is_income}
