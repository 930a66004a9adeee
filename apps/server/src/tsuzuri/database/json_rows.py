from collections.abc import Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import Subquery, column, select, text
from sqlalchemy.dialects import mysql

from tsuzuri.database.base import Base


def build_json_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Subquery:
    """Return `rows`, which all have the same columns of `model`, as a table for a bulk write.

    They travel as one JSON parameter, because PyMySQL escapes each bound value in Python, which
    takes longer than the write itself. The parameter is bytes, which need no escaping at all.
    """
    columns = [column(name, model.__table__.c[name].type) for name in rows[0]]
    definitions = ", ".join(
        f"`{each.name}` {each.type.compile(mysql.dialect())} PATH '$[{index}]' ERROR ON ERROR"
        for index, each in enumerate(columns)
    )
    json_table = text(
        f"JSON_TABLE(CONVERT(:rows USING utf8mb4), '$[*]' COLUMNS ({definitions})) AS json_rows"
    ).bindparams(rows=to_json([list(row.values()) for row in rows]))
    return select(*columns).select_from(json_table).subquery()
