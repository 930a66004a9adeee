from datetime import timedelta

import pytest
import time_machine

from tests.helpers.connections import (
    add_bank_transaction,
    get_connection,
    link_institution,
    refresh_connection,
    request_link,
)
from tests.helpers.identity import verify_email
from tests.helpers.mail import Mailbox
from tests.helpers.notifications import list_inbox, update_preferences
from tsuzuri.clock import get_now
from tsuzuri.connections.jobs import sync_due_connections
from tsuzuri.mail.delivery import deliver_queued_emails


@pytest.fixture
def subscriber(premium_user):
    update_preferences(premium_user, alertEmailOn=True, alertThresholdJpy=100_000)
    return premium_user


def add_movement(user, connection_id, amount_jpy=-150_000, payee="ヤマダ不動産"):
    add_bank_transaction(user, connection_id, amountJpy=amount_jpy, payee=payee)


def receive_alerts(mailbox, user):
    emails = mailbox.receive_emails(user.email)
    return [email for email in emails if "入出金" in email.subject or "large" in email.subject]


@pytest.mark.parametrize(
    ("amount_jpy", "expected_count"),
    [(-150_000, 1), (-100_000, 1), (100_000, 1), (-99_999, 0), (99_999, 0)],
)
def test_alerts_from_threshold(subscriber, connection_id, mailbox, amount_jpy, expected_count):
    add_movement(subscriber, connection_id, amount_jpy)

    assert len(receive_alerts(mailbox, subscriber)) == expected_count


def test_repeated_sync_sends_no_second_alert(subscriber, connection_id, mailbox):
    add_movement(subscriber, connection_id)
    receive_alerts(mailbox, subscriber)

    refresh_connection(subscriber, connection_id)

    assert len(receive_alerts(mailbox, subscriber)) == 1


def test_relink_after_deleting_the_history_sends_no_second_alert(
    subscriber, connection_id, mailbox, context
):
    add_movement(subscriber, connection_id)
    path = f"/connections/{connection_id}"
    subscriber.delete(path, params={"deletesHistory": True}).raise_for_status()
    new_connection_id = request_link(subscriber).json()["id"]
    bank_rows = context.adapters.institution_connector.added_transactions
    bank_rows[new_connection_id] = bank_rows[connection_id]

    sync_due_connections(context)

    assert len(list_inbox(subscriber)) == 2
    assert len(receive_alerts(mailbox, subscriber)) == 1


def test_two_equal_transactions_send_two_alerts(subscriber, connection_id, mailbox):
    add_movement(subscriber, connection_id)
    add_movement(subscriber, connection_id)

    assert len(receive_alerts(mailbox, subscriber)) == 2


def test_backfilled_history_sends_no_alert(subscriber, mailbox):
    update_preferences(subscriber, alertThresholdJpy=1)

    link_institution(subscriber)

    assert receive_alerts(mailbox, subscriber) == []


def test_sends_no_alert_when_turned_off(premium_user, connection_id, mailbox):
    add_movement(premium_user, connection_id)

    assert receive_alerts(mailbox, premium_user) == []


def test_sends_no_alert_after_premium_expires(subscriber, connection_id, mailbox):
    subscriber.set_premium(timedelta(days=-1))

    add_movement(subscriber, connection_id)

    assert receive_alerts(mailbox, subscriber) == []


def test_verified_address_receives_details(subscriber, connection_id, mailbox):
    verify_email(subscriber, mailbox)

    add_movement(subscriber, connection_id)

    [email] = receive_alerts(mailbox, subscriber)
    assert email.subject == "【つづり】−¥150,000の入出金がありました"
    assert "内容: ヤマダ不動産\n金額: −¥150,000\n" in email.body


def test_unverified_address_receives_no_details(subscriber, connection_id, mailbox):
    add_movement(subscriber, connection_id)

    [email] = receive_alerts(mailbox, subscriber)
    text = email.subject + email.body
    assert [detail for detail in ("¥", "ヤマダ", "三菱UFJ") if detail in text] == []


def test_alert_uses_language_of_user(subscriber, connection_id, mailbox):
    verify_email(subscriber, mailbox)
    subscriber.patch("/me", json={"language": "en"}).raise_for_status()

    add_movement(subscriber, connection_id)

    [email] = receive_alerts(mailbox, subscriber)
    assert email.subject == "Tsuzuri: large transaction of −¥150,000"


def test_payee_stays_on_one_line_of_plain_text(subscriber, connection_id, mailbox):
    verify_email(subscriber, mailbox)

    add_movement(subscriber, connection_id, payee="<b>{amount}</b>\r\nBcc: other@example.com")

    [email] = receive_alerts(mailbox, subscriber)
    assert email.headers["Content-Type"] == 'text/plain; charset="utf-8"'
    assert "内容: <b>{amount}</b> Bcc: other@example.com\n" in email.body


def test_sync_succeeds_while_smtp_is_down(subscriber, connection_id, context):
    add_movement(subscriber, connection_id)
    deliver_queued_emails(context)

    assert get_connection(subscriber, connection_id)["status"] == "ok"
    assert -150_000 in [row["amountJpy"] for row in subscriber.list_transactions()]


def test_alert_is_sent_after_an_smtp_outage(subscriber, connection_id, context):
    add_movement(subscriber, connection_id)
    deliver_queued_emails(context)

    with Mailbox(context) as mailbox, time_machine.travel(get_now() + timedelta(minutes=1)):
        assert len(receive_alerts(mailbox, subscriber)) == 1
