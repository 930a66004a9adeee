from datetime import datetime

from tsuzuri.api.schema import ApiModel
from tsuzuri.billing.models import SubscriptionStatus


class SubscriptionResponse(ApiModel):
    product_id: str
    status: SubscriptionStatus
    expires_at: datetime
