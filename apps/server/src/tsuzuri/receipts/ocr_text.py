import re
import unicodedata

# The recognition model is multilingual and often returns the Chinese form of a kanji.
CHARACTER_VARIANTS = str.maketrans(
    "计稅额对预钓现收证录錄费买领电话请书银药减輕轻总總會价单內圆圓业务场东车馆乐铁团丰岛黑户拔值歲樣决烧驿驻运赁\\",
    "計税額対預釣現収証録録費買領電話請書銀薬減軽軽総総会価単内円円業務場東車館楽鉄団豊島黒戸抜値歳様決焼駅駐運賃¥",
)
DASH_PATTERN = re.compile("[‐‑–—−]")
# A double-width 計 is read as its two halves or as a similar kanji.
SPLIT_KANJI_PATTERN = re.compile(r"[言計訁]\s*[十†]|(?<=[合小])\s*(言\s*[卜ト+]|[甜針討訂]十?)")
# The kanji 一 for a long vowel mark, between kana: ビ一ル.
MISREAD_LONG_VOWEL_PATTERN = re.compile("(?<=[ァ-ヺ])一(?=[ァ-ヺ])")
MISREAD_LETTER_I_PATTERN = re.compile(r"\|(?=[A-Z]{2})")
MISREAD_ZERO_PATTERN = re.compile(r"(?<=[0-9,¥年月])[Oo]+(?![A-Za-z])")
MISREAD_ONE_PATTERN = re.compile(r"(?<=[¥0-9,])[Il|](?=[0-9,])")


def normalize_text(text: str) -> str:
    """Undo the character confusions of recognition that do not depend on the field."""
    text = unicodedata.normalize("NFKC", text).translate(CHARACTER_VARIANTS)
    text = SPLIT_KANJI_PATTERN.sub("計", DASH_PATTERN.sub("-", text))
    text = MISREAD_LONG_VOWEL_PATTERN.sub("ー", text)
    text = MISREAD_LETTER_I_PATTERN.sub("I", text)
    text = MISREAD_ZERO_PATTERN.sub(lambda match: "0" * len(match[0]), text)
    return " ".join(MISREAD_ONE_PATTERN.sub("1", text).split())
