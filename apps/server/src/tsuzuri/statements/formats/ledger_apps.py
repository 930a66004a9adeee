from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.format import RowRule, Sign, StatementFormat
from tsuzuri.transactions.external_ids import ImportOrigin
from tsuzuri.transactions.models import TransactionKind

LEDGER_APP_FORMATS = [
    StatementFormat(
        id="money_forward",
        name="マネーフォワード ME",
        account_type=AccountType.DEPOSIT,
        origin=ImportOrigin.MONEY_FORWARD,
        date_columns=("日付",),
        amounts={"金額": Sign.AS_WRITTEN},
        payee_columns=("内容",),
        signature_columns=("保有金融機関",),
        memo_columns=("メモ",),
        provider_id_column="ID",
        account_columns=("保有金融機関",),
        category_columns=("大項目", "中項目"),
        rules=(
            RowRule("計算対象", r"(?i)^(0(\.0+)?|false)$", excluded=True),
            RowRule("振替", r"(?i)^(1(\.0+)?|true)$", kind=TransactionKind.TRANSFER),
        ),
    ),
    StatementFormat(
        id="zaim",
        name="Zaim",
        account_type=AccountType.DEPOSIT,
        origin=ImportOrigin.ZAIM,
        date_columns=("日付",),
        amounts={"支出": Sign.INVERTED},
        payee_columns=("お店",),
        signature_columns=("方法", "支払元", "入金先"),
        memo_columns=("品目", "メモ"),
        account_columns=("支払元",),
        category_columns=("カテゴリ", "カテゴリの内訳"),
        rules=(
            RowRule("お店", "^-?$", payee_columns=("品目",)),
            RowRule(
                "方法",
                "(?i)income|収入",
                amounts={"収入": Sign.AS_WRITTEN},
                account_columns=("入金先",),
            ),
            RowRule(
                "方法",
                "(?i)transfer|振替",
                amounts={"振替": Sign.INVERTED},
                transfer_account_column="入金先",
                kind=TransactionKind.TRANSFER,
            ),
            RowRule(
                "方法",
                "(?i)balance|残高",
                amounts={"残高調整": Sign.AS_WRITTEN},
                account_columns=("入金先", "支払元"),
                kind=TransactionKind.ADJUSTMENT,
            ),
            RowRule("集計の設定", "含めない", excluded=True),
        ),
    ),
]
