from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest
import structlog
import time_machine
from sqlalchemy import update

from tests.helpers.connections import add_bank_transaction, link_institution
from tests.helpers.faults import run_before_lock
from tests.helpers.notifications import (
    list_inbox,
    receive_pushes,
    register_push_token,
    update_preferences,
)
from tsuzuri.clock import get_now
from tsuzuri.notifications.models import Notification
from tsuzuri.notifications.push_delivery import deliver_pending_pushes
from tsuzuri.notifications.push_sender import InvalidPushTokenError


def cause_login_error(user, institution_id="0005"):
    link_institution(user, institution_id, password="incorrect")


def deliver_with_sender(context, push_sender):
    adapters = replace(context.adapters, push_sender=push_sender)
    deliver_pending_pushes(replace(context, adapters=adapters))


def test_new_transaction_is_pushed_when_enabled(premium_user, connection_id, context):
    register_push_token(premium_user)
    update_preferences(premium_user, pushNewTx=True)

    add_bank_transaction(premium_user, connection_id, amountJpy=-580, payee="ヤマダ商店")

    [push] = receive_pushes(context)
    transaction_id = premium_user.get_snapshot()["notifications"][0]["transactionId"]
    assert (push.title, push.body) == ("三菱UFJ銀行に新しい明細", "−¥580 ヤマダ商店")
    assert push.data == {"kind": "new_transactions", "transactionId": transaction_id}


def test_new_transaction_is_not_pushed_when_disabled(premium_user, connection_id, context):
    register_push_token(premium_user)

    add_bank_transaction(premium_user, connection_id, amountJpy=-580, payee="ヤマダ商店")

    assert receive_pushes(context) == []


def test_push_is_sent_once(user, context):
    register_push_token(user)
    cause_login_error(user)

    assert [len(receive_pushes(context)), len(receive_pushes(context))] == [1, 0]


def test_signed_out_device_receives_nothing(user, context):
    register_push_token(user)
    cause_login_error(user)

    user.post("/auth/logout").raise_for_status()

    assert receive_pushes(context) == []


def test_registration_that_waited_for_a_sign_out_is_refused(user, context):
    body = {"platform": "ios", "token": "device-token"}

    with run_before_lock(context, lambda: user.post("/auth/logout").raise_for_status()):
        response = user.put("/notifications/push-token", json=body)

    assert response.status_code == 401


def test_device_with_expired_session_receives_nothing(user, context):
    register_push_token(user)
    cause_login_error(user)

    with time_machine.travel(get_now() + timedelta(days=365)):
        assert receive_pushes(context) == []


def test_device_stops_receiving_for_previous_user(user, other_user, context):
    register_push_token(user)
    register_push_token(other_user)

    cause_login_error(user)

    assert receive_pushes(context) == []


def test_new_token_replaces_previous_token_of_device(user, context):
    register_push_token(user, "old")
    register_push_token(user, "new")

    cause_login_error(user)

    assert [len(receive_pushes(context, "old")), len(receive_pushes(context, "new"))] == [0, 1]


@pytest.mark.parametrize(
    ("error", "expected_push_count"), [(InvalidPushTokenError(), 0), (TimeoutError(), 1)]
)
def test_only_invalid_token_is_deleted(user, context, error, expected_push_count):
    register_push_token(user)
    cause_login_error(user)
    deliver_with_sender(context, Mock(send_push=Mock(side_effect=error)))

    cause_login_error(user, "0009")

    assert len(receive_pushes(context)) == expected_push_count


def test_log_omits_a_sender_error_that_quotes_the_message(user, context):
    register_push_token(user)
    cause_login_error(user)
    push_sender = Mock(send_push=Mock(side_effect=ValueError("三菱UFJ銀行")))

    with structlog.testing.capture_logs([structlog.processors.format_exc_info]) as log_entries:
        deliver_with_sender(context, push_sender)

    assert "push_failed" in str(log_entries)
    assert "三菱UFJ銀行" not in str(log_entries)


def test_notification_that_cannot_be_rendered_blocks_no_other(user, other_user, context):
    cause_login_error(other_user)
    with context.engine.begin() as connection:
        connection.execute(update(Notification).values(parameters={}))
    register_push_token(user)
    cause_login_error(user)

    with pytest.raises(KeyError):
        deliver_pending_pushes(context)

    assert len(receive_pushes(context)) == 1


def test_inbox_works_without_push_sender(user, context):
    register_push_token(user)
    cause_login_error(user)

    deliver_with_sender(context, None)

    assert len(list_inbox(user)) == 1
