from typing import Protocol


class InstitutionConnector(Protocol):
    """Fetches accounts and transactions from an institution."""
