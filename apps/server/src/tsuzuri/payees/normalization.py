"""Reduces the many spellings of one payee to one key."""

import re
import unicodedata
from functools import lru_cache

from tsuzuri.payees.data_files import read_data_rows
from tsuzuri.transactions.models import MAX_PAYEE_LENGTH

# NFKC would turn a spacing voicing mark into a space and a combining mark.
VOICING_MARKS = str.maketrans("゛゜", "\u3099\u309a")
HIRAGANA_TO_KATAKANA = {code: code + 0x60 for code in range(ord("ぁ"), ord("ゖ") + 1)}
KANA_VARIANTS = str.maketrans(
    "ァィゥェォッャュョヮヵヶ-‐‑–—―−─", "アイウエオツヤユヨワカケーーーーーーーー", "'’"
)
LONG_VOWEL_PATTERN = re.compile("(?<=[ァ-ヺ])[-―−]")
# A dash is a long vowel only after kana; elsewhere it separates words.
WORD_PATTERN = re.compile(r"[a-z]+|[0-9]+|[ァ-ヺ][ァ-ヺー]*|[^\W_a-z0-9ァ-ヺー]+")


def normalize_width(text: str) -> str:
    return unicodedata.normalize("NFKC", text.translate(VOICING_MARKS))


def format_payee(text: str) -> str:
    """Return `text` in display form: ｻﾄｳﾍﾞ-ｶﾘ- becomes サトウベーカリー."""
    return LONG_VOWEL_PATTERN.sub("ー", " ".join(normalize_width(text).split()))[:MAX_PAYEE_LENGTH]


def fold_characters(text: str) -> str:
    """Unify width, case, hiragana and katakana, small kana and dashes."""
    return normalize_width(text).casefold().translate(HIRAGANA_TO_KATAKANA).translate(KANA_VARIANTS)


def split_words(folded_text: str) -> list[str]:
    """Split `folded_text` at spaces, punctuation and changes of script."""
    return WORD_PATTERN.findall(folded_text)


def compact_text(text: str) -> str:
    """Fold `text` and drop its spaces and punctuation."""
    return "".join(split_words(fold_characters(text)))


def compile_folded_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a regular expression from a data file, to be matched against folded text.

    Folding lowers case and replaces hyphens, so `pattern` has no `\\D`, `\\S` or `[a-z]`.
    """
    return re.compile(fold_characters(pattern), re.MULTILINE)


NOISE_PATTERNS = [compile_folded_pattern(row["pattern"]) for row in read_data_rows("noise.csv")]


def strip_noise(folded_text: str) -> str:
    """Remove payment methods, company marks, per-transaction numbers and months."""
    for pattern in NOISE_PATTERNS:
        folded_text = pattern.sub(" ", folded_text).strip()
    return folded_text


@lru_cache(maxsize=4096)
def get_payee_words(text: str) -> tuple[str, ...]:
    """Return the words that name the payee, or all words if `text` holds nothing but noise."""
    folded_text = fold_characters(text).strip()
    words = split_words(strip_noise(folded_text))
    return tuple(words or [word for word in split_words(folded_text) if not word.isdigit()])


def normalize_payee(text: str) -> str:
    """Return the key that rules and duplicate checks compare. It is empty if `text` has no name."""
    return "".join(get_payee_words(text))[:MAX_PAYEE_LENGTH]
