from datetime import timedelta

import time_machine

from tests.helpers.connections import add_bank_transaction, link_institution, refresh_connection
from tests.helpers.notifications import list_inbox
from tests.helpers.schema import count_rows_by_table
from tsuzuri.clock import get_now, get_today
from tsuzuri.connections.models import Connection
from tsuzuri.notifications.inbox import add_notification
from tsuzuri.notifications.models import NotificationKind
from tsuzuri.sync.revisions import begin_revision


def list_read_states(user):
    return [item["readAt"] is not None for item in user.get_snapshot()["notifications"]]


def get_newest_id(user):
    return user.get_snapshot()["notifications"][0]["id"]


def test_first_sync_adds_nothing(premium_user, connection_id):
    assert list_inbox(premium_user) == []


def test_new_transaction_adds_a_notification(premium_user, connection_id):
    add_bank_transaction(premium_user, connection_id, amountJpy=-4_280, payee="ヤマダ{商店}")

    assert list_inbox(premium_user) == [("三菱UFJ銀行に新しい明細", "−¥4,280 ヤマダ{商店}")]


def test_single_transaction_is_linked(premium_user, connection_id):
    add_bank_transaction(premium_user, connection_id, amountJpy=-4_280, payee="ヤマダ商店")

    [transaction] = [
        row for row in premium_user.list_transactions() if row["payee"] == "ヤマダ商店"
    ]
    assert premium_user.get_snapshot()["notifications"][0]["transactionId"] == transaction["id"]


def test_one_sync_makes_one_summary_with_the_largest_amount(premium_user, connection_id):
    path = f"/dev/connections/{connection_id}/transactions"
    premium_user.post(path, json={"amountJpy": 312_000, "payee": "ヤマダ商事"})
    add_bank_transaction(premium_user, connection_id, amountJpy=-580, payee="ヤマダ商店")

    assert list_inbox(premium_user) == [
        ("三菱UFJ銀行に新しい明細が2件", "+¥312,000 ヤマダ商事 ほか")
    ]


def test_repeated_sync_adds_nothing(premium_user, connection_id):
    add_bank_transaction(premium_user, connection_id, amountJpy=-580, payee="ヤマダ商店")

    refresh_connection(premium_user, connection_id)

    assert len(list_inbox(premium_user)) == 1


def test_login_error_adds_a_notification(user):
    link_institution(user, password="incorrect")

    assert list_inbox(user) == [
        ("三菱UFJ銀行にログインできません", "再連携すると、明細の取得を再開します。")
    ]


def test_text_follows_language_change(user):
    link_institution(user, password="incorrect")

    user.patch("/me", json={"language": "en"}).raise_for_status()

    assert list_inbox(user) == [
        ("Can’t log in to 三菱UFJ銀行", "Updates are paused until you relink.")
    ]


def test_marking_read_leaves_later_notification_unread(premium_user, connection_id):
    add_bank_transaction(premium_user, connection_id, amountJpy=-100, payee="A")
    add_bank_transaction(premium_user, connection_id, amountJpy=-200, payee="B")
    newest_id = get_newest_id(premium_user)
    add_bank_transaction(premium_user, connection_id, amountJpy=-300, payee="C")

    premium_user.post("/notifications/read", json={"newestId": newest_id})

    assert list_read_states(premium_user) == [False, True, True]


def test_cannot_mark_another_users_notification(user, other_user):
    link_institution(user, password="incorrect")

    response = other_user.post("/notifications/read", json={"newestId": get_newest_id(user)})

    assert response.status_code == 404


def test_new_notification_deletes_those_older_than_90_days(user, context):
    with time_machine.travel(get_now() - timedelta(days=91)):
        add_login_error(user)

    add_login_error(user)

    assert count_rows_by_table(context)["notifications"] == 1


def test_inbox_omits_notifications_older_than_90_days(user):
    with time_machine.travel(get_now() - timedelta(days=91)):
        add_login_error(user)

    assert list_inbox(user) == []


def test_row_that_the_free_plan_hides_adds_no_notification(user, context):
    connection_id = link_institution(user)
    with context.session_factory.begin() as session:
        session.get_one(Connection, connection_id).created_at -= timedelta(days=500)
    hidden_date = (get_today() - timedelta(days=400)).isoformat()

    add_bank_transaction(user, connection_id, amountJpy=-580, payee="書店", date=hidden_date)

    assert list_inbox(user) == []


def add_login_error(user):
    with user.context.session_factory.begin() as session:
        add_notification(
            session,
            begin_revision(session, user_id=user.id),
            kind=NotificationKind.LOGIN_ERROR,
            parameters={"institution": "三菱UFJ銀行"},
        )
