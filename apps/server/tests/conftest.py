import pytest
from fastapi.testclient import TestClient
from time_machine import escape_hatch

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.settings import create_dev_settings, get_database_url
from tests.helpers.api_user import ApiUser
from tests.helpers.back_office import StaffClient
from tests.helpers.clock import START_TIME
from tests.helpers.mail import Mailbox
from tests.helpers.processes import find_free_port
from tsuzuri.database.migration import load_metadata


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    """Start the clock at START_TIME, so that no result depends on the date or hour of the run."""
    time_machine.move_to(START_TIME)


@pytest.fixture
def real_clock(time_machine):
    """For a test that shares the database with a subprocess, whose clock cannot be moved."""
    time_machine.move_to(escape_hatch.time.time())


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(get_database_url()) as url:
        yield url


@pytest.fixture
def smtp_port():
    """A free loopback port. Nothing listens on it until a test starts a sink."""
    return find_free_port()


@pytest.fixture
def settings(database_url, smtp_port):
    return create_dev_settings(database_url=database_url, smtp_port=smtp_port)


@pytest.fixture
def app(settings):
    """The app with new stand-ins. Every table is emptied after the test."""
    app = create_dev_app(settings)
    yield app
    engine = app.state.context.engine
    with engine.begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    engine.dispose()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def mailbox(context):
    with Mailbox(context) as mailbox:
        yield mailbox


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def user(app):
    return ApiUser(app)


@pytest.fixture
def other_user(app):
    return ApiUser(app)


@pytest.fixture
def premium_user(app):
    user = ApiUser(app)
    user.set_premium()
    return user


@pytest.fixture
def staff(app):
    return StaffClient(app)
