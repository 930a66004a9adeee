import re

from tests.helpers.api_user import PASSWORD

NEW_PASSWORD = "a-brand-new-password"


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def build_headers(token_response):
    return {"Authorization": f"Bearer {token_response.raise_for_status().json()['token']}"}


def read_code(mailbox, recipient):
    """Return the code in the newest e-mail to `recipient`."""
    return re.search(r"^\d{6}$", mailbox.receive_emails(recipient)[-1].body, re.MULTILINE)[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def confirm_email(user, code):
    return user.post("/me/email/confirmation", json={"code": code})


def verify_email(user, mailbox):
    user.post("/me/email/verification").raise_for_status()
    confirm_email(user, read_code(mailbox, user.email)).raise_for_status()
