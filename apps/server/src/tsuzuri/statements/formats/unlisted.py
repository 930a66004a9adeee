"""Describes a file from an unlisted institution by the usual words in its header."""

import re
import zlib
from collections.abc import Sequence
from dataclasses import replace

from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.format import AmountColumns, Sign, StatementFormat
from tsuzuri.statements.formats import unlisted_columns as names
from tsuzuri.statements.formats.unlisted_columns import find_column, find_columns
from tsuzuri.statements.formats.unlisted_rules import (
    TOP_UP_WORDS,
    list_direction_rules,
    list_payee_rules,
    list_status_rules,
)
from tsuzuri.statements.statement import StatementRow


def find_date_columns(columns: Sequence[str]) -> tuple[str, ...]:
    if year_column := find_column(columns, [f"(?:{pattern})年" for pattern in names.DATE]):
        return tuple(year_column.removesuffix("年") + unit for unit in "年月日")
    if date_column := find_column(columns, names.DATE):
        return (date_column,)
    return ("年", "月", "日") if {"年", "月", "日"} <= set(columns) else ()


def find_amount_columns(columns: Sequence[str]) -> tuple[AmountColumns, AccountType]:
    withdrawal = find_column(columns, names.WITHDRAWAL)
    deposit = find_column(columns, names.DEPOSIT)
    if withdrawal and deposit:
        return {withdrawal: Sign.WITHDRAWAL, deposit: Sign.AS_WRITTEN}, AccountType.DEPOSIT
    amount, usage = find_column(columns, names.AMOUNT), find_column(columns, names.USAGE_AMOUNT)
    has_balance = find_column(columns, names.BALANCE) is not None
    has_card_terms = find_column(columns, names.CARD_TERMS) is not None
    if usage and has_balance and not (amount or has_card_terms):
        if deposit:
            return {usage: Sign.WITHDRAWAL, deposit: Sign.AS_WRITTEN}, AccountType.EMONEY
        return {usage: Sign.UNSTATED}, AccountType.EMONEY
    # Only a card's header has 利用 or payment terms. Elsewhere, 支払金額 is half of a pair.
    if has_card_terms or any("利用" in column for column in columns):
        is_bank_amount = "入出金" in (amount or "") or has_balance
        # Beside a plain amount, the usage amount is the one in foreign currency.
        plain_amount = None if is_bank_amount else amount
        if charge := plain_amount or usage or find_column(columns, names.BILLED_AMOUNT):
            return {charge: Sign.CHARGE}, AccountType.CARD
    if amount is None:
        return {}, AccountType.DEPOSIT
    # 入出金 (in and out) needs a sign unless another column gives the direction.
    has_direction = has_balance or find_column(columns, names.DIRECTION)
    is_signed = "入出金" in amount and not has_direction
    return {amount: Sign.AS_WRITTEN if is_signed else Sign.UNSTATED}, AccountType.DEPOSIT


def describe_unlisted_format(columns: Sequence[str]) -> StatementFormat | None:
    date_columns = find_date_columns(columns)
    payee_columns = find_columns(columns, names.PAYEE)
    if not (date_columns and payee_columns):
        return None
    amounts, account_type = find_amount_columns(columns)
    if not amounts:
        return None
    is_card = account_type == AccountType.CARD
    other_columns = [column for column in columns if column not in payee_columns]
    # Each unlisted layout has its own id, by which a later import finds the same account.
    column_names = ",".join([*date_columns, *amounts, *payee_columns])
    return StatementFormat(
        id=f"unlisted_{zlib.crc32(column_names.encode()):08x}",
        name="",
        account_type=account_type,
        date_columns=date_columns,
        amounts=amounts,
        payee_columns=payee_columns,
        memo_columns=find_columns(other_columns, names.MEMO),
        balance_column=None if is_card else find_column(columns, names.BALANCE),
        # On a card, the currency is that of a purchase abroad, and the amount is still in yen.
        currency_column=None if is_card else find_column(columns, names.CURRENCY),
        fee_columns=find_columns(columns, names.FEE)[:1] if is_card else (),
        payment_type_column=find_column(columns, names.PAYMENT_TYPE),
        rules=(
            *list_direction_rules(columns, amounts, payee_columns),
            *list_status_rules(columns, amounts),
            *list_payee_rules(columns, payee_columns),
        ),
    )


def refine_account_type(
    statement_format: StatementFormat, rows: Sequence[StatementRow]
) -> StatementFormat:
    """Return an unlisted format as e-money if one of `rows` is a top-up that it receives."""
    is_emoney = not statement_format.name and any(
        row.amount_jpy > 0 and re.match(rf"{TOP_UP_WORDS}\b", row.payee) for row in rows
    )
    return (
        replace(statement_format, account_type=AccountType.EMONEY)
        if is_emoney
        else statement_format
    )
