from collections import Counter
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.categories.models import UserCategory
from tsuzuri.categories.queries import list_categories
from tsuzuri.categories.service import MAX_USER_CATEGORY_COUNT
from tsuzuri.database.base import generate_id
from tsuzuri.statements.statement import StatementRow
from tsuzuri.users.models import User


def assign_custom_categories(session: Session, user: User, rows: Sequence[StatementRow]) -> None:
    """Give `rows` the categories that the user made in another app, creating missing ones.

    A row whose category would exceed `MAX_USER_CATEGORY_COUNT` is classified automatically.
    """
    custom_rows = [row for row in rows if row.custom_category_name]
    sums_by_name: Counter[str] = Counter()
    for row in custom_rows:
        sums_by_name[row.custom_category_name] += row.amount_jpy
    categories = list_categories(session, user)
    category_ids = {category.name: category.id for category in categories}
    remaining_count = MAX_USER_CATEGORY_COUNT - sum(each.user_defined for each in categories)
    missing_names = [name for name in sums_by_name if name not in category_ids]
    for name in missing_names[: max(remaining_count, 0)]:
        category = UserCategory(
            id=generate_id(), user_id=user.id, name=name, is_income=sums_by_name[name] > 0
        )
        session.add(category)
        category_ids[name] = category.id
    for row in custom_rows:
        row.category_id = category_ids.get(row.custom_category_name)
