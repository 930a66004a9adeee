"""Gives an uncategorized refund the category of the purchase that it returns."""

import datetime
from collections import defaultdict

from sqlalchemy.orm import Session

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.transactions.bulk_update import update_transactions
from tsuzuri.transactions.date_range import select_date_range
from tsuzuri.transactions.kinds import COUNTED_KINDS
from tsuzuri.transactions.models import Transaction, TransactionKind
from tsuzuri.users.models import User

REFUND_PERIOD = datetime.timedelta(days=90)

COLUMNS = (
    Transaction.id,
    Transaction.account_id,
    Transaction.date,
    Transaction.amount_jpy,
    Transaction.payee_key,
    Transaction.category_id,
    Transaction.kind,
)


def categorize_refunds(
    session: Session, user: User, *, start_date: datetime.date, end_date: datetime.date
) -> None:
    """Match inflows to earlier purchases from the same payee on the same account.

    An inflow that is not already known to be a refund must also equal the purchase's amount.
    """
    end_date += REFUND_PERIOD
    inflows = session.execute(
        select_date_range(user, *COLUMNS, start_date=start_date, end_date=end_date).where(
            Transaction.amount_jpy > 0,
            Transaction.payee_key != "",
            Transaction.category_id == UNCATEGORIZED,
            Transaction.kind.in_(COUNTED_KINDS),
            ~Transaction.is_category_edited,
            ~Transaction.is_kind_edited,
        )
    ).all()
    if not inflows:
        return
    start_date -= REFUND_PERIOD
    purchases = session.execute(
        select_date_range(user, *COLUMNS, start_date=start_date, end_date=end_date).where(
            Transaction.amount_jpy < 0,
            Transaction.payee_key.in_({inflow.payee_key for inflow in inflows}),
            Transaction.category_id != UNCATEGORIZED,
            Transaction.kind == TransactionKind.EXPENSE,
        )
    )
    # Keyed on (account_id, payee_key, refundable amount); the amount None stands for any.
    categories: defaultdict[tuple[str, str, int | None], dict[datetime.date, str]] = defaultdict(
        dict
    )
    for purchase in purchases:
        for amount_jpy in (-purchase.amount_jpy, None):
            key = purchase.account_id, purchase.payee_key, amount_jpy
            categories[key][purchase.date] = purchase.category_id

    values_by_id = {}
    for inflow in inflows:
        amount_jpy = None if inflow.kind == TransactionKind.EXPENSE else inflow.amount_jpy
        category_ids = categories[inflow.account_id, inflow.payee_key, amount_jpy]
        dates = [
            date for date in category_ids if inflow.date - REFUND_PERIOD <= date <= inflow.date
        ]
        if dates:
            values_by_id[inflow.id] = {
                "category_id": category_ids[max(dates)],
                "kind": TransactionKind.EXPENSE,
            }
    update_transactions(session, user, values_by_id)
