from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from tests.helpers.api_user import build_signup_body
from tests.helpers.identity import build_headers, log_in
from tests.helpers.ledger import get_error


def fail_logins(client, email, *, attempt_count):
    for _ in range(attempt_count):
        assert log_in(client, email, "wrong-password").status_code == 401


def test_login_ignores_case_and_surrounding_spaces(client, user):
    headers = build_headers(log_in(client, f" {user.email.upper()} "))

    assert client.get("/sync", headers=headers).json()["snapshot"]["user"]["id"] == user.id


def test_login_refuses_wrong_password(client, user):
    assert get_error(log_in(client, user.email, "wrong-password")) == (401, "invalid_credentials")


def test_login_does_not_reveal_whether_email_is_registered(client, user):
    registered = log_in(client, user.email, "wrong-password")
    unregistered = log_in(client, "nobody@example.com", "wrong-password")

    assert (unregistered.status_code, unregistered.text) == (401, registered.text)


def test_ten_failures_block_the_correct_password(client, user):
    fail_logins(client, user.email, attempt_count=10)

    assert get_error(log_in(client, user.email)) == (429, "rate_limited")


def test_unregistered_email_has_the_same_rate_limit(client):
    fail_logins(client, "nobody@example.com", attempt_count=10)

    assert get_error(log_in(client, "nobody@example.com")) == (429, "rate_limited")


def test_block_ends_after_15_minutes(client, user, time_machine):
    fail_logins(client, user.email, attempt_count=10)
    time_machine.shift(timedelta(minutes=16))

    assert log_in(client, user.email).status_code == 200


def test_successful_login_clears_failures(client, user):
    fail_logins(client, user.email, attempt_count=9)
    log_in(client, user.email).raise_for_status()

    assert log_in(client, user.email).status_code == 200


def test_block_does_not_affect_other_users(client, user, other_user):
    fail_logins(client, user.email, attempt_count=10)

    assert log_in(client, other_user.email).status_code == 200


@pytest.mark.usefixtures("app")
def test_ip_limit_counts_each_address_across_processes(settings):
    limited_settings = settings.model_copy(update={"auth_requests_per_ip_per_hour": 1})

    def sign_up_from(ip_address):
        client = TestClient(create_dev_app(limited_settings), client=(ip_address, 50_000))
        return client.post("/auth/signup", json=build_signup_body()).status_code

    statuses = [sign_up_from(ip_address) for ip_address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")]

    assert statuses == [201, 429, 201]
