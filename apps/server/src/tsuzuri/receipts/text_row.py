from dataclasses import dataclass

LARGE_TEXT_HEIGHT = 1.4
LEGIBLE_CONFIDENCE = 0.9


@dataclass(frozen=True)
class TextRow:
    """One printed row: the output of recognition and the input of parsing."""

    text: str
    # Height of the tallest text in the row, where body text is 1.
    relative_height: float = 1.0
    # The lowest recognition score in the row, from 0 to 1.
    confidence: float = 1.0

    @property
    def is_large(self) -> bool:
        return self.relative_height >= LARGE_TEXT_HEIGHT

    @property
    def is_legible(self) -> bool:
        return self.confidence >= LEGIBLE_CONFIDENCE
