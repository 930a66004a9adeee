"""External ids of imported rows.

An id is `origin:provider_id`, or else `origin:#date:amount:hash:occurrence` followed by the row's
details: `:b` and the balance, `:m` and the billing month, `:p` if it is pending.
"""

import datetime
import hashlib
import re
import unicodedata
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

FINGERPRINT_ID_PATTERN = re.compile(
    r"(?P<fingerprint>\w+:#[\d-]+:-?\d+:\w+):\d+"
    r"(?::b(?P<balance>-?\d+))?(?::m(?P<month>\d+))?(?P<pending>:p)?"
)


class ImportOrigin(StrEnum):
    """Who wrote a file. Two origins describe one transaction with different ids and wording."""

    STATEMENT = "statement"
    MONEY_FORWARD = "money_forward"
    ZAIM = "zaim"


LEDGER_APP_ORIGINS = {ImportOrigin.MONEY_FORWARD, ImportOrigin.ZAIM}


class RowDetails(NamedTuple):
    """What a file prints beside a row that can distinguish it from an identical one."""

    balance_jpy: int | None = None
    # From 1 to 12.
    billing_month: int | None = None
    is_pending: bool = False


@lru_cache(maxsize=4096)
def hash_payee(payee: str) -> str:
    # Not `normalize_payee`: its rules evolve, and stored ids must not change with them.
    compact_payee = "".join(unicodedata.normalize("NFKC", payee).split())
    return hashlib.blake2b(compact_payee.encode(), digest_size=6).hexdigest()


def format_details(details: RowDetails) -> str:
    balance = "" if details.balance_jpy is None else f":b{details.balance_jpy}"
    month = "" if details.billing_month is None else f":m{details.billing_month}"
    return balance + month + (":p" if details.is_pending else "")


class ExternalIdGenerator:
    """Assigns the ids of one file.

    Identical rows are numbered by occurrence, so each of them is kept, and each gets the same id
    from any other file that covers its date.
    """

    def __init__(self, origin: ImportOrigin) -> None:
        self.origin = origin
        self.occurrence_counts: dict[tuple[str, str, RowDetails], int] = {}

    def format_provider_id(self, provider_id: str) -> str:
        return f"{self.origin}:{provider_id}"

    def generate_fingerprint_id(
        self,
        *,
        account_id: str,
        date: datetime.date,
        amount_jpy: int,
        payee: str,
        details: RowDetails,
    ) -> str:
        fingerprint = f"{self.origin}:#{date}:{amount_jpy}:{hash_payee(payee)}"
        key = (account_id, fingerprint, details)
        occurrence = self.occurrence_counts[key] = self.occurrence_counts.get(key, 0) + 1
        return f"{fingerprint}:{occurrence}{format_details(details)}"


def get_import_origin(external_id: str) -> str:
    origin, separator, _ = external_id.partition(":")
    return origin if separator else ImportOrigin.STATEMENT


def parse_fingerprint_id(external_id: str) -> tuple[str | None, RowDetails]:
    """Return the fingerprint and the details. A provider's id has neither."""
    match = FINGERPRINT_ID_PATTERN.fullmatch(external_id)
    if match is None:
        return None, RowDetails()
    return match["fingerprint"], RowDetails(
        balance_jpy=int(match["balance"]) if match["balance"] else None,
        billing_month=int(match["month"]) if match["month"] else None,
        is_pending=match["pending"] is not None,
    )
