from datetime import timedelta

import pytest

from tests.helpers.back_office import build_offer_form, format_form_time
from tests.helpers.profile import update_profile


def list_titles(user):
    return [offer["title"] for offer in user.get("/offers").json()]


def test_published_offer_reaches_the_user(staff, user):
    staff.publish_offer(title="定期預金", body="1行目\r\n2行目")

    [offer] = user.get("/offers").json()

    assert (offer["title"], offer["body"], offer["linkUrl"]) == ("定期預金", "1行目\n2行目", None)


def test_draft_is_hidden(staff, user):
    staff.publish_offer(is_published="")

    assert list_titles(user) == []


@pytest.mark.parametrize(("start_day", "end_day"), [(1, 2), (-2, -1)])
def test_offer_outside_its_dates_is_hidden(staff, user, start_day, end_day):
    response = staff.publish_offer(
        starts_at=format_form_time(timedelta(days=start_day)),
        ends_at=format_form_time(timedelta(days=end_day)),
    )

    assert (response.status_code, list_titles(user)) == (302, [])


def test_staff_enter_times_in_tokyo(staff, user):
    staff.publish_offer(ends_at="2099-01-01 00:00:00")

    assert user.get("/offers").json()[0]["endsAt"] == "2098-12-31T15:00:00Z"


def test_edit_changes_a_published_offer(staff, user):
    staff.publish_offer()
    offer_id = user.get("/offers").json()[0]["id"]

    staff.post(f"/admin/offer/edit/{offer_id}", data=build_offer_form(title="新しい金利"))

    assert list_titles(user) == ["新しい金利"]


@pytest.mark.parametrize(
    ("target_tags", "expected_count"),
    [
        (["age:30s"], 1),
        (["age:40s"], 0),
        (["age:30s", "age:40s"], 1),
        (["age:30s", "household:5_plus"], 1),
        (["age:30s", "household:2"], 0),
        (["assets:under_1m"], 1),
        (["institution:card"], 0),
    ],
)
def test_offer_needs_one_tag_of_each_dimension(staff, user, target_tags, expected_count):
    update_profile(user, ageBand="30s", householdSize=6)

    staff.publish_offer(target_tags=target_tags)

    assert len(list_titles(user)) == expected_count


def test_targeted_offer_comes_before_a_newer_general_one(staff, user):
    staff.publish_offer(title="対象者", target_tags=["assets:under_1m"])
    staff.publish_offer(title="全員", starts_at=format_form_time(timedelta(hours=-1)))

    assert list_titles(user) == ["対象者", "全員"]


def test_user_without_consent_sees_only_general_offers(staff, user):
    staff.publish_offer(title="対象者", target_tags=["assets:under_1m"])
    staff.publish_offer(title="全員")

    update_profile(user, bankDataConsent=False)

    assert list_titles(user) == ["全員"]


@pytest.mark.parametrize(
    "invalid_fields",
    [
        {"title": " "},
        {"title": "あ" * 81},
        {"link_url": "http://example.com"},
        {"ends_at": "2000-01-01 00:00:00"},
        {"starts_at": "0001-01-01 00:00:00"},
        {"starts_at": "tomorrow"},
        {"target_tags": ["age:unknown"]},
    ],
)
def test_invalid_offer_is_refused(staff, user, invalid_fields):
    response = staff.publish_offer(**invalid_fields)

    assert (response.status_code, list_titles(user)) == (400, [])
