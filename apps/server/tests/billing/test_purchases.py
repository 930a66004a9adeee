from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
import structlog

from tests.helpers.api_user import PASSWORD, ApiUser
from tests.helpers.billing import buy_in_store, get_plan, set_billing_state, submit_purchase
from tsuzuri.adapters import Adapters
from tsuzuri.app import create_app
from tsuzuri.billing.verifier import StoreUnavailableError


@pytest.mark.parametrize(
    ("status", "expected_plan"), [("active", "premium"), ("grace", "premium"), ("expired", "free")]
)
def test_verified_status_decides_the_plan(user, status, expected_plan):
    response = submit_purchase(user, buy_in_store(user, status))

    assert (response.json()["status"], get_plan(user)) == (status, expected_plan)


def test_snapshot_does_not_expose_the_purchase_token(user):
    submit_purchase(user, buy_in_store(user))

    assert set(user.get_snapshot()["subscription"]) == {"productId", "status", "expiresAt"}


def test_token_that_the_store_rejects_stores_nothing(user):
    response = submit_purchase(user, "unknown-token")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_purchase")
    assert user.get_snapshot()["subscription"] is None


def test_submitting_a_purchase_twice_is_idempotent(user):
    token = buy_in_store(user)

    assert submit_purchase(user, token).json() == submit_purchase(user, token).json()


def test_one_purchase_serves_one_user(user, other_user):
    token = buy_in_store(user)
    submit_purchase(user, token)

    response = submit_purchase(other_user, token)

    assert (response.json()["code"], get_plan(other_user)) == ("purchase_in_use", "free")


def test_concurrent_users_cannot_share_a_purchase(user, other_user):
    token = buy_in_store(user)

    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(submit_purchase, [user, other_user], [token, token])

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_purchase_of_a_deleted_user_can_be_restored(user, other_user):
    token = buy_in_store(user)
    submit_purchase(user, token)
    user.post("/me/deletion", json={"password": PASSWORD}).raise_for_status()

    submit_purchase(other_user, token)

    assert get_plan(other_user) == "premium"


def test_restoring_an_expired_purchase_keeps_a_newer_one(user, other_user):
    set_billing_state(user, "active")

    submit_purchase(user, buy_in_store(other_user, "expired"))

    assert get_plan(user) == "premium"


def test_store_outage_is_reported(context, user):
    context.adapters.purchase_verifier.verify_purchase = Mock(side_effect=TimeoutError)

    response = submit_purchase(user, buy_in_store(user))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_log_omits_a_verifier_error_that_quotes_the_token(context, user):
    context.adapters.purchase_verifier.verify_purchase = Mock(side_effect=KeyError("canary-token"))

    with structlog.testing.capture_logs([structlog.processors.format_exc_info]) as log_entries:
        submit_purchase(user, "canary-token")

    assert "store_unavailable" in str(log_entries)
    assert "canary-token" not in str(log_entries)


def test_store_call_holds_no_database_connection(context, user):
    connection_counts = []

    def count_connections(_purchase_token):
        connection_counts.append(context.engine.pool.checkedout())
        raise StoreUnavailableError("timeout")

    context.adapters.purchase_verifier.verify_purchase = count_connections

    submit_purchase(user, "any-token")

    assert connection_counts == [0]


@pytest.mark.usefixtures("app")
def test_server_without_a_verifier_refuses_every_purchase(settings):
    user = ApiUser(create_app(settings, Adapters()))

    response = submit_purchase(user, "any-token")

    assert (response.json()["code"], get_plan(user)) == ("purchases_unavailable", "free")
