import re

import pytest

from tests.helpers.api_user import PASSWORD
from tests.helpers.faults import run_before_lock
from tests.helpers.identity import (
    NEW_PASSWORD,
    build_headers,
    build_wrong_code,
    confirm_email,
    log_in,
    read_code,
    verify_email,
)
from tests.helpers.ledger import get_error


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def reset_password(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password-reset/confirmation", json=body)


@pytest.fixture
def code(client, user, mailbox):
    verify_email(user, mailbox)
    request_reset(client, user.email).raise_for_status()
    return read_code(mailbox, user.email)


def test_reset_replaces_the_password(client, user, code):
    reset_password(client, user.email, code).raise_for_status()

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, user.email, PASSWORD).status_code == 401


def test_reset_signs_in_only_the_resetting_device(client, user, code):
    headers = build_headers(reset_password(client, user.email, code))

    assert client.get("/sync", headers=headers).status_code == 200
    assert user.get("/sync").status_code == 401


def test_reset_code_is_single_use(client, user, code):
    reset_password(client, user.email, code).raise_for_status()

    assert get_error(reset_password(client, user.email, code)) == (422, "invalid_code")


def test_five_wrong_codes_invalidate_the_reset_code(client, user, code):
    for _ in range(5):
        reset_password(client, user.email, build_wrong_code(code))

    assert get_error(reset_password(client, user.email, code)) == (422, "invalid_code")


def test_reset_clears_the_login_rate_limit(client, user, code):
    for _ in range(11):
        log_in(client, user.email, "wrong-password")

    reset_password(client, user.email, code).raise_for_status()

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_email_change_invalidates_the_reset_code(client, user, mailbox, code):
    user.post("/me/email/change", json={"newEmail": "new@example.com", "password": PASSWORD})
    confirm_email(user, read_code(mailbox, "new@example.com")).raise_for_status()

    assert get_error(reset_password(client, "new@example.com", code)) == (422, "invalid_code")


def test_verification_code_cannot_reset_the_password(client, user, mailbox):
    user.post("/me/email/verification").raise_for_status()

    response = reset_password(client, user.email, read_code(mailbox, user.email))

    assert get_error(response) == (422, "invalid_code")


def test_unverified_email_gets_an_explanation_and_no_code(client, user, mailbox):
    request_reset(client, user.email).raise_for_status()

    [email] = mailbox.receive_emails(user.email)
    assert email.subject == "【つづり】パスワードを再設定できません"
    assert re.findall(r"\d{6}", email.body) == []


def test_unregistered_email_gets_success_and_no_message(client, mailbox):
    assert request_reset(client, "nobody@example.com").status_code == 204
    assert mailbox.receive_emails("nobody@example.com") == []


def test_wrong_code_does_not_reveal_whether_email_is_registered(client, user, code):
    registered = reset_password(client, user.email, build_wrong_code(code))
    unregistered = reset_password(client, "nobody@example.com", code)

    assert (unregistered.status_code, unregistered.text) == (422, registered.text)


def test_sixth_request_in_a_day_is_refused(client):
    statuses = [request_reset(client, "nobody@example.com").status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_request_that_waited_for_an_address_change_sends_no_code(context, client, user, mailbox):
    verify_email(user, mailbox)
    body = {"newEmail": "new@example.com", "password": PASSWORD}
    user.post("/me/email/change", json=body).raise_for_status()
    code = read_code(mailbox, "new@example.com")

    with run_before_lock(context, lambda: confirm_email(user, code).raise_for_status()):
        client.post("/auth/password-reset", json={"email": user.email}).raise_for_status()

    subjects = [email.subject for email in mailbox.receive_emails(user.email)]
    assert "【つづり】パスワード再設定の確認コード" not in subjects
