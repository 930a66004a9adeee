from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import get_category
from tsuzuri.payees.normalization import normalize_payee
from tsuzuri.rules.service import learn_category_rule
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.errors import NotManualError
from tsuzuri.transactions.models import ENTRY_SOURCES, Transaction, TransactionKind
from tsuzuri.transactions.queries import find_transaction, get_transaction, require_viewable
from tsuzuri.transactions.recalculation import recalculate_transaction
from tsuzuri.transactions.schemas import TransactionCreate
from tsuzuri.transactions.validation import (
    validate_consistency,
    validate_fields,
    validate_new_transfer,
)
from tsuzuri.users.models import User


def create_transaction(session: Session, user: User, entry: TransactionCreate) -> Transaction:
    """Store `entry`, or return the stored row if its id has been uploaded before."""
    stored_transaction = find_transaction(session, user, transaction_id=entry.id)
    if stored_transaction is not None:
        # An exact retry reveals nothing; any other body must not read a hidden row by its id.
        if any(getattr(stored_transaction, field) != value for field, value in entry):
            require_viewable(user, stored_transaction)
        return stored_transaction

    validate_fields(session, user, entry)
    validate_consistency(entry, get_category(session, user, category_id=entry.category_id))
    if entry.kind == TransactionKind.TRANSFER:
        validate_new_transfer(entry)
    transaction = Transaction(
        **entry.model_dump(),
        user_id=user.id,
        payee_key=normalize_payee(entry.payee),
        is_category_edited=True,
        is_kind_edited=True,
        revision=user.revision,
    )
    session.add(transaction)
    if entry.category_id != UNCATEGORIZED:
        learn_category_rule(session, user, transaction)
    recalculate_transaction(session, user, transaction)
    session.refresh(transaction)
    return transaction


def delete_transaction(session: Session, user: User, *, transaction_id: str) -> None:
    transaction = get_transaction(session, user, transaction_id=transaction_id)
    if transaction.source not in ENTRY_SOURCES:
        raise NotManualError(f"A {transaction.source} row cannot be deleted")
    delete_transactions(session, user, Transaction.id == transaction_id)
    recalculate_transaction(session, user, transaction)
