from collections.abc import Mapping

from sqlalchemy import case, update
from sqlalchemy.orm import Session

from tsuzuri.transactions.models import Transaction
from tsuzuri.users.models import User

# MySQL evaluates a CASE branch by branch for every row.
BATCH_SIZE = 500

ValuesById = Mapping[str, Mapping[str, str | None]]


def update_transactions(session: Session, user: User, values_by_id: ValuesById) -> None:
    """Write different values to many rows in one statement a batch, and mark them for sync.

    Every mapping in `values_by_id` has the same keys. Loaded `Transaction` objects go stale.
    """
    transaction_ids = list(values_by_id)
    for index in range(0, len(transaction_ids), BATCH_SIZE):
        batch_ids = transaction_ids[index : index + BATCH_SIZE]
        values = {
            column: case(
                {id_: values_by_id[id_][column] for id_ in batch_ids}, value=Transaction.id
            )
            for column in values_by_id[batch_ids[0]]
        }
        session.execute(
            update(Transaction)
            .where(Transaction.id.in_(batch_ids))
            .values(**values, revision=user.revision)
            .execution_options(synchronize_session=False)
        )
