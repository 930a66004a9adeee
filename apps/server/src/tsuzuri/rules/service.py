from sqlalchemy import delete, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import get_category
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.clock import get_now
from tsuzuri.database.ownership import get_owned
from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.normalization import format_payee, normalize_payee
from tsuzuri.rules.models import CategoryRule
from tsuzuri.rules.queries import Rule, find_rule_category_id, load_rules
from tsuzuri.rules.schemas import RuleUpdate
from tsuzuri.transactions.errors import CategoryKindMismatchError
from tsuzuri.transactions.kinds import COUNTED_KINDS, get_category_kind
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.models import User


def suggest_category(session: Session, user: User, *, payee: str) -> str:
    """Return the category id for a payment to `payee`."""
    payee_key = normalize_payee(payee)
    rules = load_rules(session, user, CategoryRule.payee_key == payee_key)
    rule_category_id = find_rule_category_id(rules, payee_key, is_inflow=False)
    return rule_category_id or match_payee(payee, is_inflow=False).category_id


def get_rule_key(user: User, transaction: Transaction) -> dict[str, object]:
    return {
        "user_id": user.id,
        "payee_key": transaction.payee_key,
        "is_inflow": transaction.amount_jpy > 0,
    }


def save_rule(session: Session, user: User, transaction: Transaction, rule: Rule) -> None:
    """Insert or replace the rule for the payee and the direction of `transaction`."""
    values = {"payee": format_payee(transaction.payee), "updated_at": get_now(), **rule._asdict()}
    statement = insert(CategoryRule).values(**get_rule_key(user, transaction), **values)
    session.execute(statement.on_duplicate_key_update(values))


def learn_category_rule(session: Session, user: User, transaction: Transaction) -> None:
    """Store the category of `transaction` for its payee. Uncategorized deletes the rule."""
    if not transaction.payee_key or transaction.kind not in COUNTED_KINDS:
        return
    if transaction.category_id == UNCATEGORIZED:
        session.execute(delete(CategoryRule).filter_by(**get_rule_key(user, transaction)))
    else:
        save_rule(session, user, transaction, Rule(transaction.category_id))


def recategorize_payee(
    session: Session, user: User, *, payee_key: str, is_inflow: bool, category: CategoryResponse
) -> None:
    """Give `category` to the payee's rows in one direction. Refunds follow their purchases."""
    if not payee_key:
        return
    is_in_direction = (
        Transaction.amount_jpy > 0 if is_inflow else Transaction.kind == TransactionKind.EXPENSE
    )
    session.execute(
        update(Transaction)
        .where(
            Transaction.user_id == user.id,
            Transaction.payee_key == payee_key,
            Transaction.kind.in_(COUNTED_KINDS),
            is_in_direction,
        )
        .values(
            category_id=category.id,
            kind=get_category_kind(category) or Transaction.kind,
            is_category_edited=True,
            revision=user.revision,
        )
        .execution_options(synchronize_session=False)
    )


def update_rule(session: Session, user: User, *, rule_id: str, changes: RuleUpdate) -> CategoryRule:
    rule = get_owned(session, CategoryRule, user_id=user.id, row_id=rule_id)
    category = get_category(session, user, category_id=changes.category_id)
    if category.id == UNCATEGORIZED or (category.is_income and not rule.is_inflow):
        raise CategoryKindMismatchError(f"Rule {rule_id} cannot assign category {category.id}")
    rule.category_id = category.id
    rule.is_transfer, rule.transfer_account_id = False, None
    rule.updated_at = get_now()
    if changes.apply_to_payee:
        recategorize_payee(
            session, user, payee_key=rule.payee_key, is_inflow=rule.is_inflow, category=category
        )
    return rule


def delete_rule(session: Session, user: User, *, rule_id: str) -> None:
    session.delete(get_owned(session, CategoryRule, user_id=user.id, row_id=rule_id))
