from datetime import date

from sqlalchemy import ColumnElement, Select, and_, func, select

from tsuzuri.categories.models import UserCategory
from tsuzuri.transactions.kinds import COUNTED_KINDS
from tsuzuri.transactions.models import Transaction, TransactionKind

# The server's one definition of the rows that count in totals.
IS_COUNTED = and_(Transaction.kind.in_(COUNTED_KINDS), Transaction.excluded.is_(False))
IS_SPENDING = and_(IS_COUNTED, Transaction.kind == TransactionKind.EXPENSE)

TOP_LEVEL_CATEGORY_ID = func.coalesce(
    UserCategory.parent_id, func.substring_index(Transaction.category_id, ".", 1)
).label("top_level_category_id")


def select_category_spending(
    *conditions: ColumnElement[bool], start_date: date, end_date: date
) -> Select[str, int]:
    """Select (top-level category id, yen spent). Refunds reduce the sum, possibly below zero."""
    return (
        select(TOP_LEVEL_CATEGORY_ID, -func.sum(Transaction.amount_jpy))
        .select_from(Transaction)
        .outerjoin(UserCategory, UserCategory.id == Transaction.category_id)
        .where(IS_SPENDING, Transaction.date.between(start_date, end_date), *conditions)
        .group_by(TOP_LEVEL_CATEGORY_ID)
    )
