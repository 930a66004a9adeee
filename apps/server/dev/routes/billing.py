"""The stand-in app store, which holds one purchase per user."""

from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy import delete

from dev.stand_ins.purchase_verifier import StandInPurchaseVerifier
from tsuzuri.api.dependencies import Context, DatabaseSession
from tsuzuri.api.schema import ApiModel
from tsuzuri.auth.dependencies import CurrentUser, LockedUser
from tsuzuri.billing.models import SubscriptionStatus
from tsuzuri.billing.service import record_purchase
from tsuzuri.plans.models import PlanGrant
from tsuzuri.users.models import User

router = APIRouter(prefix="/billing")


class BillingState(ApiModel):
    status: SubscriptionStatus


class StorePurchase(ApiModel):
    token: str
    status: SubscriptionStatus


def get_store(context: Context) -> StandInPurchaseVerifier:
    store = context.adapters.purchase_verifier
    assert isinstance(store, StandInPurchaseVerifier)
    return store


Store = Annotated[StandInPurchaseVerifier, Depends(get_store)]


def get_purchase_token(user: User) -> str:
    return f"stand-in-{user.id}"


@router.get("/purchase")
def get_store_purchase(user: CurrentUser, store: Store) -> StorePurchase | None:
    token = get_purchase_token(user)
    purchase = store.purchases.get(token)
    return StorePurchase(token=token, status=purchase.status) if purchase else None


@router.put("/purchase")
def set_store_purchase(body: BillingState, user: CurrentUser, store: Store) -> StorePurchase:
    """Change the store alone, as a payment does. The app then submits the token."""
    token = get_purchase_token(user)
    store.set_purchase(token, body.status)
    return StorePurchase(token=token, status=body.status)


@router.put("/state", status_code=204)
def set_billing_state(
    body: BillingState, user: LockedUser, session: DatabaseSession, store: Store
) -> None:
    """Change the store and the user's plan, and delete grants, which would override `status`."""
    token = get_purchase_token(user)
    store.set_purchase(token, body.status)
    session.execute(delete(PlanGrant).filter_by(user_id=user.id))
    record_purchase(session, user, purchase_token=token, purchase=store.verify_purchase(token))
