"""Learns from a statement row that the user marks or unmarks as a transfer."""

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.movement import Movement
from tsuzuri.rules.models import CategoryRule
from tsuzuri.rules.queries import Rule
from tsuzuri.rules.service import get_rule_key, save_rule
from tsuzuri.transactions.kinds import COUNTED_KINDS
from tsuzuri.transactions.models import STATEMENT_SOURCES, Transaction, TransactionKind
from tsuzuri.users.models import User


def is_shop_purchase(session: Session, transaction: Transaction) -> bool:
    """A top-up at a shop's register has the same payee as the purchases there."""
    match = match_payee(transaction.payee, is_inflow=False)
    is_bank_transfer = (
        session.get_one(Account, transaction.account_id).type == AccountType.DEPOSIT
        and transaction.movement != Movement.DEBIT
    )
    return match.merchant_name is not None and match.movement is None and not is_bank_transfer


def learn_transfer_rule(session: Session, user: User, transaction: Transaction) -> None:
    """Store the transfer of `transaction` for its payee. A counted row deletes such a rule."""
    if not transaction.payee_key or transaction.source not in STATEMENT_SOURCES:
        return
    if transaction.kind != TransactionKind.TRANSFER:
        key = get_rule_key(user, transaction)
        session.execute(delete(CategoryRule).filter_by(**key, is_transfer=True))
    elif not is_shop_purchase(session, transaction):
        rule = Rule(
            UNCATEGORIZED, is_transfer=True, transfer_account_id=transaction.transfer_account_id
        )
        save_rule(session, user, transaction, rule)


def mark_payee_as_transfer(session: Session, user: User, transaction: Transaction) -> None:
    """Give the transfer of `transaction` to its payee's counted rows in the same account."""
    if not transaction.payee_key:
        return
    is_inflow = transaction.amount_jpy > 0
    session.execute(
        update(Transaction)
        .where(
            Transaction.user_id == user.id,
            Transaction.account_id == transaction.account_id,
            Transaction.payee_key == transaction.payee_key,
            Transaction.amount_jpy > 0 if is_inflow else Transaction.amount_jpy < 0,
            Transaction.kind.in_(COUNTED_KINDS),
        )
        .values(
            kind=TransactionKind.TRANSFER,
            transfer_account_id=transaction.transfer_account_id,
            is_kind_edited=True,
            revision=user.revision,
        )
        .execution_options(synchronize_session=False)
    )
