import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.database import create_temporary_database
from dev.settings import create_dev_settings
from tests.helpers.database_proxy import DatabaseProxy


def create_client(database_url, smtp_port):
    settings = create_dev_settings(database_url=database_url, smtp_port=smtp_port)
    return TestClient(create_dev_app(settings))


def test_ready_with_migrated_database(client):
    assert client.get("/ready").json() == {"status": "ok"}


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/ready", 503)])
def test_alive_but_not_ready_without_database(database_url, smtp_port, path, expected_status):
    with DatabaseProxy(database_url) as proxy:
        proxy.stop()

        response = create_client(proxy.database_url, smtp_port).get(path)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("statement", "expected_status"),
    [
        pytest.param("DROP TABLE alembic_version", 503, id="never migrated"),
        pytest.param("UPDATE alembic_version SET version_num = 'newer'", 200, id="newer release"),
    ],
)
def test_readiness_follows_schema_version(database_url, smtp_port, statement, expected_status):
    with create_temporary_database(database_url) as temporary_url:
        client = create_client(temporary_url, smtp_port)
        with client.app.state.context.engine.begin() as connection:
            connection.exec_driver_sql(statement)

        assert client.get("/ready").status_code == expected_status
