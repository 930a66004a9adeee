from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.stand_ins.institution_connector import LOGIN_ID, PASSWORD
from tests.helpers.api_user import ApiUser
from tests.helpers.connections import (
    get_connection,
    link_institution,
    list_linked_accounts,
    request_link,
)
from tsuzuri.adapters import Adapters
from tsuzuri.app import create_app
from tsuzuri.connections.jobs import sync_due_connections


def relink(user, connection_id, *, login_id=LOGIN_ID):
    body = {"loginId": login_id, "password": PASSWORD}
    return user.put(f"/connections/{connection_id}/credentials", json=body)


def request_links(user, *, count):
    return [request_link(user, login_id=f"member-{index}").json()["id"] for index in range(count)]


def test_link_responds_before_the_first_sync(user):
    response = request_link(user)

    assert (response.status_code, response.json()["status"]) == (201, "syncing")


def test_first_sync_sets_status_ok(user):
    connection = get_connection(user, link_institution(user))

    assert connection["status"] == "ok"
    assert connection["lastSyncAt"] is not None


def test_first_sync_stores_the_reported_balance(user):
    link_institution(user)

    [account] = list_linked_accounts(user)
    assert (account["name"], account["balanceJpy"]) == ("普通預金", 842_300)


def test_first_sync_stores_categorized_rows(user):
    link_institution(user, "mobile-suica")

    rows = {(row["amountJpy"], row["categoryId"]) for row in user.list_transactions()}
    assert rows == {(-418, "transport.train"), (-356, "food.convenience")}


@pytest.mark.parametrize(
    ("institution_id", "expected_type"),
    [("jcb-card", "card"), ("d-point", "points"), ("docomo", "card"), ("monex", "securities")],
)
def test_account_type_suits_the_institution(user, institution_id, expected_type):
    link_institution(user, institution_id)

    assert [account["type"] for account in list_linked_accounts(user)] == [expected_type]


def test_wrong_password_sets_login_error(user):
    connection_id = link_institution(user, password="wrong")

    assert get_connection(user, connection_id)["status"] == "login_error"
    assert user.list_transactions() == []


def test_relink_sets_status_back_to_syncing(user):
    connection_id = link_institution(user, password="wrong")

    assert relink(user, connection_id).json()["status"] == "syncing"


def test_relink_marks_only_its_own_login_error_read(user):
    connection_id = link_institution(user, "0005", password="incorrect")
    link_institution(user, "0009", password="incorrect")

    relink(user, connection_id).raise_for_status()

    notifications = user.get_snapshot()["notifications"]
    assert [each["title"] for each in notifications if each["readAt"] is None] == [
        "三井住友銀行にログインできません"
    ]


def test_relink_syncs_with_the_new_credentials(user, context):
    connection_id = link_institution(user, password="wrong")

    relink(user, connection_id)
    sync_due_connections(context)

    assert get_connection(user, connection_id)["status"] == "ok"


def test_same_login_cannot_be_linked_twice(user):
    request_link(user)

    assert request_link(user).json()["code"] == "already_linked"


def test_relink_cannot_take_the_login_of_another_connection(user):
    request_link(user)
    [connection_id] = request_links(user, count=1)

    assert relink(user, connection_id).json()["code"] == "already_linked"


def test_link_refuses_a_transfer_credential(user):
    body = {"institutionId": "0005", "loginId": "a", "password": "b", "oneTimePassword": "123456"}

    assert user.post("/connections", json=body).status_code == 422


def test_eleventh_link_of_a_free_user_is_refused(user):
    request_links(user, count=10)

    response = request_link(user)

    assert (response.status_code, response.json()["details"]) == (403, {"limit": "connections"})
    assert len(user.get_snapshot()["connections"]) == 10


def test_premium_user_has_no_connection_limit(premium_user):
    request_links(premium_user, count=10)

    assert request_link(premium_user).status_code == 201


def test_concurrent_links_cannot_exceed_the_limit(user):
    request_links(user, count=9)

    with user, ThreadPoolExecutor(5) as executor:
        institution_ids = ["0001", "0009", "0010", "0036", "9900"]
        responses = list(executor.map(lambda code: request_link(user, code), institution_ids))

    assert sorted(response.status_code for response in responses) == [201, 403, 403, 403, 403]


def test_another_users_connection_is_not_found(user, other_user):
    connection_id = link_institution(user)

    responses = [
        other_user.post(f"/connections/{connection_id}/refresh"),
        relink(other_user, connection_id),
        other_user.delete(f"/connections/{connection_id}"),
        other_user.post(f"/dev/connections/{connection_id}/maintenance"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


class TestWithoutConnector:
    @pytest.fixture
    def production_user(self, app, settings):
        production_app = create_app(settings, Adapters())
        yield ApiUser(production_app)
        production_app.state.context.engine.dispose()

    def test_snapshot_reports_no_linking_capability(self, production_user):
        capabilities = production_user.get("/sync").json()["snapshot"]["capabilities"]

        assert capabilities["canLinkInstitutions"] is False

    def test_institution_is_not_linkable(self, production_user):
        assert production_user.get("/institutions/0005").json()["isLinkable"] is False

    def test_link_is_refused(self, production_user):
        assert request_link(production_user).json()["code"] == "institution_not_linkable"

    def test_directory_has_no_fictional_institution(self, production_user):
        assert production_user.get("/institutions/komorebi-bank").status_code == 404

    def test_copy_links_is_not_offered(self, production_user):
        login = {"email": "ledger@example.com", "password": "ledger-password"}

        assert production_user.post("/general-ledger/links", json=login).status_code == 404
