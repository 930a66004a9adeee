from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tsuzuri.api.errors import ApiError
from tsuzuri.billing.models import Subscription, SubscriptionStatus
from tsuzuri.billing.verifier import VerifiedPurchase
from tsuzuri.clock import get_now
from tsuzuri.plans.service import refresh_plan
from tsuzuri.users.models import User

MIN_VERIFICATION_INTERVAL = timedelta(minutes=10)
MAX_VERIFICATION_INTERVAL = timedelta(days=1)


class PurchaseInUseError(ApiError):
    status_code = 409
    code = "purchase_in_use"


def get_next_verification_time(purchase: VerifiedPurchase) -> datetime | None:
    """Verify at the end of the period for a renewal, and daily before it for a refund."""
    if purchase.status == SubscriptionStatus.EXPIRED:
        return None
    now = get_now()
    due_at = min(purchase.expires_at, now + MAX_VERIFICATION_INTERVAL)
    return max(due_at, now + MIN_VERIFICATION_INTERVAL)


def release_purchase_of_deleted_user(session: Session, *, purchase_id: str) -> None:
    query = (
        select(User.id)
        .join(Subscription)
        .where(Subscription.purchase_id == purchase_id, User.deleted_at.is_not(None))
    )
    if deleted_user_id := session.scalar(query):
        session.execute(delete(Subscription).filter_by(user_id=deleted_user_id))


def record_purchase(
    session: Session, user: User, *, purchase_token: str, purchase: VerifiedPurchase
) -> Subscription:
    """Store the verified `purchase` and update the plan. The caller holds the user's row lock."""
    current = session.get(Subscription, user.id)
    is_expired = purchase.status == SubscriptionStatus.EXPIRED
    # Restoring an old purchase must not end a newer one.
    if current and is_expired and current.purchase_id != purchase.purchase_id:
        return current

    release_purchase_of_deleted_user(session, purchase_id=purchase.purchase_id)
    subscription = session.merge(
        Subscription(
            user_id=user.id,
            purchase_id=purchase.purchase_id,
            purchase_token=purchase_token,
            product_id=purchase.product_id,
            status=purchase.status,
            expires_at=purchase.expires_at,
            next_verification_at=get_next_verification_time(purchase),
        )
    )
    try:
        session.flush()
    except IntegrityError as error:
        raise PurchaseInUseError("The purchase belongs to another user") from error
    refresh_plan(session, user)
    return subscription
