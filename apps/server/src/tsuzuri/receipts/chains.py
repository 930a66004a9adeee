"""Finds a merchant of the payee dictionary in text that may contain recognition errors."""

import re
import unicodedata

from rapidfuzz import fuzz, process

from tsuzuri.payees.dictionary import SPELLINGS, Spelling, find_spelling
from tsuzuri.payees.normalization import compact_text, get_payee_words

# Kanji and digits that recognition returns for the kana and letters that they resemble.
HOMOGLYPHS = str.maketrans("力口二工夕卜八才千三一01", "カロニエタトハオチミーol")
SIMILAR_KANA = str.maketrans({"ソ": "ン", "リ": "ン", "シ": "ツ", "ル": "イレ"})
IGNORED_CHARACTER_PATTERN = re.compile("[\u3099\u309aー]")
# Shorter names collide with other names and with common words.
MIN_SKELETON_LENGTH = 4
MIN_FUZZY_LENGTH = 6
# Required similarity in percent. The lettering of a logo is read with more errors.
MIN_SIMILARITY = 85
MIN_STYLIZED_SIMILARITY = 78


def get_skeleton(text: str) -> str:
    """Reduce `text` to what recognition reads reliably: no voicing marks and no long vowels."""
    decomposed_text = unicodedata.normalize("NFD", compact_text(text.translate(HOMOGLYPHS)))
    return IGNORED_CHARACTER_PATTERN.sub("", decomposed_text).translate(SIMILAR_KANA)


SPELLINGS_BY_SKELETON = {
    skeleton: spelling
    for spelling in SPELLINGS
    if len(skeleton := get_skeleton(spelling.text)) >= MIN_SKELETON_LENGTH
    and not spelling.is_ambiguous
}
FUZZY_SKELETONS = [text for text in SPELLINGS_BY_SKELETON if len(text) >= MIN_FUZZY_LENGTH]


def find_exact_spelling(text: str) -> Spelling | None:
    """Return the spelling in `text`. An ambiguous one must be all of `text`."""
    spelling = find_spelling(get_payee_words(text))
    if spelling and spelling.is_ambiguous and spelling.text != compact_text(text):
        return None
    return spelling


def find_misread_spelling(text: str, *, is_stylized: bool) -> Spelling | None:
    """Return the spelling that `text`, or the start of it, is a misreading of."""
    if spelling := find_exact_spelling(text.translate(HOMOGLYPHS)):
        return spelling
    skeleton = get_skeleton(text)
    if skeleton in SPELLINGS_BY_SKELETON:
        return SPELLINGS_BY_SKELETON[skeleton]
    prefixes = [candidate for candidate in FUZZY_SKELETONS if skeleton.startswith(candidate)]
    if prefixes:
        return SPELLINGS_BY_SKELETON[max(prefixes, key=len)]
    match = process.extractOne(
        skeleton,
        FUZZY_SKELETONS,
        scorer=fuzz.ratio,
        score_cutoff=MIN_STYLIZED_SIMILARITY if is_stylized else MIN_SIMILARITY,
    )
    return SPELLINGS_BY_SKELETON[match[0]] if match else None
