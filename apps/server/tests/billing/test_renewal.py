from datetime import timedelta
from unittest.mock import Mock

import pytest

from tests.helpers.billing import (
    buy_in_store,
    get_plan,
    run_billing_jobs,
    set_billing_state,
    submit_purchase,
)
from tsuzuri.billing.models import SubscriptionStatus


@pytest.fixture
def subscriber(user):
    """A user whose period ends in 6 days, before the bearer token expires."""
    set_billing_state(user, "grace")
    return user


def test_plan_expires_without_the_app_or_the_worker(time_machine, subscriber):
    time_machine.shift(timedelta(days=7))

    snapshot = subscriber.get_snapshot()

    assert (snapshot["user"]["plan"], snapshot["subscription"]["status"]) == ("free", "expired")


def test_plan_stays_premium_during_the_renewal_leeway(time_machine, subscriber):
    time_machine.shift(timedelta(days=6, minutes=30))

    assert get_plan(subscriber) == "premium"


def test_worker_records_a_renewal(context, time_machine, subscriber):
    time_machine.shift(timedelta(days=6))
    buy_in_store(subscriber, "active")

    run_billing_jobs(context)
    time_machine.shift(timedelta(days=1))

    assert get_plan(subscriber) == "premium"


def test_worker_records_a_refund_within_a_day(context, time_machine, subscriber):
    buy_in_store(subscriber, "expired")
    time_machine.shift(timedelta(days=1))

    run_billing_jobs(context)

    assert get_plan(subscriber) == "free"


def test_worker_ends_a_purchase_that_the_store_rejects(context, time_machine, subscriber):
    context.adapters.purchase_verifier.purchases.clear()
    time_machine.shift(timedelta(days=1))

    run_billing_jobs(context)

    assert get_plan(subscriber) == "free"


def test_store_outage_keeps_the_plan(context, time_machine, subscriber):
    context.adapters.purchase_verifier.verify_purchase = Mock(side_effect=TimeoutError)
    time_machine.shift(timedelta(days=1))

    run_billing_jobs(context)

    assert get_plan(subscriber) == "premium"


def test_verifier_failure_for_one_user_blocks_no_other(
    context, time_machine, subscriber, other_user
):
    set_billing_state(other_user, "active")
    refunded_token = buy_in_store(other_user, "expired")
    verifier = context.adapters.purchase_verifier
    verifier.verify_purchase = Mock(side_effect=[KeyError(), verifier.purchases[refunded_token]])
    time_machine.shift(timedelta(days=1))

    run_billing_jobs(context)

    assert (get_plan(subscriber), get_plan(other_user)) == ("premium", "free")


def test_late_store_response_for_a_replaced_purchase_is_discarded(
    context, time_machine, subscriber
):
    verifier = context.adapters.purchase_verifier
    verifier.set_purchase("new-token", SubscriptionStatus.ACTIVE)
    verify_purchase = verifier.verify_purchase

    def verify_after_replacement(purchase_token):
        verifier.verify_purchase = verify_purchase
        submit_purchase(subscriber, "new-token").raise_for_status()
        return verify_purchase(purchase_token)

    verifier.verify_purchase = verify_after_replacement
    time_machine.shift(timedelta(days=1))

    run_billing_jobs(context)

    assert subscriber.get_snapshot()["subscription"]["status"] == "active"
