import pytest

from tests.helpers.ledger import create_category, get_error
from tsuzuri.categories import service


def list_user_categories(user):
    return [category for category in user.get_snapshot()["categories"] if category["userDefined"]]


def delete_category(user, category_id, destination_id):
    return user.delete(f"/categories/{category_id}", params={"destinationId": destination_id})


def set_limits(user, month, limits):
    body = {"limits": [{"categoryId": key, "limitJpy": limit} for key, limit in limits.items()]}
    user.put(f"/budgets/{month}", json=body).raise_for_status()


def test_new_category_appears_in_the_snapshot(user):
    create_category(user, " 推し活 ")

    assert [category["name"] for category in list_user_categories(user)] == ["推し活"]


def test_subcategory_of_an_income_category_is_income(user):
    create_category(user, "残業代", parentId="salary")

    assert list_user_categories(user)[0]["isIncome"] is True


@pytest.mark.parametrize("parent_id", ["food.cafe", "uncategorized"])
def test_parent_must_be_a_top_level_category(user, parent_id):
    response = user.post("/categories", json={"name": "朝食", "parentId": parent_id})

    assert get_error(response) == (422, "category_parent_invalid")


@pytest.mark.parametrize("name", ["", "  ", "あ" * 31])
def test_name_must_have_1_to_30_characters(user, name):
    assert user.post("/categories", json={"name": name}).status_code == 422


def test_name_of_a_sibling_is_refused_in_any_width(user):
    response = user.post("/categories", json={"name": "ｶﾌｪ", "parentId": "food"})

    assert get_error(response) == (409, "category_name_taken")


def test_category_count_is_limited(user, monkeypatch):
    monkeypatch.setattr(service, "MAX_USER_CATEGORY_COUNT", 1)
    create_category(user, "推し活")

    assert get_error(user.post("/categories", json={"name": "猫"})) == (422, "too_many_categories")


def test_rename_changes_the_name(user):
    user.patch(f"/categories/{create_category(user, '推し活')}", json={"name": "ライブ"})

    assert [category["name"] for category in list_user_categories(user)] == ["ライブ"]


def test_rename_to_a_sibling_name_is_refused(user):
    response = user.patch(f"/categories/{create_category(user, '推し活')}", json={"name": "食費"})

    assert get_error(response) == (409, "category_name_taken")


def test_built_in_category_cannot_be_deleted(user):
    assert delete_category(user, "food", "social").status_code == 422


def test_deletion_moves_the_rows_of_the_category_and_its_subcategories(user):
    category_id = create_category(user, "推し活")
    user.add_entry(categoryId=category_id)
    user.add_entry(categoryId=create_category(user, "遠征", parentId=category_id))
    cursor = user.sync()["cursor"]

    delete_category(user, category_id, "social")

    assert [row["categoryId"] for row in user.sync(cursor)["transactions"]] == ["social"] * 2


def test_deletion_removes_the_subcategories(user):
    category_id = create_category(user, "推し活")
    create_category(user, "遠征", parentId=category_id)

    delete_category(user, category_id, "social")

    assert list_user_categories(user) == []


@pytest.mark.parametrize(
    ("destination_id", "expected_ids"), [("social", ["social"]), ("uncategorized", [])]
)
def test_deletion_moves_or_deletes_the_rules(user, destination_id, expected_ids):
    category_id = create_category(user, "推し活")
    user.add_entry(categoryId=category_id, payee="ぴあ")

    delete_category(user, category_id, destination_id)

    assert [rule["categoryId"] for rule in user.get("/rules").json()] == expected_ids


def test_deletion_adds_the_budget_to_the_destination_month_by_month(user):
    category_id = create_category(user, "推し活")
    set_limits(user, "2098-01", {"social": 10000})
    set_limits(user, "2098-03", {category_id: 5000})

    delete_category(user, category_id, "social.gifts")

    budgets = user.get_snapshot()["budgets"]
    assert sorted((row["categoryId"], row["month"], row["limitJpy"]) for row in budgets) == [
        ("social", "2098-01", 10000),
        ("social", "2098-03", 15000),
    ]


def test_destination_cannot_be_deleted_along_with_the_category(user):
    category_id = create_category(user, "推し活")
    child_id = create_category(user, "遠征", parentId=category_id)

    response = delete_category(user, category_id, child_id)

    assert get_error(response) == (422, "category_destination_invalid")


def test_spending_cannot_move_to_an_income_category(user):
    response = delete_category(user, create_category(user, "推し活"), "salary")

    assert get_error(response) == (422, "category_destination_invalid")
