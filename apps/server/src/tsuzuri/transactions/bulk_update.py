from collections.abc import Mapping

from sqlalchemy import update
from sqlalchemy.orm import Session

from tsuzuri.database.json_rows import build_json_rows
from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

ValuesById = Mapping[str, Mapping[str, object]]


def update_transactions(session: Session, user: User, values_by_id: ValuesById) -> None:
    """Write different values to many rows in one statement, and mark them for sync.

    Every mapping in `values_by_id` has the same keys. Loaded `Transaction` objects go stale.
    """
    if not values_by_id:
        return
    rows = build_json_rows(
        Transaction, [{"id": id_, **values} for id_, values in values_by_id.items()]
    )
    new_values = {column.name: column for column in rows.c if column.name != "id"}
    session.execute(
        update(Transaction)
        .where(Transaction.id == rows.c.id)
        .values(**new_values, revision=user.revision)
        .execution_options(synchronize_session=False)
    )
