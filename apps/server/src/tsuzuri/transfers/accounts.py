"""Finds the account that a row's wording refers to."""

import datetime
from collections.abc import Mapping
from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.clock import get_tokyo_date
from tsuzuri.payees.categorization import PAYPAY_PATTERN
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.normalization import (
    compact_text,
    compile_folded_pattern,
    fold_characters,
    split_words,
)
from tsuzuri.payees.wording import COUNTERPARTIES, build_search_text, find_counterparty
from tsuzuri.users.models import User

ACCOUNT_TYPES_BY_MOVEMENT = {
    Movement.CARD_SETTLEMENT: AccountType.CARD,
    Movement.BILL_PAYMENT: AccountType.CARD,
    Movement.TOP_UP: AccountType.EMONEY,
    Movement.SWEEP: AccountType.SECURITIES,
}
# A shorter name, such as カード, occurs in unrelated payees.
MIN_NAME_LENGTH = 4
DEBIT_NAME_PATTERN = compile_folded_pattern("デビット|debit")


@dataclass(frozen=True, slots=True)
class LedgerAccount:
    id: str
    type: AccountType
    institution_id: str | None
    is_wallet: bool
    # PayPay itself or the PayPay card.
    is_paypay: bool
    is_debit_card: bool
    created_date: datetime.date
    dated_balance_jpy: int
    balance_date: datetime.date
    names: tuple[str, ...]
    # Several for a co-branded card.
    counterparty_names: frozenset[str]


# By id, oldest first.
Accounts = Mapping[str, LedgerAccount]


@lru_cache(maxsize=1024)
def find_counterparty_names(names: tuple[str, ...], account_type: AccountType) -> frozenset[str]:
    search_text = build_search_text(*(split_words(fold_characters(name)) for name in names))
    parties = [
        party
        for party in COUNTERPARTIES
        if ACCOUNT_TYPES_BY_MOVEMENT[party.movement] == account_type
        and party.account_pattern.search(search_text)
    ]
    # 楽天モバイル also matches the pattern of 楽天カード.
    carriers = [party for party in parties if party.movement == Movement.BILL_PAYMENT]
    is_carrier = bool(carriers) and "カード" not in search_text
    return frozenset(party.name for party in parties if (party in carriers) == is_carrier)


def build_ledger_account(account: Account) -> LedgerAccount:
    names = tuple(filter(None, (account.name, account.institution_name)))
    compact_names = tuple(compact_text(name) for name in names)
    is_payment_account = account.type in {AccountType.EMONEY, AccountType.CARD}
    return LedgerAccount(
        id=account.id,
        type=account.type,
        institution_id=account.institution_id,
        is_wallet=account.is_wallet,
        is_paypay=is_payment_account and any(map(PAYPAY_PATTERN.search, compact_names)),
        is_debit_card=any(map(DEBIT_NAME_PATTERN.search, compact_names)),
        created_date=get_tokyo_date(account.created_at),
        dated_balance_jpy=account.dated_balance_jpy,
        balance_date=account.balance_date,
        names=compact_names,
        counterparty_names=find_counterparty_names(names, account.type),
    )


def load_accounts(session: Session, user: User) -> Accounts:
    query = select(Account).filter_by(user_id=user.id).order_by(Account.created_at, Account.id)
    return {account.id: build_ledger_account(account) for account in session.scalars(query)}


def list_card_ids(accounts: Accounts) -> set[str]:
    return {account.id for account in accounts.values() if account.type == AccountType.CARD}


def is_same_name(first_name: str, second_name: str) -> bool:
    """Compare normalized names, of which one may be truncated or carry extra words."""
    shorter_name, longer_name = sorted((first_name, second_name), key=len)
    if len(shorter_name) < MIN_NAME_LENGTH:
        return shorter_name != "" and shorter_name == longer_name
    return shorter_name in longer_name


def names_account(payee_key: str, account: LedgerAccount) -> bool:
    counterparty = find_counterparty(payee_key)
    if counterparty is not None and counterparty.name in account.counterparty_names:
        return True
    return any(is_same_name(payee_key, name) for name in account.names)


def may_name_account(payee_key: str, account: LedgerAccount) -> bool:
    """Return False only if `payee_key` and `account` belong to two different known companies."""
    is_unknown = not account.counterparty_names or find_counterparty(payee_key) is None
    return is_unknown or names_account(payee_key, account)
