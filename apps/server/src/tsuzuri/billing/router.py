from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends

from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.errors import ApiError
from tsuzuri.auth.dependencies import DetachedUser, LockedUser
from tsuzuri.billing.queries import build_subscription_response
from tsuzuri.billing.schemas import PurchaseSubmission, SubscriptionResponse
from tsuzuri.billing.service import record_purchase
from tsuzuri.billing.verification import fetch_purchase
from tsuzuri.billing.verifier import VerifiedPurchase
from tsuzuri.plans.schemas import ConnectionChoice
from tsuzuri.plans.service import choose_connections
from tsuzuri.rate_limits.service import RateLimit, enforce_rate_limit

PURCHASE_RATE_LIMIT = RateLimit("purchase", max_attempts=30, window=timedelta(hours=1))
# Each connection that a choice enables causes a login at an institution.
CHOICE_RATE_LIMIT = RateLimit("connection_choice", max_attempts=10, window=timedelta(hours=1))

router = APIRouter(tags=["billing"])


class PurchasesUnavailableError(ApiError):
    status_code = 409
    code = "purchases_unavailable"


def verify_submission(
    body: PurchaseSubmission, user: DetachedUser, context: Context
) -> tuple[str, VerifiedPurchase]:
    verifier = context.adapters.purchase_verifier
    if verifier is None:
        raise PurchasesUnavailableError("This server has no purchase verifier")
    enforce_rate_limit(context, PURCHASE_RATE_LIMIT, subject=user.id)
    return body.purchase_token, fetch_purchase(verifier, purchase_token=body.purchase_token)


@router.put("/subscription")
def submit_purchase(
    # Dependencies resolve in order: the store call ends before a database session opens.
    submission: Annotated[tuple[str, VerifiedPurchase], Depends(verify_submission)],
    user: LockedUser,
    session: DatabaseSession,
) -> SubscriptionResponse:
    """Verify a new or restored store purchase and attach it to the user."""
    purchase_token, purchase = submission
    subscription = record_purchase(session, user, purchase_token=purchase_token, purchase=purchase)
    return build_subscription_response(subscription)


@router.put("/plan/connections", status_code=204)
def choose_active_connections(
    body: ConnectionChoice, user: LockedUser, session: DatabaseSession, context: Context
) -> None:
    """Choose the connections that keep syncing on the free plan."""
    enforce_rate_limit(context, CHOICE_RATE_LIMIT, subject=user.id)
    choose_connections(session, user, connection_ids=set(body.connection_ids))
