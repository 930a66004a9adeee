import ssl
from dataclasses import replace

import pytest
import trustme
from aiosmtpd.smtp import AuthResult, LoginPassword
from pydantic import SecretStr

from tests.helpers.mail import Mailbox
from tsuzuri.mail.queue import enqueue_email
from tsuzuri.settings import SmtpSecurity

RECIPIENT = "hanako@example.com"


@pytest.fixture(autouse=True)
def queued_email(context, user):
    with context.session_factory.begin() as session:
        enqueue_email(session, user_id=user.id, recipient=RECIPIENT, subject="Hi", body="Hi")


@pytest.fixture
def authority(tmp_path, monkeypatch):
    """A certificate authority that the SMTP client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


def create_server_tls(authority, hostname="127.0.0.1"):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(tls_context)
    return tls_context


def count_delivered_emails(context, settings, **smtp_options):
    context = replace(context, settings=context.settings.model_copy(update=settings))
    with Mailbox(context, **smtp_options) as mailbox:
        return len(mailbox.receive_emails(RECIPIENT))


def verify_login(_server, _session, _envelope, _mechanism, login):
    return AuthResult(success=login == LoginPassword(b"tsuzuri", b"smtp-password"), handled=False)


def test_delivers_over_starttls_with_login(context, authority):
    settings = {
        "smtp_security": SmtpSecurity.STARTTLS,
        "smtp_username": "tsuzuri",
        "smtp_password": SecretStr("smtp-password"),
    }
    server_options = {
        "tls_context": create_server_tls(authority),
        "require_starttls": True,
        "auth_required": True,
        "authenticator": verify_login,
    }

    assert count_delivered_emails(context, settings, **server_options) == 1


def test_delivers_over_implicit_tls(context, authority):
    settings = {"smtp_security": SmtpSecurity.TLS}

    assert count_delivered_emails(context, settings, ssl_context=create_server_tls(authority)) == 1


def test_refuses_certificate_of_another_host(context, authority):
    settings = {"smtp_security": SmtpSecurity.STARTTLS}
    server_tls = create_server_tls(authority, hostname="other.example.com")

    assert count_delivered_emails(context, settings, tls_context=server_tls) == 0


def test_does_not_fall_back_to_plain_text(context):
    assert count_delivered_emails(context, {"smtp_security": SmtpSecurity.STARTTLS}) == 0
