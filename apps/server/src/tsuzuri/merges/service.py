from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.merges.models import MergedEntry, MergeDismissal
from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.payees.normalization import normalize_payee
from tsuzuri.transactions.deletion import delete_transactions
from tsuzuri.transactions.models import MAX_MEMO_LENGTH, Transaction, TransactionKind
from tsuzuri.transactions.queries import get_transaction
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User

ENTRY_FIELDS = (
    "user_id",
    "account_id",
    "date",
    "amount_jpy",
    "payee",
    "category_id",
    "memo",
    "source",
    "kind",
    "transfer_account_id",
    "created_at",
)


class MergeNotSuggestedError(ApiError):
    status_code = 409
    code = "merge_not_suggested"


def get_suggested_pair(
    session: Session, user: User, *, transaction_id: str, entry_id: str
) -> tuple[Transaction, Transaction]:
    transaction = get_transaction(session, user, transaction_id=transaction_id)
    entry = get_transaction(session, user, transaction_id=entry_id)
    if transaction.merge_candidate_id != entry_id:
        raise MergeNotSuggestedError(f"Entry {entry_id} is not suggested for {transaction_id}")
    return transaction, entry


def copy_entry_fields(transaction: Transaction, entry: Transaction) -> None:
    """Copy the kind, category, memo and payee of `entry`, except over an edited category."""
    if entry.kind == TransactionKind.TRANSFER:
        transaction.kind = entry.kind
        transaction.transfer_account_id = entry.transfer_account_id
        transaction.is_kind_edited = True
    elif entry.category_id != UNCATEGORIZED and not (
        transaction.is_category_edited and transaction.edited_at
    ):
        transaction.kind = entry.kind
        transaction.category_id = entry.category_id
        transaction.is_category_edited = True
    memos = dict.fromkeys(filter(None, (entry.memo, transaction.memo)))
    transaction.memo = "\n".join(memos)[:MAX_MEMO_LENGTH]
    if entry.payee and find_merchant(transaction.payee) is None:
        transaction.merchant_name = entry.payee


def accept_merge(
    session: Session, user: User, *, transaction_id: str, entry_id: str
) -> Transaction:
    """Keep the statement's row, whose external id stops a later import from repeating it."""
    transaction, entry = get_suggested_pair(
        session, user, transaction_id=transaction_id, entry_id=entry_id
    )
    entry_values = {field: getattr(entry, field) for field in ENTRY_FIELDS}
    session.add(MergedEntry(transaction_id=transaction.id, **entry_values))
    copy_entry_fields(transaction, entry)
    # A balance count that includes the entry must include the row that replaces it.
    transaction.created_at = min(transaction.created_at, entry.created_at)
    transaction.merge_candidate_id = None
    transaction.revision = user.revision
    start_date, end_date = sorted([entry.date, transaction.date])
    delete_transactions(session, user, Transaction.id == entry.id)
    recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
    session.refresh(transaction)
    return transaction


def dismiss_merge(
    session: Session, user: User, *, transaction_id: str, entry_id: str
) -> Transaction:
    transaction, entry = get_suggested_pair(
        session, user, transaction_id=transaction_id, entry_id=entry_id
    )
    session.add(MergeDismissal(transaction_id=transaction.id, entry_id=entry.id))
    start_date, end_date = sorted([entry.date, transaction.date])
    recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
    session.refresh(transaction)
    return transaction


def restore_merged_entries(
    session: Session, user: User, *, transaction_ids: Collection[str]
) -> None:
    """Recreate the entries merged into `transaction_ids`, which the caller is about to delete.

    Each gets a new id, because devices have been told that the old one is deleted.
    """
    deleted_ids = set(transaction_ids)
    merged_entries = [
        merged_entry
        for merged_entry in session.scalars(select(MergedEntry).filter_by(user_id=user.id))
        if merged_entry.transaction_id in deleted_ids
    ]
    if not merged_entries:
        return
    session.add_all(
        Transaction(
            **{field: getattr(merged_entry, field) for field in ENTRY_FIELDS},
            payee_key=normalize_payee(merged_entry.payee),
            is_category_edited=True,
            is_kind_edited=True,
            revision=user.revision,
        )
        for merged_entry in merged_entries
    )
    dates = [merged_entry.date for merged_entry in merged_entries]
    recalculate_ledger(session, user, start_date=min(dates), end_date=max(dates))
