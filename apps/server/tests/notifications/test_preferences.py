import pytest

from tests.helpers.notifications import update_preferences


def get_preferences(user):
    return user.get_snapshot()["notificationPreferences"]


def test_new_user_has_defaults(user):
    assert get_preferences(user) == {
        "pushNewTx": False,
        "alertEmailOn": False,
        "alertThresholdJpy": 100_000,
        "budgetAlertOn": True,
        "monthlySummaryOn": True,
        "reminderTime": None,
    }


def test_update_keeps_fields_that_are_not_sent(user):
    update_preferences(user, reminderTime="21:00")
    update_preferences(user, pushNewTx=True)

    preferences = get_preferences(user)
    assert (preferences["reminderTime"], preferences["pushNewTx"]) == ("21:00", True)


def test_null_turns_reminder_off(user):
    update_preferences(user, reminderTime="21:00")
    update_preferences(user, reminderTime=None)

    assert get_preferences(user)["reminderTime"] is None


def test_update_reaches_other_device(user):
    cursor = user.sync()["cursor"]

    update_preferences(user, pushNewTx=True)

    assert user.sync(cursor)["snapshot"]["notificationPreferences"]["pushNewTx"] is True


@pytest.mark.parametrize("switch", ["alertEmailOn", "budgetAlertOn", "monthlySummaryOn"])
def test_free_user_cannot_turn_on_premium_notification(user, switch):
    response = update_preferences(user, **{switch: True})

    assert (response.status_code, response.json()["code"]) == (403, "plan_limit")


@pytest.mark.parametrize(
    "changes",
    [
        {"alertThresholdJpy": 0},
        {"alertThresholdJpy": 100_000_000},
        {"reminderTime": "24:00"},
        {"reminderTime": "9:00"},
        {"pushNewTx": None},
    ],
)
def test_refuses_invalid_value(premium_user, changes):
    assert update_preferences(premium_user, **changes).status_code == 422
