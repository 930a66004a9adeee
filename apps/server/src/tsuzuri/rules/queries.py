from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tsuzuri.rules.models import CategoryRule
from tsuzuri.users.models import User

# Keyed on (payee_key, is_inflow).
CategoryIdsByRuleKey = dict[tuple[str, bool], str]


def load_rules(
    session: Session, user: User, *conditions: ColumnElement[bool]
) -> CategoryIdsByRuleKey:
    query = select(CategoryRule.payee_key, CategoryRule.is_inflow, CategoryRule.category_id).where(
        CategoryRule.user_id == user.id, *conditions
    )
    return {(row.payee_key, row.is_inflow): row.category_id for row in session.execute(query)}


def list_rules(session: Session, user: User) -> list[CategoryRule]:
    query = select(CategoryRule).filter_by(user_id=user.id).order_by(CategoryRule.updated_at.desc())
    return list(session.scalars(query))
