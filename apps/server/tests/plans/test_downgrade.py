from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from tests.helpers.api_user import PASSWORD
from tests.helpers.billing import run_billing_jobs, set_billing_state
from tests.helpers.connections import request_link
from tests.helpers.faults import fail_statement
from tsuzuri.clock import get_now, get_today
from tsuzuri.connections.models import Connection
from tsuzuri.users.models import User


def list_disabled_ids(user):
    connections = user.get_snapshot()["connections"]
    return [connection["id"] for connection in connections if connection["status"] == "disabled"]


def is_choice_pending(user):
    return user.get_snapshot()["isConnectionChoicePending"]


def choose_connections(user, connection_ids):
    return user.put("/plan/connections", json={"connectionIds": connection_ids})


@pytest.fixture
def connection_ids(user):
    """Twelve connections of a premium `user`, oldest first."""
    set_billing_state(user, "active")
    banks = user.get("/institutions", params={"kind": "bank"}).json()["institutions"][:12]
    return [request_link(user, bank["id"]).raise_for_status().json()["id"] for bank in banks]


def test_downgrade_disables_the_newest_connections(user, connection_ids):
    set_billing_state(user, "expired")

    assert (list_disabled_ids(user), is_choice_pending(user)) == (connection_ids[10:], True)


def test_worker_downgrades_an_expired_plan(context, user, connection_ids):
    with time_machine.travel(get_now() + timedelta(days=31)):
        run_billing_jobs(context)

    assert list_disabled_ids(user) == connection_ids[10:]


def test_failed_downgrade_blocks_no_other_user(context, user, other_user):
    for expired_user in (user, other_user):
        expired_user.set_premium(timedelta(days=-1))

    with fail_statement(context, containing="UPDATE users"):
        run_billing_jobs(context)

    with context.session_factory() as session:
        assert session.scalar(select(func.count(User.premium_until))) == 1


def test_downgrade_within_the_limit_asks_for_no_choice(user):
    set_billing_state(user, "active")
    request_link(user, "0005")

    set_billing_state(user, "expired")

    assert (list_disabled_ids(user), is_choice_pending(user)) == ([], False)


def test_user_chooses_which_connections_stay(user, connection_ids):
    set_billing_state(user, "expired")

    choose_connections(user, connection_ids[2:])

    assert (list_disabled_ids(user), is_choice_pending(user)) == (connection_ids[:2], False)


def test_unlinking_every_disabled_connection_ends_the_choice(user, connection_ids):
    set_billing_state(user, "expired")

    for connection_id in connection_ids[10:]:
        user.delete(f"/connections/{connection_id}").raise_for_status()

    assert is_choice_pending(user) is False


def test_repeated_expiry_keeps_the_choice(user, connection_ids):
    set_billing_state(user, "expired")
    choose_connections(user, connection_ids[2:])

    set_billing_state(user, "expired")

    assert (list_disabled_ids(user), is_choice_pending(user)) == (connection_ids[:2], False)


def test_choice_of_eleven_connections_changes_nothing(user, connection_ids):
    set_billing_state(user, "expired")

    response = choose_connections(user, connection_ids[1:])

    assert (response.status_code, list_disabled_ids(user)) == (403, connection_ids[10:])


def test_eleventh_choice_in_an_hour_is_refused(user):
    connection_id = request_link(user).json()["id"]

    status_codes = [choose_connections(user, [connection_id]).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]


def test_choice_refuses_a_connection_of_another_user(user, other_user):
    connection_id = request_link(other_user, "0005").json()["id"]

    assert choose_connections(user, [connection_id]).status_code == 404


def test_choice_sent_after_an_upgrade_disables_nothing(user, connection_ids):
    choose_connections(user, connection_ids[:10])

    assert list_disabled_ids(user) == []


def test_upgrade_enables_every_connection(user, connection_ids):
    set_billing_state(user, "expired")

    set_billing_state(user, "active")

    assert (list_disabled_ids(user), is_choice_pending(user)) == ([], False)


def test_old_history_is_hidden_and_returns_on_upgrade(user):
    set_billing_state(user, "active")
    user.add_entry(date=(get_today() - timedelta(days=400)).isoformat())

    set_billing_state(user, "expired")
    free_row_count = len(user.list_transactions())
    set_billing_state(user, "active")

    assert (free_row_count, len(user.list_transactions())) == (0, 1)


def test_renewal_does_not_enable_the_connections_of_a_deleted_user(context, user):
    set_billing_state(user, "active")
    request_link(user, "0005")
    user.post("/me/deletion", json={"password": PASSWORD}).raise_for_status()

    with time_machine.travel(get_now() + timedelta(days=2)):
        run_billing_jobs(context)

    with context.session_factory() as session:
        assert session.scalars(select(Connection.status)).all() == ["disabled"]
