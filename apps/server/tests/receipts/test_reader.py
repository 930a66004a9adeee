import socket
from datetime import date

import pytest
from PIL import ExifTags, Image, ImageOps

from tests.helpers.receipt_images import RECEIPT_PATH, create_blank_image, encode_image
from tsuzuri.receipts.images import open_image
from tsuzuri.receipts.parser import Receipt, merge_receipts
from tsuzuri.receipts.reader import get_ocr_engine, read_receipt

EXPECTED_RECEIPT = Receipt(1234, date(2026, 3, 1), "スーパーあおば", is_low_confidence=False)


@pytest.fixture
def photo():
    with Image.open(RECEIPT_PATH) as image:
        yield image


def read_bytes(data):
    return read_receipt(open_image(data))


@pytest.mark.parametrize("degrees", [90, 180, 270, 25])
def test_reads_rotated_receipt(photo, degrees):
    rotated = photo.rotate(degrees, Image.Resampling.BICUBIC, expand=True)

    assert read_bytes(encode_image(rotated)) == EXPECTED_RECEIPT


def test_reads_small_receipt_in_long_image(photo):
    long_image = ImageOps.pad(photo, (960, 9000), color="gray")

    assert read_bytes(encode_image(long_image)) == EXPECTED_RECEIPT


def test_applies_exif_mirroring(photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 2

    assert read_bytes(encode_image(ImageOps.mirror(photo), exif=exif)) == EXPECTED_RECEIPT


def test_ignores_malformed_exif_tag(photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3
    exif[ExifTags.Base.Make] = "Camera"
    # Renumber the text tag Make to XResolution, which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert read_bytes(encode_image(photo.rotate(180), exif=malformed_exif)) == EXPECTED_RECEIPT


def test_reads_black_text_on_transparent_background(photo):
    image = Image.new("RGBA", photo.size, "black")
    image.putalpha(ImageOps.invert(photo.convert("L")))

    assert read_bytes(encode_image(image, "PNG")) == EXPECTED_RECEIPT


@pytest.mark.parametrize("size", [(1, 1), (1, 60_000), (60_000, 1)])
def test_returns_empty_fields_for_degenerate_image(size):
    assert read_bytes(create_blank_image(size)) == Receipt()


def test_loads_models_without_network(monkeypatch):
    monkeypatch.setattr(socket, "getaddrinfo", lambda *_args, **_kwargs: pytest.fail("DNS lookup"))
    get_ocr_engine.cache_clear()

    assert read_bytes(RECEIPT_PATH.read_bytes()) == EXPECTED_RECEIPT


def test_second_reading_replaces_unconfirmed_total():
    first = Receipt(1284, date(2026, 3, 1), "スーパーあおば", is_low_confidence=True)
    second = Receipt(1234, None, "あおば", is_low_confidence=False)

    assert merge_receipts(first, second) == EXPECTED_RECEIPT


def test_second_reading_fills_missing_date():
    first = Receipt(1234, None, "スーパーあおば", is_low_confidence=False)
    second = Receipt(None, date(2026, 3, 1), None)

    assert merge_receipts(first, second) == EXPECTED_RECEIPT
