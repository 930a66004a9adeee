from datetime import timedelta

from tsuzuri.billing.models import SubscriptionStatus
from tsuzuri.billing.verifier import InvalidPurchaseError, VerifiedPurchase
from tsuzuri.clock import get_now

PRODUCT_ID = "premium_monthly"
REMAINING_TIME = {
    SubscriptionStatus.ACTIVE: timedelta(days=30),
    SubscriptionStatus.GRACE: timedelta(days=6),
    SubscriptionStatus.EXPIRED: timedelta(),
}


class StandInPurchaseVerifier:
    """An app store held in memory."""

    def __init__(self) -> None:
        self.purchases: dict[str, VerifiedPurchase] = {}

    def set_purchase(self, purchase_token: str, status: SubscriptionStatus) -> None:
        self.purchases[purchase_token] = VerifiedPurchase(
            purchase_id=purchase_token,
            product_id=PRODUCT_ID,
            status=status,
            expires_at=get_now() + REMAINING_TIME[status],
        )

    def verify_purchase(self, purchase_token: str) -> VerifiedPurchase:
        if purchase_token not in self.purchases:
            raise InvalidPurchaseError("The store does not know purchase_token")
        return self.purchases[purchase_token]
