from concurrent.futures import ThreadPoolExecutor
from threading import BoundedSemaphore, Event

import pytest
from PIL import Image

from tests.helpers.receipt_images import (
    RECEIPT_PATH,
    create_blank_image,
    encode_image,
    upload_receipt,
)
from tsuzuri.receipts import read_queue
from tsuzuri.receipts.parser import Receipt

TIMEOUT_SECONDS = 60
MEBIBYTE = 1024 * 1024


def get_refusal(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
def blocked_read(monkeypatch, user):
    """Keep a request of `user` inside the reader for the duration of the test."""
    has_started, is_released = Event(), Event()

    def wait_for_release(_image):
        has_started.set()
        is_released.wait(TIMEOUT_SECONDS)
        return Receipt()

    monkeypatch.setattr(read_queue, "read_receipt", wait_for_release)
    with ThreadPoolExecutor() as executor:
        executor.submit(upload_receipt, user, create_blank_image())
        assert has_started.wait(TIMEOUT_SECONDS)
        yield
        is_released.set()


def test_returns_fields_of_photographed_receipt(user):
    response = upload_receipt(user, RECEIPT_PATH.read_bytes())

    assert response.json() == {
        "totalJpy": 1234,
        "date": "2026-03-01",
        "merchantName": "スーパーあおば",
        "isLowConfidence": False,
        "suggestedCategoryId": "food.groceries",
    }


def test_returns_null_fields_for_image_without_text(user):
    assert upload_receipt(user, create_blank_image()).json() == {
        "totalJpy": None,
        "date": None,
        "merchantName": None,
        "isLowConfidence": True,
        "suggestedCategoryId": None,
    }


def test_suggests_no_category_for_unknown_merchant(monkeypatch, user):
    monkeypatch.setattr(read_queue, "read_receipt", lambda _image: Receipt(merchant_name="こはる"))

    assert upload_receipt(user, create_blank_image()).json()["suggestedCategoryId"] is None


def test_requires_sign_in(client):
    assert get_refusal(upload_receipt(client, create_blank_image())) == (401, "unauthorized")


@pytest.mark.parametrize(
    "data",
    [
        b"",
        b"%PDF-1.7",
        encode_image(Image.new("L", (8, 8)), "TIFF"),
        RECEIPT_PATH.read_bytes()[:5000],
    ],
    ids=["empty", "pdf", "unsupported format", "truncated"],
)
def test_refuses_invalid_image(user, data):
    assert get_refusal(upload_receipt(user, data)) == (422, "receipt_image_invalid")


def test_refuses_file_over_size_limit(user):
    data = RECEIPT_PATH.read_bytes().ljust(10 * MEBIBYTE + 1, b"\0")

    assert get_refusal(upload_receipt(user, data)) == (413, "receipt_image_too_large")


def test_refuses_oversized_body_before_parsing_it(user):
    assert get_refusal(upload_receipt(user, bytes(11 * MEBIBYTE))) == (413, "content_too_large")


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(7072, 7072), (10_000, 10_000), (20_000, 20_000)])
def test_refuses_image_over_pixel_limit_from_its_header(user, size):
    header = create_blank_image(size, mode="1")[:100]

    assert get_refusal(upload_receipt(user, header)) == (413, "receipt_image_too_large")


def exhaust_rate_limit(user):
    for _ in range(60):
        upload_receipt(user, b"")


def test_refuses_read_over_rate_limit(user):
    exhaust_rate_limit(user)

    assert get_refusal(upload_receipt(user, b"")) == (429, "rate_limited")


def test_rate_limit_does_not_affect_other_user(user, other_user):
    exhaust_rate_limit(user)

    assert upload_receipt(other_user, b"").status_code == 422


@pytest.mark.usefixtures("blocked_read")
def test_holds_no_database_connection_while_reading(context):
    assert context.engine.pool.checkedout() == 0


@pytest.mark.usefixtures("blocked_read")
def test_serves_other_requests_while_reading(other_user):
    assert other_user.get("/sync").status_code == 200


def test_refuses_read_when_queue_is_full(monkeypatch, request, other_user):
    monkeypatch.setattr(read_queue, "pending_reads", BoundedSemaphore(1))
    request.getfixturevalue("blocked_read")

    response = upload_receipt(other_user, create_blank_image())

    assert get_refusal(response) == (429, "receipt_reader_busy")
