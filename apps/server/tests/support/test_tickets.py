import pytest

from tests.helpers.api_user import ApiUser
from tests.helpers.notifications import receive_pushes, register_push_token


def post_ticket(user, subject="連携できない", body="エラーになります。"):
    return user.post("/support/tickets", json={"subject": subject, "body": body})


def create_ticket(user, **fields):
    return post_ticket(user, **fields).raise_for_status().json()["id"]


def post_follow_up(user, ticket_id):
    return user.post(f"/support/tickets/{ticket_id}/messages", json={"body": "まだ直りません。"})


def get_only_ticket(user):
    [ticket] = user.get("/support/tickets").json()
    return ticket


def test_new_ticket_is_open(user):
    create_ticket(user)

    assert get_only_ticket(user)["status"] == "open"


@pytest.mark.parametrize("fields", [{"subject": " "}, {"body": ""}, {"body": "あ" * 4001}])
def test_invalid_ticket_is_refused(user, fields):
    assert post_ticket(user, **fields).status_code == 422


def test_tickets_of_another_user_are_not_listed(user, other_user):
    create_ticket(other_user)

    assert user.get("/support/tickets").json() == []


def test_ticket_of_another_user_takes_no_message(user, other_user):
    assert post_follow_up(user, create_ticket(other_user)).status_code == 404


def test_21st_message_of_a_day_is_refused(user):
    for _ in range(20):
        create_ticket(user)

    assert post_ticket(user).status_code == 429


def test_reply_is_shown_to_the_user(staff, user):
    staff.reply_to_ticket(create_ticket(user), "再連携をお試しください。")

    ticket = get_only_ticket(user)

    assert ticket["status"] == "answered"
    assert [(message["isFromStaff"], message["body"]) for message in ticket["messages"]] == [
        (False, "エラーになります。"),
        (True, "再連携をお試しください。"),
    ]


def test_reply_is_emailed_in_the_language_of_the_user(app, staff, mailbox):
    user = ApiUser(app, language="en")

    staff.reply_to_ticket(create_ticket(user), "Please link {again}.")

    email = mailbox.receive_emails(user.email)[-1]
    assert email.subject == "Tsuzuri support has replied"
    assert "Please link {again}." in email.body


def test_reply_reaches_the_inbox_of_a_synced_device(staff, user):
    ticket_id = create_ticket(user, subject="連携{できない}")
    cursor = user.sync()["cursor"]

    staff.reply_to_ticket(ticket_id, "再連携をお試しください。")

    [notification] = user.sync(cursor)["snapshot"]["notifications"]
    assert (notification["title"], notification["body"], notification["ticketId"]) == (
        "サポートから返信が届きました",
        "連携{できない}",
        ticket_id,
    )


def test_reply_is_pushed_with_the_ticket_id(context, staff, user):
    register_push_token(user)
    ticket_id = create_ticket(user)

    staff.reply_to_ticket(ticket_id, "再連携をお試しください。")

    [push] = receive_pushes(context)
    assert push.data == {"kind": "support_reply", "ticketId": ticket_id}


def test_empty_reply_leaves_the_ticket_open(staff, user):
    response = staff.reply_to_ticket(create_ticket(user), " ")

    assert (response.status_code, get_only_ticket(user)["status"]) == (400, "open")


def test_follow_up_reopens_the_ticket(staff, user):
    ticket_id = create_ticket(user)
    staff.reply_to_ticket(ticket_id, "再連携をお試しください。")

    assert post_follow_up(user, ticket_id).json()["status"] == "open"


def test_queue_lists_open_tickets_with_premium_first(staff, user, premium_user):
    staff.reply_to_ticket(create_ticket(premium_user, subject="answered"), "はい。")
    older_ticket_id = create_ticket(user, subject="free older")
    create_ticket(user, subject="free newer")
    create_ticket(premium_user, subject="premium")
    post_follow_up(user, older_ticket_id)

    assert staff.list_ticket_subjects() == ["premium", "free older", "free newer", "answered"]


def test_queue_is_searchable_by_address(staff, user, other_user):
    create_ticket(user, subject="first subject")
    create_ticket(other_user, subject="second subject")

    page = staff.get("/admin/support-ticket/list", params={"search": user.email}).text

    assert ("first subject" in page, "second subject" in page) == (True, False)


@pytest.mark.parametrize("path", ["list", "edit/{ticket_id}"])
def test_back_office_escapes_the_text_of_users(staff, user, path):
    ticket_id = create_ticket(user, subject="<blink>件名", body="<blink>本文")

    page = staff.get(f"/admin/support-ticket/{path.format(ticket_id=ticket_id)}").text

    assert "&lt;blink&gt;件名" in page
    assert "<blink>" not in page
