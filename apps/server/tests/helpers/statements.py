"""Builds statement files, and imports them through the API."""

from datetime import date

from tsuzuri.statements.reader import parse_statement

TODAY = date(2025, 6, 15)

BANK_HEADER = "日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分"
CARD_HEADER = "利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額,当月支払金額"
MONEY_FORWARD_HEADER = "計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,メモ,振替,ID"
ZAIM_HEADER = (
    "日付,方法,カテゴリ,カテゴリの内訳,支払元,入金先,品目,メモ,お店,通貨,収入,支出,振替,残高調整,"
    "通貨変換前の金額,集計の設定"
)


def build_file(*lines, encoding="cp932"):
    return "".join(f"{line}\r\n" for line in lines).encode(encoding)


def build_bank_file(*lines):
    return build_file(BANK_HEADER, *lines)


def build_card_file(*lines):
    return build_file(CARD_HEADER, *lines, encoding="utf-8")


def build_money_forward_file(*lines):
    return build_file(MONEY_FORWARD_HEADER, *lines)


def build_zaim_file(*lines):
    return build_file(ZAIM_HEADER, *lines, encoding="utf-8")


def parse_file(content, **options):
    return parse_statement(content, today=TODAY, **options)


def list_rows(statement):
    return [(row.date.isoformat(), row.amount_jpy, row.payee) for row in statement.rows]


def upload_file(user, content, **fields):
    return user.post("/imports", files={"file": ("statement.csv", content)}, data=fields)


def preview_file(user, content, **fields):
    return upload_file(user, content, **fields).raise_for_status().json()


def start_import(user, import_id):
    """The test client returns after the background task, so the import has ended."""
    user.post(f"/imports/{import_id}/start").raise_for_status()
    return user.get(f"/imports/{import_id}").raise_for_status().json()


def import_file(user, content, **fields):
    result = start_import(user, preview_file(user, content, **fields)["id"])
    assert result["status"] == "completed"
    return result


def undo_import(user, result):
    return user.post(f"/imports/{result['id']}/undo").raise_for_status().json()


def get_account_id(result):
    return result["accounts"][0]["accountId"]


def list_amounts(user):
    return sorted(row["amountJpy"] for row in user.list_transactions())


def list_account_names(user):
    return [account["name"] for account in user.get_snapshot()["accounts"]]
