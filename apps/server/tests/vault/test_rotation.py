import os
import subprocess

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.helpers.connections import get_connection, link_institution, refresh_connection
from tests.helpers.processes import TSUZURI, build_environment

OLD_KEY = Fernet.generate_key().decode()
NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def connection_id(user, settings):
    """A connection whose credentials are encrypted with OLD_KEY."""
    settings.vault_keys = SecretStr(OLD_KEY)
    return link_institution(user)


def run_rotation(database_url, *, vault_keys):
    """Use a new process, which has imported only the modules that the command imports."""
    environment = os.environ | build_environment(DATABASE_URL=database_url, VAULT_KEYS=vault_keys)
    command = [TSUZURI, "vault", "rotate"]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_key_in_the_standard_base64_alphabet_is_usable(user, settings):
    settings.vault_keys = SecretStr("q0Xr8mJ2n5+Yb7Kc1dVt9wLp3sHf6gZa4eNu/iRyTkM=")

    connection_id = link_institution(user)

    assert get_connection(user, connection_id)["status"] == "ok"


def test_old_key_still_decrypts_before_rotation(user, settings, connection_id):
    settings.vault_keys = SecretStr(f"{NEW_KEY},{OLD_KEY}")

    refresh_connection(user, connection_id)

    assert get_connection(user, connection_id)["status"] == "ok"


def test_new_key_alone_decrypts_after_rotation(user, settings, database_url, connection_id):
    result = run_rotation(database_url, vault_keys=f"{NEW_KEY},{OLD_KEY}")
    settings.vault_keys = SecretStr(NEW_KEY)

    refresh_connection(user, connection_id)

    assert result.stdout == "Re-encrypted entries: 1\n"
    assert get_connection(user, connection_id)["status"] == "ok"


@pytest.mark.usefixtures("connection_id")
def test_rotation_fails_when_the_old_key_is_missing(database_url):
    result = run_rotation(database_url, vault_keys=NEW_KEY)

    assert result.returncode == 1
    assert result.stderr == "Entries that no key in VAULT_KEYS decrypts: 1\n"


def test_missing_key_is_not_reported_as_a_login_error(user, settings, connection_id):
    settings.vault_keys = SecretStr(NEW_KEY)

    refresh_connection(user, connection_id)

    assert get_connection(user, connection_id)["status"] == "maintenance"
