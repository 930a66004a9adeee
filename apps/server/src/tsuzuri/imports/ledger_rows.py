"""Converts a statement to incoming rows and compares them, for a preview or an import."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import FEES
from tsuzuri.imports.models import StatementImport
from tsuzuri.plans.limits import get_history_start_date
from tsuzuri.statements.statement import Statement, StatementRow
from tsuzuri.transactions.deduplication import compare_with_ledger
from tsuzuri.transactions.external_ids import ExternalIdGenerator, RowDetails
from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH, TransactionSource
from tsuzuri.transactions.row_matching import RowMatch
from tsuzuri.users.models import User

FEE_PAYEE_PREFIX = "分割・リボ手数料"


class Comparison(NamedTuple):
    # Oldest first.
    new_rows: list[IncomingRow]
    duplicate_rows: list[IncomingRow]
    # The duplicates that the ledger has under another external id.
    matches: list[RowMatch]


def expand_row(row: StatementRow) -> Iterator[StatementRow]:
    """Yield `row`, then its instalment fee or the receiving side of its transfer."""
    yield row
    if row.fee_jpy:
        payee = f"{FEE_PAYEE_PREFIX} {row.payee}"[:MAX_PAYEE_LENGTH]
        yield StatementRow(
            row.date,
            -row.fee_jpy,
            payee,
            category_id=FEES,
            billing_month=row.billing_month,
            is_pending=row.is_pending,
        )
    if row.transfer_account_name is not None:
        yield replace(row, amount_jpy=-row.amount_jpy, account_name=row.transfer_account_name)


def build_external_id(generator: ExternalIdGenerator, row: StatementRow, account_id: str) -> str:
    if row.provider_id:
        return generator.format_provider_id(row.provider_id)
    return generator.generate_fingerprint_id(
        account_id=account_id,
        date=row.date,
        amount_jpy=row.amount_jpy,
        payee=row.payee,
        details=RowDetails(row.balance_jpy, row.billing_month, row.is_pending),
    )


def build_incoming_rows(
    statement_import: StatementImport, statement: Statement
) -> list[IncomingRow]:
    # An account that does not exist yet has an id that matches nothing.
    account_ids = {
        account.source_name: account.account_id or f"new-{account.position}"
        for account in statement_import.accounts
    }
    id_generator = ExternalIdGenerator(statement.format.origin)
    return [
        IncomingRow(
            account_id=account_ids[row.account_name],
            external_id=build_external_id(id_generator, row, account_ids[row.account_name]),
            date=row.date,
            amount_jpy=row.amount_jpy,
            payee=row.payee,
            memo=row.memo,
            category_id=row.category_id,
            kind=row.kind,
            excluded=row.excluded,
            is_instalment=row.is_instalment,
            funding_card=row.funding_card,
        )
        for statement_row in statement.rows
        for row in expand_row(statement_row)
    ]


def compare_rows(session: Session, user: User, rows: Sequence[IncomingRow]) -> Comparison:
    new_rows, matches = compare_with_ledger(session, user, rows, source=TransactionSource.IMPORT)
    # By identity, because a file can hold one external id twice.
    new_row_ids = set(map(id, new_rows))
    duplicate_rows = [row for row in rows if id(row) not in new_row_ids]
    return Comparison(sorted(new_rows, key=lambda row: row.date), duplicate_rows, matches)


def record_totals(statement_import: StatementImport, user: User, comparison: Comparison) -> None:
    new_rows = comparison.new_rows
    history_start_date = get_history_start_date(user)
    statement_import.new_count = len(new_rows)
    statement_import.duplicate_count = len(comparison.duplicate_rows)
    statement_import.inflow_jpy = sum(row.amount_jpy for row in new_rows if row.amount_jpy > 0)
    statement_import.outflow_jpy = sum(row.amount_jpy for row in new_rows if row.amount_jpy < 0)
    statement_import.hidden_count = (
        sum(row.date < history_start_date for row in new_rows) if history_start_date else 0
    )
