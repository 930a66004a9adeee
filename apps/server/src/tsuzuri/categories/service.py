from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.models import UserCategory
from tsuzuri.categories.queries import get_category, list_categories
from tsuzuri.categories.schemas import CategoryCreate, CategoryResponse
from tsuzuri.database.ownership import get_owned
from tsuzuri.payees.normalization import fold_characters
from tsuzuri.users.models import User

# Every category is sent in each sync snapshot.
MAX_USER_CATEGORY_COUNT = 200


class TooManyCategoriesError(ApiError):
    code = "too_many_categories"


class CategoryParentInvalidError(ApiError):
    code = "category_parent_invalid"


class CategoryNameTakenError(ApiError):
    status_code = 409
    code = "category_name_taken"


def refuse_taken_name(category: UserCategory, categories: list[CategoryResponse]) -> None:
    position = (category.parent_id, category.is_income)
    sibling_names = {
        fold_characters(name)
        for other in categories
        if other.id != category.id and (other.parent_id, other.is_income) == position
        for name in filter(None, (other.name, other.name_en))
    }
    if fold_characters(category.name) in sibling_names:
        raise CategoryNameTakenError("name is used by another category with the same parent")


def create_category(session: Session, user: User, body: CategoryCreate) -> UserCategory:
    categories = list_categories(session, user)
    if sum(category.user_defined for category in categories) >= MAX_USER_CATEGORY_COUNT:
        raise TooManyCategoriesError(
            f"A user can have {MAX_USER_CATEGORY_COUNT} categories", max=MAX_USER_CATEGORY_COUNT
        )
    category = UserCategory(user_id=user.id, **body.model_dump())
    if body.parent_id is not None:
        parent = get_category(session, user, category_id=body.parent_id)
        if parent.parent_id is not None or parent.id == UNCATEGORIZED:
            raise CategoryParentInvalidError(f"Category {parent.id} cannot have subcategories")
        category.is_income = parent.is_income
    refuse_taken_name(category, categories)
    session.add(category)
    session.flush()
    return category


def rename_category(session: Session, user: User, *, category_id: str, name: str) -> UserCategory:
    category = get_owned(session, UserCategory, user_id=user.id, row_id=category_id)
    category.name = name
    refuse_taken_name(category, list_categories(session, user))
    return category
