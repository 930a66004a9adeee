"""Recognizes the branch name that statements print after the name of a chain."""

import re
from functools import cache

from zengin_code import Bank

from tsuzuri.payees.normalization import compact_text, compile_folded_pattern

BRANCH_SUFFIXES = ("テン", "店")
# A shorter reading is the start of too many ordinary words, so it must be the whole text.
MIN_PLACE_PREFIX_LENGTH = 4
KANJI_NAME_PATTERN = re.compile("[一-鿿々ヶケノの]+")
# A facility or company that only locates the payee: 市立病院前店, 日本生命ビル.
LANDMARK_PATTERN = compile_folded_pattern(
    "(病院|ビョウイン|大学|ダイガク|学校|ガッコウ|学園|ガクエン|温泉|オンセン|美術館|ビジュツカン"
    "|生命|セイメイ|証券|ショウケン|電力|デンリョク|水道|スイドウ|新聞|シンブン|交通|コウツウ|中華|チュウカ)"
    r"(前|マエ|内(?!科)|駅|エキ|\s?ビル|会館|カイカン|街|町|通り|ドオリ|店|テン)"
)


@cache
def load_place_readings() -> frozenset[str]:
    """Return the kana of towns and stations, taken from the bank branches named after them."""
    return frozenset(
        compact_text(branch.kana)
        for bank in Bank.all.values()
        for branch in bank.branches.values()
        if KANJI_NAME_PATTERN.fullmatch(branch.name)
    )


def is_branch_name(text: str) -> bool:
    """Tell whether the folded `text` ends like a branch name or starts with a place in kana."""
    if text.endswith(BRANCH_SUFFIXES):
        return True
    prefixes = (text[:length] for length in range(MIN_PLACE_PREFIX_LENGTH, len(text)))
    return not load_place_readings().isdisjoint([text, *prefixes])


def remove_landmarks(folded_text: str) -> str:
    return LANDMARK_PATTERN.sub("", folded_text)
