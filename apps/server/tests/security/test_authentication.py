import re

from tests.helpers.openapi import OPERATIONS

PUBLIC_OPERATION_IDS = {"sign_up", "log_in", "request_password_reset", "reset_password"}
PLACEHOLDER_ID = "00000000-0000-0000-0000-000000000000"


def list_unprotected_operation_ids(client):
    return {
        operation.id
        for operation in OPERATIONS.values()
        if client.request(
            operation.method, re.sub(r"{\w+}", PLACEHOLDER_ID, operation.path)
        ).status_code
        != 401
    }


def test_every_private_operation_refuses_a_missing_token(client):
    assert list_unprotected_operation_ids(client) == PUBLIC_OPERATION_IDS


def test_every_private_operation_refuses_a_malformed_token(client):
    client.headers["Authorization"] = "Bearer not-a-token"

    assert list_unprotected_operation_ids(client) == PUBLIC_OPERATION_IDS


def test_every_private_operation_refuses_a_revoked_token(user):
    user.post("/auth/logout").raise_for_status()

    assert list_unprotected_operation_ids(user) == PUBLIC_OPERATION_IDS
