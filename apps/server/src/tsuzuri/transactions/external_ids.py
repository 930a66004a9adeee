"""External ids of imported rows: `origin:id`, or else `origin:#digest-occurrence`."""

import datetime
import hashlib
import unicodedata
from collections import Counter
from enum import StrEnum

FINGERPRINT_MARKER = ":#"


class ImportOrigin(StrEnum):
    """Who wrote a file. Two origins describe one transaction with different ids and wording."""

    STATEMENT = "statement"
    MONEY_FORWARD = "money_forward"
    ZAIM = "zaim"


class ExternalIdGenerator:
    """Assigns the ids of one file.

    Identical rows are numbered by occurrence, so each of them is kept, and each gets the same id
    from any other file that covers its date.
    """

    def __init__(self, origin: ImportOrigin) -> None:
        self.origin = origin
        self.occurrence_counts: Counter[tuple[str, str]] = Counter()

    def format_provider_id(self, provider_id: str) -> str:
        return f"{self.origin}:{provider_id}"

    def generate_fingerprint(
        self, *, account_id: str, date: datetime.date, amount_jpy: int, payee: str
    ) -> str:
        # Not `normalize_payee`: its rules evolve, and stored ids must not change with them.
        compact_payee = "".join(unicodedata.normalize("NFKC", payee).split())
        content = f"{date}|{amount_jpy}|{compact_payee}"
        digest = hashlib.blake2b(content.encode(), digest_size=10).hexdigest()
        self.occurrence_counts[account_id, digest] += 1
        occurrence = self.occurrence_counts[account_id, digest]
        return f"{self.origin}{FINGERPRINT_MARKER}{digest}-{occurrence}"


def get_import_origin(external_id: str) -> str:
    origin, separator, _ = external_id.partition(":")
    return origin if separator else ImportOrigin.STATEMENT


def is_fingerprint(external_id: str) -> bool:
    return FINGERPRINT_MARKER in external_id
