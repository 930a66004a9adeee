"""Geometry of detected text boxes. Angles are clockwise radians, because y grows downwards."""

import cmath
import math
import statistics
from collections.abc import Sequence
from dataclasses import dataclass, replace

from tsuzuri.receipts.text_row import TextRow

# The edges of a box with a lower ratio of width to height do not show the direction of its text.
MIN_LINE_ASPECT_RATIO = 3
NEIGHBOR_LINE_COUNT = 7
# Largest distance between the center lines of boxes in one row, in box heights.
MAX_ROW_OFFSET = 0.6
# Boxes are padded, so neighbors in a row overlap by up to this share of the narrower one.
MAX_OVERLAP = 0.8


@dataclass(frozen=True)
class TextBox:
    """A rotated rectangle. A point is the complex number x + yj."""

    center: complex
    width: float
    height: float
    angle: float

    @classmethod
    def from_corners(cls, corners: Sequence[complex]) -> "TextBox":
        top_edge, left_edge = corners[1] - corners[0], corners[3] - corners[0]
        return cls(sum(corners) / 4, abs(top_edge), abs(left_edge), cmath.phase(top_edge))

    @property
    def corners(self) -> list[complex]:
        """Top left, bottom left, bottom right and top right."""
        direction = cmath.rect(1, self.angle)
        return [
            self.center + complex(x * self.width, y * self.height) / 2 * direction
            for x, y in ((-1, -1), (-1, 1), (1, 1), (1, -1))
        ]

    def align_to(self, text_angle: float) -> "TextBox":
        """Return the same rectangle with its width along the side nearest to `text_angle`."""
        quarter_turns = round((text_angle - self.angle) / (math.pi / 2))
        aligned = replace(self, angle=self.angle + quarter_turns * math.pi / 2)
        if quarter_turns % 2:
            return replace(aligned, width=self.height, height=self.width)
        return aligned


@dataclass(frozen=True)
class TextSpan:
    box: TextBox
    text: str
    confidence: float


def estimate_text_angle(boxes: Sequence[TextBox]) -> float:
    """Return the dominant direction of the longer sides of `boxes`, up to a half turn."""
    # Doubling an angle makes opposite directions add up instead of cancelling.
    doubled_directions = (cmath.rect(box.width - box.height, 2 * box.angle) for box in boxes)
    return cmath.phase(sum(doubled_directions)) / 2


def estimate_local_angle(point: complex, lines: Sequence[TextBox]) -> float:
    """Return the text direction near `point`, which varies on curled or tilted paper."""
    neighbors = sorted(lines, key=lambda line: abs(line.center.imag - point.imag))
    return estimate_text_angle(neighbors[:NEIGHBOR_LINE_COUNT])


def get_row_offset(first: TextBox, second: TextBox, *, angle: float) -> float:
    """Return how far apart the center lines are, in box heights; infinite for stacked boxes."""
    distance = (second.center - first.center) * cmath.rect(1, -angle)
    overlap = (first.width + second.width) / 2 - abs(distance.real)
    if overlap > min(first.height, MAX_OVERLAP * min(first.width, second.width)):
        return math.inf
    return abs(distance.imag) / statistics.fmean((first.height, second.height))


def group_spans(spans: Sequence[TextSpan], *, skew: float) -> list[list[TextSpan]]:
    lines = [span.box for span in spans if span.box.width > MIN_LINE_ASPECT_RATIO * span.box.height]
    groups: list[list[TextSpan]] = []
    for span in sorted(spans, key=lambda span: span.box.center.real - span.box.width / 2):
        angle = estimate_local_angle(span.box.center, lines) + skew
        offsets = [get_row_offset(group[-1].box, span.box, angle=angle) for group in groups]
        if offsets and min(offsets) < MAX_ROW_OFFSET:
            groups[offsets.index(min(offsets))].append(span)
        else:
            groups.append([span])
    rotation = cmath.rect(1, -estimate_text_angle(lines))
    return sorted(groups, key=lambda group: (group[0].box.center * rotation).imag)


def build_rows(spans: Sequence[TextSpan], *, skew: float = 0) -> list[TextRow]:
    """Join roughly horizontal `spans` into rows, from top to bottom.

    `skew` is added to the estimated direction of the rows.
    """
    if not spans:
        return []
    body_height = statistics.median(span.box.height for span in spans)
    return [
        TextRow(
            text=" ".join(span.text for span in group),
            relative_height=max(span.box.height for span in group) / body_height,
            confidence=min(span.confidence for span in group),
        )
        for group in group_spans(spans, skew=skew)
    ]
