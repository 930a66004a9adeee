"""Pairs the two rows of one transfer. Equal and opposite amounts alone are never enough."""

from collections.abc import Mapping, Sequence

from tsuzuri.accounts.models import AccountType
from tsuzuri.payees.movement import (
    INTERNAL_MOVEMENTS,
    PURCHASE_MOVEMENTS,
    SETTLEMENT_MOVEMENTS,
    Movement,
)
from tsuzuri.transactions.matching import list_day_offsets, pair_by_amount
from tsuzuri.transfers.accounts import Accounts, is_same_name, may_name_account, names_account
from tsuzuri.transfers.candidates import Candidate, Transfer

# Covers a transfer ordered before the New Year or Golden Week holidays.
MAX_PAIR_GAP_DAYS = 7
# A name alone is weaker evidence than transfer wording.
MAX_UNSPECIFIED_GAP_DAYS = 4


def is_declared_pair(row: Candidate, other_row: Candidate) -> bool:
    """Tell whether `other_row` matches `row`, which the user or a file declared a transfer."""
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
    """Tell whether the wording of `row` refers to the account of `other_row`."""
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


def is_received_settlement(
    outflow: Candidate, inflow: Candidate, accounts: Accounts, settled_card_ids: Mapping[str, str]
) -> bool:
    """Tell whether `inflow` is a card's own row for the settlement `outflow`."""
    card = accounts[inflow.account_id]
    if card.type != AccountType.CARD or inflow.movement not in SETTLEMENT_MOVEMENTS:
        return False
    if outflow.id in settled_card_ids:
        return settled_card_ids[outflow.id] == card.id
    return may_name_account(outflow.payee_key, card)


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
        return is_received_settlement(outflow, inflow, accounts, settled_card_ids)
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
) -> dict[str, Transfer]:
    """Map the id of each paired row to its transfer."""
    pairs = pair_by_amount(
        [row for row in rows if row.amount_jpy < 0],
        [row for row in rows if row.amount_jpy > 0],
        day_offsets=list_day_offsets(before=MAX_PAIR_GAP_DAYS, after=MAX_PAIR_GAP_DAYS),
        is_pair=lambda outflow, inflow: is_transfer_pair(
            outflow, inflow, accounts, settled_card_ids
        ),
    )
    return {
        row.id: Transfer(peer.account_id, peer.id)
        for pair in pairs
        for row, peer in (pair, pair[::-1])
    }
