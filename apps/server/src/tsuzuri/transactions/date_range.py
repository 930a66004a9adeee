from datetime import date
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, select

from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User


def select_date_range(
    user: User, *columns: SQLColumnExpression[Any], start_date: date, end_date: date = date.max
) -> Select[*tuple[Any, ...]]:
    """Select `columns` of the transactions of `user` dated `start_date` to `end_date`."""
    return (
        select(*columns)
        .where(Transaction.user_id == user.id, Transaction.date.between(start_date, end_date))
        # For a long range, MySQL otherwise takes the sync index and looks up each row separately.
        .with_hint(Transaction, "FORCE INDEX (PRIMARY)")
    )
