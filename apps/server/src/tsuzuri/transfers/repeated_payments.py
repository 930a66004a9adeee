"""Finds the payments that two statements list: the paying service's and its funding account's.

The funding account's row becomes a transfer, so spending and total assets count the payment once.
"""

import datetime
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import AccountType
from tsuzuri.payees.categorization import PAYPAY_PATTERN
from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.normalization import fold_characters, split_words, strip_noise
from tsuzuri.transactions.classification import has_debit_wording
from tsuzuri.transactions.matching import list_day_offsets, may_be_same_merchant, pair_by_amount
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.transfers.accounts import Accounts, LedgerAccount, is_same_name
from tsuzuri.transfers.candidates import Candidate, Transfer, load_candidate_rows
from tsuzuri.users.models import User

# The funding account posts a payment up to this many days later.
MAX_POSTING_GAP_DAYS = 3
DAY_OFFSETS = list_day_offsets(before=MAX_POSTING_GAP_DAYS, after=1)


def mentions_paypay(row: Candidate) -> bool:
    return PAYPAY_PATTERN.search(fold_characters(row.payee)) is not None


def names_merchant(row: Candidate) -> bool:
    """Some banks print only デビット and an approval number."""
    return bool(split_words(strip_noise(fold_characters(row.payee).strip())))


def is_same_merchant(row: Candidate, other_row: Candidate) -> bool:
    merchants = {find_merchant(row.payee), find_merchant(other_row.payee)}
    is_known_merchant = len(merchants) == 1 and None not in merchants
    return is_known_merchant or is_same_name(row.payee_key, other_row.payee_key)


def is_same_code_payment(card_row: Candidate, paypay_row: Candidate) -> bool:
    if card_row.amount_jpy != paypay_row.amount_jpy:
        return False
    if mentions_paypay(card_row) or paypay_row.funding_card is not None:
        return may_be_same_merchant(card_row.payee, paypay_row.payee)
    # The PayPay card prints some payments without the prefix, like its ordinary purchases.
    return is_same_merchant(card_row, paypay_row)


def find_repeated_code_payments(
    rows: Sequence[Candidate], accounts: Accounts
) -> dict[str, Transfer]:
    """Map the id of each card row that repeats a PayPay payment to its transfer."""
    card_rows = [
        row
        for row in rows
        if (accounts[row.account_id].type == AccountType.CARD or row.movement == Movement.DEBIT)
        and (row.movement == Movement.CODE_PAYMENT or mentions_paypay(row))
    ]
    paypay_rows = [
        row
        for row in rows
        if accounts[row.account_id].type == AccountType.EMONEY
        and row.movement in {Movement.CODE_PAYMENT, Movement.BILL_PAYMENT}
    ]
    # Of two equal payments, the card funded the one that says so.
    paypay_rows.sort(key=lambda row: row.funding_card is None)
    pairs = pair_by_amount(
        card_rows, paypay_rows, day_offsets=DAY_OFFSETS, is_pair=is_same_code_payment
    )
    # A row with `funding_card` does not move PayPay's balance, so the card's row must not either.
    return {
        card_row.id: Transfer(row.account_id, None if row.funding_card is None else row.id)
        for card_row, row in pairs
    }


def list_debit_rows(rows: Sequence[Candidate], accounts: Accounts) -> list[Candidate]:
    """Return the debit card payments on the banks' statements."""
    return [
        row
        for row in rows
        if accounts[row.account_id].type == AccountType.DEPOSIT
        and not accounts[row.account_id].is_debit_card
        and has_debit_wording(row.payee)
    ]


def load_debit_card_rows(
    session: Session, user: User, rows: Sequence[Candidate], accounts: Accounts
) -> list[Candidate]:
    """Load the card rows that have the amount of a debit payment among `rows`."""
    card_ids = [
        account.id
        for account in accounts.values()
        if account.type == AccountType.CARD or account.is_debit_card
    ]
    debit_rows = list_debit_rows(rows, accounts)
    if not card_ids or not debit_rows:
        return []
    return load_candidate_rows(
        session,
        user,
        Transaction.account_id.in_(card_ids),
        Transaction.amount_jpy.in_({row.amount_jpy for row in debit_rows}),
        Transaction.kind != TransactionKind.ADJUSTMENT,
        start_date=debit_rows[0].date - datetime.timedelta(days=MAX_POSTING_GAP_DAYS),
    )


def is_same_debit_payment(bank_row: Candidate, card_row: Candidate, card: LedgerAccount) -> bool:
    """The less the name of `card` suggests a debit card, the more the rows must agree."""
    if bank_row.amount_jpy != card_row.amount_jpy:
        return False
    if card.is_debit_card:
        return may_be_same_merchant(bank_row.payee, card_row.payee)
    is_same_day = bank_row.date == card_row.date
    if card.counterparty_names and not is_same_day:
        return False
    return is_same_merchant(bank_row, card_row) if names_merchant(bank_row) else is_same_day


def find_repeated_debit_payments(
    rows: Sequence[Candidate], card_rows: Sequence[Candidate], accounts: Accounts
) -> dict[str, Transfer]:
    """Map the id of each bank row that repeats one of `card_rows` to its transfer."""
    pairs = pair_by_amount(
        list_debit_rows(rows, accounts),
        sorted(card_rows, key=lambda row: not accounts[row.account_id].is_debit_card),
        day_offsets=DAY_OFFSETS,
        is_pair=lambda bank_row, card_row: is_same_debit_payment(
            bank_row, card_row, accounts[card_row.account_id]
        ),
    )
    return {bank_row.id: Transfer(card_row.account_id) for bank_row, card_row in pairs}
