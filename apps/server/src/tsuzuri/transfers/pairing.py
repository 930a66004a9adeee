"""Pairs the two rows of one transfer. Equal and opposite amounts alone are never enough."""

from collections.abc import Mapping, Sequence

from tsuzuri.accounts.models import AccountType
from tsuzuri.payees.categorization import PAYPAY_PATTERN
from tsuzuri.payees.dictionary import find_merchant
from tsuzuri.payees.movement import (
    INTERNAL_MOVEMENTS,
    PURCHASE_MOVEMENTS,
    SETTLEMENT_MOVEMENTS,
    Movement,
)
from tsuzuri.payees.normalization import fold_characters
from tsuzuri.transactions.matching import list_day_offsets, pair_by_amount
from tsuzuri.transfers.accounts import LedgerAccount, is_same_name, may_name_account, names_account
from tsuzuri.transfers.candidates import Candidate

# Covers a transfer ordered before the New Year or Golden Week holidays.
MAX_PAIR_GAP_DAYS = 7
# A name alone is weaker evidence than transfer wording.
MAX_UNSPECIFIED_GAP_DAYS = 4
MAX_CODE_PAYMENT_GAP_DAYS = 3

Accounts = Mapping[str, LedgerAccount]


def is_declared_pair(row: Candidate, other_row: Candidate) -> bool:
    """Judge a pair in which the user or a file declared `row` a transfer."""
    if other_row.is_kind_edited:
        return row.transfer_account_id in {None, other_row.account_id} and (
            other_row.transfer_account_id in {None, row.account_id}
        )
    if other_row.movement in PURCHASE_MOVEMENTS:
        return False
    if row.transfer_account_id is not None:
        return row.transfer_account_id == other_row.account_id
    return other_row.movement != Movement.UNSPECIFIED or row.payee_key == other_row.payee_key


def is_internal_move(row: Candidate, other_row: Candidate, accounts: Accounts) -> bool:
    """Judge a pair by the wording of `row`."""
    account, other_account = accounts[row.account_id], accounts[other_row.account_id]
    if row.movement == Movement.SWEEP and other_account.type == AccountType.SECURITIES:
        return may_name_account(row.payee_key, other_account)
    if row.movement == Movement.TOP_UP and other_account.type == AccountType.EMONEY:
        is_top_up = other_row.movement in {Movement.TOP_UP, Movement.OWN_ACCOUNT}
        if is_top_up and may_name_account(row.payee_key, other_account):
            return True
    if row.movement in INTERNAL_MOVEMENTS:
        is_same_bank = account.institution_id and (
            account.institution_id == other_account.institution_id
        )
        if is_same_bank or other_row.movement == row.movement:
            return True
    return names_account(row.payee_key, other_account)


def is_transfer_pair(
    outflow: Candidate, inflow: Candidate, accounts: Accounts, settled_card_ids: Mapping[str, str]
) -> bool:
    if outflow.account_id == inflow.account_id:
        return False
    if outflow.is_kind_edited:
        return is_declared_pair(outflow, inflow)
    if inflow.is_kind_edited:
        return is_declared_pair(inflow, outflow)
    if outflow.movement in SETTLEMENT_MOVEMENTS:
        is_settled_card = settled_card_ids.get(outflow.id) == inflow.account_id
        return is_settled_card and inflow.movement in SETTLEMENT_MOVEMENTS
    movements = {outflow.movement, inflow.movement}
    if movements & {Movement.ATM, *PURCHASE_MOVEMENTS, *SETTLEMENT_MOVEMENTS}:
        return False
    if movements == {Movement.UNSPECIFIED}:
        if abs((inflow.date - outflow.date).days) > MAX_UNSPECIFIED_GAP_DAYS:
            return False
        if is_same_name(outflow.payee_key, inflow.payee_key):
            return True
    return is_internal_move(outflow, inflow, accounts) or is_internal_move(
        inflow, outflow, accounts
    )


def find_peers(
    rows: Sequence[Candidate], accounts: Accounts, settled_card_ids: Mapping[str, str]
) -> dict[str, Candidate]:
    """Map the id of each paired row to the other row of its transfer."""
    pairs = pair_by_amount(
        [row for row in rows if row.amount_jpy < 0],
        [row for row in rows if row.amount_jpy > 0],
        day_offsets=list_day_offsets(before=MAX_PAIR_GAP_DAYS, after=MAX_PAIR_GAP_DAYS),
        is_pair=lambda outflow, inflow: is_transfer_pair(
            outflow, inflow, accounts, settled_card_ids
        ),
    )
    return {row.id: peer for pair in pairs for row, peer in (pair, pair[::-1])}


def mentions_paypay(row: Candidate) -> bool:
    return PAYPAY_PATTERN.search(fold_characters(row.payee)) is not None


def is_same_code_payment(card_row: Candidate, paypay_row: Candidate) -> bool:
    if card_row.amount_jpy != paypay_row.amount_jpy:
        return False
    merchants = {find_merchant(card_row.payee), find_merchant(paypay_row.payee)}
    if mentions_paypay(card_row):
        # One statement may spell a shop in kana and the other in kanji; known names must agree.
        return len(merchants - {None}) <= 1
    # The PayPay card prints some payments without the prefix, like its ordinary purchases.
    is_same_merchant = len(merchants) == 1 and None not in merchants
    return is_same_merchant or is_same_name(card_row.payee_key, paypay_row.payee_key)


def find_funded_accounts(rows: Sequence[Candidate], accounts: Accounts) -> dict[str, str]:
    """Map the id of each card row that repeats a PayPay payment to the PayPay account's id.

    As a transfer, the card's row funds the payment, so spending and both balances count it once.
    """
    card_rows = [
        row
        for row in rows
        if accounts[row.account_id].type == AccountType.CARD
        and (row.movement == Movement.CODE_PAYMENT or mentions_paypay(row))
    ]
    paypay_rows = [
        row
        for row in rows
        if accounts[row.account_id].type == AccountType.EMONEY
        and row.movement == Movement.CODE_PAYMENT
    ]
    pairs = pair_by_amount(
        card_rows,
        paypay_rows,
        day_offsets=list_day_offsets(before=MAX_CODE_PAYMENT_GAP_DAYS, after=1),
        is_pair=is_same_code_payment,
    )
    return {card_row.id: paypay_row.account_id for card_row, paypay_row in pairs}
