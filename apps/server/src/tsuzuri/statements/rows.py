"""Applies a format to one record."""

import datetime
import re
import unicodedata
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import compress

from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.amounts import parse_amount, parse_balance, read_signed_amount
from tsuzuri.statements.billing_months import read_billing_month
from tsuzuri.statements.categories import assign_category
from tsuzuri.statements.format import RowRule, Sign, StatementFormat
from tsuzuri.statements.records import Record
from tsuzuri.statements.statement import StatementRow
from tsuzuri.transactions.models import MAX_MEMO_LENGTH, MAX_PAYEE_LENGTH, TransactionKind

MAX_NAME_LENGTH = 30
MAX_RULE_CELL_LENGTH = 100
# Does not match an id that a spreadsheet has corrupted: `#NAME?` and `1.2E+15`.
PROVIDER_ID_PATTERN = re.compile(r"(?!-$)[\w=/+-]{1,100}", re.ASCII)
INSTALMENT_PATTERN = r"分割|ボ|スキップ|^([2-9]|[1-9]\d)(回|$)"
CARRIED_BALANCE_PATTERN = re.compile(r"([前次][月回頁日期](より|から|へ)?)?お?繰越(金|額|残高)?")
YEN_PATTERN = r"(?i)^-?$|JPY|円"
# Card and account numbers, whole or masked.
ACCOUNT_NUMBER_PATTERN = re.compile(r"[(（]?[\d*＊•-]{4,}[)）]?")

Cells = Mapping[str, str]


@dataclass(slots=True, eq=False)
class ParsedLine:
    number: int
    row: StatementRow
    # How the amount of `row` got its sign.
    sign: Sign


@lru_cache(maxsize=4096)
def matches_pattern(pattern: str, cell: str) -> bool:
    return re.search(pattern, unicodedata.normalize("NFKC", cell)) is not None


def join_cells(cells: Cells, columns: Iterable[str]) -> str:
    """Join the filled cells of `columns`. Several formats write an empty cell as a hyphen."""
    return " ".join([value for column in columns if (value := cells.get(column)) and value != "-"])


@lru_cache(maxsize=4096)
def remove_account_numbers(name: str) -> str:
    return ACCOUNT_NUMBER_PATTERN.sub("", name).strip()


def read_name(cells: Cells, *columns: str) -> str:
    """Return the first filled cell of `columns`, without any card or account number."""
    for column in columns:
        if (value := cells.get(column)) and value != "-":
            return remove_account_numbers(value[:MAX_NAME_LENGTH])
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

    def read_amount(self, record: Record, rule: RowRule, *, payee: str) -> tuple[int, Sign]:
        cells = record.cells
        if (column := self.format.currency_column) and not matches_pattern(
            YEN_PATTERN, read_name(cells, column)
        ):
            raise ValueError(f"Line {record.line_number} is not in yen")
        signed_amount = read_signed_amount(cells, rule.amounts or self.format.amounts)
        if cells.get(self.format.balance_column or ""):
            # Some banks repeat a carried-forward balance in the deposit column.
            is_carried_forward = CARRIED_BALANCE_PATTERN.fullmatch(payee) or (
                signed_amount is None and any("繰越" in cell for cell in cells.values())
            )
            if is_carried_forward or (signed_amount is None and self.format.allows_empty_amount):
                return 0, Sign.AS_WRITTEN
        if signed_amount is None:
            raise ValueError(f"Line {record.line_number} has no amount")
        if record.section.refund_title_index is not None:
            return abs(signed_amount[0]), Sign.INFLOW
        return signed_amount

    def read_payee_and_memo(self, record: Record, rule: RowRule) -> tuple[str, str]:
        """Return the payee and the memo. A column that supplies the payee stays out of the memo."""
        columns = self.format.payee_columns if rule.payee_columns is None else rule.payee_columns
        payee = f"{rule.payee_prefix or ''} {join_cells(record.cells, columns)}"
        memo_columns = [column for column in self.format.memo_columns if column not in columns]
        memo = f"{join_cells(record.cells, memo_columns)} {record.continuation}"
        return payee.strip()[:MAX_PAYEE_LENGTH], memo.strip()[:MAX_MEMO_LENGTH]

    def parse_record(self, record: Record, date: datetime.date) -> ParsedLine:
        """Raise ValueError if the amount of `record` is missing or invalid."""
        cells = record.cells
        rule = self.get_rule(cells)
        payee, memo = self.read_payee_and_memo(record, rule)
        amount_jpy, sign = self.read_amount(record, rule, payee=payee)
        row = StatementRow(
            date,
            amount_jpy,
            payee,
            memo,
            category_id=rule.category_id,
            kind=rule.kind or (None if amount_jpy else TransactionKind.ADJUSTMENT),
            excluded=bool(rule.excluded),
            is_pending=bool(rule.is_pending),
            funding_card=rule.funding_card,
        )
        if self.format.fee_columns:
            fee_jpy = parse_amount(join_cells(cells, self.format.fee_columns)) or 0
            row.fee_jpy = -abs(fee_jpy) if amount_jpy > 0 else fee_jpy
        if column := self.format.payment_type_column:
            row.is_instalment = matches_pattern(INSTALMENT_PATTERN, read_name(cells, column))
        # Several bills list an instalment purchase.
        if self.format.account_type == AccountType.CARD and not row.is_instalment:
            row.billing_month = read_billing_month(cells) or record.section.billing_month
        if column := self.format.balance_column:
            row.balance_jpy = parse_balance(cells.get(column, ""))
        if (column := self.format.provider_id_column) and (
            match := PROVIDER_ID_PATTERN.fullmatch(cells.get(column, ""))
        ):
            row.provider_id = match[0]
        if columns := rule.account_columns or self.format.account_columns:
            row.account_name = read_name(cells, *columns)
        if column := rule.transfer_account_column:
            row.transfer_account_name = read_name(cells, column)
        if self.format.category_columns and row.kind is None:
            category, subcategory = self.format.category_columns
            assign_category(row, read_name(cells, category), read_name(cells, subcategory))
        return ParsedLine(record.line_number, row, sign)
