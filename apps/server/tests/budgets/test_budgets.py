import pytest

from tsuzuri.budgets.progress import BudgetProgress, list_budget_progress
from tsuzuri.periods.period import BusinessDayShift, get_period
from tsuzuri.users.models import User


def put_limit(user, month, limit_jpy, category_id="food"):
    body = {"limits": [{"categoryId": category_id, "limitJpy": limit_jpy}]}
    return user.put(f"/budgets/{month}", json=body)


def get_progress(user, month, start_day=1):
    period = get_period(month, start_day=start_day, shift=BusinessDayShift.NONE)
    with user.context.session_factory() as session:
        return list_budget_progress(session, session.get_one(User, user.id), period=period)


def test_setting_a_limit_again_replaces_it(user):
    put_limit(user, "2026-06", 30_000)

    put_limit(user, "2026-06", 40_000)

    [budget] = user.get_snapshot()["budgets"]
    assert (budget["categoryId"], budget["month"], budget["limitJpy"]) == (
        "food",
        "2026-06",
        40_000,
    )


def test_limit_carries_forward_until_it_is_changed(user):
    put_limit(user, "2026-06", 40_000)
    put_limit(user, "2026-04", 30_000)

    limits = [
        [item.limit_jpy for item in get_progress(user, month)]
        for month in ["2026-03", "2026-04", "2026-05", "2026-06", "2026-07"]
    ]

    assert limits == [[], [30_000], [30_000], [40_000], [40_000]]


def test_zero_removes_the_limit(user):
    put_limit(user, "2026-04", 30_000)

    put_limit(user, "2026-06", 0)

    assert get_progress(user, "2026-06") == []


def test_spending_includes_subcategories_and_refunds(user):
    put_limit(user, "2026-06", 30_000)
    body = {"name": "Sweets", "parentId": "food", "isIncome": False}
    own_category_id = user.post("/categories", json=body).raise_for_status().json()["id"]
    user.add_entry(amountJpy=-1_000)
    user.add_entry(amountJpy=-200, categoryId="food.cafe")
    user.add_entry(amountJpy=-30, categoryId=own_category_id)
    user.add_entry(amountJpy=400)

    assert get_progress(user, "2026-06") == [BudgetProgress("food", 30_000, 830)]


def test_spending_omits_excluded_rows(user):
    put_limit(user, "2026-06", 30_000)
    entry = user.add_entry(amountJpy=-1_000)

    user.patch(f"/transactions/{entry['id']}", json={"excluded": True}).raise_for_status()

    assert get_progress(user, "2026-06") == [BudgetProgress("food", 30_000, 0)]


def test_spending_follows_the_month_start_day(user):
    put_limit(user, "2026-06", 30_000)
    for day, amount in [("05-24", -1), ("05-25", -20), ("06-24", -300), ("06-25", -4_000)]:
        user.add_entry(date=f"2026-{day}", amountJpy=amount)

    assert get_progress(user, "2026-06", start_day=25) == [BudgetProgress("food", 30_000, 320)]


@pytest.mark.parametrize("category_id", ["salary", "food.cafe"])
def test_limit_needs_a_top_level_expense_category(user, category_id):
    response = put_limit(user, "2026-06", 1_000, category_id)

    assert (response.status_code, response.json()["code"]) == (422, "budget_category_invalid")


def test_limit_on_an_unknown_category_is_not_found(user):
    assert put_limit(user, "2026-06", 1_000, "unknown").status_code == 404


@pytest.mark.parametrize("limit_jpy", [-1, 100_000_000, 1.5, "1000"])
def test_limit_outside_the_range_is_refused(user, limit_jpy):
    assert put_limit(user, "2026-06", limit_jpy).status_code == 422


def test_limits_are_private(user, other_user):
    put_limit(user, "2026-06", 30_000)

    assert other_user.get_snapshot()["budgets"] == []
