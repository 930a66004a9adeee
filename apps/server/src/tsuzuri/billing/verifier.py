from typing import Protocol


class PurchaseVerifier(Protocol):
    """Checks a purchase with the app store."""
