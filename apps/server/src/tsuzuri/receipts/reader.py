from contextlib import closing
from functools import cache

from PIL import Image

from tsuzuri.clock import get_today
from tsuzuri.receipts.images import decode_image
from tsuzuri.receipts.ocr_engine import OcrEngine
from tsuzuri.receipts.parser import Receipt, merge_receipts, parse_receipt
from tsuzuri.receipts.recognition import recognize_rows

FIRST_PASS_PIXELS = 640_000
SECOND_PASS_PIXELS = 1_300_000


@cache
def get_ocr_engine() -> OcrEngine:
    return OcrEngine()


def run_pass(image: Image.Image, *, detection_pixels: int) -> Receipt:
    rows = recognize_rows(get_ocr_engine(), image, detection_pixels=detection_pixels)
    return parse_receipt(rows, today=get_today())


def read_receipt(image: Image.Image) -> Receipt:
    """Read and close the result of `open_image`. This takes seconds of CPU time."""
    with closing(image):
        decoded_image = decode_image(image)
    receipt = run_pass(decoded_image, detection_pixels=FIRST_PASS_PIXELS)
    if not receipt.is_low_confidence and receipt.date is not None:
        return receipt
    # Detection at another resolution draws other boxes, so it makes other errors.
    return merge_receipts(receipt, run_pass(decoded_image, detection_pixels=SECOND_PASS_PIXELS))
