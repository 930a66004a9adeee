from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tsuzuri.adapters import Adapters
from tsuzuri.database.base import generate_id
from tsuzuri.offers.models import PartnerPseudonym
from tsuzuri.offers.tags import get_tags_by_user_id
from tsuzuri.users.models import User

BATCH_SIZE = 1_000


def list_consenting_users(session: Session, *, after_id: str) -> Sequence[User]:
    return session.scalars(
        select(User)
        .where(User.bank_data_consent, User.deleted_at.is_(None), User.id > after_id)
        .order_by(User.id)
        .limit(BATCH_SIZE)
    ).all()


def assign_pseudonyms(session: Session, *, user_ids: list[str]) -> Sequence[PartnerPseudonym]:
    """Return the pseudonyms of `user_ids`, creating those that are missing."""
    rows = [{"user_id": user_id, "pseudonym": generate_id()} for user_id in user_ids]
    session.execute(
        insert(PartnerPseudonym)
        .values(rows)
        .on_duplicate_key_update(pseudonym=PartnerPseudonym.pseudonym)
    )
    query = select(PartnerPseudonym).where(PartnerPseudonym.user_id.in_(user_ids))
    return session.scalars(query).all()


def build_partner_feed(session: Session, adapters: Adapters) -> list[tuple[str, list[str]]]:
    """Return (pseudonym, tags) sorted by pseudonym, so that the order reveals no user id."""
    feed = []
    last_user_id = ""
    while users := list_consenting_users(session, after_id=last_user_id):
        tags_by_user_id = get_tags_by_user_id(session, adapters, users)
        for row in assign_pseudonyms(session, user_ids=list(tags_by_user_id)):
            feed.append((row.pseudonym, sorted(tags_by_user_id[row.user_id])))
        last_user_id = users[-1].id
    return sorted(feed)
