"""Updates the other row of a transfer after the user marks or unmarks one row."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.payees.movement import Movement
from tsuzuri.transactions.kinds import COUNTED_KINDS, derive_kind
from tsuzuri.transactions.models import (
    ENTRY_SOURCES,
    STATEMENT_SOURCES,
    Transaction,
    TransactionKind,
)
from tsuzuri.transfers.pairing import MAX_PAIR_GAP_DAYS
from tsuzuri.users.models import User

PAIR_GAP = timedelta(days=MAX_PAIR_GAP_DAYS)


def unpair_peer(session: Session, user: User, *, peer_id: str) -> None:
    """Unpair the row `peer_id` permanently. A transfer that the user typed remains one."""
    peer = session.get_one(Transaction, peer_id)
    if peer.source in ENTRY_SOURCES or peer.kind != TransactionKind.TRANSFER:
        return
    account_type = session.get_one(Account, peer.account_id).type
    # A payment to a card or a top-up would otherwise count as a refund or as income.
    if not (peer.amount_jpy > 0 and account_type in {AccountType.CARD, AccountType.EMONEY}):
        peer.kind = derive_kind(
            is_inflow=peer.amount_jpy > 0,
            category_id=peer.category_id,
            account_type=account_type,
            income_category_ids=list_income_category_ids(session, user),
        )
    peer.transfer_account_id = peer.transfer_peer_id = None
    peer.is_kind_edited = True
    peer.revision = user.revision


def reset_counterpart(session: Session, transaction: Transaction) -> None:
    """Let detection pair `transaction` with the nearest opposite row in the chosen account.

    That row may have been separated earlier, or have wording that suggests no transfer.
    """
    counterpart = session.scalar(
        select(Transaction)
        .where(
            Transaction.user_id == transaction.user_id,
            Transaction.date.between(transaction.date - PAIR_GAP, transaction.date + PAIR_GAP),
            Transaction.account_id == transaction.transfer_account_id,
            Transaction.amount_jpy == -transaction.amount_jpy,
            Transaction.source.in_(STATEMENT_SOURCES),
        )
        .order_by(func.abs(func.datediff(Transaction.date, transaction.date)))
        .limit(1)
    )
    if counterpart is not None and counterpart.kind in COUNTED_KINDS:
        counterpart.is_kind_edited = False
        counterpart.movement = counterpart.movement or Movement.UNSPECIFIED
