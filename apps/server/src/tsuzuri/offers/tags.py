"""Coarse `dimension:value` tags: all that offers match on and all that the partner bank gets."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Collection, Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tsuzuri.accounts.models import Account
from tsuzuri.adapters import Adapters
from tsuzuri.connections.models import Connection
from tsuzuri.institutions.directory import get_directory
from tsuzuri.institutions.institution import InstitutionKind
from tsuzuri.users.models import AgeBand, User

HOUSEHOLD_BANDS = ("1", "2", "3", "4", "5_plus")
ASSET_BANDS = ("under_1m", "1m_to_5m", "5m_to_10m", "10m_to_30m", "30m_plus")
ASSET_BAND_BOUNDARIES_JPY = (1_000_000, 5_000_000, 10_000_000, 30_000_000)

ALL_TAGS = (
    *(f"age:{band}" for band in AgeBand),
    *(f"household:{band}" for band in HOUSEHOLD_BANDS),
    *(f"assets:{band}" for band in ASSET_BANDS),
    *(f"institution:{kind}" for kind in InstitutionKind),
)


def build_profile_tags(user: User) -> set[str]:
    tags = set()
    if user.age_band:
        tags.add(f"age:{user.age_band}")
    if user.household_size:
        band_index = min(user.household_size, len(HOUSEHOLD_BANDS)) - 1
        tags.add(f"household:{HOUSEHOLD_BANDS[band_index]}")
    return tags


def get_tags_by_user_id(
    session: Session, adapters: Adapters, users: Sequence[User]
) -> dict[str, set[str]]:
    """Return the tags of those `users` who consent to sharing with the partner bank."""
    tags_by_user_id = {
        user.id: build_profile_tags(user) for user in users if user.bank_data_consent
    }
    asset_totals = session.execute(
        select(Account.user_id, func.sum(Account.balance_jpy))
        .where(Account.user_id.in_(tags_by_user_id))
        .group_by(Account.user_id)
    )
    for user_id, total_jpy in asset_totals:
        band = ASSET_BANDS[bisect_right(ASSET_BAND_BOUNDARIES_JPY, total_jpy)]
        tags_by_user_id[user_id].add(f"assets:{band}")
    links = session.execute(
        select(Connection.user_id, Connection.institution_id).where(
            Connection.user_id.in_(tags_by_user_id)
        )
    )
    directory = get_directory(adapters)
    for user_id, institution_id in links:
        if institution := directory.get(institution_id):
            tags_by_user_id[user_id].add(f"institution:{institution.kind}")
    return tags_by_user_id


def matches_target_tags(*, target_tags: Collection[str], user_tags: set[str]) -> bool:
    """Tags of one dimension are alternatives, and every targeted dimension must match."""
    tags_by_dimension = defaultdict(set)
    for tag in target_tags:
        tags_by_dimension[tag.partition(":")[0]].add(tag)
    return all(tags & user_tags for tags in tags_by_dimension.values())
