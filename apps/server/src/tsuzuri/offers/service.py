from sqlalchemy import select
from sqlalchemy.orm import Session

from tsuzuri.adapters import Adapters
from tsuzuri.clock import get_now
from tsuzuri.offers.models import Offer
from tsuzuri.offers.tags import get_tags_by_user_id, matches_target_tags
from tsuzuri.users.models import User


def list_offers(session: Session, adapters: Adapters, user: User) -> list[Offer]:
    """Return the active offers for `user`: targeted ones first, then the newest."""
    now = get_now()
    active_offers = session.scalars(
        select(Offer)
        .where(Offer.is_published, Offer.starts_at <= now, Offer.ends_at > now)
        .order_by(Offer.starts_at.desc(), Offer.id)
    ).all()
    user_tags = get_tags_by_user_id(session, adapters, [user]).get(user.id, set())
    offers = [
        offer
        for offer in active_offers
        if matches_target_tags(target_tags=offer.target_tags, user_tags=user_tags)
    ]
    return sorted(offers, key=lambda offer: not offer.target_tags)
