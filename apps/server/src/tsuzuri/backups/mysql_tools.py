import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO

from sqlalchemy import make_url


class BackupError(Exception):
    """A backup or restore that was refused or failed. The message is for the operator."""


def build_option_file(database_url: str) -> str:
    url = make_url(database_url)
    options = {
        "host": url.host,
        "port": url.port,
        "user": url.username,
        "password": url.password,
        "socket": url.query.get("unix_socket"),
        "protocol": "SOCKET" if "unix_socket" in url.query else "TCP",
        "ssl-ca": url.query.get("ssl_ca"),
        "ssl-mode": "VERIFY_IDENTITY" if "ssl_ca" in url.query else None,
        "default-character-set": "utf8mb4",
    }
    lines = [f"{name}={quote_option(str(value))}\n" for name, value in options.items() if value]
    return "".join(["[client]\n", *lines])


def quote_option(value: str) -> str:
    escaped = value.replace("\\", "\\\\").replace('"', '\\"')
    return f'"{escaped}"'


def run_mysql_tool(
    program: str,
    *arguments: str,
    database_url: str,
    stdin: BinaryIO | None = None,
    stdout: BinaryIO | None = None,
) -> None:
    """Run `program` from PATH. An option file keeps the password out of the process list."""
    with TemporaryDirectory() as directory:
        option_path = Path(directory, "client.cnf")
        option_path.write_text(build_option_file(database_url), encoding="utf-8")
        database_name = str(make_url(database_url).database)
        command = [program, f"--defaults-file={option_path}", *arguments, database_name]
        try:
            subprocess.run(command, stdin=stdin, stdout=stdout, stderr=subprocess.PIPE, check=True)
        except FileNotFoundError as error:
            raise BackupError(f"{program} is not on PATH") from error
        except subprocess.CalledProcessError as error:
            message = " ".join(error.stderr.decode(errors="replace").split())
            raise BackupError(f"{program} failed: {message}") from error
