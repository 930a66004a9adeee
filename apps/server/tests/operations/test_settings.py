import pytest

from dev.settings import create_dev_settings
from tests.helpers.processes import build_environment
from tsuzuri.settings import load_settings

DEV_SETTINGS = create_dev_settings(database_url="mysql://root@127.0.0.1/tsuzuri", smtp_port=25)
WEAK_JWT_SECRET = "JWT_SECRET: is weak (generate one with `openssl rand -hex 32`)"
WEAK_VAULT_KEY = (
    "VAULT_KEYS: has a weak or malformed key (generate one with `openssl rand -base64 32`)"
)
MALFORMED_DATABASE_URL = "DATABASE_URL: must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE"


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch):
    for name, value in build_environment().items():
        monkeypatch.setenv(name, value)


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info:
        load_settings()
    return exit_info.value.code


def test_accepts_generated_secrets():
    assert load_settings().partner_institution_id == "0005"


def test_names_every_missing_variable_on_one_line(monkeypatch):
    monkeypatch.delenv("JWT_SECRET")
    monkeypatch.setenv("VAULT_KEYS", "")

    assert get_exit_message() == (
        "Invalid configuration: JWT_SECRET is not set; VAULT_KEYS is not set"
    )


@pytest.mark.parametrize(
    ("variable", "value", "expected_problem"),
    [
        ("JWT_SECRET", "9c1e5b7a40d2f863", WEAK_JWT_SECRET),
        ("JWT_SECRET", "abc" * 20, WEAK_JWT_SECRET),
        ("JWT_SECRET", "change-me-before-going-to-production", WEAK_JWT_SECRET),
        ("JWT_SECRET", DEV_SETTINGS.jwt_secret.get_secret_value(), WEAK_JWT_SECRET),
        ("VAULT_KEYS", "not-a-key", WEAK_VAULT_KEY),
        ("VAULT_KEYS", "A" * 43 + "=", WEAK_VAULT_KEY),
        ("VAULT_KEYS", build_environment()["VAULT_KEYS"] + ",not-a-key", WEAK_VAULT_KEY),
        ("VAULT_KEYS", DEV_SETTINGS.vault_keys.get_secret_value(), WEAK_VAULT_KEY),
        ("DATABASE_URL", "tsuzuri:hunter2@database", MALFORMED_DATABASE_URL),
        ("DATABASE_URL", "mysql://tsuzuri:hunter2/tsuzuri", MALFORMED_DATABASE_URL),
        ("DATABASE_URL", "postgresql://tsuzuri:hunter2@database/tsuzuri", MALFORMED_DATABASE_URL),
    ],
)
def test_refuses_value_without_printing_it(monkeypatch, variable, value, expected_problem):
    monkeypatch.setenv(variable, value)

    assert get_exit_message() == f"Invalid configuration: {expected_problem}"


def test_refuses_unknown_adapters_factory(monkeypatch):
    monkeypatch.setenv("ADAPTERS_FACTORY", "missing_module:create_adapters")

    assert get_exit_message().startswith("Invalid configuration: ADAPTERS_FACTORY:")
