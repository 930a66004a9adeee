import datetime
from dataclasses import dataclass


@dataclass(slots=True, eq=False)
class ComparableRow:
    """An incoming or a stored row, with the fields that de-duplication compares."""

    account_id: str
    external_id: str
    date: datetime.date
    amount_jpy: int
    payee_key: str
    # A sync, or an `ImportOrigin`.
    origin: str
    is_instalment: bool = False
    # Equal for rows of one origin, date, amount and payee. None if the provider assigned the id.
    fingerprint: str | None = None
    # The next three are the `RowDetails` of an imported row.
    balance_jpy: int | None = None
    billing_month: int | None = None
    is_pending: bool = False
    # The next three describe the import of a stored row; see file_evidence.py.
    import_id: str | None = None
    is_import_covered: bool = False
    has_shared_row: bool = False
    is_matched: bool = False
