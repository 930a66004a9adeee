"""Recomputes which rows are transfers. The result does not depend on the order of arrival."""

import datetime
from collections.abc import Sequence

from sqlalchemy.orm import Session

from tsuzuri.bills.service import calculate_bills, save_bills
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.payees.movement import PURCHASE_MOVEMENTS
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.kinds import derive_kind
from tsuzuri.transactions.models import TransactionKind
from tsuzuri.transfers.accounts import Accounts
from tsuzuri.transfers.candidates import Candidate, Transfer
from tsuzuri.transfers.destinations import find_one_sided_transfer
from tsuzuri.transfers.pairing import find_peers
from tsuzuri.transfers.repeated_payments import (
    find_repeated_code_payments,
    find_repeated_debit_payments,
)
from tsuzuri.transfers.settlements import find_settled_cards
from tsuzuri.transfers.window import LedgerWindow, load_window
from tsuzuri.users.models import User


def find_transfers(window: LedgerWindow) -> dict[str, Transfer | None]:
    """Map the id of each of `window.rows` to its transfer. Each step takes the remaining rows."""
    accounts, charges = window.accounts, window.charges
    transfers: dict[str, Transfer | None] = {}
    transfers |= find_repeated_debit_payments(window.rows, window.debit_card_rows, accounts)

    rows = [row for row in window.rows if row.id not in transfers]
    settled_card_ids = find_settled_cards(rows, accounts, charges)
    transfers |= find_peers(rows, accounts, settled_card_ids)

    rows = [row for row in rows if row.id not in transfers]
    transfers |= {
        row.id: Transfer(row.transfer_account_id)
        for row in rows
        if row.is_kind_edited and row.transfer_account_id in accounts
    }

    rows = [row for row in rows if row.id not in transfers]
    repeated_payments = find_repeated_code_payments(rows, accounts)
    for row in rows:
        card_id = settled_card_ids.get(row.id)
        transfers[row.id] = (
            (Transfer(card_id) if card_id else None)
            or repeated_payments.get(row.id)
            or find_one_sided_transfer(row, accounts, charges)
            or (Transfer() if row.is_kind_edited else None)
        )
    return transfers


def get_stored_transfer(row: Candidate) -> Transfer | None:
    is_transfer = row.kind == TransactionKind.TRANSFER
    return Transfer(row.transfer_account_id, row.transfer_peer_id) if is_transfer else None


def save_transfers(
    session: Session,
    user: User,
    changes: Sequence[tuple[Candidate, Transfer | None]],
    accounts: Accounts,
) -> None:
    income_category_ids = list_income_category_ids(session, user)

    def get_counted_kind(row: Candidate) -> TransactionKind:
        if row.movement in PURCHASE_MOVEMENTS and row.category_id == UNCATEGORIZED:
            return TransactionKind.EXPENSE
        return derive_kind(
            is_inflow=row.amount_jpy > 0,
            category_id=row.category_id,
            account_type=accounts[row.account_id].type,
            income_category_ids=income_category_ids,
        )

    values_by_id = {}
    for row, transfer in changes:
        account_id, peer_id = transfer or Transfer()
        values_by_id[row.id] = {
            "kind": get_counted_kind(row) if transfer is None else TransactionKind.TRANSFER,
            "transfer_account_id": account_id,
            "transfer_peer_id": peer_id,
        }
    update_transactions(session, user, values_by_id)


def detect_transfers(
    session: Session, user: User, *, start_date: datetime.date
) -> list[datetime.date]:
    """Update the transfers and card bills that can depend on the rows from `start_date` on.

    Return the dates of the changes that `Transaction.revision` does not record.
    """
    window = load_window(session, user, change_date=start_date)
    transfers = find_transfers(window)
    billing_result = calculate_bills(session, user, window, transfers)
    transfers |= billing_result.transfers
    changes = [
        (row, transfers[row.id])
        for row in window.rows
        if row.date >= window.start_date and transfers[row.id] != get_stored_transfer(row)
    ]
    if changes:
        save_transfers(session, user, changes, window.accounts)
    return save_bills(session, user, billing_result, start_date=window.start_date)
