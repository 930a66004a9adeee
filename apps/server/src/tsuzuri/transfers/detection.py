"""Recomputes which rows are transfers. The result does not depend on the order of arrival."""

import datetime
from collections.abc import Mapping, Sequence

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import AccountType
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.kinds import derive_kind
from tsuzuri.transactions.models import TransactionKind
from tsuzuri.transfers.accounts import LedgerAccount, load_accounts
from tsuzuri.transfers.activity import INSTALMENT_TERM, AccountActivity
from tsuzuri.transfers.candidates import Candidate, load_candidates
from tsuzuri.transfers.destinations import ACTIVITY_RANGE_DAYS, Transfer, find_one_sided_transfer
from tsuzuri.transfers.pairing import (
    MAX_PAIR_GAP_DAYS,
    find_funded_accounts,
    find_peers,
)
from tsuzuri.transfers.settlements import MAX_PURCHASE_AGE, find_settled_cards
from tsuzuri.users.models import User

ACTIVITY_RANGE = datetime.timedelta(days=ACTIVITY_RANGE_DAYS)
PAIR_GAP = datetime.timedelta(days=MAX_PAIR_GAP_DAYS)


def find_transfers(
    rows: Sequence[Candidate], accounts: Mapping[str, LedgerAccount], activity: AccountActivity
) -> dict[str, Transfer | None]:
    settled_card_ids = find_settled_cards(rows, accounts.values(), activity)
    peers = find_peers(rows, accounts, settled_card_ids)
    unpaired_rows = [row for row in rows if row.id not in peers]
    other_account_ids = settled_card_ids | find_funded_accounts(unpaired_rows, accounts)

    transfers: dict[str, Transfer | None] = {
        row_id: Transfer(peer.account_id, peer.id) for row_id, peer in peers.items()
    }
    for row in unpaired_rows:
        if row.is_kind_edited and row.transfer_account_id in accounts:
            transfers[row.id] = Transfer(row.transfer_account_id)
        elif row.id in other_account_ids:
            transfers[row.id] = Transfer(other_account_ids[row.id])
        else:
            default = Transfer() if row.is_kind_edited else None
            transfers[row.id] = find_one_sided_transfer(row, accounts, activity) or default
    return transfers


def get_stored_transfer(row: Candidate) -> Transfer | None:
    is_transfer = row.kind == TransactionKind.TRANSFER
    return Transfer(row.transfer_account_id, row.transfer_peer_id) if is_transfer else None


def save_transfers(
    session: Session,
    user: User,
    changes: Sequence[tuple[Candidate, Transfer | None]],
    accounts: Mapping[str, LedgerAccount],
) -> None:
    income_category_ids = list_income_category_ids(session, user)
    values_by_id = {}
    for row, transfer in changes:
        counted_kind = derive_kind(
            is_inflow=row.amount_jpy > 0,
            category_id=row.category_id,
            account_type=accounts[row.account_id].type,
            income_category_ids=income_category_ids,
        )
        account_id, peer_id = transfer or Transfer()
        values_by_id[row.id] = {
            "kind": counted_kind if transfer is None else TransactionKind.TRANSFER,
            "transfer_account_id": account_id,
            "transfer_peer_id": peer_id,
        }
    update_transactions(session, user, values_by_id)


def detect_transfers(
    session: Session, user: User, *, start_date: datetime.date, end_date: datetime.date
) -> None:
    """Update every row whose transfer status can depend on the rows in the date range."""
    start_date, end_date = start_date - ACTIVITY_RANGE, end_date + INSTALMENT_TERM
    rows = load_candidates(
        session, user, start_date=start_date - PAIR_GAP, end_date=end_date + PAIR_GAP
    )
    affected_ids = {row.id for row in rows if start_date <= row.date <= end_date}
    if not affected_ids:
        return
    # Rows outside the range are loaded only as possible peers, and keep a peer that is outside too.
    affected_ids |= {row.id for row in rows if row.transfer_peer_id in affected_ids}
    rows = [row for row in rows if row.id in affected_ids or row.transfer_peer_id is None]

    accounts = load_accounts(session, user)
    activity = AccountActivity(
        session,
        user,
        account_ids=[
            account.id for account in accounts.values() if account.type != AccountType.DEPOSIT
        ],
        start_date=rows[0].date - MAX_PURCHASE_AGE,
        end_date=rows[-1].date + ACTIVITY_RANGE,
    )
    transfers = find_transfers(rows, accounts, activity)
    changes = [
        (row, transfer)
        for row in rows
        if (transfer := transfers[row.id]) != get_stored_transfer(row)
        and (row.id in affected_ids or (transfer is not None and transfer.peer_id is not None))
    ]
    if changes:
        save_transfers(session, user, changes, accounts)
