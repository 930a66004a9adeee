import math
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from importlib.resources import files
from typing import cast

from PIL import Image
from rapidocr import RapidOCR
from rapidocr.ch_ppocr_det import TextDetOutput

from tsuzuri.receipts.layout import TextBox, TextSpan

RECOGNITION_HEIGHT = 48
# Recognition memory grows with the square of this ratio. A receipt row stays under 30.
MAX_BOX_ASPECT_RATIO = 50
# A diagonal box in a narrow image can be far larger than the image.
MAX_CROP_PIXELS = 8_000_000
MIN_SPAN_CONFIDENCE = 0.5
THREAD_COUNT = 2


def get_scale(image: Image.Image, *, pixel_count: int) -> float:
    return math.sqrt(pixel_count / (image.width * image.height))


def crop_box(image: Image.Image, box: TextBox) -> Image.Image:
    """Return the content of `box`, rotated to be horizontal."""
    scale = min(1, math.sqrt(MAX_CROP_PIXELS / (box.width * box.height)))
    size = (math.ceil(box.width * scale), math.ceil(box.height * scale))
    quad = [value for corner in box.corners for value in (corner.real, corner.imag)]
    return image.transform(
        size, Image.Transform.QUAD, quad, Image.Resampling.BICUBIC, fillcolor="white"
    )


def get_model_path(file_name: str) -> str:
    """RapidOCR downloads a missing or changed model unless it is given an explicit path."""
    return str(files("rapidocr") / "models" / file_name)


def create_detector() -> RapidOCR:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_cls": False,
            "Global.use_rec": False,
            "Global.use_preprocess_img": False,
            "Global.use_vertical_padding": False,
            "EngineConfig.onnxruntime.intra_op_num_threads": THREAD_COUNT,
            "Det.model_path": get_model_path("PP-OCRv6_det_small.onnx"),
            "Det.limit_type": "max",
            "Det.limit_side_len": 4000,
        }
    )


def create_recognizer() -> RapidOCR:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            # One box per thread is faster than several threads per box.
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
            "Rec.model_path": get_model_path("PP-OCRv6_rec_small.onnx"),
            # The default pads every box to a width of 320 px, which adds a third to the time.
            "Rec.rec_img_shape": [3, RECOGNITION_HEIGHT, RECOGNITION_HEIGHT],
        }
    )


class OcrEngine:
    """The detection and recognition models of PP-OCRv6, from the RapidOCR package."""

    def __init__(self) -> None:
        self._detector = create_detector()
        self._recognizer = create_recognizer()
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="ocr")

    def detect_boxes(self, image: Image.Image, *, pixel_count: int) -> list[TextBox]:
        """Find the text in a copy of `image` resized to `pixel_count` pixels."""
        scale = get_scale(image, pixel_count=pixel_count)
        resized = image.resize((math.ceil(image.width * scale), math.ceil(image.height * scale)))
        quads = cast(TextDetOutput, self._detector(resized)).boxes
        if quads is None:
            return []
        boxes = [TextBox.from_corners([complex(x, y) / scale for x, y in quad]) for quad in quads]
        return [
            box
            for box in boxes
            if max(box.width, box.height) < MAX_BOX_ASPECT_RATIO * min(box.width, box.height)
        ]

    def recognize_spans(self, image: Image.Image, boxes: Sequence[TextBox]) -> list[TextSpan]:
        """Read `boxes` and return the spans with at least MIN_SPAN_CONFIDENCE."""
        spans = self._executor.map(lambda box: self._recognize_span(image, box), boxes)
        return [span for span in spans if span.text and span.confidence >= MIN_SPAN_CONFIDENCE]

    def _recognize_span(self, image: Image.Image, box: TextBox) -> TextSpan:
        pixels = self._recognizer.load_img(crop_box(image, box))
        result = self._recognizer.recognize_txt([pixels])
        return TextSpan(box, "".join(result.txts or ()).strip(), float(result.scores[0]))
