import json
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tests.helpers.api_user import ApiUser, build_signup_body
from tests.helpers.ledger import get_error
from tsuzuri.users.models import User


def sign_up(client, **overrides):
    return client.post("/auth/signup", json=build_signup_body(**overrides))


def test_sign_up_records_each_consent_with_version_and_time(app, time_machine):
    time_machine.move_to("2027-03-01 09:30Z", tick=False)
    user = ApiUser(app)

    records = user.get("/exports/records.json").json()["consentRecords"]

    assert sorted((row["kind"], row["version"], row["createdAt"]) for row in records) == [
        ("aggregation", "2027-01", "2027-03-01T09:30:00Z"),
        ("bank_data", "2027-01", "2027-03-01T09:30:00Z"),
        ("terms", "2027-01", "2027-03-01T09:30:00Z"),
    ]


@pytest.mark.parametrize("consent", ["termsConsent", "aggregationConsent", "bankDataConsent"])
def test_sign_up_requires_consent(client, consent):
    response = sign_up(client, **{consent: False})

    assert (response.status_code, response.json()["details"]) == (422, {"field": consent})


def test_sign_up_normalizes_email(app):
    user = ApiUser(app, email="  Hanako@Example.COM ")

    assert user.get_snapshot()["user"]["email"] == "hanako@example.com"


def test_sign_up_refuses_registered_email_in_other_case(client, user):
    assert get_error(sign_up(client, email=user.email.upper())) == (409, "email_taken")


@pytest.mark.parametrize("email", ["ｈａｎａｋｏ@example.com", "花子@example.com"])
def test_sign_up_refuses_an_undeliverable_local_part(client, email):
    response = sign_up(client, email=email)

    assert (response.status_code, response.json()["details"]) == (422, {"field": "email"})


def test_concurrent_sign_ups_create_one_user(client):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: sign_up(client, email="a@example.com"), range(4))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize("password", ["123456789", "x" * 129, "\ud800" * 10])
def test_sign_up_refuses_invalid_password(client, password):
    response = client.post(
        "/auth/signup",
        content=json.dumps(build_signup_body(password=password)),
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["details"]) == (422, {"field": "password"})


def test_validation_error_does_not_echo_password(client):
    assert "too-short" not in sign_up(client, password="too-short").text


@pytest.mark.usefixtures("user")
def test_password_is_stored_as_argon2id_hash(context):
    with context.session_factory() as session:
        assert session.scalar(select(User.password_hash)).startswith("$argon2id$")
