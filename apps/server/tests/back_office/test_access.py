import pytest
from fastapi.testclient import TestClient

from tests.helpers.api_user import PASSWORD
from tests.helpers.back_office import build_offer_form, create_staff_login, submit_login
from tsuzuri.adapters import Adapters
from tsuzuri.app import create_app
from tsuzuri.database.migration import load_metadata

LOGIN_URL = "http://testserver/admin/login"


@pytest.mark.parametrize("view", ["offer", "support-ticket", "plan-grant"])
def test_bearer_token_does_not_open_the_back_office(user, view):
    response = user.get(f"/admin/{view}/list", follow_redirects=False)

    assert response.headers["location"] == LOGIN_URL


@pytest.mark.parametrize("path", ["", "offer/list", "offer/create", "plan-grant/create"])
def test_staff_can_open_each_page(staff, path):
    assert staff.get(f"/admin/{path}").status_code == 200


def test_login_of_an_app_user_is_refused(client, user):
    assert submit_login(client, email=user.email, password=PASSWORD).status_code == 400


def test_wrong_password_is_refused(context, client):
    create_staff_login(context)

    assert submit_login(client, password="wrong").status_code == 400


def test_login_is_blocked_after_five_failures(context, client):
    create_staff_login(context)
    for _ in range(5):
        submit_login(client, password="wrong")

    assert submit_login(client).status_code == 429


def test_production_cookie_is_secure_and_same_site(context, settings):
    create_staff_login(context)
    app = create_app(settings.model_copy(update={"back_office_https_only": True}), Adapters())

    cookie = submit_login(TestClient(app)).headers["set-cookie"].lower()

    assert {"httponly", "samesite=strict", "secure", "path=/admin"} <= set(cookie.split("; "))


def test_logout_invalidates_a_copy_of_the_cookie(app, staff):
    second_browser = TestClient(app, cookies=dict(staff.cookies), follow_redirects=False)

    staff.get("/admin/logout")

    assert second_browser.get("/admin/").headers["location"] == LOGIN_URL


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://testserver", 302), ("http://other.testserver", 403), ("null", 403)],
)
def test_form_is_accepted_only_from_the_same_origin(staff, origin, expected_status):
    response = staff.post(
        "/admin/offer/create", data=build_offer_form(), headers={"Origin": origin}
    )

    assert response.status_code == expected_status


def test_only_offers_tickets_and_grants_have_a_view(staff):
    # A view's path is its model's name, which is the singular of the table's name.
    views = [name.removesuffix("s").replace("_", "-") for name in load_metadata().tables]

    reachable = {view for view in views if staff.get(f"/admin/{view}/list").status_code != 404}

    assert reachable == {"offer", "support-ticket", "plan-grant"}


def test_tickets_cannot_be_exported(staff):
    assert staff.get("/admin/support-ticket/export/csv").status_code == 403


@pytest.mark.parametrize("row_id", ["missing", "存在しない"])
def test_unknown_id_is_not_found(staff, row_id):
    assert staff.get(f"/admin/offer/edit/{row_id}").status_code == 404
