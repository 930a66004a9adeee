from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.format import RowRule, Sign, StatementFormat
from tsuzuri.transactions.models import UNKNOWN_CARD

SUICA_TOP_UP = "Suica チャージ"
SUICA_PURCHASE = "Suica 物販"

EMONEY_FORMATS = [
    StatementFormat(
        id="paypay",
        name="PayPay",
        account_type=AccountType.EMONEY,
        date_columns=("取引日",),
        amounts={"出金金額": Sign.OUTFLOW, "入金金額": Sign.INFLOW},
        payee_columns=("取引先",),
        signature_columns=("取引内容", "取引方法"),
        rules=(
            RowRule("取引先", "^-?$", payee_columns=("取引内容",)),
            RowRule("取引内容", "チャージ", payee_prefix="PayPay チャージ", payee_columns=()),
            RowRule("取引内容", "返金", payee_prefix="返金"),
            RowRule("取引内容", "送った|受け取った", payee_prefix="送金"),
            RowRule("取引内容", "口座送金|出金", payee_prefix="口座送金"),
            RowRule("取引内容", "獲得", category_id="other_income.points"),
            RowRule("取引方法", "(?i)カード|visa|master|jcb", funding_card=UNKNOWN_CARD),
            RowRule(
                "取引方法",
                "PayPayカード|クレジット(?!カード)|あと払い",
                funding_card="PayPayカード",
            ),
        ),
    ),
    StatementFormat(
        id="mobile_suica",
        name="モバイルSuica",
        account_type=AccountType.EMONEY,
        date_columns=("月日",),
        amounts={"入金・利用額": Sign.AS_WRITTEN},
        payee_columns=("種別", "利用場所", "種別#2", "利用場所#2"),
        balance_column="残高",
        is_newest_first=True,
        allows_empty_amount=True,
        rules=(
            RowRule("種別#2", "出|精", category_id="transport.train"),
            RowRule("種別", "バス", category_id="transport.bus"),
            RowRule("種別", "物販", payee_prefix=SUICA_PURCHASE, payee_columns=("利用場所",)),
            RowRule(
                "種別",
                "オート|カード|現金|VIEW|銀行",
                payee_prefix=SUICA_TOP_UP,
                payee_columns=("種別", "利用場所"),
            ),
            RowRule("種別", "カード", funding_card=UNKNOWN_CARD),
            RowRule("種別", "オート|VIEW", funding_card="ビューカード"),
        ),
    ),
    StatementFormat(
        id="sfcard_viewer",
        name="Suica・PASMO",
        account_type=AccountType.EMONEY,
        date_columns=("利用年月日",),
        amounts={"利用額": Sign.INVERTED},
        payee_columns=("鉄道会社名", "入場駅/事業者名", "出場駅/降車場所", "メモ"),
        signature_columns=("入場駅/事業者名",),
        balance_column="残額",
        is_newest_first=True,
        allows_empty_amount=True,
        rules=(
            RowRule("出場駅/降車場所", ".", category_id="transport.train"),
            RowRule("メモ", "バス", category_id="transport.bus"),
            RowRule("メモ", "物販", payee_prefix=SUICA_PURCHASE, payee_columns=()),
            RowRule(
                "メモ",
                "チャージ|入金",
                payee_prefix=SUICA_TOP_UP,
                payee_columns=("入場駅/事業者名",),
            ),
            RowRule("メモ", "オートチャージ", funding_card=UNKNOWN_CARD),
        ),
    ),
    StatementFormat(
        id="waon",
        name="WAON",
        account_type=AccountType.EMONEY,
        date_columns=("取引年月日",),
        amounts={"利用金額": Sign.INVERTED},
        payee_columns=("利用店舗",),
        signature_columns=("利用区分",),
        rules=(
            RowRule(
                "利用区分", "チャージ|ダウンロード|返品|取消", amounts={"利用金額": Sign.INFLOW}
            ),
            RowRule("利用区分", "チャージ", payee_prefix="WAON チャージ"),
        ),
    ),
]
