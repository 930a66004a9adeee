"""Carries a parsed statement from the preview to the process that imports it."""

import zlib

from pydantic import TypeAdapter

from tsuzuri.imports.models import StatementImport
from tsuzuri.statements.statement import Statement

STATEMENT_ADAPTER = TypeAdapter(Statement)


def encode_statement(statement: Statement) -> bytes:
    return zlib.compress(STATEMENT_ADAPTER.dump_json(statement, exclude_defaults=True), level=1)


def load_statement(statement_import: StatementImport) -> Statement:
    assert statement_import.payload is not None, "Only an unfinished import has a payload"
    return STATEMENT_ADAPTER.validate_json(zlib.decompress(statement_import.payload))
