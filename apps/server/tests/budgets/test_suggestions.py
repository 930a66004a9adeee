import pytest

from tests.helpers.api_user import ApiUser
from tests.helpers.faults import fail_statement
from tests.helpers.profile import update_profile
from tsuzuri.budgets.jobs import claim_due_cohort, update_peer_medians

TEN_AMOUNTS = [10_000, 20_000, 30_000, 40_000, 50_000, 61_000, 70_000, 80_000, 90_000, 900_000]


def get_suggestions(user):
    rows = user.get("/budget-suggestions").raise_for_status().json()
    return {row["categoryId"]: (row["suggestedJpy"], row["source"]) for row in rows}


def join_cohort(user, *, food_jpy=None, age_band="30s"):
    update_profile(user, householdSize=2, ageBand=age_band)
    if food_jpy is not None:
        user.add_entry(date="2026-05-01", amountJpy=-food_jpy)


def create_peers(app, amounts, **profile):
    for amount in amounts:
        join_cohort(ApiUser(app), food_jpy=amount, **profile)


def test_nothing_is_suggested_without_a_profile_or_history(user):
    assert get_suggestions(user) == {}


def test_national_figures_follow_the_household_size(user):
    update_profile(user, householdSize=2)

    assert get_suggestions(user) == {
        "food": (79_000, "national"),
        "daily_goods": (12_000, "national"),
        "entertainment": (28_000, "national"),
        "health": (16_000, "national"),
        "utilities": (23_000, "national"),
        "clothing_beauty": (7_000, "national"),
    }


def test_largest_household_size_has_national_figures(user):
    update_profile(user, householdSize=6)

    assert get_suggestions(user)["food"] == (123_000, "national")


def test_housing_uses_the_median_of_own_months(user):
    update_profile(user, householdSize=2)
    for day, amount in [("03-01", -80_000), ("04-27", -82_500), ("05-27", -160_000)]:
        user.add_entry(date=f"2026-{day}", amountJpy=amount, categoryId="housing.rent")

    assert get_suggestions(user)["housing"] == (83_000, "own_history")


def test_partial_months_are_ignored(user):
    for day, amount in [("04-20", -1_000), ("05-10", -30_000), ("06-01", -2_000)]:
        user.add_entry(date=f"2026-{day}", amountJpy=amount)

    assert get_suggestions(user) == {"food": (30_000, "own_history")}


def test_own_months_follow_the_month_start_day(user):
    update_profile(user, monthStartDay=25)
    for day, amount in [("04-25", -10_000), ("05-24", -5_000), ("05-25", -70_000)]:
        user.add_entry(date=f"2026-{day}", amountJpy=amount)

    assert get_suggestions(user) == {"food": (15_000, "own_history")}


def test_ten_peers_give_their_median(app, context, user):
    create_peers(app, TEN_AMOUNTS)
    update_peer_medians(context)

    join_cohort(user)

    assert get_suggestions(user)["food"] == (56_000, "peers")


def test_peer_median_omits_the_users_own_spending(app, context, user):
    create_peers(app, TEN_AMOUNTS)
    join_cohort(user, food_jpy=1_000)

    update_peer_medians(context)

    assert get_suggestions(user)["food"] == (56_000, "peers")


def test_nine_other_users_are_not_revealed(app, context, user):
    create_peers(app, TEN_AMOUNTS[:9])
    join_cohort(user, food_jpy=1_000)

    update_peer_medians(context)

    assert get_suggestions(user)["food"] == (79_000, "national")


def test_another_age_band_is_not_a_peer(app, context, user):
    create_peers(app, TEN_AMOUNTS, age_band="60s")
    join_cohort(user)

    update_peer_medians(context)

    assert get_suggestions(user)["food"] == (79_000, "national")


def test_failing_cohort_blocks_no_other(context, user, other_user):
    update_profile(user, householdSize=1, ageBand="30s")
    update_profile(other_user, householdSize=2, ageBand="30s")
    failure = fail_statement(context, containing="DELETE FROM peer_cohort_members")

    with failure, pytest.raises(RuntimeError):
        update_peer_medians(context)

    assert claim_due_cohort(context) is not None
    assert claim_due_cohort(context) is None
