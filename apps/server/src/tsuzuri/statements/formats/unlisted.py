"""Describes a file from an unlisted institution by the usual words in its header."""

import re
import zlib
from collections.abc import Sequence

from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.format import AmountColumns, RowRule, Sign, StatementFormat

# Each role lists full-match patterns from the most specific to the least.
USAGE_DATE = r"利用(年月)?日(時|付)?(/.*)?"
DATE = (
    USAGE_DATE,
    r"(取り?引き?|取り?扱い?|入出金|操作|勘定)(年月)?日(時|付け?)?|transactiondate",
    r"日付け?|年月日|日時|月日|日にち|date",
    r"(計上|記帳|処理|決済|購入|発生|受付)(年月)?日(時|付)?|(value|post(ed|ing)?)date",
)
PAYEE = (
    r"(利用|加盟)(店|先|場所|箇所).*|店名|店舗名?|店|支払い?先|取引先名?|相手先名?|payee|merchant",
    r"摘要.*|(取り?引き?|取り?扱い?|利用|入出金先?|明細)?の?(内容|詳細)\d?|description|details",
    r"(取り?引き?|利用|入出金)?明細|適用|件名|品名|品目|名称|項目|説明|取引名",
    r"備考|メモ|コメント|memo",
)
MEMO = (r"メモ|備考|コメント|参考情報|memo|notes?",)
AMOUNT_SUFFIX = r"(金?額|高|金)?"
WITHDRAWAL = (
    rf"(出金|引き?出し?|払い?出し?|払い?戻し?|支出){AMOUNT_SUFFIX}|debit|withdrawals?",
    rf"(支払い?|引き?落と?し?){AMOUNT_SUFFIX}",
)
DEPOSIT = (
    rf"(入金|預け?入れ?|預か?り|預け|受け?入れ?|受け?取り?|収入){AMOUNT_SUFFIX}|credit|deposits?",
)
USAGE_AMOUNT = r"利用金?額"
BILLED_AMOUNT = r"(今回)?[おご]?(請求|支払い?)金?額"
AMOUNT = (r"入出金(金?額)?|(取り?引き?)?金額|取引額|amount",)
DIRECTION = (r"(入出金|入払|受払|入出|収支|取引)(区分|種別)|取引名|区分|種別|収支|収入[/・]?支出",)
PAYMENT_TYPE = (r"支払い?(区分|方法|回数).*",)
CARD_TERMS = (r"支払い?(区分|回数).*",)
FEE = (r"(支払い?|分割)?手数料([・/]利息)?",)
BALANCE = (r"(差し?引き?|取引後|現在|取引|口座)?(残高|残額)|現在高|balance",)
OUTFLOW_WORDS = (
    r"^(?!.*(入出?金|取消|返金|利息)).*(出金|支払|引き?[出落]|払出|払戻|支出|決済|購入|^出$)"
)
CARD_INFLOW_WORDS = r"返金|返品|取消|キャンセル|入金|チャージ"
# Values of a direction column that also tell the purpose of a row.
PURPOSE_WORDS = r"給与|給料|賞与|利息|手数料|振込|ATM|返金|取消"


def find_columns(columns: Sequence[str], patterns: Sequence[str]) -> tuple[str, ...]:
    """Return the `columns` that match the first of `patterns` that any of them matches."""
    for pattern in patterns:
        regex = re.compile(f"[おご御]?(?:{pattern})", re.IGNORECASE)
        if matches := tuple(filter(regex.fullmatch, columns)):
            return matches
    return ()


def find_column(columns: Sequence[str], patterns: Sequence[str]) -> str | None:
    return next(iter(find_columns(columns, patterns)), None)


def find_date_columns(columns: Sequence[str]) -> tuple[str, ...]:
    if year_column := find_column(columns, [f"(?:{pattern})年" for pattern in DATE]):
        return tuple(year_column.removesuffix("年") + unit for unit in "年月日")
    if date_column := find_column(columns, DATE):
        return (date_column,)
    return ("年", "月", "日") if {"年", "月", "日"} <= set(columns) else ()


def find_amount_columns(columns: Sequence[str]) -> tuple[AmountColumns, AccountType]:
    withdrawal, deposit = find_column(columns, WITHDRAWAL), find_column(columns, DEPOSIT)
    if withdrawal and deposit:
        return {withdrawal: Sign.OUTFLOW, deposit: Sign.INFLOW}, AccountType.DEPOSIT
    amount = find_column(columns, AMOUNT)
    # Only cards speak of "use" and terms. Otherwise a lone column could be half of a pair.
    if any("利用" in column for column in columns) or find_column(columns, CARD_TERMS):
        is_bank_amount = "入出金" in (amount or "") or find_column(columns, BALANCE)
        # Beside a plain amount, the usage amount is the one in foreign currency.
        patterns = (*(() if is_bank_amount else AMOUNT), USAGE_AMOUNT, BILLED_AMOUNT)
        if charge := find_column(columns, patterns):
            return {charge: Sign.INVERTED}, AccountType.CARD
    return ({amount: Sign.AS_WRITTEN} if amount else {}), AccountType.DEPOSIT


def list_amount_rules(columns: Sequence[str], amounts: AmountColumns) -> list[RowRule]:
    if len(amounts) > 1:
        return []
    ((column, sign),) = amounts.items()
    is_card = sign == Sign.INVERTED
    words, direction = (
        (CARD_INFLOW_WORDS, Sign.INFLOW) if is_card else (OUTFLOW_WORDS, Sign.OUTFLOW)
    )
    rules = [
        RowRule(direction_column, words, amounts={column: direction})
        for direction_column in find_columns(columns, DIRECTION)
    ]
    # A fee has a billed amount only.
    if is_card and (billed_column := find_column(columns, [BILLED_AMOUNT])):
        rules.append(RowRule(column, "^$", amounts={billed_column: Sign.INVERTED}))
    return rules


def list_payee_rules(columns: Sequence[str], payee_columns: tuple[str, ...]) -> list[RowRule]:
    direction_columns = find_columns(columns, DIRECTION)
    rules = [
        RowRule(column, PURPOSE_WORDS, payee_columns=(column, *payee_columns))
        for column in direction_columns
    ]
    if len(payee_columns) == 1:
        fallback_columns = find_columns(columns, PAYEE[1:3]) + direction_columns
        rules.append(RowRule(payee_columns[0], "^-?$", payee_columns=fallback_columns))
    return rules


def describe_unlisted_format(columns: Sequence[str]) -> StatementFormat | None:
    date_columns = find_date_columns(columns)
    payee_columns = find_columns(columns, PAYEE)
    amounts, account_type = find_amount_columns(columns)
    if not (date_columns and payee_columns and amounts):
        return None
    is_card = account_type == AccountType.CARD
    balance_column = None if is_card else find_column(columns, BALANCE)
    amount_rules = list_amount_rules(columns, amounts)
    # The id tells one unlisted institution from another, so each finds its account again.
    column_names = ",".join([*date_columns, *amounts, *payee_columns])
    return StatementFormat(
        id=f"unlisted_{zlib.crc32(column_names.encode()):08x}",
        name="",
        account_type=account_type,
        date_columns=date_columns,
        amounts=amounts,
        payee_columns=payee_columns,
        memo_columns=find_columns([name for name in columns if name not in payee_columns], MEMO),
        balance_column=balance_column,
        fee_columns=find_columns(columns, FEE)[:1] if is_card else (),
        payment_type_column=find_column(columns, PAYMENT_TYPE),
        rules=(*amount_rules, *list_payee_rules(columns, payee_columns)),
        may_be_unsigned=Sign.AS_WRITTEN in amounts.values()
        and not (balance_column or amount_rules),
    )
