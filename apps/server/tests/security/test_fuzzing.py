import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from tests.helpers.openapi import DOCUMENT, OPERATIONS, list_id_fields
from tests.helpers.owned_records import OwnedRecords
from tests.security.valid_requests import VALID_REQUEST_BUILDERS

SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)
FUZZED_OPERATION_IDS = [
    operation.id
    for operation in OPERATIONS.values()
    if operation.parameters or operation.body_fields
]
FUZZ_SETTINGS = settings(
    max_examples=20,
    derandomize=True,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def insert_valid_values(case, valid_values, fields):
    """Generated ids name no record, so on their own they would all end in a 404."""
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: valid_values[name] for name in fields if name in container})


@pytest.mark.parametrize("operation_id", FUZZED_OPERATION_IDS)
def test_generated_requests_cause_no_server_error(app, premium_user, operation_id):
    operation = SCHEMA.find_operation_by_id(operation_id)
    build_values = VALID_REQUEST_BUILDERS.get(operation_id, lambda _records: {})
    valid_values = build_values(OwnedRecords(premium_user))
    id_fields = list_id_fields(OPERATIONS[operation_id])

    @FUZZ_SETTINGS
    @given(case=strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]))
    def send_case(case):
        insert_valid_values(case, valid_values, id_fields)
        response = case.call(app=app, headers=dict(premium_user.headers))
        assert response.status_code < 500, response.text

    send_case()
