"""Applies a format to one record."""

import datetime
import re
import unicodedata
from collections.abc import Iterable, Mapping
from dataclasses import replace
from functools import lru_cache
from itertools import compress

from tsuzuri.statements.amounts import parse_amount, sum_amounts
from tsuzuri.statements.categories import assign_category
from tsuzuri.statements.format import RowRule, StatementFormat
from tsuzuri.statements.records import Record
from tsuzuri.statements.statement import StatementRow
from tsuzuri.transactions.models import MAX_MEMO_LENGTH, MAX_PAYEE_LENGTH, TransactionKind

MAX_NAME_LENGTH = 30
MAX_RULE_CELL_LENGTH = 100
# Leaves out what a spreadsheet makes of an id: `#NAME?` and `1.2E+15`.
PROVIDER_ID_PATTERN = re.compile(r"(?!-$)[\w=/+-]{1,100}", re.ASCII)
INSTALMENT_PATTERN = r"分割|ボ|^([2-9]|[1-9]\d)(回|$)"
# Card and account numbers, whole or masked.
NUMBER_PATTERN = re.compile(r"[(（]?[\d*＊•-]{4,}[)）]?")

Cells = Mapping[str, str]


@lru_cache(maxsize=4096)
def matches_pattern(pattern: str, cell: str) -> bool:
    return re.search(pattern, unicodedata.normalize("NFKC", cell)) is not None


def join_cells(cells: Cells, columns: Iterable[str]) -> str:
    """Several formats write an empty cell as a hyphen."""
    return " ".join([value for column in columns if (value := cells.get(column)) and value != "-"])


@lru_cache(maxsize=4096)
def remove_numbers(name: str) -> str:
    return NUMBER_PATTERN.sub("", name).strip()


def get_name(cells: Cells, *columns: str) -> str:
    """Return the first filled cell of `columns`, without any card or account number."""
    for column in columns:
        if (value := cells.get(column)) and value != "-":
            return remove_numbers(value[:MAX_NAME_LENGTH])
    return ""


class RowBuilder:
    def __init__(self, statement_format: StatementFormat) -> None:
        self.format = statement_format
        self.rules_by_matches: dict[tuple[bool, ...], RowRule] = {}

    def merge_rules(self, rules: Iterable[RowRule]) -> RowRule:
        overrides = {
            name: value for rule in rules for name, value in vars(rule).items() if value is not None
        }
        return replace(RowRule("", ""), **overrides)

    def get_rule(self, cells: Cells) -> RowRule:
        """Return the rules that match `cells`, merged into one."""
        matches = tuple(
            matches_pattern(rule.pattern, cells.get(rule.column, "")[:MAX_RULE_CELL_LENGTH])
            for rule in self.format.rules
        )
        if matches not in self.rules_by_matches:
            self.rules_by_matches[matches] = self.merge_rules(compress(self.format.rules, matches))
        return self.rules_by_matches[matches]

    def read_amount(self, record: Record, rule: RowRule) -> int:
        amount_jpy = sum_amounts(record.cells, rule.amounts or self.format.amounts)
        if amount_jpy is not None:
            return abs(amount_jpy) if record.is_refund else amount_jpy
        is_carried_forward = any("繰越" in cell for cell in record.cells.values())
        has_balance = bool(record.cells.get(self.format.balance_column or ""))
        if has_balance and (is_carried_forward or self.format.allows_empty_amount):
            return 0
        raise ValueError(f"Line {record.line_number} has no amount")

    def read_texts(self, record: Record, rule: RowRule) -> tuple[str, str]:
        """Return the payee and the memo. A column that supplies the payee stays out of the memo."""
        columns = self.format.payee_columns if rule.payee_columns is None else rule.payee_columns
        payee = f"{rule.payee_prefix or ''} {join_cells(record.cells, columns)}"
        memo_columns = [column for column in self.format.memo_columns if column not in columns]
        memo = f"{join_cells(record.cells, memo_columns)} {record.continuation}"
        return payee.strip()[:MAX_PAYEE_LENGTH], memo.strip()[:MAX_MEMO_LENGTH]

    def build_row(self, record: Record, date: datetime.date) -> StatementRow:
        """Raise ValueError if the amount of `record` is missing or invalid."""
        cells = record.cells
        rule = self.get_rule(cells)
        amount_jpy = self.read_amount(record, rule)
        payee, memo = self.read_texts(record, rule)
        row = StatementRow(
            date,
            amount_jpy,
            payee,
            memo,
            category_id=rule.category_id,
            kind=rule.kind or (None if amount_jpy else TransactionKind.ADJUSTMENT),
            excluded=bool(rule.excluded),
            funding_card=rule.funding_card,
        )
        if self.format.fee_columns:
            fee_jpy = parse_amount(join_cells(cells, self.format.fee_columns)) or 0
            row.fee_jpy = -abs(fee_jpy) if amount_jpy > 0 else fee_jpy
        if column := self.format.payment_type_column:
            row.is_instalment = matches_pattern(INSTALMENT_PATTERN, get_name(cells, column))
        if (column := self.format.provider_id_column) and (
            match := PROVIDER_ID_PATTERN.fullmatch(cells.get(column, ""))
        ):
            row.provider_id = match[0]
        if columns := rule.account_columns or self.format.account_columns:
            row.account_name = get_name(cells, *columns)
        if column := rule.transfer_account_column:
            row.transfer_account_name = get_name(cells, column)
        if self.format.category_columns and row.kind is None:
            category, subcategory = self.format.category_columns
            assign_category(row, get_name(cells, category), get_name(cells, subcategory))
        return row
