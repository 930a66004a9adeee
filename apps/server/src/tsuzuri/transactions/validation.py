from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.api.schema import MAX_MANUAL_AMOUNT_JPY
from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.database.ownership import get_owned
from tsuzuri.transactions.errors import (
    AmountOutOfRangeError,
    CategoryKindMismatchError,
    KindSignMismatchError,
    TransferAccountInvalidError,
)
from tsuzuri.transactions.kinds import suits_kind
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.transactions.schemas import TransactionCreate, TransactionUpdate
from tsuzuri.users.models import User


def validate_fields(
    session: Session, user: User, body: TransactionCreate | TransactionUpdate
) -> None:
    if body.amount_jpy is not None and not 1 <= abs(body.amount_jpy) <= MAX_MANUAL_AMOUNT_JPY:
        raise AmountOutOfRangeError(f"abs(amountJpy) must be from 1 to {MAX_MANUAL_AMOUNT_JPY}")
    for account_id in (body.account_id, body.transfer_account_id):
        if account_id is not None:
            get_owned(session, Account, user_id=user.id, row_id=account_id)


def validate_consistency(row: Transaction | TransactionCreate, category: CategoryResponse) -> None:
    """Check that the kind, sign, category and accounts of `row` agree."""
    if row.kind == TransactionKind.INCOME and row.amount_jpy < 0:
        raise KindSignMismatchError(f"Income needs a positive amountJpy, not {row.amount_jpy}")
    if not suits_kind(category, row.kind):
        raise CategoryKindMismatchError(f"Category {category.id} does not suit kind {row.kind}")
    if row.transfer_account_id is not None and row.kind != TransactionKind.TRANSFER:
        raise TransferAccountInvalidError(f"Kind {row.kind} accepts no transferAccountId")
    if row.transfer_account_id == row.account_id:
        raise TransferAccountInvalidError("transferAccountId must differ from accountId")


def validate_new_transfer(entry: TransactionCreate) -> None:
    if entry.transfer_account_id is None:
        raise TransferAccountInvalidError("A transfer needs a transferAccountId")
    if entry.amount_jpy > 0:
        raise KindSignMismatchError("A transfer leaves accountId, so amountJpy must be negative")
