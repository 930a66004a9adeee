import datetime
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache

from sqlalchemy.orm import Session

from tsuzuri.accounts.models import AccountType
from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.categories.queries import list_income_category_ids
from tsuzuri.clock import get_now
from tsuzuri.database.base import generate_id
from tsuzuri.payees.movement import Movement
from tsuzuri.rules.queries import load_rules
from tsuzuri.transactions.bulk_insert import insert_transactions
from tsuzuri.transactions.classification import Classification, classify_row
from tsuzuri.transactions.kinds import COUNTED_KINDS, derive_kind
from tsuzuri.transactions.models import TransactionKind, TransactionSource
from tsuzuri.transactions.recalculation import recalculate_ledger
from tsuzuri.transfers.accounts import load_accounts
from tsuzuri.users.models import User

INSERT_CHUNK_SIZE = 2_500


# Not frozen: a frozen dataclass takes three times as long to construct.
@dataclass(slots=True)
class IncomingRow:
    """A row from an institution or a file. `None` leaves the field to classification."""

    account_id: str
    external_id: str
    date: datetime.date
    amount_jpy: int
    payee: str
    merchant_code: str | None = None
    memo: str = ""
    category_id: str | None = None
    kind: TransactionKind | None = None
    transfer_account_id: str | None = None
    excluded: bool = False
    # A card purchase paid by 分割, リボ or ボーナス払い.
    is_instalment: bool = False
    funding_card: str | None = None


def build_values(
    session: Session, user: User, rows: Sequence[IncomingRow]
) -> list[dict[str, object]]:
    """Return the column values that depend on each row."""
    accounts = load_accounts(session, user)
    rules = load_rules(session, user)
    income_category_ids = list_income_category_ids(session, user)

    @cache
    def classify(account_id: str, payee: str, code: str | None, is_inflow: bool) -> Classification:
        return classify_row(
            payee=payee,
            merchant_code=code,
            is_inflow=is_inflow,
            account=accounts[account_id],
            rules=rules,
            income_category_ids=income_category_ids,
        )

    values: list[dict[str, object]] = []
    for row in rows:
        is_inflow = row.amount_jpy > 0
        result = classify(row.account_id, row.payee, row.merchant_code, is_inflow)
        category_id, kind = result.category_id, result.kind
        given_category_id = None if row.category_id == UNCATEGORIZED else row.category_id
        if given_category_id is not None:
            category_id = given_category_id
            kind = derive_kind(
                is_inflow=is_inflow,
                category_id=category_id,
                account_type=accounts[row.account_id].type,
                income_category_ids=income_category_ids,
            )
        elif row.kind in COUNTED_KINDS and row.kind != kind:
            # The detected category belongs to the other kind.
            category_id = UNCATEGORIZED
        declared_kind, transfer_account_id = row.kind, row.transfer_account_id
        if result.transfer_rule and row.kind is None and given_category_id is None:
            declared_kind = TransactionKind.TRANSFER
            transfer_account_id = result.transfer_rule.transfer_account_id
        is_emoney = accounts[row.account_id].type == AccountType.EMONEY
        values.append(
            {
                "account_id": row.account_id,
                "external_id": row.external_id,
                "date": row.date,
                "amount_jpy": row.amount_jpy,
                "payee": row.payee,
                "payee_key": result.payee_key,
                "merchant_name": result.merchant_name,
                "category_id": category_id,
                "memo": row.memo,
                "kind": declared_kind or kind,
                "movement": Movement.INSTALMENT if row.is_instalment else result.movement,
                "funding_card": row.funding_card if is_emoney else None,
                "transfer_account_id": transfer_account_id,
                "excluded": row.excluded,
                "is_category_edited": given_category_id is not None,
                "is_kind_edited": declared_kind is not None,
            }
        )
    return values


def generate_sequential_ids(count: int) -> list[str]:
    """Return UUIDs with one random prefix, which InnoDB inserts into adjacent index pages."""
    prefix = generate_id()[:-6]
    return [f"{prefix}{index:06x}" for index in range(count)]


def ingest_rows(
    session: Session,
    user: User,
    rows: Sequence[IncomingRow],
    *,
    source: TransactionSource,
    import_id: str | None = None,
    on_progress: Callable[[int], None] = lambda _inserted_count: None,
) -> list[str]:
    """Classify and insert de-duplicated `rows`, and return their ids in the same order.

    `on_progress` receives the number of rows inserted so far.
    """
    if not rows:
        return []
    transaction_ids = generate_sequential_ids(len(rows))
    shared_values = {
        "user_id": user.id,
        "source": source,
        "import_id": import_id,
        "revision": user.revision,
        "created_at": get_now(),
    }
    values = [
        {"id": transaction_id, **row_values}
        for transaction_id, row_values in zip(
            transaction_ids, build_values(session, user, rows), strict=True
        )
    ]
    for start in range(0, len(values), INSERT_CHUNK_SIZE):
        chunk = values[start : start + INSERT_CHUNK_SIZE]
        insert_transactions(session, chunk, shared_values=shared_values)
        on_progress(start + len(chunk))
    dates = [row.date for row in rows]
    recalculate_ledger(session, user, start_date=min(dates), end_date=max(dates))
    return transaction_ids
