from datetime import timedelta

import pytest
import time_machine

from tests.helpers.statements import (
    build_bank_file,
    get_account_id,
    import_file,
    list_account_names,
    list_amounts,
    preview_file,
    start_import,
)
from tsuzuri.clock import get_now, get_today
from tsuzuri.imports import router, runner
from tsuzuri.imports.jobs import delete_abandoned_imports, resume_stalled_imports

MARCH_FILE = build_bank_file("2025/3/25,給与,,,280000,300000", "2025/3/27,水道料,,8400,,291600")
FEBRUARY_FILE = build_bank_file("2025/2/27,ガス料,,4100,,20000")


@pytest.fixture
def failed_import(premium_user, monkeypatch):
    """An import that failed after all of its rows were inserted."""

    def raise_error(*_args, **_kwargs):
        raise RuntimeError("Injected failure")

    preview = preview_file(premium_user, MARCH_FILE)
    with monkeypatch.context() as patch:
        patch.setattr(runner, "record_totals", raise_error)
        return start_import(premium_user, preview["id"])


def test_import_adds_classified_rows(premium_user):
    import_file(premium_user, MARCH_FILE)

    rows = premium_user.list_transactions()
    assert [(row["amountJpy"], row["kind"], row["source"]) for row in rows] == [
        (280000, "income", "import"),
        (-8400, "expense", "import"),
    ]


def test_import_takes_the_balance_from_the_file(premium_user):
    result = import_file(premium_user, MARCH_FILE)

    assert premium_user.get_balance(get_account_id(result)) == 291600


def test_older_statement_keeps_the_newer_balance(premium_user):
    import_file(premium_user, MARCH_FILE)

    result = import_file(premium_user, FEBRUARY_FILE)

    assert premium_user.get_balance(get_account_id(result)) == 291600


def test_import_sends_no_alert(premium_user, mailbox):
    import_file(premium_user, build_bank_file(f"{get_today()},振込,,900000,,0"))

    assert premium_user.get_snapshot()["notifications"] == []
    assert not any("900,000" in email.body for email in mailbox.receive_emails(premium_user.email))


def test_repeated_start_imports_once(premium_user):
    result = import_file(premium_user, MARCH_FILE)

    repeated_result = start_import(premium_user, result["id"])

    assert repeated_result == result
    assert list_amounts(premium_user) == [-8400, 280000]


def test_two_previews_of_one_file_import_its_rows_once(premium_user):
    previews = [preview_file(premium_user, MARCH_FILE) for _ in range(2)]

    for preview in previews:
        start_import(premium_user, preview["id"])

    assert list_amounts(premium_user) == [-8400, 280000]


def test_failed_import_stores_nothing(premium_user, failed_import):
    assert (failed_import["status"], failed_import["errorCode"]) == ("failed", "import_failed")
    assert premium_user.list_transactions() == []
    assert list_account_names(premium_user) == ["財布"]


def test_progress_is_committed_before_the_rows_are(failed_import):
    assert failed_import["processedCount"] == 2


def test_failed_import_can_be_retried(premium_user, failed_import):
    start_import(premium_user, failed_import["id"])

    assert list_amounts(premium_user) == [-8400, 280000]


def test_worker_resumes_an_import_whose_process_exited(premium_user, context, monkeypatch):
    monkeypatch.setattr(router, "run_import", lambda *_args, **_kwargs: None)
    start_import(premium_user, preview_file(premium_user, MARCH_FILE)["id"])

    with time_machine.travel(get_now() + timedelta(minutes=2)):
        resume_stalled_imports(context)

    assert list_amounts(premium_user) == [-8400, 280000]


def test_abandoned_preview_is_deleted_after_a_day(premium_user, context):
    preview = preview_file(premium_user, MARCH_FILE)

    with time_machine.travel(get_now() + timedelta(hours=25)):
        delete_abandoned_imports(context)

    assert premium_user.get(f"/imports/{preview['id']}").status_code == 404


def test_history_lists_started_imports_newest_first(premium_user):
    import_file(premium_user, FEBRUARY_FILE)
    import_file(premium_user, MARCH_FILE)
    preview_file(premium_user, MARCH_FILE)

    history = premium_user.get("/imports").json()

    assert [entry["endDate"] for entry in history] == ["2025-03-27", "2025-02-27"]


@pytest.mark.parametrize(("method", "path"), [("GET", ""), ("POST", "/start"), ("POST", "/undo")])
def test_another_users_import_is_not_found(user, other_user, method, path):
    preview = preview_file(other_user, MARCH_FILE)

    assert user.request(method, f"/imports/{preview['id']}{path}").status_code == 404
