import pytest
from typer.testing import CliRunner

from tests.helpers.back_office import STAFF_EMAIL, STAFF_PASSWORD, submit_login
from tsuzuri import cli


@pytest.fixture
def run_staff_command(app, database_url):
    def run_command(*arguments, password=STAFF_PASSWORD):
        return CliRunner().invoke(
            cli.app,
            ["staff", *arguments],
            input=f"{password}\n{password}\n",
            env={"DATABASE_URL": database_url},
        )

    return run_command


def test_created_login_opens_the_back_office(client, run_staff_command):
    run_staff_command("create", STAFF_EMAIL.upper())

    assert submit_login(client).status_code == 302


def test_short_password_is_refused(run_staff_command):
    assert "at least 12" in run_staff_command("create", STAFF_EMAIL, password="short").output


def test_invalid_address_is_refused(run_staff_command):
    assert "not an e-mail address" in run_staff_command("create", "staff").output


def test_existing_address_is_refused(staff, run_staff_command):
    assert "already exists" in run_staff_command("create", STAFF_EMAIL).output


def test_deleting_a_login_ends_its_session(staff, run_staff_command):
    run_staff_command("delete", STAFF_EMAIL)

    assert staff.get("/admin/").headers["location"] == "http://testserver/admin/login"
