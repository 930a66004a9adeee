import pytest

from tests.helpers.ledger import create_account

GOAL = {"name": "沖縄旅行", "targetJpy": 300_000, "monthlyJpy": 20_000}


def create_goal(user, **overrides):
    return user.post("/goals", json={**GOAL, **overrides}).raise_for_status().json()["id"]


def post_contribution(user, goal_id, amount_jpy, day="2026-06-15"):
    return user.post(f"/goals/{goal_id}/contributions", json={"date": day, "amountJpy": amount_jpy})


def list_goals(user):
    return user.get_snapshot()["savingsGoals"]


def list_contribution_amounts(user, goal_id):
    return [row["amountJpy"] for row in user.get(f"/goals/{goal_id}/contributions").json()]


def test_new_goal_is_synced(user):
    goal_id = create_goal(user)

    assert list_goals(user) == [{**GOAL, "id": goal_id, "accountId": None, "contributedJpy": 0}]


def test_goal_can_be_changed(user):
    goal_id = create_goal(user)
    values = {"name": "Car", "targetJpy": 9, "monthlyJpy": 3, "accountId": user.wallet_id}

    user.put(f"/goals/{goal_id}", json=values).raise_for_status()

    assert list_goals(user) == [{**values, "id": goal_id, "contributedJpy": 0}]


def test_goal_with_contributions_can_be_deleted(user):
    goal_id = create_goal(user)
    post_contribution(user, goal_id, 1_000)

    user.delete(f"/goals/{goal_id}").raise_for_status()

    assert list_goals(user) == []


def test_contributions_are_summed(user):
    goal_id = create_goal(user)

    post_contribution(user, goal_id, 20_000)
    post_contribution(user, goal_id, 5_000)

    assert list_goals(user)[0]["contributedJpy"] == 25_000


def test_deleted_contribution_no_longer_counts(user):
    goal_id = create_goal(user)
    contribution_id = post_contribution(user, goal_id, 20_000).json()["id"]

    user.delete(f"/goals/{goal_id}/contributions/{contribution_id}").raise_for_status()

    assert list_goals(user)[0]["contributedJpy"] == 0


def test_free_plan_lists_one_year_of_contributions_newest_first(user):
    goal_id = create_goal(user)
    for amount, day in [(1, "2025-06-14"), (2, "2025-06-15"), (3, "2026-06-01")]:
        post_contribution(user, goal_id, amount, day)

    assert list_contribution_amounts(user, goal_id) == [3, 2]


def test_deleting_an_account_keeps_its_goal(user):
    account_id = create_account(user, "貯金", "deposit")
    create_goal(user, accountId=account_id)

    user.delete(f"/accounts/{account_id}").raise_for_status()

    assert list_goals(user)[0]["accountId"] is None


@pytest.mark.parametrize(
    "overrides", [{"name": " "}, {"name": "あ" * 31}, {"targetJpy": 0}, {"monthlyJpy": 10**8}]
)
def test_invalid_goal_is_refused(user, overrides):
    assert user.post("/goals", json={**GOAL, **overrides}).status_code == 422


def test_thirty_first_goal_is_refused(user):
    for _ in range(30):
        create_goal(user)

    assert user.post("/goals", json=GOAL).json()["code"] == "too_many_goals"


def test_goal_cannot_follow_another_users_account(user, other_user):
    assert user.post("/goals", json={**GOAL, "accountId": other_user.wallet_id}).status_code == 404


def test_another_users_goal_is_not_found(user, other_user):
    goal_id = create_goal(other_user)

    responses = [
        user.put(f"/goals/{goal_id}", json=GOAL),
        user.delete(f"/goals/{goal_id}"),
        user.get(f"/goals/{goal_id}/contributions"),
        post_contribution(user, goal_id, 1),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


def test_contribution_is_not_deleted_through_another_goal(user, other_user):
    contribution_id = post_contribution(other_user, create_goal(other_user), 1).json()["id"]

    response = user.delete(f"/goals/{create_goal(user)}/contributions/{contribution_id}")

    assert response.status_code == 404
