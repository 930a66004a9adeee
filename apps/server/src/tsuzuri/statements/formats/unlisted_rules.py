"""Builds the row rules of an unlisted format from the usual values of its columns."""

from collections.abc import Sequence

from tsuzuri.statements.format import AmountColumns, RowRule, Sign
from tsuzuri.statements.formats.unlisted_columns import (
    BILLED_AMOUNT,
    CARD_TERMS,
    DESCRIPTION,
    DIRECTION,
    ENTRY_TYPE,
    STATUS,
    find_column,
    find_columns,
)

TOP_UP_WORDS = "(オート)?チャージ"
# The values of a direction column. A later entry takes precedence, also across columns.
DIRECTION_WORDS = [
    ("支払い?|引き?[出落]|払出|払戻|決済|購入|口座振替|シハライ|payment", Sign.WITHDRAWAL),
    (f"給与|給料|賞与|利息|返金|受け?取|{TOP_UP_WORDS}|refund", Sign.AS_WRITTEN),
    ("(?<!入)出金|支出|^[出払]$|シ[ユュ][ツッ]キン|debit|withdrawal|expense", Sign.WITHDRAWAL),
    ("入金|収入|預け?入|^[入受]$|ニ[ユュ]ウキン|credit|deposit|income", Sign.AS_WRITTEN),
    ("取消|訂正", Sign.UNSTATED),
]
CARD_DIRECTION_WORDS = [
    (f"返金|返品|払戻|取消|キャンセル|入金|受け?取|付与|還元|{TOP_UP_WORDS}", Sign.INFLOW)
]
# The Japanese Bankers Association's format writes 入払区分 as a code.
DIRECTION_CODES = [("^1$", Sign.AS_WRITTEN), ("^2$", Sign.WITHDRAWAL)]
# Values of a direction column that also name the purpose of a row.
PURPOSE_WORDS = f"給与|給料|賞与|利息|手数料|振込|ATM|返金|取消|{TOP_UP_WORDS}"
FAILURE_WORDS = "不可|失敗|拒否|取消|キャンセル|(?i:declined|failed|cancell?ed)"
PENDING_WORDS = "未確定|仮確定|速報|保留|処理中|(?i:pending)"


def list_type_columns(columns: Sequence[str], payee_columns: Sequence[str]) -> list[str]:
    """Return the description columns that hold a row's type, because another names its store.

    On a credit card such a column names the goods, which can be a top-up of e-money.
    """
    if find_column(columns, CARD_TERMS):
        return []
    return [each for each in find_columns(columns, DESCRIPTION) if each not in payee_columns]


def list_direction_rules(
    columns: Sequence[str], amounts: AmountColumns, payee_columns: Sequence[str]
) -> list[RowRule]:
    if len(amounts) > 1:
        return []
    ((amount_column, default_sign),) = amounts.items()
    is_card = default_sign == Sign.CHARGE
    rules = []
    for words, sign in CARD_DIRECTION_WORDS if is_card else DIRECTION_WORDS:
        patterns = dict.fromkeys(list_type_columns(columns, payee_columns), f"(?i)^({words})$")
        patterns |= dict.fromkeys(find_columns(columns, DIRECTION), f"(?i){words}")
        rules += [
            RowRule(column, pattern, amounts={amount_column: sign})
            for column, pattern in patterns.items()
        ]
    if "入払区分" in columns:
        rules += [
            RowRule("入払区分", code, amounts={amount_column: sign})
            for code, sign in DIRECTION_CODES
        ]
    # A fee has a billed amount only.
    if is_card and (billed_column := find_column(columns, BILLED_AMOUNT)):
        rules.append(RowRule(amount_column, "^$", amounts={billed_column: Sign.CHARGE}))
    return rules


def list_status_rules(columns: Sequence[str], amounts: AmountColumns) -> list[RowRule]:
    unknown_amounts = dict.fromkeys(amounts, Sign.UNKNOWN)
    status_columns = find_columns(columns, STATUS)
    return [
        *(
            RowRule(column, FAILURE_WORDS, amounts=unknown_amounts)
            for column in find_columns(columns, ENTRY_TYPE) + status_columns
        ),
        *(RowRule(column, PENDING_WORDS, is_pending=True) for column in status_columns),
    ]


def list_payee_rules(columns: Sequence[str], payee_columns: tuple[str, ...]) -> list[RowRule]:
    direction_columns = find_columns(columns, DIRECTION)
    rules = [
        RowRule(column, f"^{TOP_UP_WORDS}$", payee_columns=(column, *payee_columns))
        for column in list_type_columns(columns, payee_columns)
    ]
    rules += [
        RowRule(column, PURPOSE_WORDS, payee_columns=(column, *payee_columns))
        for column in direction_columns
    ]
    if len(payee_columns) == 1:
        fallback_columns = find_columns(columns, DESCRIPTION) + direction_columns
        rules.append(RowRule(payee_columns[0], "^-?$", payee_columns=fallback_columns))
    return rules
