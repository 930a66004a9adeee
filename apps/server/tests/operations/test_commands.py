import pytest
from typer.testing import CliRunner

from tests.helpers.processes import build_environment, find_free_port
from tsuzuri import cli


@pytest.mark.parametrize(
    "command", ["migrate", "staff delete staff@example.com", "offers export-feed -", "vault rotate"]
)
def test_unreachable_database_is_reported_in_one_line(command):
    database_url = f"mysql://tsuzuri@127.0.0.1:{find_free_port()}/tsuzuri"

    result = CliRunner().invoke(cli.app, command, env=build_environment(DATABASE_URL=database_url))

    [line] = result.output.splitlines()
    assert line.startswith("Cannot use the database at DATABASE_URL:")
    assert result.exit_code == 1
