"""The part of the ledger that one run of transfer detection reads."""

import datetime
from dataclasses import dataclass

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import AccountType
from tsuzuri.bills.charges import ChargesByAccount, load_charges
from tsuzuri.transfers.accounts import Accounts, LedgerAccount, load_accounts
from tsuzuri.transfers.candidates import Candidate, load_candidates
from tsuzuri.transfers.repeated_payments import load_debit_card_rows
from tsuzuri.users.models import User

# A settlement changes the bills back to its period, and the other settlements of its month.
CHANGE_RANGE = datetime.timedelta(days=120)
# Covers the periods of the first settlements that are recomputed.
CONTEXT_RANGE = datetime.timedelta(days=110)
CHARGED_ACCOUNT_TYPES = {AccountType.CARD, AccountType.EMONEY, AccountType.SECURITIES}


@dataclass(frozen=True)
class LedgerWindow:
    # Earlier `rows` and `charges` are only context, and their results are not stored.
    start_date: datetime.date
    accounts: Accounts
    rows: list[Candidate]
    # The purchases that a debit payment among `rows` may repeat. Some are in `rows` too.
    debit_card_rows: list[Candidate]
    charges: ChargesByAccount


def has_charges(account: LedgerAccount) -> bool:
    """Tell whether a purchase on `account` can make another account's row a transfer."""
    return account.type in CHARGED_ACCOUNT_TYPES or account.is_debit_card


def load_window(session: Session, user: User, *, change_date: datetime.date) -> LedgerWindow:
    """Load what can depend on the rows dated `change_date` or later, with its context."""
    start_date = change_date - CHANGE_RANGE
    context_date = start_date - CONTEXT_RANGE
    accounts = load_accounts(session, user)
    rows = load_candidates(session, user, start_date=context_date)
    charged_account_ids = [account.id for account in accounts.values() if has_charges(account)]
    return LedgerWindow(
        start_date=start_date,
        accounts=accounts,
        rows=rows,
        debit_card_rows=load_debit_card_rows(session, user, rows, accounts),
        charges=load_charges(
            session, user, account_ids=charged_account_ids, start_date=context_date
        ),
    )
