from sqlalchemy.orm import Session

from tsuzuri.billing.models import Subscription
from tsuzuri.billing.schemas import SubscriptionResponse
from tsuzuri.users.models import User


def find_subscription(session: Session, user: User) -> SubscriptionResponse | None:
    subscription = session.get(Subscription, user.id)
    return SubscriptionResponse.model_validate(subscription) if subscription else None
