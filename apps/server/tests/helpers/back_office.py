import re
from datetime import timedelta

from fastapi.testclient import TestClient

from tsuzuri.back_office.staff import create_staff_member
from tsuzuri.clock import TOKYO, get_now

STAFF_EMAIL = "staff@example.com"
STAFF_PASSWORD = "staff-password-1234"


def format_form_time(offset):
    return f"{(get_now() + offset).astimezone(TOKYO):%Y-%m-%d %H:%M:%S}"


def build_offer_form(**overrides):
    return {
        "kind": "offer",
        "title": "定期預金",
        "body": "特別金利です。",
        "starts_at": format_form_time(timedelta(days=-1)),
        "ends_at": format_form_time(timedelta(days=1)),
        "is_published": "y",
        **overrides,
    }


def submit_login(client, *, email=STAFF_EMAIL, password=STAFF_PASSWORD):
    body = {"username": email, "password": password}
    return client.post("/admin/login", data=body, follow_redirects=False)


def create_staff_login(context):
    with context.session_factory.begin() as session:
        create_staff_member(session, email=STAFF_EMAIL, password=STAFF_PASSWORD)


class StaffClient(TestClient):
    """A browser that is signed in to the back office."""

    def __init__(self, app):
        super().__init__(app, follow_redirects=False)
        create_staff_login(app.state.context)
        submit_login(self)

    def publish_offer(self, **overrides):
        return self.post("/admin/offer/create", data=build_offer_form(**overrides))

    def reply_to_ticket(self, ticket_id, reply):
        return self.post(f"/admin/support-ticket/edit/{ticket_id}", data={"reply": reply})

    def list_ticket_subjects(self):
        return re.findall(
            r'<a href="edit/.+?">(.*?)</a>', self.get("/admin/support-ticket/list").text
        )

    def grant_plan(self, email, duration=timedelta(days=30)):
        form = {"email": email, "expires_at": format_form_time(duration), "reason": "お詫び"}
        return self.post("/admin/plan-grant/create", data=form)
