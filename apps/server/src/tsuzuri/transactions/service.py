from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.errors import ApiError, NotFoundError
from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY
from tsuzuri.categories.queries import get_category
from tsuzuri.clock import get_now
from tsuzuri.database.ownership import get_owned
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import (
    Transaction,
    TransactionKind,
    TransactionSource,
    TransactionTombstone,
)
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.transactions.schemas import TransactionCreate, TransactionUpdate
from tsuzuri.users.models import User

ENTRY_SOURCES = {TransactionSource.MANUAL, TransactionSource.RECEIPT}
ENTRY_ONLY_FIELDS = {"account_id", "date", "amount_jpy", "payee"}


class AmountOutOfRangeError(ApiError):
    code = "amount_out_of_range"


class NotManualError(ApiError):
    code = "transaction_not_manual"


class TransactionDeletedError(ApiError):
    status_code = 410
    code = "transaction_deleted"


def validate_entry(
    session: Session, user: User, entry: TransactionCreate | TransactionUpdate
) -> None:
    if entry.amount_jpy is not None and not 1 <= abs(entry.amount_jpy) <= MAX_MANUAL_AMOUNT_JPY:
        raise AmountOutOfRangeError(f"abs(amountJpy) must be from 1 to {MAX_MANUAL_AMOUNT_JPY}")
    for account_id in (entry.account_id, entry.transfer_account_id):
        if account_id is not None:
            get_owned(session, Account, user_id=user.id, row_id=account_id)
    if entry.category_id is not None:
        get_category(session, user, category_id=entry.category_id)


def find_transaction(session: Session, user: User, *, transaction_id: str) -> Transaction | None:
    """Return None for an unused id; raise for a deleted row or another user's id."""
    row = session.get(Transaction, transaction_id) or session.get(
        TransactionTombstone, transaction_id
    )
    if row is not None and row.user_id != user.id:
        raise NotFoundError(f"Transaction {transaction_id} does not exist")
    if isinstance(row, TransactionTombstone):
        raise TransactionDeletedError(f"Transaction {transaction_id} has been deleted")
    return row


def get_transaction(session: Session, user: User, *, transaction_id: str) -> Transaction:
    transaction = find_transaction(session, user, transaction_id=transaction_id)
    if transaction is None:
        raise NotFoundError(f"Transaction {transaction_id} does not exist")
    return transaction


def create_transaction(session: Session, user: User, entry: TransactionCreate) -> Transaction:
    existing_transaction = find_transaction(session, user, transaction_id=entry.id)
    if existing_transaction is not None:
        return existing_transaction
    validate_entry(session, user, entry)
    transaction = Transaction(
        **entry.model_dump(),
        user_id=user.id,
        payee_key=entry.payee,
        is_category_edited=True,
        is_kind_edited=True,
        revision=user.revision,
    )
    session.add(transaction)
    recalculate_ledger(session, user, start_date=entry.date, end_date=entry.date)
    return transaction


def update_transaction(
    session: Session, user: User, *, transaction_id: str, update: TransactionUpdate
) -> Transaction:
    transaction = get_transaction(session, user, transaction_id=transaction_id)
    changes = update.model_dump(exclude_none=True, exclude={"apply_to_payee"})
    if transaction.source not in ENTRY_SOURCES and ENTRY_ONLY_FIELDS & changes.keys():
        raise NotManualError(f"A {transaction.source} row accepts no {sorted(ENTRY_ONLY_FIELDS)}")
    validate_entry(session, user, update)
    previous_date = transaction.date
    for field, value in changes.items():
        setattr(transaction, field, value)
    if transaction.kind != TransactionKind.TRANSFER:
        transaction.transfer_account_id = None
    transaction.is_category_edited |= update.category_id is not None
    transaction.is_kind_edited |= update.kind is not None
    transaction.edited_at = get_now()
    transaction.revision = user.revision
    start_date, end_date = sorted([previous_date, transaction.date])
    recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
    return transaction


def delete_transaction(session: Session, user: User, *, transaction_id: str) -> None:
    transaction = get_transaction(session, user, transaction_id=transaction_id)
    if transaction.source not in ENTRY_SOURCES:
        raise NotManualError(f"A {transaction.source} row cannot be deleted")
    delete_transactions(session, user, Transaction.id == transaction_id)
    recalculate_ledger(session, user, start_date=transaction.date, end_date=transaction.date)
