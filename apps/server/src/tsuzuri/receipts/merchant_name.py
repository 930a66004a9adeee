import re
from collections.abc import Sequence

from rapidfuzz import fuzz

from tsuzuri.payees.dictionary import Spelling
from tsuzuri.payees.normalization import compact_text
from tsuzuri.receipts.chains import find_exact_spelling, find_misread_spelling
from tsuzuri.receipts.name_rows import (
    find_footer_names,
    find_header_names,
    has_business_word,
    is_logo,
)
from tsuzuri.receipts.text_row import TextRow

MIN_NAME_CONFIDENCE = 0.6
MAX_SCORED_HEIGHT = 2
MAX_FRAGMENT_LENGTH = 3
MIN_REPETITION_SIMILARITY = 80
MIN_MISREAD_LOGO_SIMILARITY = 60
# 商店, 書店 and the like end a name. Any other 店 ends a branch, as a wing or a floor does.
BRANCH_PATTERN = re.compile(r"(?<![商書売飯酒茶門貨肉])店$|[東西南北本新別]館$|[0-9][F階]$|モール")


def is_japanese_text(text: str) -> bool:
    """Tell whether CP932 has every kanji in `text`. A misread logo often has a Chinese one."""
    return all(character < "一" or character.encode("cp932", "ignore") for character in text)


def is_repeated(name: TextRow, names: Sequence[TextRow]) -> bool:
    """Tell whether another of `names` contains `name`, as that of a branch or company does."""
    key = compact_text(name.text)
    other_keys = (compact_text(other.text) for other in names if other is not name)
    return any(
        len(other_key) >= len(key)
        and fuzz.partial_ratio(key, other_key) >= MIN_REPETITION_SIMILARITY
        for other_key in other_keys
    )


def is_full_text_of(name: TextRow, logo: TextRow) -> bool:
    """Tell whether the legible `name` spells out `logo`, which is incomplete or misread."""
    if name.text == logo.text or not name.is_legible or BRANCH_PATTERN.search(name.text):
        return False
    if logo.is_legible:
        return len(logo.text) <= MAX_FRAGMENT_LENGTH and logo.text in name.text
    similarity = fuzz.partial_ratio(compact_text(logo.text), compact_text(name.text))
    return similarity >= MIN_MISREAD_LOGO_SIMILARITY


def score_name(name: TextRow, all_names: Sequence[TextRow]) -> float:
    """Favor large, legible text near the top. Small text above a logo is a slogan."""
    index = all_names.index(name)
    is_slogan = not is_logo(name) and any(map(is_logo, all_names[index + 1 : index + 3]))
    return (
        min(name.relative_height, MAX_SCORED_HEIGHT)
        + 4 * name.confidence
        + 0.5 * is_repeated(name, all_names)
        - 0.5 * bool(BRANCH_PATTERN.search(name.text))
        - 0.7 * is_slogan
        - 0.2 * index
    )


def find_prominent_name(names: Sequence[TextRow], all_names: Sequence[TextRow]) -> TextRow | None:
    scores = {
        name: score_name(name, all_names)
        for name in names
        if name.confidence >= MIN_NAME_CONFIDENCE and is_japanese_text(name.text)
    }
    if not scores:
        return None
    best_name = max(scores, key=scores.__getitem__)
    return next((name for name in all_names if is_full_text_of(name, best_name)), best_name)


def get_printed_name(text: str, spelling: Spelling) -> str:
    """Return the chain in `text` as it is printed, without the name of its branch."""
    is_whole_text = spelling.text == compact_text(text)
    # A Latin spelling is often an ordinary word in the name of another shop.
    if spelling.text.isascii() and not is_whole_text and not BRANCH_PATTERN.search(text):
        return text
    if spelling.text == compact_text(spelling.merchant.name):
        return spelling.merchant.name
    printed_names = (part for part in (text, *text.split()) if compact_text(part) == spelling.text)
    return next(printed_names, spelling.merchant.name)


def resolve_chain_name(name: TextRow) -> str | None:
    if spelling := find_exact_spelling(name.text):
        return get_printed_name(name.text, spelling)
    is_stylized = is_logo(name) and not name.is_legible
    spelling = find_misread_spelling(name.text, is_stylized=is_stylized)
    return spelling.merchant.name if spelling else None


def find_chain_name(names: Sequence[TextRow]) -> str | None:
    has_legible_logo = False
    for name in names:
        # Below the logo of a tenant, the name of the branch often has that of the host store.
        is_host_store = has_legible_logo and BRANCH_PATTERN.search(name.text)
        if not is_host_store and (chain_name := resolve_chain_name(name)):
            return chain_name
        has_legible_logo |= is_logo(name) and name.is_legible
    return None


def find_merchant_name(rows: Sequence[TextRow]) -> str | None:
    """Return a known chain, or else the most prominent name. The header outranks the footer."""
    header_names, footer_names = find_header_names(rows), find_footer_names(rows)
    all_names = header_names + footer_names
    header_name = find_prominent_name(header_names, all_names)
    is_header_legible = header_name is not None and header_name.is_legible
    if chain_name := find_chain_name(header_names if is_header_legible else all_names):
        return chain_name
    business_names = list(filter(has_business_word, footer_names))
    name = header_name or find_prominent_name(business_names or footer_names, all_names)
    return name.text if name else None
