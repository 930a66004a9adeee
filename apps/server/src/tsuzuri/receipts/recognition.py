import cmath
import math
import statistics
from collections.abc import Sequence

from PIL import Image

from tsuzuri.receipts.layout import TextBox, TextSpan, estimate_text_angle
from tsuzuri.receipts.ocr_engine import OcrEngine, crop_box, get_scale

MAX_SKEW = math.radians(4)
# The detector merges and drops lines that are lower than this at its own resolution.
MIN_DETECTED_LINE_HEIGHT = 18
ORIENTATION_SAMPLE_COUNT = 4
ORIENTATION_SAMPLE_ASPECT_RATIO = 7
UPRIGHT_CONFIDENCE = 0.93
# Bounds the time of one read. The surplus is cut from the item list, below the header.
MAX_BOX_COUNT = 400
HEADER_BOX_COUNT = 60


def score_orientation(
    engine: OcrEngine, image: Image.Image, boxes: Sequence[TextBox], *, angle: float
) -> float:
    """Return the mean confidence of a few medium-length lines that are read along `angle`."""
    samples = sorted(
        (box.align_to(angle) for box in boxes),
        key=lambda box: abs(box.width / box.height - ORIENTATION_SAMPLE_ASPECT_RATIO),
    )[:ORIENTATION_SAMPLE_COUNT]
    return sum(span.confidence for span in engine.recognize_spans(image, samples)) / len(samples)


def find_reading_angle(engine: OcrEngine, image: Image.Image, boxes: Sequence[TextBox]) -> float:
    angle = estimate_text_angle(boxes)
    score = score_orientation(engine, image, boxes, angle=angle)
    if score >= UPRIGHT_CONFIDENCE:
        return angle
    opposite_score = score_orientation(engine, image, boxes, angle=angle + math.pi)
    return angle + math.pi if opposite_score > score else angle


def get_receipt_region(
    image: Image.Image, boxes: Sequence[TextBox], *, angle: float, margin: float
) -> TextBox:
    """Return the strip of `image` that has the columns of `boxes`, with its width along `angle`.

    The strip spans the image, because the first detection can miss an end of a long receipt.
    """
    direction = cmath.rect(1, angle)
    x_values = [(corner / direction).real for box in boxes for corner in box.corners]
    image_corners = (complex(x, y) for x in (0, image.width) for y in (0, image.height))
    y_values = [(corner / direction).imag for corner in image_corners]
    top_left = complex(min(x_values) - margin, min(y_values))
    size = complex(max(x_values) + margin, max(y_values)) - top_left
    return TextBox((top_left + size / 2) * direction, size.real, size.imag, angle)


def limit_box_count(boxes: list[TextBox]) -> list[TextBox]:
    surplus_count = max(0, len(boxes) - MAX_BOX_COUNT)
    return boxes[:HEADER_BOX_COUNT] + boxes[HEADER_BOX_COUNT + surplus_count :]


def recognize_text(
    engine: OcrEngine, image: Image.Image, *, detection_pixels: int
) -> list[TextSpan]:
    """Return the text of `image` in upright coordinates, at any rotation of the receipt."""
    boxes = engine.detect_boxes(image, pixel_count=detection_pixels)
    if not boxes:
        return []
    angle = find_reading_angle(engine, image, boxes)
    line_height = statistics.median(box.align_to(angle).height for box in boxes)
    detected_line_height = line_height * get_scale(image, pixel_count=detection_pixels)
    if abs(angle) > MAX_SKEW or detected_line_height < MIN_DETECTED_LINE_HEIGHT:
        region = get_receipt_region(image, boxes, angle=angle, margin=3 * line_height)
        image = crop_box(image, region)
        boxes = engine.detect_boxes(image, pixel_count=detection_pixels)
    upright_boxes = [box.align_to(0) for box in limit_box_count(boxes)]
    return engine.recognize_spans(image, upright_boxes)
