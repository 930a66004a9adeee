"""Turns a statement into ledger rows. The preview and the import share it."""

from collections.abc import Iterator
from dataclasses import replace

from sqlalchemy.orm import Session

from tsuzuri.imports.models import StatementImport
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.statements.statement import Statement, StatementRow
from tsuzuri.transactions.deduplication import find_new_rows
from tsuzuri.transactions.external_ids import ExternalIdGenerator
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH, TransactionSource
from tsuzuri.users.models import User

FEE_PAYEE_PREFIX = "分割・リボ手数料"


def expand_row(row: StatementRow) -> Iterator[StatementRow]:
    """Yield `row`, then its instalment fee or the receiving side of its transfer."""
    yield row
    if row.fee_jpy:
        payee = f"{FEE_PAYEE_PREFIX} {row.payee}"[:MAX_PAYEE_LENGTH]
        yield StatementRow(row.date, -row.fee_jpy, payee, category_id="fees")
    if row.transfer_account_name is not None:
        yield replace(row, amount_jpy=-row.amount_jpy, account_name=row.transfer_account_name)


def build_incoming_rows(
    statement_import: StatementImport, statement: Statement
) -> list[IncomingRow]:
    # An account that does not exist yet has an id that matches nothing.
    account_ids = {
        account.source_name: account.account_id or f"new-{account.position}"
        for account in statement_import.accounts
    }
    id_generator = ExternalIdGenerator(statement.format.origin)
    incoming_rows = []
    for statement_row in statement.rows:
        for row in expand_row(statement_row):
            account_id = account_ids[row.account_name]
            external_id = (
                id_generator.format_provider_id(row.provider_id)
                if row.provider_id
                else id_generator.generate_fingerprint(
                    account_id=account_id, date=row.date, amount_jpy=row.amount_jpy, payee=row.payee
                )
            )
            incoming_rows.append(
                IncomingRow(
                    account_id=account_id,
                    external_id=external_id,
                    date=row.date,
                    amount_jpy=row.amount_jpy,
                    payee=row.payee,
                    memo=row.memo,
                    category_id=row.category_id,
                    kind=row.kind,
                    excluded=row.excluded,
                    is_instalment=row.is_instalment,
                )
            )
    return incoming_rows


def select_new_rows(
    session: Session, user: User, statement_import: StatementImport, statement: Statement
) -> tuple[list[IncomingRow], int]:
    """Return the rows that the ledger lacks, oldest first, and the number of duplicates."""
    rows = build_incoming_rows(statement_import, statement)
    new_rows = find_new_rows(session, user, rows, source=TransactionSource.IMPORT)
    return sorted(new_rows, key=lambda row: row.date), len(rows) - len(new_rows)


def record_totals(
    statement_import: StatementImport,
    user: User,
    new_rows: list[IncomingRow],
    *,
    duplicate_count: int,
) -> None:
    history_start_date = get_history_start_date(user)
    statement_import.new_count = len(new_rows)
    statement_import.duplicate_count = duplicate_count
    statement_import.inflow_jpy = sum(row.amount_jpy for row in new_rows if row.amount_jpy > 0)
    statement_import.outflow_jpy = sum(row.amount_jpy for row in new_rows if row.amount_jpy < 0)
    statement_import.hidden_count = (
        sum(row.date < history_start_date for row in new_rows) if history_start_date else 0
    )
