import json
import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from pathlib import Path

import httpx2

TSUZURI = str(Path(sys.executable).with_name("tsuzuri"))
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


def build_environment(**overrides):
    """Return valid production settings. A test that connects to MySQL overrides DATABASE_URL."""
    return {
        "DATABASE_URL": "mysql://tsuzuri:database-password@127.0.0.1/tsuzuri",
        "JWT_SECRET": "9c1e5b7a40d2f8636ab3e09d7f21c4588e6a0b3d5f7192c4e8a6d0b2f4163579",
        "VAULT_KEYS": "q0Xr8mJ2n5+Yb7Kc1dVt9wLp3sHf6gZa4eNu/iRyTkM=",
        "PARTNER_INSTITUTION_ID": "0005",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Tsuzuri <no-reply@example.com>",
        **{name: str(value) for name, value in overrides.items()},
    }


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"Condition not met in {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class TsuzuriProcess(subprocess.Popen):
    """The installed `tsuzuri` command, with its log in a file."""

    def __init__(self, arguments, environment, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            super().__init__([TSUZURI, *arguments], env=os.environ | environment, stderr=log_file)

    def __exit__(self, *exception_info):
        self.terminate()
        super().__exit__(*exception_info)

    def read_log(self):
        lines = self.log_path.read_text().splitlines(keepends=True)
        return [json.loads(line) for line in lines if line.endswith("\n")]

    def wait_for_record(self, predicate):
        return wait_until(lambda: next(filter(predicate, self.read_log()), None))


@contextmanager
def start_api(environment, log_directory):
    """Yield the process of `tsuzuri serve` and a client for it."""
    port = find_free_port()
    arguments = ["serve", "--port", str(port)]
    with (
        TsuzuriProcess(arguments, environment, log_directory / "api.log") as process,
        httpx2.Client(
            base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        process.wait_for_record(lambda record: record["event"].startswith("Uvicorn running"))
        yield process, client


@contextmanager
def start_worker(environment, log_directory):
    with TsuzuriProcess(["worker"], environment, log_directory / "worker.log") as process:
        process.wait_for_record(lambda record: record["event"] == "worker_started")
        yield process
