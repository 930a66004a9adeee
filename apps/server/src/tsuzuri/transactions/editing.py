from sqlalchemy.orm import Session

from tsuzuri.api.schema import MAX_DATE, MIN_DATE
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import get_category
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.clock import get_now
from tsuzuri.payees.normalization import normalize_payee
from tsuzuri.rules.service import learn_category_rule, recategorize_payee
from tsuzuri.rules.transfer_rules import learn_transfer_rule, mark_payee_as_transfer
from tsuzuri.transactions.errors import NotManualError
from tsuzuri.transactions.kinds import COUNTED_KINDS, get_category_kind, suits_kind
from tsuzuri.transactions.models import ENTRY_SOURCES, Transaction, TransactionKind
from tsuzuri.transactions.queries import get_transaction
from tsuzuri.transactions.recalculation import (
    affects_transfers,
    recalculate_ledger,
    update_derived_values,
)
from tsuzuri.transactions.schemas import TransactionUpdate
from tsuzuri.transactions.validation import validate_consistency, validate_fields
from tsuzuri.transfers.marking import reset_counterpart, unpair_peer
from tsuzuri.users.models import User

ENTRY_ONLY_FIELDS = {"account_id", "date", "amount_jpy", "payee"}
# An update of only these fields changes no balance, transfer or merge suggestion.
DESCRIPTIVE_FIELDS = {"memo", "category_id"}
# An imported row can break the consistency rules; its memo must stay editable.
UNCHECKED_FIELDS = {"memo", "excluded", "date", "payee"}


def align_kind_and_category(
    transaction: Transaction, update: TransactionUpdate, category: CategoryResponse
) -> None:
    """If `update` sets only one of `kind` and `category_id`, derive the other from it."""
    if update.kind is None and update.category_id and transaction.kind in COUNTED_KINDS:
        transaction.kind = get_category_kind(category) or transaction.kind
    if update.kind and update.category_id is None and not suits_kind(category, update.kind):
        transaction.category_id = UNCATEGORIZED


def update_transfer(
    session: Session, user: User, transaction: Transaction, update: TransactionUpdate
) -> None:
    transaction.is_kind_edited = True
    if transaction.kind == TransactionKind.TRANSFER:
        if update.transfer_account_id is not None:
            reset_counterpart(session, transaction)
        return
    if transaction.transfer_peer_id is not None:
        unpair_peer(session, user, peer_id=transaction.transfer_peer_id)
    transaction.transfer_peer_id = None
    transaction.transfer_account_id = update.transfer_account_id


def learn_rules(
    session: Session, user: User, transaction: Transaction, update: TransactionUpdate
) -> None:
    if update.kind or update.transfer_account_id:
        learn_transfer_rule(session, user, transaction)
    if update.category_id or (update.payee and transaction.category_id != UNCATEGORIZED):
        learn_category_rule(session, user, transaction)


def is_payee_transfer_update(transaction: Transaction, update: TransactionUpdate) -> bool:
    sets_transfer = bool(update.kind or update.transfer_account_id)
    return update.apply_to_payee and sets_transfer and transaction.kind == TransactionKind.TRANSFER


def update_payee_rows(
    session: Session, user: User, transaction: Transaction, update: TransactionUpdate
) -> None:
    """Give the category or the transfer that `update` set to the payee's other rows."""
    if transaction.kind in COUNTED_KINDS and update.category_id:
        recategorize_payee(
            session,
            user,
            payee_key=transaction.payee_key,
            is_inflow=transaction.amount_jpy > 0,
            category=get_category(session, user, category_id=update.category_id),
        )
    if is_payee_transfer_update(transaction, update):
        mark_payee_as_transfer(session, user, transaction)


def update_transaction(
    session: Session, user: User, *, transaction_id: str, update: TransactionUpdate
) -> Transaction:
    transaction = get_transaction(session, user, transaction_id=transaction_id)
    changes = update.model_dump(exclude_none=True, exclude={"apply_to_payee"})
    if transaction.source not in ENTRY_SOURCES and ENTRY_ONLY_FIELDS & changes.keys():
        raise NotManualError(f"A {transaction.source} row accepts no {sorted(ENTRY_ONLY_FIELDS)}")
    if not changes:
        return transaction
    validate_fields(session, user, update)
    category = get_category(
        session, user, category_id=update.category_id or transaction.category_id
    )

    previous_date = transaction.date
    previously_affected_transfers = affects_transfers(session, transaction)
    for field, value in changes.items():
        setattr(transaction, field, value)
    if update.payee is not None:
        transaction.payee_key = normalize_payee(update.payee)
    align_kind_and_category(transaction, update, category)
    if update.kind or update.transfer_account_id:
        update_transfer(session, user, transaction, update)
    if changes.keys() - UNCHECKED_FIELDS:
        validate_consistency(
            transaction, get_category(session, user, category_id=transaction.category_id)
        )
    transaction.is_category_edited |= update.category_id is not None
    transaction.edited_at = get_now()
    transaction.revision = user.revision

    learn_rules(session, user, transaction, update)
    if update.apply_to_payee:
        update_payee_rows(session, user, transaction, update)
    if changes.keys() - DESCRIPTIVE_FIELDS:
        start_date, end_date = sorted([previous_date, transaction.date])
        if is_payee_transfer_update(transaction, update):
            start_date, end_date = MIN_DATE, MAX_DATE
        if previously_affected_transfers or affects_transfers(session, transaction):
            recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
        else:
            update_derived_values(session, user, start_date=start_date, end_date=end_date)
        session.refresh(transaction)
    return transaction
