"""The API and the worker keep running during a MySQL outage, and resume after it."""

import pytest

from tests.helpers.api_user import PASSWORD
from tests.helpers.database_proxy import DatabaseProxy
from tests.helpers.processes import build_environment, start_api, start_worker, wait_until
from tsuzuri.mail.queue import enqueue_email

RECIPIENT = "hanako@example.com"

pytestmark = pytest.mark.usefixtures("real_clock")


@pytest.fixture
def proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def environment(proxy, smtp_port):
    return build_environment(DATABASE_URL=proxy.database_url, SMTP_PORT=smtp_port)


@pytest.fixture
def api_client(environment, user, tmp_path):
    """A client that is signed in as `user` to an API whose connections pass through `proxy`."""
    with start_api(environment, tmp_path) as (_process, client):
        login = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
        client.headers["Authorization"] = f"Bearer {login.json()['token']}"
        yield client


def test_entry_refused_during_outage_is_stored_once_on_retry(api_client, proxy, user):
    entry = user.build_entry()

    proxy.stop()
    refusal = api_client.post("/transactions", json=entry)
    proxy.start()
    api_client.post("/transactions", json=entry).raise_for_status()

    assert (refusal.status_code, refusal.json()["code"]) == (503, "service_unavailable")
    assert [row["id"] for row in user.list_transactions()] == [entry["id"]]


def test_first_request_after_restart_succeeds(api_client, proxy):
    proxy.stop()
    proxy.start()

    assert api_client.get("/sync").status_code == 200


def test_worker_resumes_after_outage(environment, proxy, user, context, mailbox, tmp_path):
    with start_worker(environment, tmp_path) as worker:
        proxy.stop()
        worker.wait_for_record(lambda record: "deliver_queued_emails" in record["event"])
        with context.session_factory.begin() as session:
            enqueue_email(session, user_id=user.id, recipient=RECIPIENT, subject="Hi", body="Hi")
        proxy.start()
        wait_until(lambda: mailbox.list_emails(RECIPIENT))

    assert len(mailbox.list_emails(RECIPIENT)) == 1
    assert worker.returncode == 0
