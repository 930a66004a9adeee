from tests.helpers.api_user import PASSWORD
from tests.helpers.identity import (
    NEW_PASSWORD,
    build_headers,
    confirm_email,
    log_in,
    read_code,
    verify_email,
)
from tests.helpers.ledger import get_error


def change_password(user, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return user.put("/me/password", json=body)


def test_change_replaces_the_password(client, user):
    change_password(user).raise_for_status()

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert log_in(client, user.email, PASSWORD).status_code == 401


def test_change_ends_only_the_other_sessions(client, user, other_user):
    other_device_headers = build_headers(log_in(client, user.email))

    change_password(user).raise_for_status()

    assert client.get("/sync", headers=other_device_headers).status_code == 401
    assert user.get("/sync").status_code == 200
    assert other_user.get("/sync").status_code == 200


def test_wrong_current_password_is_not_a_401(user):
    assert get_error(change_password(user, "wrong")) == (422, "wrong_password")


def test_ten_wrong_passwords_block_further_checks(user):
    for _ in range(10):
        change_password(user, "wrong")

    assert get_error(change_password(user)) == (429, "rate_limited")


def test_change_cancels_a_pending_email_change(user, mailbox):
    user.post("/me/email/change", json={"newEmail": "new@example.com", "password": PASSWORD})
    code = read_code(mailbox, "new@example.com")

    change_password(user).raise_for_status()

    assert get_error(confirm_email(user, code)) == (422, "invalid_code")


def test_change_notifies_the_verified_email(user, mailbox):
    verify_email(user, mailbox)

    change_password(user).raise_for_status()

    last_email = mailbox.receive_emails(user.email)[-1]
    assert last_email.subject == "【つづり】パスワードが変更されました"
