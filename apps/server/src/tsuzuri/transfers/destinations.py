"""Decides whether a row is a transfer when the other account has no row for it."""

import datetime

from tsuzuri.accounts.models import AccountType
from tsuzuri.bills.charges import ChargesByAccount
from tsuzuri.bills.periods import list_possible_periods
from tsuzuri.payees.movement import Movement
from tsuzuri.payees.normalization import compile_folded_pattern
from tsuzuri.transfers.accounts import (
    ACCOUNT_TYPES_BY_MOVEMENT,
    Accounts,
    LedgerAccount,
    names_account,
)
from tsuzuri.transfers.candidates import Candidate, Transfer

ACTIVITY_RANGE_DAYS = 14
CASH_PATTERN = compile_folded_pattern("現金|券売機|入金機")


def has_history_near(
    account: LedgerAccount, date: datetime.date, charges: ChargesByAccount
) -> bool:
    """Tell whether the ledger records what `account` spent around `date`."""
    offsets = range(-ACTIVITY_RANGE_DAYS, ACTIVITY_RANGE_DAYS + 1)
    charged_dates = charges[account.id].total.amounts_by_date
    return date >= account.created_date or any(
        date + datetime.timedelta(days=offset) in charged_dates for offset in offsets
    )


def find_named_account_id(
    row: Candidate, accounts: Accounts, charges: ChargesByAccount
) -> str | None:
    account_type = row.movement and ACCOUNT_TYPES_BY_MOVEMENT.get(row.movement)
    for account in accounts.values():
        is_named = account.type == account_type and names_account(row.payee_key, account)
        if (
            is_named
            and account.id != row.account_id
            and has_history_near(account, row.date, charges)
        ):
            return account.id
    return None


def find_refunding_card_id(
    row: Candidate, accounts: Accounts, charges: ChargesByAccount
) -> str | None:
    """Return the card whose refunds exceeded its purchases, which the inflow `row` pays out."""
    for account in accounts.values():
        if account.type == AccountType.CARD and names_account(row.payee_key, account):
            sums = map(charges[account.id].total.sum_period, list_possible_periods(row.date))
            if min(sums) < 0:
                return account.id
    return None


def find_wallet_id(row: Candidate, accounts: Accounts) -> str | None:
    for account in accounts.values():
        if account.is_wallet and account.id != row.account_id and row.date >= account.created_date:
            return account.id
    return None


def find_one_sided_transfer(
    row: Candidate, accounts: Accounts, charges: ChargesByAccount
) -> Transfer | None:
    """Return None if `row` counts as spending or income, because no other account records it."""
    is_inflow = row.amount_jpy > 0
    account_type = accounts[row.account_id].type
    # Money that pays off a card or loads e-money is not income, wherever it came from.
    is_funding = is_inflow and account_type in {AccountType.CARD, AccountType.EMONEY}
    match row.movement:
        case Movement.ATM:
            account_id = find_wallet_id(row, accounts)
            # A cash deposit from before the wallet's start is neither income nor a refund.
            is_transfer = is_inflow
        case Movement.SWEEP | Movement.OWN_ACCOUNT:
            account_id = find_named_account_id(row, accounts, charges)
            is_transfer = True
        case Movement.TOP_UP if is_inflow and account_type == AccountType.EMONEY:
            # The wording names this account's own service, which a second account may share.
            is_cash = CASH_PATTERN.search(row.payee_key) is not None
            account_id = find_wallet_id(row, accounts) if is_cash else None
            is_transfer = True
        case Movement.TOP_UP:
            account_id = find_named_account_id(row, accounts, charges)
            is_transfer = False
        case Movement.CARD_SETTLEMENT if is_inflow:
            account_id = None if is_funding else find_refunding_card_id(row, accounts, charges)
            is_transfer = is_funding
        case _:
            return None
    return Transfer(account_id) if account_id or is_transfer else None
