from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import column, insert, literal, select, text
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Session

from tsuzuri.transactions.models import Transaction

COLUMNS = Transaction.__table__.columns


def insert_transactions(
    session: Session, rows: Sequence[Mapping[str, object]], *, shared_values: Mapping[str, object]
) -> None:
    """Insert `rows`, which all have the same keys, as one JSON parameter.

    PyMySQL escapes each bound value in Python, which takes longer than the INSERT itself.
    """
    names = list(rows[0])
    definitions = ", ".join(
        f"`{name}` {COLUMNS[name].type.compile(mysql.dialect())} PATH '$[{index}]' ERROR ON ERROR"
        for index, name in enumerate(names)
    )
    json_table = text(f"JSON_TABLE(:rows, '$[*]' COLUMNS ({definitions})) AS json_rows").bindparams(
        rows=to_json([list(row.values()) for row in rows]).decode()
    )
    constants = (literal(value, COLUMNS[name].type) for name, value in shared_values.items())
    query = select(*(column(name, COLUMNS[name].type) for name in names), *constants).select_from(
        json_table
    )
    session.execute(insert(Transaction).from_select([*names, *shared_values], query))
