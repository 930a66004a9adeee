"""External ids of imported rows: `origin:id`, or else `origin:#date:amount:hash:occurrence`."""

import datetime
import hashlib
import unicodedata
from enum import StrEnum
from functools import lru_cache

FINGERPRINT_MARKER = ":#"


class ImportOrigin(StrEnum):
    """Who wrote a file. Two origins describe one transaction with different ids and wording."""

    STATEMENT = "statement"
    MONEY_FORWARD = "money_forward"
    ZAIM = "zaim"


@lru_cache(maxsize=4096)
def hash_payee(payee: str) -> str:
    # Not `normalize_payee`: its rules evolve, and stored ids must not change with them.
    compact_payee = "".join(unicodedata.normalize("NFKC", payee).split())
    return hashlib.blake2b(compact_payee.encode(), digest_size=6).hexdigest()


class ExternalIdGenerator:
    """Assigns the ids of one file.

    Identical rows are numbered by occurrence, so each of them is kept, and each gets the same id
    from any other file that covers its date.
    """

    def __init__(self, origin: ImportOrigin) -> None:
        self.origin = origin
        self.occurrence_counts: dict[tuple[str, str], int] = {}

    def format_provider_id(self, provider_id: str) -> str:
        return f"{self.origin}:{provider_id}"

    def generate_fingerprint(
        self, *, account_id: str, date: datetime.date, amount_jpy: int, payee: str
    ) -> str:
        fingerprint = f"{date}:{amount_jpy}:{hash_payee(payee)}"
        key = (account_id, fingerprint)
        occurrence = self.occurrence_counts[key] = self.occurrence_counts.get(key, 0) + 1
        return f"{self.origin}{FINGERPRINT_MARKER}{fingerprint}:{occurrence}"


def get_import_origin(external_id: str) -> str:
    origin, separator, _ = external_id.partition(":")
    return origin if separator else ImportOrigin.STATEMENT


def is_fingerprint(external_id: str) -> bool:
    return FINGERPRINT_MARKER in external_id
