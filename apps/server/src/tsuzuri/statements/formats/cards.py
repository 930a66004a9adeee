"""Card rows take the amount used, not the amount billed, so that instalments count once."""

from tsuzuri.accounts.models import AccountType
from tsuzuri.statements.format import RowRule, Sign, StatementFormat

CELL = r"[^\t]{0,60}"
NUMBER = r"[-−－▲△¥￥\\]{0,2}\d[\d,，.]{0,15}円?"
COUNT = r"\d{1,2}(?:\.0)?"

# Vpass leaves commas in store names unquoted, so the store can span cells. It ends where the
# remaining cells fit: amount used, payment type, payment number, amount billed, note.
VPASS_START = rf"(?P<date>{CELL})\t(?P<store>[^\t].{{0,200}}?)"
VPASS_TYPE = rf"(?P<type>{COUNT}|\d{{0,2}}[^\t\d]{{0,8}})\t(?:{COUNT})?"
VPASS_PAID_IN_FULL_LINE = (
    rf"{VPASS_START}\t(?P<used>{NUMBER})\t{VPASS_TYPE}\t(?P=used)(?:\t(?P<note>.*)|$)"
)
VPASS_SETTLED_LINE = (
    rf"{VPASS_START}\t(?P<used>{NUMBER}|)\t{VPASS_TYPE}\t(?P<billed>{NUMBER}|)\t(?P<note>.*)"
)
# Store, cardholder, payment type, payment number, billing month, amount used, amount billed.
VPASS_UNSETTLED_LINE = (
    rf"{VPASS_START}\t(?=ご?(?:本人|家族)|{CELL}\t{CELL}払)[^\t\d]{{0,30}}\t(?P<type>{CELL})"
    rf"\t{CELL}\t(?P<billing_month>{CELL})\t(?P<used>{CELL})\t(?P<billed>{CELL})"
)
VPASS_HOLDER_LINE = rf"{CELL}様\t[\d*＊-]{{16,}}(?:\t|$)"
VPASS_SINGLE_PAYMENT_LINE = rf"{VPASS_START}\t{NUMBER}\t[1１]\t[1１]\t{NUMBER}"

VIEW_CARD_AMOUNTS = {"ご利用額": Sign.INVERTED, "払戻額": Sign.INFLOW}

CARD_FORMATS = [
    StatementFormat(
        id="rakuten_card",
        name="楽天カード",
        account_type=AccountType.CARD,
        date_columns=("利用日",),
        amounts={"利用金額": Sign.INVERTED},
        payee_columns=("利用店名・商品名",),
        signature_columns=("支払方法",),
        fee_columns=("支払手数料", "手数料/利息"),
        payment_type_column="支払方法",
        has_continuation_lines=True,
        rules=(RowRule("利用店名・商品名", "国内利用", is_pending=True),),
    ),
    StatementFormat(
        id="vpass",
        name="三井住友カード",
        account_type=AccountType.CARD,
        date_columns=("date",),
        amounts={"used": Sign.INVERTED},
        payee_columns=("store",),
        memo_columns=("note",),
        payment_type_column="type",
        rules=(
            RowRule("used", "^$", amounts={"billed": Sign.INVERTED}),
            RowRule("billing_month", ".", is_pending=True),
        ),
        marker_patterns=(VPASS_HOLDER_LINE, VPASS_UNSETTLED_LINE, VPASS_SINGLE_PAYMENT_LINE),
        line_patterns=(VPASS_UNSETTLED_LINE, VPASS_PAID_IN_FULL_LINE, VPASS_SETTLED_LINE),
    ),
    StatementFormat(
        id="jcb",
        name="JCBカード",
        account_type=AccountType.CARD,
        date_columns=("ご利用日",),
        amounts={"ご利用金額": Sign.INVERTED},
        payee_columns=("ご利用先など",),
        signature_columns=("カテゴリ",),
        payment_type_column="支払区分",
        rules=(RowRule("ご利用金額", "^$", amounts={"お支払い金額": Sign.INVERTED}),),
    ),
    StatementFormat(
        id="paypay_card",
        name="PayPayカード",
        account_type=AccountType.CARD,
        date_columns=("利用日/キャンセル日",),
        amounts={"利用金額": Sign.INVERTED},
        payee_columns=("利用店名・商品名",),
        fee_columns=("手数料",),
        payment_type_column="支払区分",
    ),
    StatementFormat(
        id="view_card",
        name="ビューカード",
        account_type=AccountType.CARD,
        date_columns=("ご利用年月日",),
        amounts=VIEW_CARD_AMOUNTS,
        payee_columns=("ご利用箇所",),
        payment_type_column="支払区分",
        rules=(
            RowRule("ご利用額", "^$", amounts={"ご請求額": Sign.INVERTED}),
            RowRule("払戻額", ".", amounts=VIEW_CARD_AMOUNTS),
        ),
    ),
]
