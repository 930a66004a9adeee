"""Carries what the user recorded in another ledger app over to rows that this ledger has."""

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.imports.ledger_rows import Comparison
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.deduplication import RowKey, get_row_key
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.kinds import COUNTED_KINDS, derive_kind
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.users.models import User

TWIN_COLUMNS = (
    Transaction.id,
    Transaction.account_id,
    Transaction.external_id,
    Transaction.category_id,
    Transaction.kind,
    Transaction.memo,
    Account.type.label("account_type"),
)
IS_UNEDITED = (
    Transaction.edited_at.is_(None) & ~Transaction.is_category_edited & ~Transaction.is_kind_edited
)


def map_duplicates(comparison: Comparison) -> dict[RowKey, IncomingRow]:
    """Map the key of each stored twin to its incoming row, the largest item of a receipt."""
    rows_by_key = {get_row_key(row): row for row in comparison.duplicate_rows}
    return {
        get_row_key(twin): rows_by_key[
            get_row_key(max(match.incoming_rows, key=lambda row: abs(row.amount_jpy)))
        ]
        for match in comparison.matches
        for twin in match.stored_rows
    }


def annotate_duplicates(session: Session, user: User, comparison: Comparison) -> None:
    """Give unedited twins the categories, memos, transfers and exclusions of the file's rows."""
    duplicates = map_duplicates(comparison)
    dates = [twin.date for match in comparison.matches for twin in match.stored_rows]
    start_date, end_date = min(dates), max(dates)
    query = select_date_range(user, *TWIN_COLUMNS, start_date=start_date, end_date=end_date)
    twins = session.execute(query.where(Transaction.account_id == Account.id, IS_UNEDITED))
    income_category_ids = list_income_category_ids(session, user)
    values_by_id = {}
    for twin in twins:
        row = duplicates.get((twin.account_id, twin.external_id))
        if row is None:
            continue
        is_transfer = row.kind == TransactionKind.TRANSFER
        kind = TransactionKind.TRANSFER if is_transfer else twin.kind
        if row.category_id and kind in COUNTED_KINDS:
            kind = derive_kind(
                is_inflow=row.amount_jpy > 0,
                category_id=row.category_id,
                account_type=twin.account_type,
                income_category_ids=income_category_ids,
            )
        values_by_id[twin.id] = {
            "category_id": row.category_id or twin.category_id,
            "kind": kind,
            "memo": twin.memo or row.memo,
            "excluded": row.excluded,
            "is_category_edited": row.category_id is not None,
            "is_kind_edited": is_transfer,
        }
    update_transactions(session, user, values_by_id)
    recalculate_ledger(session, user, start_date=start_date, end_date=end_date)
