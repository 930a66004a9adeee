from typing import NamedTuple

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tsuzuri.rules.models import CategoryRule
from tsuzuri.users.models import User


class Rule(NamedTuple):
    category_id: str
    is_transfer: bool = False
    transfer_account_id: str | None = None


# Keyed on (payee_key, is_inflow).
Rules = dict[tuple[str, bool], Rule]


def load_rules(session: Session, user: User, *conditions: ColumnElement[bool]) -> Rules:
    columns = (getattr(CategoryRule, field) for field in Rule._fields)
    query = select(CategoryRule.payee_key, CategoryRule.is_inflow, *columns).where(
        CategoryRule.user_id == user.id, *conditions
    )
    return {(row.payee_key, row.is_inflow): Rule._make(row[2:]) for row in session.execute(query)}


def find_rule_category_id(rules: Rules, payee_key: str, *, is_inflow: bool) -> str | None:
    rule = rules.get((payee_key, is_inflow))
    return rule.category_id if rule and not rule.is_transfer else None


def list_rules(session: Session, user: User) -> list[CategoryRule]:
    query = select(CategoryRule).filter_by(user_id=user.id).order_by(CategoryRule.updated_at.desc())
    return list(session.scalars(query))
