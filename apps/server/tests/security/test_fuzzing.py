import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode

from tests.helpers.openapi import DOCUMENT, OPERATIONS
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


def insert_valid_values(case, operation, valid_values):
    """Without real ids and consistent values, nearly every case would end in a 404 or a 422."""
    containers = {"path": case.path_parameters, "query": case.query}
    for name, value in valid_values.items():
        parameter = operation.parameters.get(name)
        container = containers[parameter["in"]] if parameter else case.body
        if isinstance(container, dict):
            container[name] = value


@pytest.mark.parametrize("operation_id", FUZZED_OPERATION_IDS)
def test_generated_requests_cause_no_server_error(app, premium_user, operation_id):
    operation = SCHEMA.find_operation_by_id(operation_id)
    build_values = VALID_REQUEST_BUILDERS.get(operation_id, lambda _records: {})
    valid_values = build_values(OwnedRecords(premium_user))

    @FUZZ_SETTINGS
    @given(
        case=strategies.one_of([operation.as_strategy(mode) for mode in GenerationMode]),
        generated_field=strategies.sampled_from([None, *valid_values]),
    )
    def send_case(case, generated_field):
        # A repeated `id` would make each later case a retry of the first.
        generated_fields = {generated_field, "id"}
        values = {name: valid_values[name] for name in valid_values.keys() - generated_fields}
        insert_valid_values(case, OPERATIONS[operation_id], values)
        response = case.call(app=app, headers=dict(premium_user.headers))
        assert response.status_code < 500, response.text

    send_case()
