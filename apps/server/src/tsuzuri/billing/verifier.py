from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tsuzuri.api.errors import ApiError
from tsuzuri.billing.models import SubscriptionStatus


class InvalidPurchaseError(ApiError):
    code = "invalid_purchase"


class StoreUnavailableError(ApiError):
    status_code = 503
    code = "store_unavailable"


@dataclass(frozen=True)
class VerifiedPurchase:
    # Constant across renewals.
    purchase_id: str
    product_id: str
    status: SubscriptionStatus
    # The end of the paid period, or of the grace period while `status` is grace.
    expires_at: datetime


class PurchaseVerifier(Protocol):
    """Checks a purchase with the app store."""

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        """Return the store's current record of `purchase_token`.

        Raise InvalidPurchaseError if the store rejects it. Any other exception means that the
        store is unavailable.
        """
