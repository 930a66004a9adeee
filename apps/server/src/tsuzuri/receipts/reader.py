from contextlib import closing
from functools import cache

from PIL import Image

from tsuzuri.clock import get_today
from tsuzuri.receipts.images import decode_image
from tsuzuri.receipts.ocr_engine import OcrEngine
from tsuzuri.receipts.parser import Receipt, merge_receipts, parse_spans
from tsuzuri.receipts.recognition import recognize_text

FIRST_PASS_PIXELS = 640_000
SECOND_PASS_PIXELS = 1_300_000
# An image with more characters is not a receipt, and a second pass would double its queue time.
MAX_SECOND_PASS_CHARACTERS = 4000


@cache
def get_ocr_engine() -> OcrEngine:
    return OcrEngine()


def read_receipt(image: Image.Image) -> Receipt:
    """Read and close the result of `open_image`. This takes seconds of CPU time."""
    with closing(image):
        decoded_image = decode_image(image)
    engine, today = get_ocr_engine(), get_today()
    spans = recognize_text(engine, decoded_image, detection_pixels=FIRST_PASS_PIXELS)
    receipt = parse_spans(spans, today=today)
    is_complete = not receipt.is_low_confidence and receipt.date is not None
    if is_complete or sum(len(span.text) for span in spans) > MAX_SECOND_PASS_CHARACTERS:
        return receipt
    # Detection at another resolution draws other boxes, so it makes other errors.
    spans = recognize_text(engine, decoded_image, detection_pixels=SECOND_PASS_PIXELS)
    return merge_receipts(receipt, parse_spans(spans, today=today))
