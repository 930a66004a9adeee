"""Applies a format to one record."""

import datetime
import re
import unicodedata
from collections.abc import Iterable, Mapping
from dataclasses import replace
from functools import lru_cache
from itertools import compress

from tsuzuri.statements.amounts import parse_amount, sum_amounts
from tsuzuri.statements.categories import map_category
from tsuzuri.statements.format import RowRule, StatementFormat
from tsuzuri.statements.records import Record
from tsuzuri.statements.statement import StatementRow
from tsuzuri.transactions.models import MAX_MEMO_LENGTH, MAX_PAYEE_LENGTH, TransactionKind

MAX_NAME_LENGTH = 30
MAX_RULE_CELL_LENGTH = 100
# Leaves out what a spreadsheet makes of an id: `#NAME?` and `1.2E+15`.
PROVIDER_ID_PATTERN = re.compile(r"[\w=/+-]{1,100}", re.ASCII)
INSTALMENT_PATTERN = r"分割|リボ|ボ|^([2-9]|[1-9]\d)(回|$)"
# Card and account numbers, whole or masked.
NUMBER_PATTERN = re.compile(r"[(（]?[\d*＊•-]{4,}[)）]?")


@lru_cache(maxsize=4096)
def matches_pattern(pattern: str, cell: str) -> bool:
    return re.search(pattern, unicodedata.normalize("NFKC", cell)) is not None


def list_values(cells: Mapping[str, str], columns: Iterable[str | None]) -> list[str]:
    """Return the filled cells of `columns`. Several formats write an empty cell as a hyphen."""
    return [value for column in columns if column and (value := cells.get(column)) and value != "-"]


def get_name(cells: Mapping[str, str], columns: Iterable[str | None]) -> str:
    """Return the first filled cell of `columns`, without any card or account number."""
    values = list_values(cells, columns)
    return NUMBER_PATTERN.sub("", values[0]).strip()[:MAX_NAME_LENGTH] if values else ""


class RowBuilder:
    def __init__(self, statement_format: StatementFormat) -> None:
        self.format = statement_format
        self.merged_rules: dict[tuple[bool, ...], RowRule] = {}

    def get_overrides(self, cells: Mapping[str, str]) -> RowRule:
        """Return the rules that match `cells`, merged into one."""
        matches = tuple(
            matches_pattern(rule.pattern, cells.get(rule.column, "")[:MAX_RULE_CELL_LENGTH])
            for rule in self.format.rules
        )
        if matches not in self.merged_rules:
            overrides = {
                name: value
                for rule in compress(self.format.rules, matches)
                for name, value in vars(rule).items()
                if value is not None
            }
            self.merged_rules[matches] = replace(RowRule("", ""), **overrides)
        return self.merged_rules[matches]

    def is_opening_balance(self, cells: Mapping[str, str]) -> bool:
        is_carried_forward = any("繰越" in cell for cell in cells.values())
        has_balance = bool(list_values(cells, [self.format.balance_column]))
        return has_balance and (is_carried_forward or self.format.allows_empty_amount)

    def build_row(self, record: Record, date: datetime.date) -> StatementRow:
        """Raise ValueError if the amount of `record` is missing or invalid."""
        cells = record.cells
        rule = self.get_overrides(cells)
        amount_jpy = sum_amounts(cells, rule.amounts or self.format.amounts)
        if amount_jpy is None and not self.is_opening_balance(cells):
            raise ValueError(f"Line {record.line_number} has no amount")
        amount_jpy = abs(amount_jpy or 0) if record.is_refund else amount_jpy or 0
        fee_jpy = parse_amount(cells.get(self.format.fee_column or "", "")) or 0

        payee_columns = (
            self.format.payee_columns if rule.payee_columns is None else rule.payee_columns
        )
        payee_parts = list_values(cells, payee_columns)
        memo_columns = [name for name in self.format.memo_columns if name not in payee_columns]
        memo = " ".join([*list_values(cells, memo_columns), record.continuation])
        provider_id = "".join(list_values(cells, [self.format.provider_id_column]))
        payment_type = get_name(cells, [self.format.payment_type_column])
        row = StatementRow(
            date=date,
            amount_jpy=amount_jpy,
            payee=" ".join([rule.payee_prefix or "", *payee_parts]).strip()[:MAX_PAYEE_LENGTH],
            memo=memo.strip()[:MAX_MEMO_LENGTH],
            fee_jpy=-abs(fee_jpy) if amount_jpy > 0 else fee_jpy,
            provider_id=provider_id if PROVIDER_ID_PATTERN.fullmatch(provider_id) else "",
            is_instalment=matches_pattern(INSTALMENT_PATTERN, payment_type),
            account_name=get_name(cells, rule.account_columns or self.format.account_columns),
            category_id=rule.category_id,
            kind=rule.kind or (None if amount_jpy else TransactionKind.ADJUSTMENT),
            excluded=bool(rule.excluded),
        )
        if rule.transfer_account_column:
            row.transfer_account_name = get_name(cells, [rule.transfer_account_column])
        if self.format.category_columns and row.kind is None:
            assign_category(
                row, *(get_name(cells, [name]) for name in self.format.category_columns)
            )
        return row


def assign_category(row: StatementRow, category: str, subcategory: str) -> None:
    category_id = map_category(category, subcategory)
    if category_id is None:
        row.custom_category_name = category
    elif category_id == "other_expense" and row.amount_jpy > 0:
        # Zaim has a その他 for income as well as one for spending.
        row.category_id = "other_income"
    else:
        row.category_id = category_id or None
