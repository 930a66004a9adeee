"""Stores values as compressed JSON in the blob columns of an import.

Later releases read these blobs, so a new field of a stored type needs a default.
"""

import zlib
from typing import Generic, TypeVar

from pydantic import TypeAdapter

from tsuzuri.imports.models import StatementImport
from tsuzuri.statements.statement import Statement

ValueT = TypeVar("ValueT")


class BlobCodec(Generic[ValueT]):
    def __init__(self, value_type: type[ValueT]) -> None:
        self.adapter = TypeAdapter(value_type)

    def encode(self, value: ValueT) -> bytes:
        return zlib.compress(self.adapter.dump_json(value, exclude_defaults=True), level=1)

    def decode(self, blob: bytes) -> ValueT:
        return self.adapter.validate_json(zlib.decompress(blob))


STATEMENT_CODEC = BlobCodec(Statement)


def load_statement(statement_import: StatementImport) -> Statement:
    assert statement_import.payload is not None, "Only an unfinished import has a payload"
    return STATEMENT_CODEC.decode(statement_import.payload)
