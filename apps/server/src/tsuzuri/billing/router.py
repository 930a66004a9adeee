from datetime import timedelta

from fastapi import APIRouter

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.errors import ApiError
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.billing.queries import build_subscription_response
from tsuzuri.billing.schemas import PurchaseSubmission, SubscriptionResponse
from tsuzuri.billing.service import record_purchase
from tsuzuri.plans.schemas import ConnectionChoice
from tsuzuri.plans.service import choose_connections
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit

PURCHASE_RATE_LIMIT = RateLimit("purchase", max_attempts=30, window=timedelta(hours=1))

router = APIRouter(tags=["billing"])


class PurchasesUnavailableError(ApiError):
    status_code = 409
    code = "purchases_unavailable"


@router.put("/subscription")
def submit_purchase(
    body: PurchaseSubmission, user: CurrentUser, session: DatabaseSession, context: Context
) -> SubscriptionResponse:
    """Verify a new or restored store purchase and attach it to the user."""
    verifier = context.adapters.purchase_verifier
    if verifier is None:
        raise PurchasesUnavailableError("This server has no purchase verifier")
    enforce_rate_limit(context, PURCHASE_RATE_LIMIT, subject=user.id)
    # The store answers before `record_purchase` takes the user's row lock.
    purchase = verifier.verify_purchase(body.purchase_token)
    subscription = record_purchase(
        session, user_id=user.id, purchase_token=body.purchase_token, purchase=purchase
    )
    return build_subscription_response(subscription)


@router.put("/plan/connections", status_code=204)
def choose_active_connections(
    body: ConnectionChoice, user: LockedUser, session: DatabaseSession
) -> None:
    """Choose the connections that keep syncing on the free plan."""
    choose_connections(session, user, connection_ids=set(body.connection_ids))
