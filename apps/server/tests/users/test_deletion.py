from tests.helpers.api_user import PASSWORD, ApiUser
from tests.helpers.connections import link_institution, request_link
from tests.helpers.faults import fail_statement, run_before_lock
from tests.helpers.identity import build_headers, log_in
from tests.helpers.ledger import get_error
from tests.helpers.owned_records import OwnedRecords
from tests.helpers.schema import count_rows_by_table, is_deleted_with_user
from tsuzuri.clock import get_now
from tsuzuri.database.migration import load_metadata
from tsuzuri.users.deletion import purge_deleted_users
from tsuzuri.users.models import User

TABLES_WITHOUT_USER_DATA = {"offers", "peer_cohorts", "rate_limit_counters", "staff_members"}


def delete_user(user, password=PASSWORD):
    return user.post("/me/deletion", json={"password": password})


def test_every_table_with_user_data_cascades_from_users():
    tables = load_metadata().sorted_tables

    surviving_tables = {table.name for table in tables if not is_deleted_with_user(table)}

    assert surviving_tables == TABLES_WITHOUT_USER_DATA


def test_wrong_password_deletes_nothing(user):
    assert get_error(delete_user(user, "wrong")) == (422, "wrong_password")
    assert user.get("/sync").status_code == 200


def test_deletion_ends_every_session_at_once(client, user):
    other_device_headers = build_headers(log_in(client, user.email))

    delete_user(user).raise_for_status()

    assert user.get("/sync").status_code == 401
    assert client.get("/sync", headers=other_device_headers).status_code == 401


def test_deleted_user_cannot_log_in(client, user):
    delete_user(user).raise_for_status()

    assert get_error(log_in(client, user.email)) == (401, "invalid_credentials")


def test_deletion_empties_the_vault_at_once(context, user):
    link_institution(user)
    assert count_rows_by_table(context)["vault_entries"] == 1

    delete_user(user).raise_for_status()

    assert "vault_entries" not in count_rows_by_table(context)


def test_login_that_waited_for_the_deletion_is_refused(context, client, user):
    with run_before_lock(context, lambda: delete_user(user).raise_for_status()):
        response = log_in(client, user.email)

    assert get_error(response) == (401, "invalid_credentials")


def test_link_that_waited_for_the_deletion_is_refused(context, user):
    with run_before_lock(context, lambda: delete_user(user).raise_for_status()):
        response = request_link(user)

    assert response.status_code == 401
    assert "vault_entries" not in count_rows_by_table(context)


def test_write_is_refused_if_the_lock_returns_a_deleted_user(context, user):
    # A request that waits for the lock has already read its session, so the session stays here.
    with context.session_factory.begin() as session:
        session.get_one(User, user.id).deleted_at = get_now()

    assert get_error(request_link(user)) == (401, "unauthorized")


def test_deletion_cancels_queued_emails(user, mailbox):
    user.post("/me/email/verification").raise_for_status()

    delete_user(user).raise_for_status()

    assert mailbox.receive_emails(user.email) == []


def test_email_can_register_again_with_an_empty_ledger(app, user):
    user.add_entry()
    delete_user(user).raise_for_status()

    assert ApiUser(app, email=user.email).list_transactions() == []


def test_purge_deletes_every_row_of_the_user_and_no_other(app, context, other_user):
    OwnedRecords(other_user).create_all()
    expected_row_counts = count_rows_by_table(context)
    user = ApiUser(app)
    OwnedRecords(user).create_all()
    delete_user(user).raise_for_status()

    purge_deleted_users(context)

    assert count_rows_by_table(context) == expected_row_counts


def test_failed_purge_blocks_no_other_user(context, user, other_user):
    for deleted_user in (user, other_user):
        delete_user(deleted_user).raise_for_status()

    with fail_statement(context, containing="DELETE FROM users"):
        purge_deleted_users(context)

    assert count_rows_by_table(context)["users"] == 1
