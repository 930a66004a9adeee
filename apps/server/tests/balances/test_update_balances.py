import random
from datetime import date, timedelta

import pytest
from sqlalchemy import event, select, text

from tests.helpers.planning import create_account, insert_expenses, report_balance
from tsuzuri.balances.models import DailyBalance
from tsuzuri.balances.service import update_balances
from tsuzuri.sync.revisions import begin_revision

TODAY = date(2026, 6, 15)


def list_days(day_count):
    return [TODAY - timedelta(days=offset) for offset in range(day_count)]


def count_statements(user):
    statements = []
    with user.context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        event.listen(session.connection(), "before_execute", lambda *_: statements.append(1))
        update_balances(session, locked_user, start_date=date(2020, 1, 1))
    return len(statements)


def count_row_operations(session):
    """Return how many rows the storage engine has read and written on this connection."""
    counters = session.execute(text("SHOW SESSION STATUS LIKE 'Handler_%'"))
    prefixes = ("Handler_read", "Handler_write", "Handler_update", "Handler_delete")
    return sum(int(value) for name, value in counters if name.startswith(prefixes))


def get_stored_balance(user, account_id, day):
    query = (
        select(DailyBalance.balance_jpy)
        .where(DailyBalance.account_id == account_id, DailyBalance.date <= day)
        .order_by(DailyBalance.date.desc())
    )
    with user.context.session_factory() as session:
        return session.scalar(query.limit(1))


def test_balance_is_the_dated_balance_plus_later_rows(user):
    account_id = create_account(user)
    report_balance(user, account_id, "2026-06-10", 10_000)

    user.add_entry(accountId=account_id, date="2026-06-10", amountJpy=-1_000)
    user.add_entry(accountId=account_id, date="2026-06-11", amountJpy=-580)

    assert user.get_balance(account_id) == 9_420


def test_deleting_an_entry_restores_the_balance(user):
    entry = user.add_entry(amountJpy=-580)

    user.delete(f"/transactions/{entry['id']}").raise_for_status()

    assert user.get_balance(user.wallet_id) == 0


def test_unpaired_transfer_moves_both_accounts(user):
    account_id = create_account(user)

    user.add_entry(
        accountId=account_id, amountJpy=-3_000, kind="transfer", transferAccountId=user.wallet_id
    )

    assert (user.get_balance(account_id), user.get_balance(user.wallet_id)) == (-3_000, 3_000)


def test_statement_count_does_not_grow_with_rows_or_accounts(user, other_user):
    insert_expenses(user, create_account(user), list_days(1))
    for _ in range(8):
        insert_expenses(other_user, create_account(other_user), list_days(50))

    assert count_statements(other_user) == count_statements(user)


def test_update_from_today_touches_few_rows_of_a_large_ledger(user, context):
    for _ in range(2):
        insert_expenses(user, create_account(user), list_days(2_500) * 2)

    with context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        count_before = count_row_operations(session)
        update_balances(session, locked_user, start_date=TODAY)
        operation_count = count_row_operations(session) - count_before

    assert operation_count < 100


@pytest.mark.parametrize("seed", range(5))
def test_incremental_updates_match_a_direct_sum(user, seed):
    generator = random.Random(seed)
    account_id = create_account(user)
    days = list_days(12)
    report_date = generator.choice(days)
    report_balance(user, account_id, report_date.isoformat(), 10_000)
    entries = {}

    for _ in range(20):
        values = {
            "date": generator.choice(days).isoformat(),
            "amountJpy": -generator.randint(1, 999),
        }
        action = generator.choice(["add", "add", "edit", "delete"]) if entries else "add"
        if action == "add":
            entries[user.add_entry(accountId=account_id, **values)["id"]] = values
            continue
        entry_id = generator.choice(list(entries))
        if action == "edit":
            user.patch(f"/transactions/{entry_id}", json=values).raise_for_status()
            entries[entry_id] = values
        else:
            user.delete(f"/transactions/{entry_id}").raise_for_status()
            del entries[entry_id]

    def sum_through(day):
        return sum(row["amountJpy"] for row in entries.values() if row["date"] <= day.isoformat())

    first_date = min(report_date, *(date.fromisoformat(row["date"]) for row in entries.values()))
    expected = {
        day: 10_000 + sum_through(day) - sum_through(report_date)
        for day in days
        if day >= first_date
    }
    assert {day: get_stored_balance(user, account_id, day) for day in expected} == expected
