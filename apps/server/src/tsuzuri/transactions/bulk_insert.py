from collections.abc import Mapping, Sequence

from sqlalchemy import insert, literal, select
from sqlalchemy.orm import Session

from tsuzuri.database.json_rows import build_json_rows
from tsuzuri.transactions.models import Transaction

COLUMNS = Transaction.__table__.columns


def insert_transactions(
    session: Session, rows: Sequence[Mapping[str, object]], *, shared_values: Mapping[str, object]
) -> None:
    """Insert `rows`, which all have the same keys, each together with `shared_values`."""
    constants = (literal(value, COLUMNS[name].type) for name, value in shared_values.items())
    query = select(build_json_rows(Transaction, rows), *constants)
    session.execute(insert(Transaction).from_select([*rows[0], *shared_values], query))
