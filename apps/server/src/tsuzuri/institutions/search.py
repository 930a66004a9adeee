import unicodedata
from collections.abc import Iterable
from functools import cache

from tsuzuri.institutions.institution import Institution

KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
# Zengin readings have no small kana and write the long vowel mark as a hyphen.
ZENGIN_SPELLING = str.maketrans("ぁぃぅぇぉっゃゅょゎ", "あいうえおつやゆよわ", " -ー・、.!")


def normalize_search_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    return folded_text.translate(KATAKANA_TO_HIRAGANA).translate(ZENGIN_SPELLING)


@cache
def get_search_keys(institution: Institution) -> list[str]:
    texts = (institution.name, institution.code or "", *institution.aliases)
    return [normalize_search_text(text) for text in texts]


def search_institutions(institutions: Iterable[Institution], *, query: str) -> list[Institution]:
    """Return the matches of `query`: popular ones first, then prefix matches, then the rest."""
    search_text = normalize_search_text(query)

    def get_rank(institution: Institution) -> tuple[bool, bool]:
        is_prefix = any(key.startswith(search_text) for key in get_search_keys(institution))
        return not institution.is_popular, not is_prefix

    matches = [
        institution
        for institution in institutions
        if any(search_text in key for key in get_search_keys(institution))
    ]
    return sorted(matches, key=get_rank)
