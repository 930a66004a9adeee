"""Bulk reads and writes that transfer rows as JSON.

PyMySQL escapes and decodes each value in Python, which takes longer than the statement itself.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic_core import from_json, to_json
from sqlalchemy import Boolean, ColumnElement, Select, Subquery, column, func, select, text, true
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Session

from tsuzuri.database.base import Base, UtcDateTime


def build_json_rows(model: type[Base], rows: Sequence[Mapping[str, object]]) -> Subquery:
    """Return `rows`, which all have the same columns of `model`, as a table for a bulk write.

    `rows` is bound as one parameter of type bytes, which needs no escaping.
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


def format_json_value(value: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return `value` as pydantic serializes it. MySQL would omit the time zone, and use 0 and 1."""
    if isinstance(value.type, UtcDateTime):
        return func.replace(func.date_format(value, "%Y-%m-%dT%H:%i:%s.%fZ"), ".000000", "")
    if isinstance(value.type, Boolean):
        return value == true()
    return value


def fetch_json_rows(session: Session, query: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows of `query`, keyed by column name. Dates, times and enums are strings."""
    keys = query.selected_columns.keys()
    json_row = func.json_array(*map(format_json_value, query.selected_columns))
    texts = session.scalars(query.with_only_columns(json_row)).all()
    return [dict(zip(keys, from_json(row_text), strict=True)) for row_text in texts]
