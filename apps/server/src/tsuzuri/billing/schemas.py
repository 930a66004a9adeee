from datetime import datetime

from pydantic import Field

from tsuzuri.api.schema import ApiModel
from tsuzuri.billing.models import SubscriptionStatus


class PurchaseSubmission(ApiModel):
    purchase_token: str = Field(min_length=1, max_length=16_000)


class SubscriptionResponse(ApiModel):
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
