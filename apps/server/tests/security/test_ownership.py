import pytest

from tests.helpers.ledger import get_error
from tests.helpers.openapi import OPERATIONS, list_id_fields, send_request
from tests.helpers.owned_records import OwnedRecords
from tests.security.valid_requests import VALID_REQUEST_BUILDERS

ID_FIELDS = [
    (operation.id, field)
    for operation in OPERATIONS.values()
    for field in list_id_fields(operation)
]


def test_every_operation_that_takes_an_id_has_a_valid_request():
    assert {operation_id for operation_id, _field in ID_FIELDS} == set(VALID_REQUEST_BUILDERS)


@pytest.mark.parametrize(("operation_id", "field"), ID_FIELDS)
def test_id_of_another_user_is_not_found(user, other_user, operation_id, field):
    operation = OPERATIONS[operation_id]
    own_values = VALID_REQUEST_BUILDERS[operation_id](OwnedRecords(user))
    other_values = VALID_REQUEST_BUILDERS[operation_id](OwnedRecords(other_user))
    if field == "id":
        # An id that the client generates belongs to a user only once it is stored.
        send_request(other_user, operation, other_values).raise_for_status()

    response = send_request(user, operation, own_values | {field: other_values[field]})

    assert get_error(response) == (404, "not_found")
    # The same request succeeds with the user's own id, so `field` alone caused the refusal.
    assert send_request(user, operation, own_values).is_success
