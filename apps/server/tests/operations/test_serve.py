"""Runs the `tsuzuri serve` command as an operator does."""

import subprocess
import sys

import pytest

from tests.helpers.api_user import PASSWORD, build_signup_body
from tests.helpers.processes import TSUZURI, build_environment, start_api

ADAPTERS_MODULE = """
from unittest.mock import Mock
from tsuzuri.adapters import Adapters

def create_adapters():
    return Adapters(purchase_verifier=Mock())
"""


@pytest.fixture(scope="module")
def api(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("serve")
    (directory / "operator_adapters.py").write_text(ADAPTERS_MODULE)
    environment = build_environment(
        DATABASE_URL=database_url,
        PYTHONPATH=directory,
        ADAPTERS_FACTORY="operator_adapters:create_adapters",
    )
    with start_api(environment, directory) as process_and_client:
        yield process_and_client


def fetch_log_record(api, method, path, **options):
    process, client = api
    request_id = client.request(method, path, **options).headers["X-Request-ID"]
    return process.wait_for_record(lambda record: record.get("request_id") == request_id)


def test_logs_request_as_json_without_query_string(api):
    record = fetch_log_record(api, "GET", "/health?search=private")

    assert (record["method"], record["path"], record["status"]) == ("GET", "/health", 200)


def test_keeps_request_id_of_proxy(api):
    record = fetch_log_record(api, "GET", "/health", headers={"X-Request-ID": "proxy-1"})

    assert record["request_id"] == "proxy-1"


def test_replaces_malformed_request_id(api):
    record = fetch_log_record(api, "GET", "/health", headers={"X-Request-ID": "x" * 65})

    assert len(record["request_id"]) == 32


def test_takes_client_address_from_trusted_proxy_only(api):
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    assert fetch_log_record(api, "GET", "/health", headers=headers)["client_ip"] == "203.0.113.7"


def test_log_holds_no_password(api):
    fetch_log_record(api, "POST", "/auth/login", json=build_signup_body())

    process, _client = api
    assert PASSWORD not in process.log_path.read_text()


def test_has_no_dev_routes(api):
    _process, client = api

    assert client.get("/dev/emails", params={"recipient": "a@example.com"}).status_code == 404


def test_uses_only_adapters_of_factory(api, user):
    _process, client = api
    login = client.post("/auth/login", json={"email": user.email, "password": PASSWORD})

    page = client.get("/sync", headers={"Authorization": f"Bearer {login.json()['token']}"}).json()

    capabilities = page["snapshot"]["capabilities"]
    assert (capabilities["canVerifyPurchases"], capabilities["canCopyLinks"]) == (True, False)


@pytest.mark.parametrize("command", ["serve", "worker"])
def test_refuses_to_start_without_secret(command):
    environment = build_environment(JWT_SECRET="")

    result = subprocess.run([TSUZURI, command], env=environment, capture_output=True, text=True)

    assert result.returncode == 1
    assert result.stderr == "Invalid configuration: JWT_SECRET is not set\n"


def test_command_line_does_not_import_api_before_a_command_needs_it():
    script = "import sys, tsuzuri.cli; print('fastapi' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True) == "False\n"
