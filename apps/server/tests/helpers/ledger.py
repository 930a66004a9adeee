import uuid
from collections import Counter
from datetime import date

from tsuzuri.transactions.ingestion import IncomingRow
from tsuzuri.transactions.models import TransactionSource


def create_account(user, name, account_type):
    body = {"name": name, "type": account_type}
    return user.post("/accounts", json=body).raise_for_status().json()["id"]


def create_category(user, name, **fields):
    return user.post("/categories", json={"name": name, **fields}).raise_for_status().json()["id"]


def build_row(account_id, day, amount_jpy, payee, **fields):
    """`day` is a date or an ISO date string."""
    row_date = date.fromisoformat(str(day))
    return IncomingRow(account_id, uuid.uuid4().hex, row_date, amount_jpy, payee, **fields)


def add_row(user, account_id, day, amount_jpy, payee, **fields):
    """Import one statement row and return its id."""
    row = build_row(account_id, day, amount_jpy, payee, **fields)
    return user.ingest([row], TransactionSource.IMPORT)[0]


def get_row(user, transaction_id):
    return next(row for row in user.list_transactions() if row["id"] == transaction_id)


def edit_row(user, transaction_id, **body):
    return user.patch(f"/transactions/{transaction_id}", json=body).raise_for_status().json()


def list_counted_rows(user, kind):
    return [row for row in user.list_transactions() if row["kind"] == kind and not row["excluded"]]


def get_spending_by_category(user):
    spending = Counter()
    for row in list_counted_rows(user, "expense"):
        spending[row["categoryId"]] -= row["amountJpy"]
    return dict(spending)


def get_totals(user):
    """Return (spending, income) over all viewable history."""
    income = sum(row["amountJpy"] for row in list_counted_rows(user, "income"))
    return sum(get_spending_by_category(user).values()), income


def get_error(response):
    return response.status_code, response.json()["code"]
