"""The usual column names of statements. Each role lists patterns, the most specific first."""

import re
from collections.abc import Sequence

STORE = (
    r"(利用|加盟)(店|先|場所|箇所).*|店名|店舗名?|店|支払い?先|取引先名?|相手先名?|payee|merchant"
)
DESCRIPTION = (
    r"摘要.*|(取り?引き?|取り?扱い?|利用|入出金先?|明細)?の?(内容|詳細)\d?|description|details",
    r"(取り?引き?|利用|入出金)?明細|適用|件名|品名|品目|名称|項目|説明|取引名",
)
PAYEE = (STORE, *DESCRIPTION, r"備考|メモ|コメント|memo")
MEMO = (r"メモ|備考|コメント|参考情報|memo|notes?",)
DATE = (
    r"利用(年月)?日(時|付)?(/.*)?",
    r"(取り?引き?|取り?扱い?|入出金|操作|勘定)(年月)?日(時|付け?)?|transactiondate",
    r"日付け?|年月日|日時|月日|日にち|date",
    r"(計上|記帳|処理|決済|購入|発生|受付)(年月)?日(時|付)?|(value|post(ed|ing)?)date",
)
AMOUNT_SUFFIX = r"(金?額|高|金)?"
WITHDRAWAL = (
    rf"(出金|引き?出し?|払い?出し?|払い?戻し?|支出){AMOUNT_SUFFIX}",
    r"debit|withdrawals?|(money|paid)out",
    rf"(支払い?|引き?落と?し?){AMOUNT_SUFFIX}",
)
DEPOSIT = (
    rf"(入金|預け?入れ?|預か?り|預け|受け?入れ?|受け?取り?|収入|チャージ){AMOUNT_SUFFIX}",
    r"credit|deposits?|(money|paid)in",
)
USAGE_AMOUNT = (r"利用金?額",)
BILLED_AMOUNT = (r"(今回)?[おご]?(請求|支払い?)金?額",)
AMOUNT = (r"入出金(金?額)?|(取り?引き?)?金額|取引額|amount",)
DIRECTION = (
    r"(入出金|入払|受払|入出|収支|取引|売上|利用)(区分|種別)|取引名|区分|種別|種類|入払|収支"
    r"|収入[/・]?支出|type",
)
# Marks a line that cancels another one, without stating its own direction.
ENTRY_TYPE = (r"明細区分",)
STATUS = (r"ステータス|(取引)?(状態|状況)|確定(情報|区分)|status",)
PAYMENT_TYPE = (r"支払い?(区分|方法|回数).*",)
CARD_TERMS = (r"支払い?(区分|回数).*|cardmember",)
FEE = (r"(支払い?|分割)?手数料([・/]利息)?",)
BALANCE = (r"(差し?引き?|取引後|現在|取引|口座)?(残高|残額)|現在高|balance",)
CURRENCY = (r"(取引)?通貨|currency",)


def find_columns(columns: Sequence[str], patterns: Sequence[str]) -> tuple[str, ...]:
    """Return the `columns` that match the first of `patterns` that any of them matches."""
    for pattern in patterns:
        regex = re.compile(f"[おご御]?(?:{pattern})", re.IGNORECASE)
        if matches := tuple(filter(regex.fullmatch, columns)):
            return matches
    return ()


def find_column(columns: Sequence[str], patterns: Sequence[str]) -> str | None:
    return next(iter(find_columns(columns, patterns)), None)
