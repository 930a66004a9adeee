from datetime import date

from tests.helpers.planning import create_account, report_balance
from tsuzuri.accounts.models import Account, AccountType
from tsuzuri.api.schema import MIN_DATE
from tsuzuri.balances.service import update_balances
from tsuzuri.sync.revisions import begin_revision


def get_snapshots(user, **params):
    return user.get("/asset-history", params=params).raise_for_status().json()["snapshots"]


def get_totals(user, **params):
    return {row["date"]: row["totalJpy"] for row in get_snapshots(user, **params)}


def create_group(user, *account_ids):
    body = {"name": "Household", "accountIds": account_ids}
    return user.post("/groups", json=body).raise_for_status().json()["id"]


def get_account_totals(user, account_id):
    return get_totals(user, groupId=create_group(user, account_id))


def test_new_user_has_one_zero_snapshot(user):
    assert get_snapshots(user) == [{"date": "2026-06-15", "totalJpy": 0, "byType": None}]


def test_history_is_backfilled_from_the_reported_balance(user):
    account_id = create_account(user)
    user.add_entry(accountId=account_id, date="2026-06-01", amountJpy=-1_000)
    user.add_entry(accountId=account_id, date="2026-06-05", amountJpy=-500)

    report_balance(user, account_id, "2026-06-10", 10_000)

    assert get_account_totals(user, account_id) == {
        "2026-05-31": 11_500,
        "2026-06-01": 10_500,
        "2026-06-05": 10_000,
        "2026-06-10": 10_000,
        "2026-06-15": 10_000,
    }


def test_entry_before_the_first_report_moves_only_earlier_days(user):
    account_id = create_account(user)
    report_balance(user, account_id, "2026-06-10", 10_000)
    user.add_entry(accountId=account_id, date="2026-06-01", amountJpy=-1_000)

    user.add_entry(accountId=account_id, date="2026-06-10", amountJpy=-500)

    assert get_account_totals(user, account_id) == {
        "2026-05-31": 11_500,
        "2026-06-01": 10_500,
        "2026-06-10": 10_000,
        "2026-06-15": 10_000,
    }


def test_securities_keep_their_reported_history_after_a_backdated_entry(user):
    account_id = create_account(user, AccountType.SECURITIES)
    report_balance(user, account_id, "2026-06-01", 100_000)
    report_balance(user, account_id, "2026-06-02", 104_000)
    report_balance(user, account_id, "2026-06-09", 98_000)

    user.add_entry(date="2026-05-01")

    assert get_account_totals(user, account_id) == {
        "2026-06-01": 100_000,
        "2026-06-02": 104_000,
        "2026-06-09": 98_000,
        "2026-06-15": 98_000,
    }


def test_repeated_equal_reports_keep_only_the_first_and_newest(user):
    account_id = create_account(user)

    for day in ["2026-06-01", "2026-06-02", "2026-06-03", "2026-06-04"]:
        report_balance(user, account_id, day, 5_000)

    assert list(get_account_totals(user, account_id)) == ["2026-06-01", "2026-06-04", "2026-06-15"]


def test_withdrawn_report_leaves_the_history(user, context):
    account_id = create_account(user)
    user.add_entry(accountId=account_id, date="2026-06-01", amountJpy=-1_000)
    report_balance(user, account_id, "2026-06-10", 10_000)

    with context.session_factory.begin() as session:
        locked_user = begin_revision(session, user_id=user.id)
        account = session.get_one(Account, account_id)
        account.balance_date, account.dated_balance_jpy = MIN_DATE, 0
        update_balances(session, locked_user, start_date=date(2026, 6, 15))

    assert get_account_totals(user, account_id) == {
        "2026-05-31": 0,
        "2026-06-01": -1_000,
        "2026-06-15": -1_000,
    }


def test_new_account_does_not_appear_as_a_gain(user):
    report_balance(user, create_account(user), "2026-06-01", 1_000)

    report_balance(user, create_account(user), "2026-06-15", 50_000)

    assert set(get_totals(user).values()) == {51_000}


def test_old_cash_spending_puts_no_cash_in_the_wallet(user):
    user.add_entry(date="2026-05-01", amountJpy=-3_000)

    assert get_totals(user) == {"2026-06-14": 0, "2026-06-15": 0}


def test_backfilled_card_is_never_an_asset(user):
    card_id = create_account(user, AccountType.CARD)
    user.add_entry(accountId=card_id, date="2026-05-01", amountJpy=-9_000)
    user.add_entry(accountId=card_id, date="2026-06-01", amountJpy=-2_000)

    report_balance(user, card_id, "2026-06-15", -2_000)

    assert get_account_totals(user, card_id) == {
        "2026-04-30": 0,
        "2026-05-01": 0,
        "2026-06-01": -2_000,
        "2026-06-15": -2_000,
    }


def test_last_snapshot_equals_the_sum_of_current_balances(user):
    report_balance(user, create_account(user), "2026-06-01", 10_000)
    user.add_entry(date="2026-07-01", amountJpy=-580)

    accounts = user.get_snapshot()["accounts"]

    assert sum(account["balanceJpy"] for account in accounts) == 9_420
    assert get_snapshots(user)[-1] == {"date": "2026-06-15", "totalJpy": 9_420, "byType": None}


def test_free_history_starts_one_year_ago(user):
    account_id = create_account(user)
    report_balance(user, account_id, "2024-01-10", 1_000)
    report_balance(user, account_id, "2025-01-10", 2_000)

    assert get_account_totals(user, account_id) == {"2025-06-15": 2_000, "2026-06-15": 2_000}


def test_premium_history_older_than_a_year_keeps_one_snapshot_a_month(premium_user):
    account_id = create_account(premium_user)
    for day, balance in [("01-10", 1), ("02-01", 2), ("02-20", 3), ("03-05", 4)]:
        report_balance(premium_user, account_id, f"2024-{day}", balance)

    assert get_account_totals(premium_user, account_id) == {
        "2024-01-10": 1,
        "2024-02-20": 3,
        "2024-03-05": 4,
        "2026-06-15": 4,
    }


def test_premium_snapshot_has_assets_by_type(premium_user):
    report_balance(premium_user, create_account(premium_user), "2026-06-01", 10_000)
    card_id = create_account(premium_user, AccountType.CARD)
    report_balance(premium_user, card_id, "2026-06-01", -4_000)

    assert get_snapshots(premium_user)[-1] == {
        "date": "2026-06-15",
        "totalJpy": 6_000,
        "byType": {"cash": 0, "deposit": 10_000, "card": -4_000},
    }


def test_history_of_another_users_group_is_not_found(user, other_user):
    group_id = create_group(other_user, other_user.wallet_id)

    assert user.get("/asset-history", params={"groupId": group_id}).status_code == 404
