import pytest

from tests.helpers.profile import update_profile


def list_bank_data_grants(user):
    records = user.get("/exports/records.json").json()["consentRecords"]
    records.sort(key=lambda record: record["createdAt"])
    return [record["isGranted"] for record in records if record["kind"] == "bank_data"]


def test_update_reaches_other_devices(user):
    cursor = user.sync()["cursor"]
    fields = {
        "language": "en",
        "householdSize": 3,
        "ageBand": "30s",
        "monthStartDay": 25,
        "monthStartShift": "previous",
        "bankDataConsent": False,
    }

    update_profile(user, **fields)

    profile = user.sync(cursor)["snapshot"]["user"]
    assert {field: profile[field] for field in fields} == fields


def test_absent_field_keeps_its_value(user):
    update_profile(user, householdSize=3)

    assert update_profile(user, language="en")["householdSize"] == 3


def test_null_clears_an_optional_field(user):
    update_profile(user, householdSize=3)

    assert update_profile(user, householdSize=None)["householdSize"] is None


def test_null_keeps_a_required_field(user):
    assert update_profile(user, monthStartDay=None)["monthStartDay"] == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("householdSize", 0),
        ("householdSize", 7),
        ("monthStartDay", 0),
        ("monthStartDay", 32),
        ("language", "fr"),
    ],
)
def test_out_of_range_value_is_refused(user, field, value):
    response = user.patch("/me", json={field: value})

    assert (response.status_code, response.json()["details"]) == (422, {"field": field})


def test_update_cannot_grant_premium(user):
    profile = update_profile(user, plan="premium", premiumUntil="2099-01-01T00:00:00Z")

    assert profile["plan"] == "free"


def test_each_change_of_bank_data_consent_is_recorded(user):
    for is_granted in (False, False, True):
        update_profile(user, bankDataConsent=is_granted)

    assert list_bank_data_grants(user) == [True, False, True]


def test_wallet_name_follows_the_language(user):
    update_profile(user, language="en")

    assert user.get_snapshot()["accounts"][0]["name"] == "Wallet"


def test_renamed_wallet_keeps_its_name_in_another_language(user):
    user.patch(f"/accounts/{user.wallet_id}", json={"name": "がま口"})

    update_profile(user, language="en")

    assert user.get_snapshot()["accounts"][0]["name"] == "がま口"
