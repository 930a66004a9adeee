from datetime import datetime

from tsuzuri.api.schema import ApiModel
from tsuzuri.offers.models import OfferKind


class OfferResponse(ApiModel):
    id: str
    kind: OfferKind
    title: str
    body: str
    english_title: str | None
    english_body: str | None
    link_url: str | None
    starts_at: datetime
    ends_at: datetime
    target_tags: list[str]
