from datetime import timedelta

import structlog
from sqlalchemy.orm import Session

from tsuzuri.billing.models import Subscription, SubscriptionStatus
from tsuzuri.billing.service import MIN_VERIFICATION_INTERVAL, record_purchase
from tsuzuri.billing.verification import fetch_purchase
from tsuzuri.billing.verifier import (
    InvalidPurchaseError,
    PurchaseVerifier,
    StoreUnavailableError,
    VerifiedPurchase,
)
from tsuzuri.clock import get_now
from tsuzuri.context import AppContext
from tsuzuri.job import Job, claim_due_row
from tsuzuri.plans.service import refresh_plan
from tsuzuri.sync.revisions import begin_revision, increment_revision
from tsuzuri.users.batches import process_users
from tsuzuri.users.models import User

logger = structlog.get_logger()


def claim_due_subscription(context: AppContext) -> Subscription | None:
    return claim_due_row(
        context,
        Subscription,
        due_at=Subscription.next_verification_at,
        delay=MIN_VERIFICATION_INTERVAL,
    )


def fetch_current_purchase(
    verifier: PurchaseVerifier, subscription: Subscription
) -> VerifiedPurchase:
    try:
        return fetch_purchase(verifier, purchase_token=subscription.purchase_token)
    except InvalidPurchaseError:
        return VerifiedPurchase(
            subscription.purchase_id, subscription.product_id, SubscriptionStatus.EXPIRED, get_now()
        )


def verify_subscription(
    context: AppContext, verifier: PurchaseVerifier, subscription: Subscription
) -> None:
    purchase = fetch_current_purchase(verifier, subscription)
    with context.session_factory.begin() as session:
        user = begin_revision(session, user_id=subscription.user_id)
        stored = session.get(Subscription, user.id)
        # During the store call, the user can have submitted another purchase or released this one.
        if stored is not None and stored.purchase_token == subscription.purchase_token:
            record_purchase(session, user, purchase_token=stored.purchase_token, purchase=purchase)


def verify_due_subscriptions(context: AppContext) -> None:
    """Record renewals, grace periods and refunds without a request from the app."""
    verifier = context.adapters.purchase_verifier
    if verifier is None:
        return
    while subscription := claim_due_subscription(context):
        try:
            verify_subscription(context, verifier, subscription)
        except StoreUnavailableError:
            continue
        except Exception:
            logger.exception("subscription_verification_failed", user_id=subscription.user_id)


def downgrade_plan(session: Session, user: User) -> None:
    increment_revision(session, user)
    refresh_plan(session, user)


def downgrade_expired_plans(context: AppContext) -> None:
    """`refresh_plan` clears a past `premium_until`, so each user is downgraded once."""
    process_users(context, downgrade_plan, where=User.premium_until <= get_now())


JOBS = [
    Job(verify_due_subscriptions, interval=timedelta(minutes=1)),
    Job(downgrade_expired_plans, interval=timedelta(minutes=1)),
]
