from datetime import timedelta

import pytest

from tests.helpers.api_user import ApiUser
from tests.helpers.faults import fail_statement
from tests.helpers.notifications import list_inbox, update_preferences
from tsuzuri.notifications.premium_checks import run_premium_checks

WARNING_TITLE = "食費が予算の80%に達しました"
REACHED_TITLE = "食費の予算を使い切りました"


@pytest.fixture
def subscriber(time_machine, app):
    time_machine.move_to("2026-03-28T12:00+09:00")
    user = ApiUser(app)
    user.set_premium()
    return user


@pytest.fixture
def budget_user(subscriber):
    limits = [{"categoryId": "food", "limitJpy": 30_000}]
    subscriber.put("/budgets/2026-03", json={"limits": limits}).raise_for_status()
    update_preferences(subscriber, monthlySummaryOn=False)
    return subscriber


def add_expense_and_check(user, amount_jpy):
    user.add_entry(amountJpy=-amount_jpy)
    run_premium_checks(user.context)


def list_titles(user):
    return [title for title, _body in list_inbox(user)]


def move_to_april_first(time_machine, hour):
    time_machine.move_to(f"2026-04-01T{hour:02}:00+09:00")


@pytest.mark.parametrize(
    ("amount_jpy", "expected_inbox"),
    [
        (23_999, []),
        (24_000, [(WARNING_TITLE, "予算¥30,000のうち¥24,000を使いました。")]),
        (30_000, [(REACHED_TITLE, "予算¥30,000に対して¥30,000を使いました。")]),
    ],
)
def test_budget_alert_levels(budget_user, amount_jpy, expected_inbox):
    add_expense_and_check(budget_user, amount_jpy)

    assert list_inbox(budget_user) == expected_inbox


def test_each_budget_level_alerts_once(budget_user):
    for amount_jpy in (24_000, 1_000, 5_000, 1_000):
        add_expense_and_check(budget_user, amount_jpy)

    assert list_titles(budget_user) == [REACHED_TITLE, WARNING_TITLE]


def test_no_warning_follows_reached_budget(budget_user):
    add_expense_and_check(budget_user, 30_000)
    [entry] = budget_user.list_transactions()

    budget_user.patch(
        f"/transactions/{entry['id']}", json={"amountJpy": -25_000}
    ).raise_for_status()
    run_premium_checks(budget_user.context)

    assert list_titles(budget_user) == [REACHED_TITLE]


def test_budget_alerts_again_in_next_month(budget_user, time_machine):
    add_expense_and_check(budget_user, 24_000)
    move_to_april_first(time_machine, hour=12)

    add_expense_and_check(budget_user, 24_000)

    assert list_titles(budget_user) == [WARNING_TITLE, WARNING_TITLE]


def test_budget_alert_reaches_synced_device(budget_user):
    budget_user.add_entry(amountJpy=-24_000)
    cursor = budget_user.sync()["cursor"]

    run_premium_checks(budget_user.context)

    assert len(budget_user.sync(cursor)["snapshot"]["notifications"]) == 1


def test_check_without_alert_causes_no_sync(budget_user):
    cursor = budget_user.sync()["cursor"]

    run_premium_checks(budget_user.context)

    assert budget_user.sync(cursor)["snapshot"] is None


def test_no_budget_alert_when_turned_off(budget_user):
    update_preferences(budget_user, budgetAlertOn=False)

    add_expense_and_check(budget_user, 30_000)

    assert list_inbox(budget_user) == []


def test_no_budget_alert_on_free_plan(budget_user):
    budget_user.set_premium(timedelta(days=-1))

    add_expense_and_check(budget_user, 30_000)

    assert list_inbox(budget_user) == []


def test_summary_totals_previous_month(subscriber, time_machine):
    subscriber.add_entry(amountJpy=312_000, kind="income", categoryId="salary")
    add_expense_and_check(subscriber, 4_280)
    move_to_april_first(time_machine, hour=9)

    add_expense_and_check(subscriber, 580)

    assert list_inbox(subscriber) == [("3月のまとめ", "収支 +¥307,720\n収入 ¥312,000・支出 ¥4,280")]


@pytest.mark.parametrize(("hour", "expected_titles"), [(8, []), (9, ["3月のまとめ"])])
def test_summary_waits_until_nine_in_tokyo(subscriber, time_machine, hour, expected_titles):
    add_expense_and_check(subscriber, 580)
    move_to_april_first(time_machine, hour)

    run_premium_checks(subscriber.context)

    assert list_titles(subscriber) == expected_titles


def test_summary_is_sent_once(subscriber, time_machine):
    add_expense_and_check(subscriber, 580)
    move_to_april_first(time_machine, hour=9)

    add_expense_and_check(subscriber, 100)
    add_expense_and_check(subscriber, 200)

    assert list_titles(subscriber) == ["3月のまとめ"]


def test_summary_follows_month_start_day(subscriber):
    subscriber.patch("/me", json={"monthStartDay": 25}).raise_for_status()
    subscriber.add_entry(amountJpy=-100, date="2026-02-25")
    subscriber.add_entry(amountJpy=-200, date="2026-03-24")
    subscriber.add_entry(amountJpy=-400, date="2026-03-25")

    run_premium_checks(subscriber.context)

    assert list_inbox(subscriber) == [("3月のまとめ", "収支 −¥300\n収入 ¥0・支出 ¥300")]


def test_no_summary_when_turned_off(subscriber):
    update_preferences(subscriber, monthlySummaryOn=False)
    subscriber.add_entry(date="2026-02-10")

    run_premium_checks(subscriber.context)

    assert list_inbox(subscriber) == []


def test_failed_check_blocks_no_other_user(app, context, subscriber):
    other_subscriber = ApiUser(app)
    other_subscriber.set_premium()
    for user in (subscriber, other_subscriber):
        user.add_entry(date="2026-02-10")

    with fail_statement(context, containing="INSERT INTO notifications"):
        run_premium_checks(context)

    assert list_titles(subscriber) + list_titles(other_subscriber) == ["2月のまとめ"]
