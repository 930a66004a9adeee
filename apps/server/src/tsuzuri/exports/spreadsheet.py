import csv
import io
import unicodedata
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.categories.queries import list_categories
from tsuzuri.database.json_rows import fetch_json_rows
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.models import Language, User

FORMULA_PREFIXES = ("=", "+", "-", "@", "−")
COLUMNS = (
    Transaction.id,
    Transaction.date,
    Transaction.payee,
    Transaction.amount_jpy,
    Transaction.kind,
    Transaction.category_id,
    Transaction.account_id,
    Transaction.transfer_account_id,
    Transaction.memo,
    Transaction.excluded,
)


@dataclass(frozen=True)
class Labels:
    header: list[str]
    kinds: dict[TransactionKind, str]
    excluded: str


LABELS = {
    Language.JA: Labels(
        header=[
            *("日付", "内容", "金額（円）", "種別", "カテゴリ", "サブカテゴリ"),
            *("金融機関", "口座", "振替先", "メモ", "集計", "ID"),
        ],
        kinds={
            TransactionKind.EXPENSE: "支出",
            TransactionKind.INCOME: "収入",
            TransactionKind.TRANSFER: "振替",
            TransactionKind.ADJUSTMENT: "残高調整",
        },
        excluded="対象外",
    ),
    Language.EN: Labels(
        header=[
            *("Date", "Payee", "Amount (JPY)", "Kind", "Category", "Subcategory"),
            *("Institution", "Account", "Transfer account", "Memo", "Totals", "ID"),
        ],
        kinds={
            TransactionKind.EXPENSE: "Expense",
            TransactionKind.INCOME: "Income",
            TransactionKind.TRANSFER: "Transfer",
            TransactionKind.ADJUSTMENT: "Adjustment",
        },
        excluded="Excluded",
    ),
}


def escape_formula(text: str) -> str:
    """Prefix an apostrophe where Excel would evaluate `text`. It evaluates full-width ＝ too."""
    first_character = unicodedata.normalize("NFKC", text.lstrip()[:1])
    return f"'{text}" if first_character.startswith(FORMULA_PREFIXES) else text


def build_category_cells(session: Session, user: User) -> dict[str, list[str]]:
    """Map each category id to its category and subcategory cells."""
    categories = list_categories(session, user)
    names = {
        category.id: escape_formula(
            (user.language == Language.EN and category.name_en) or category.name
        )
        for category in categories
    }
    return {
        category.id: (
            [names[category.parent_id], names[category.id]]
            if category.parent_id
            else [names[category.id], ""]
        )
        for category in categories
    }


def build_transactions_csv(session: Session, user: User) -> bytes:
    """Return every transaction, oldest first. Without the BOM, Japanese Excel assumes CP932."""
    labels = LABELS[user.language]
    category_cells = build_category_cells(session, user)
    accounts = session.scalars(select(Account).where(Account.user_id == user.id)).all()
    account_names = {account.id: escape_formula(account.name) for account in accounts}
    institution_names = {
        account.id: escape_formula(account.institution_name or "") for account in accounts
    }
    query = (
        select(*COLUMNS)
        .where(Transaction.user_id == user.id)
        .order_by(Transaction.date, Transaction.created_at, Transaction.id)
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(labels.header)
    writer.writerows(
        [
            row["date"],
            escape_formula(row["payee"]),
            row["amount_jpy"],
            labels.kinds[row["kind"]],
            *category_cells[row["category_id"]],
            institution_names[row["account_id"]],
            account_names[row["account_id"]],
            account_names.get(row["transfer_account_id"], ""),
            escape_formula(row["memo"]),
            labels.excluded if row["excluded"] else "",
            row["id"],
        ]
        for row in fetch_json_rows(session, query)
    )
    return output.getvalue().encode("utf-8-sig")
