import pytest

from tests.helpers.connections import (
    add_bank_transaction,
    link_institution,
    list_linked_accounts,
    refresh_connection,
)
from tests.helpers.statements import build_bank_file, import_file, undo_import
from tsuzuri.clock import get_today

FEE_JPY = -4321


@pytest.fixture
def connection_id(user):
    return link_institution(user)


def import_fee(user):
    return import_file(user, build_bank_file(f"{get_today()},口座振替,アオゾラジム,4321,,777"))


def sync_fee(user, connection_id):
    add_bank_transaction(user, connection_id, amountJpy=FEE_JPY, payee="青空ジム 月会費")


def list_fee_sources(user):
    return [row["source"] for row in user.list_transactions() if row["amountJpy"] == FEE_JPY]


def test_import_into_a_linked_account_does_not_duplicate_its_synced_row(user, connection_id):
    sync_fee(user, connection_id)

    import_fee(user)

    assert list_fee_sources(user) == ["sync"]


def test_import_leaves_the_balance_that_the_institution_reports(user, connection_id):
    accounts = list_linked_accounts(user)

    import_fee(user)

    assert list_linked_accounts(user) == accounts


def test_sync_after_an_import_does_not_duplicate_its_row(user, connection_id):
    import_fee(user)

    sync_fee(user, connection_id)

    assert list_fee_sources(user) == ["sync"]


def test_link_after_an_import_continues_the_imported_account(user):
    import_fee(user)

    sync_fee(user, link_institution(user))

    assert list_fee_sources(user) == ["sync"]


def test_imported_row_matches_only_one_of_two_identical_synced_rows(user, connection_id):
    import_fee(user)

    sync_fee(user, connection_id)
    sync_fee(user, connection_id)

    assert list_fee_sources(user) == ["sync", "sync"]


def test_identical_purchases_are_still_two_after_a_repeated_sync(user, connection_id):
    sync_fee(user, connection_id)
    sync_fee(user, connection_id)

    refresh_connection(user, connection_id)

    assert list_fee_sources(user) == ["sync", "sync"]


def test_undo_keeps_a_row_that_a_sync_has_confirmed(user, connection_id):
    result = import_fee(user)
    sync_fee(user, connection_id)

    undo_import(user, result)

    assert list_fee_sources(user) == ["sync"]
