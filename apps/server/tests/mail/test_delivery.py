import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from tests.helpers.mail import Mailbox
from tsuzuri.clock import get_now
from tsuzuri.mail.delivery import claim_due_email, delete_expired_emails, deliver_queued_emails
from tsuzuri.mail.models import QueuedEmail
from tsuzuri.mail.queue import enqueue_email

RECIPIENT = "hanako@example.com"


@pytest.fixture
def add_email(context, user):
    def enqueue_with_defaults(**overrides):
        email = {"recipient": RECIPIENT, "subject": "Subject", "body": "Body\n", **overrides}
        with context.session_factory.begin() as session:
            enqueue_email(session, user_id=user.id, **email)

    return enqueue_with_defaults


def travel_past_retry_delay():
    return time_machine.travel(get_now() + timedelta(minutes=11))


def list_queue_contents(context):
    with context.session_factory() as session:
        query = select(QueuedEmail.subject, QueuedEmail.body).filter_by(recipient=RECIPIENT)
        return [tuple(row) for row in session.execute(query)]


class RefusingMailbox(Mailbox):
    """Answers the content of the first message to RECIPIENT with `response`."""

    def __init__(self, context, response):
        super().__init__(context)
        self.responses = [response]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if envelope.rcpt_tos == [RECIPIENT] and self.responses:
            return self.responses.pop()
        return await super().handle_DATA(server, session, envelope)


class DisconnectingMailbox(Mailbox):
    """Keeps each message to RECIPIENT, then closes the connection without confirming it."""

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        response = await super().handle_DATA(server, session, envelope)
        if envelope.rcpt_tos == [RECIPIENT]:
            server.transport.abort()
        return response


def test_delivers_japanese_text(add_email, mailbox):
    add_email(subject="確認コードのお知らせ", body="コード: 123456\n.\n以上\n")

    [email] = mailbox.receive_emails(RECIPIENT)

    assert (email.subject, email.body) == ("確認コードのお知らせ", "コード: 123456\n.\n以上\n")


def test_erases_content_after_delivery(add_email, mailbox, context):
    add_email(subject="Code 123456", body="123456")

    deliver_queued_emails(context)

    assert list_queue_contents(context) == [("", "")]


def test_discards_repeated_deduplication_key(add_email, mailbox):
    add_email(deduplication_key="key")
    mailbox.receive_emails(RECIPIENT)
    add_email(deduplication_key="key")

    assert len(mailbox.receive_emails(RECIPIENT)) == 1


@pytest.mark.parametrize(
    "subject",
    ["Hi\r\nBcc: other@example.com", "Hi =?utf-8?q?=0D=0ABcc:_other@example.com?="],
)
def test_subject_cannot_add_header(add_email, mailbox, subject):
    add_email(subject=subject)

    [email] = mailbox.receive_emails(RECIPIENT)

    assert "Bcc" not in email.headers


def test_encodes_international_domain_name(add_email, mailbox):
    add_email(recipient="hanako@日本語.jp")

    assert len(mailbox.receive_emails("hanako@xn--wgv71a119e.jp")) == 1


def test_undeliverable_address_does_not_block_queue(add_email, mailbox):
    add_email(recipient="花子@example.com")
    add_email()

    assert len(mailbox.receive_emails(RECIPIENT)) == 1


def test_delivers_after_an_smtp_outage(add_email, context):
    add_email()
    deliver_queued_emails(context)

    with Mailbox(context) as mailbox, travel_past_retry_delay():
        assert len(mailbox.receive_emails(RECIPIENT)) == 1


def test_delivers_email_claimed_by_crashed_worker(add_email, mailbox, context):
    add_email()
    while claim_due_email(context):
        pass

    with travel_past_retry_delay():
        assert len(mailbox.receive_emails(RECIPIENT)) == 1


@pytest.mark.parametrize(
    ("response", "expected_bodies"), [("451 Try again", ["Body\n"]), ("554 Rejected", [])]
)
def test_retries_only_temporary_refusal(add_email, context, response, expected_bodies):
    add_email()

    with RefusingMailbox(context, response) as mailbox:
        deliver_queued_emails(context)
        with travel_past_retry_delay():
            emails = mailbox.receive_emails(RECIPIENT)

    assert [email.body for email in emails] == expected_bodies


def test_does_not_resend_unconfirmed_message(add_email, context):
    add_email()

    with DisconnectingMailbox(context) as mailbox:
        deliver_queued_emails(context)
        with travel_past_retry_delay():
            assert len(mailbox.receive_emails(RECIPIENT)) == 1


def test_concurrent_workers_send_each_email_once(add_email, mailbox, context):
    for index in range(20):
        add_email(subject=str(index))
    barrier = threading.Barrier(4)

    def run_worker(_index):
        barrier.wait()
        deliver_queued_emails(context)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_worker, range(4)))

    subjects = [int(email.subject) for email in mailbox.list_emails(RECIPIENT)]
    assert sorted(subjects) == list(range(20))


def test_deletes_undelivered_email_after_seven_days(add_email, context):
    add_email()

    with time_machine.travel(get_now() + timedelta(days=8)):
        delete_expired_emails(context)

    assert list_queue_contents(context) == []
