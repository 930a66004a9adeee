import pytest

from tests.helpers.ledger import get_error

LARGE_BODY = b" " * (256 * 1024 + 1)
JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content", [LARGE_BODY, iter([LARGE_BODY])], ids=["with Content-Length", "chunked"]
)
def test_json_route_refuses_large_body(client, content):
    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (413, "content_too_large")


def test_json_route_refuses_large_multipart_body(client):
    response = client.post("/auth/login", files={"file": LARGE_BODY})

    assert get_error(response) == (413, "content_too_large")


def test_every_upload_route_accepts_larger_body(app, user):
    upload_paths = [
        path
        for path, operations in app.openapi()["paths"].items()
        if "multipart/form-data" in str(operations.get("post", {}).get("requestBody"))
    ]

    statuses = {user.post(path, files={"file": LARGE_BODY}).status_code for path in upload_paths}

    assert statuses == {422}
