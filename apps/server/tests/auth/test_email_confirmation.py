from datetime import timedelta

import pytest

from tests.helpers.api_user import PASSWORD, ApiUser
from tests.helpers.identity import build_wrong_code, confirm_email, log_in, read_code, verify_email
from tests.helpers.ledger import get_error

NEW_EMAIL = "new@example.com"


def request_code(user, mailbox):
    user.post("/me/email/verification").raise_for_status()
    return read_code(mailbox, user.email)


def request_change(user, new_email=NEW_EMAIL, password=PASSWORD):
    return user.post("/me/email/change", json={"newEmail": new_email, "password": password})


def change_email(user, mailbox, new_email=NEW_EMAIL):
    request_change(user, new_email).raise_for_status()
    return confirm_email(user, read_code(mailbox, new_email))


def test_code_verifies_email(user, mailbox):
    cursor = user.sync()["cursor"]

    confirm_email(user, request_code(user, mailbox)).raise_for_status()

    assert user.sync(cursor)["snapshot"]["user"]["isEmailVerified"] is True


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("ja", "【つづり】メールアドレスの確認コード"), ("en", "Your Tsuzuri verification code")],
)
def test_code_is_sent_in_the_language_of_the_user(app, mailbox, language, expected_subject):
    user = ApiUser(app, language=language)

    user.post("/me/email/verification").raise_for_status()

    assert [email.subject for email in mailbox.receive_emails(user.email)] == [expected_subject]


def test_code_is_single_use(user, mailbox):
    code = request_code(user, mailbox)
    confirm_email(user, code).raise_for_status()

    assert get_error(confirm_email(user, code)) == (422, "invalid_code")


def test_code_expires_after_15_minutes(user, mailbox, time_machine):
    code = request_code(user, mailbox)
    time_machine.shift(timedelta(minutes=16))

    assert get_error(confirm_email(user, code)) == (422, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(user, mailbox, failure_count, expected_status):
    code = request_code(user, mailbox)
    for _ in range(failure_count):
        assert confirm_email(user, build_wrong_code(code)).status_code == 422

    assert confirm_email(user, code).status_code == expected_status


def test_code_of_another_user_is_refused(user, other_user, mailbox):
    code = request_code(other_user, mailbox)

    assert get_error(confirm_email(user, code)) == (422, "invalid_code")


def test_eleventh_code_in_a_day_is_refused(user):
    statuses = [user.post("/me/email/verification").status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]


def test_change_moves_login_to_the_new_email(client, user, mailbox):
    change_email(user, mailbox).raise_for_status()

    assert log_in(client, NEW_EMAIL).status_code == 200
    assert log_in(client, user.email).status_code == 401


def test_email_is_unchanged_until_the_code_is_confirmed(user):
    request_change(user).raise_for_status()

    assert user.get_snapshot()["user"]["email"] == user.email


def test_change_requires_the_password(user):
    assert get_error(request_change(user, password="wrong")) == (422, "wrong_password")


def test_change_refuses_an_undeliverable_local_part(user):
    assert request_change(user, "花子@example.com").json()["details"] == {"field": "newEmail"}


def test_code_for_the_current_email_cannot_confirm_a_change(user, mailbox):
    request_change(user).raise_for_status()

    profile = confirm_email(user, request_code(user, mailbox)).json()

    assert profile["email"] == user.email


def test_change_to_a_registered_email_is_refused(user, other_user, mailbox):
    assert get_error(change_email(user, mailbox, other_user.email)) == (409, "email_taken")


def test_change_notifies_the_previous_verified_email(user, mailbox):
    verify_email(user, mailbox)

    change_email(user, mailbox).raise_for_status()

    last_email = mailbox.receive_emails(user.email)[-1]
    assert last_email.subject == "【つづり】メールアドレスが変更されました"


def test_change_sends_nothing_to_a_previous_unverified_email(user, mailbox):
    change_email(user, mailbox).raise_for_status()

    assert mailbox.receive_emails(user.email) == []
