from bisect import bisect_left
from collections.abc import Mapping, Sequence
from statistics import median

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tsuzuri.budgets.models import PeerCohort, PeerCohortMember
from tsuzuri.budgets.typical_spending import CategoryAmounts, get_typical_spending
from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES
from tsuzuri.users.models import User

# A median over fewer users could reveal what one of them spends.
MIN_PEER_COUNT = 10


def calculate_median_without(sorted_amounts: Sequence[float], excluded_amount: float) -> float:
    """Return the median of `sorted_amounts` less one `excluded_amount`, in logarithmic time."""
    excluded_index = bisect_left(sorted_amounts, excluded_amount)
    count = len(sorted_amounts) - 1
    middle_indexes = ((count - 1) // 2, count // 2)
    return median(sorted_amounts[index + (index >= excluded_index)] for index in middle_indexes)


def sort_amounts_by_category(samples: Sequence[CategoryAmounts]) -> dict[str, list[float]]:
    category_ids = {category_id for sample in samples for category_id in sample}
    return {
        category_id: sorted(sample.get(category_id, 0) for sample in samples)
        for category_id in category_ids & BUILT_IN_CATEGORIES.keys()
    }


def calculate_member_medians(
    amounts_by_category: Mapping[str, Sequence[float]], member_spending: CategoryAmounts
) -> dict[str, int]:
    return {
        category_id: int(calculate_median_without(amounts, member_spending.get(category_id, 0)))
        for category_id, amounts in amounts_by_category.items()
        if len(amounts) - 1 >= MIN_PEER_COUNT
    }


def update_cohort(session: Session, cohort: PeerCohort) -> None:
    key = {"household_size": cohort.household_size, "age_band": cohort.age_band}
    users = session.scalars(select(User).filter_by(**key, deleted_at=None)).all()
    spending_by_user = get_typical_spending(session, users)
    amounts_by_category = sort_amounts_by_category(list(spending_by_user.values()))
    cohort.medians_jpy = {
        category_id: int(median(amounts))
        for category_id, amounts in amounts_by_category.items()
        if len(amounts) >= MIN_PEER_COUNT
    }
    session.execute(delete(PeerCohortMember).filter_by(**key))
    session.add_all(
        PeerCohortMember(
            **key,
            user_id=user_id,
            medians_jpy=calculate_member_medians(amounts_by_category, spending),
        )
        for user_id, spending in spending_by_user.items()
    )


def get_peer_medians(session: Session, user: User) -> dict[str, int]:
    """Return the stored medians over the other users of the same household size and age band."""
    if user.household_size is None or user.age_band is None:
        return {}
    key = {"household_size": user.household_size, "age_band": user.age_band}
    row = session.get(PeerCohortMember, {**key, "user_id": user.id}) or session.get(PeerCohort, key)
    return row.medians_jpy if row else {}
