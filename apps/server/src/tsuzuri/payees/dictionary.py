"""Chains, utilities, carriers and services, found by any of their spellings."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import accumulate

from tsuzuri.payees.branches import is_branch_name
from tsuzuri.payees.data_files import read_data_rows
from tsuzuri.payees.normalization import compact_text, compile_folded_pattern, get_payee_words

AMBIGUOUS_PREFIX = "?"
# A spelling this long is distinctive enough to match inside a word, or when truncated.
MIN_DISTINCTIVE_LENGTH = 7
MIN_KANA_PREFIX_LENGTH = 4
MIN_BRANCH_PREFIX_LENGTH = 3
KANA_PATTERN = re.compile("[ァ-ヺー]+")
# Words that statements append to a short name without a space: ニトリネツト.
NAME_EXTENSION_PATTERN = compile_folded_pattern(
    "ネット|オンライン|ジャパン|ストア|グループ|ドットコム|アプリ|イオン|ゴ?リヨウ"
)


@dataclass(frozen=True)
class Merchant:
    name: str
    category_id: str


@dataclass(frozen=True)
class Spelling:
    """An ambiguous spelling is also a common word, a surname or a mall with many tenants."""

    text: str
    merchant: Merchant
    is_ambiguous: bool


def load_spellings() -> list[Spelling]:
    """Read the dictionary. A merchant's name is also one of its spellings."""
    spellings = []
    for row in read_data_rows("merchants/*.csv"):
        merchant = Merchant(row["name"].removeprefix(AMBIGUOUS_PREFIX), row["category"])
        for text in filter(None, [row["name"], *row["spellings"].split("|")]):
            is_ambiguous = text.startswith(AMBIGUOUS_PREFIX)
            spellings.append(Spelling(compact_text(text), merchant, is_ambiguous))
    return spellings


def index_spellings(spellings: Sequence[Spelling]) -> dict[str, list[Spelling]]:
    """Group `spellings` by their first two characters, longest first."""
    index: dict[str, list[Spelling]] = {}
    for spelling in sorted(spellings, key=lambda spelling: -len(spelling.text)):
        index.setdefault(spelling.text[:2], []).append(spelling)
    return index


SPELLINGS = load_spellings()
SPELLINGS_BY_PREFIX = index_spellings(SPELLINGS)


def has_branch_name(spelling: Spelling, key: str) -> bool:
    """Tell whether `key` is `spelling` followed by a branch name: ガストシンジユク."""
    return (
        len(spelling.text) >= MIN_BRANCH_PREFIX_LENGTH
        and key.startswith(spelling.text)
        and is_branch_name(key.removeprefix(spelling.text))
    )


def is_ambiguous_match(spelling: Spelling, key: str, *, boundaries: set[int]) -> bool:
    """Tell whether the common word or surname `spelling` names its merchant in `key`."""
    is_whole_word = len(spelling.text) in boundaries
    if spelling.text.isascii():
        return is_whole_word
    if has_branch_name(spelling, key):
        return True
    # Kana that is no branch name is a given name or another business: ノジマ ケンタ.
    return is_whole_word and not KANA_PATTERN.fullmatch(key, len(spelling.text))


def is_match(spelling: Spelling, key: str, *, start: int, boundaries: set[int]) -> bool:
    """Tell whether `spelling` occurs in `key` at `start`, as a name and not as part of a word."""
    text = spelling.text
    if not key.startswith(text, start):
        return False
    if spelling.is_ambiguous:
        return start == 0 and is_ambiguous_match(spelling, key, boundaries=boundaries)
    end = start + len(text)
    is_whole_word = start in boundaries and end in boundaries
    if is_whole_word or (len(text) >= MIN_DISTINCTIVE_LENGTH and not text.isascii()):
        return True
    if start not in boundaries:
        return False
    if text[-1].isascii():
        return len(text) >= MIN_DISTINCTIVE_LENGTH
    ends_in_kanji = text[-1] >= "一"
    return (
        ends_in_kanji
        or len(text) >= MIN_KANA_PREFIX_LENGTH
        or NAME_EXTENSION_PATTERN.match(key, end) is not None
        or has_branch_name(spelling, key)
    )


def find_truncated_spelling(key: str) -> Spelling | None:
    if len(key) <= MIN_DISTINCTIVE_LENGTH:
        return None
    candidates = [
        spelling
        for spelling in SPELLINGS_BY_PREFIX.get(key[:2], ())
        if spelling.text.startswith(key)
    ]
    merchants = {spelling.merchant for spelling in candidates}
    return candidates[0] if len(merchants) == 1 else None


def find_spelling(words: Sequence[str]) -> Spelling | None:
    """Return the leftmost, longest spelling in `words`, preferring an unambiguous one."""
    key = "".join(words)
    boundaries = {0, *accumulate(len(word) for word in words)}
    ambiguous_spelling = None
    for start in range(len(key) - 1):
        for spelling in SPELLINGS_BY_PREFIX.get(key[start : start + 2], ()):
            if is_match(spelling, key, start=start, boundaries=boundaries):
                if not spelling.is_ambiguous:
                    return spelling
                ambiguous_spelling = ambiguous_spelling or spelling
    return ambiguous_spelling or find_truncated_spelling(key)


@lru_cache(maxsize=4096)
def find_merchant(text: str) -> Merchant | None:
    """Return the known merchant that `text` names unambiguously."""
    spelling = find_spelling(get_payee_words(text))
    return None if spelling is None or spelling.is_ambiguous else spelling.merchant
