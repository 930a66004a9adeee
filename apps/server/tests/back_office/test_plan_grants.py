import re
from datetime import timedelta

from tests.helpers.billing import buy_in_store, get_plan, set_billing_state, submit_purchase


def delete_only_grant(staff):
    grant_id = re.search(r"pks=([0-9a-f-]{36})", staff.get("/admin/plan-grant/list").text)[1]
    staff.delete("/admin/plan-grant/delete", params={"pks": grant_id})


def test_grant_makes_the_user_premium(staff, user):
    staff.grant_plan(user.email.upper())

    assert get_plan(user) == "premium"


def test_grant_records_who_made_it(staff, user):
    staff.grant_plan(user.email)

    assert "staff@example.com" in staff.get("/admin/plan-grant/list").text


def test_grant_for_an_unknown_address_is_refused(staff):
    assert "No user has this address." in staff.grant_plan("nobody@example.com").text


def test_grant_that_ends_in_the_past_is_refused(staff, user):
    assert staff.grant_plan(user.email, timedelta(days=-1)).status_code == 400


def test_deleting_a_grant_revokes_it(staff, user):
    staff.grant_plan(user.email)

    delete_only_grant(staff)

    assert get_plan(user) == "free"


def test_deleting_a_grant_keeps_a_subscription(staff, user):
    set_billing_state(user, "active")
    staff.grant_plan(user.email)

    delete_only_grant(staff)

    assert get_plan(user) == "premium"


def test_expired_subscription_keeps_a_grant(staff, user):
    staff.grant_plan(user.email)

    submit_purchase(user, buy_in_store(user, "expired"))

    assert get_plan(user) == "premium"
