from sqlalchemy.orm import Session

from tsuzuri.billing.models import Subscription, SubscriptionStatus
from tsuzuri.billing.schemas import SubscriptionResponse
from tsuzuri.clock import get_now
from tsuzuri.users.models import User


def build_subscription_response(subscription: Subscription) -> SubscriptionResponse:
    """Report a lapsed subscription as expired, also before the store has confirmed it."""
    is_current = subscription.premium_until is not None and subscription.premium_until > get_now()
    return SubscriptionResponse(
        product_id=subscription.product_id,
        status=subscription.status if is_current else SubscriptionStatus.EXPIRED,
        expires_at=subscription.expires_at,
    )


def find_subscription(session: Session, user: User) -> SubscriptionResponse | None:
    subscription = session.get(Subscription, user.id)
    return build_subscription_response(subscription) if subscription else None
