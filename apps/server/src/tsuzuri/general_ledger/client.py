from typing import Protocol


class GeneralLedgerClient(Protocol):
    """Reads an account of the operator's general ledger app."""
