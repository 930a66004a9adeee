"""Display names and search aliases for the abbreviated names in the Zengin code table."""

import unicodedata

from zengin_code import Bank

from tsuzuri.institutions.institution import Institution, InstitutionKind

POPULAR_CODES = ("0005", "0009", "0001", "9900", "0036", "0010", "0038", "0033")

# Abbreviated suffix: (its reading, the full suffix, the full suffix's reading).
COOPERATIVE_SUFFIXES = {
    "信金": ("しんきん", "信用金庫", "しんようきんこ"),
    "信組": ("しんくみ", "信用組合", "しんようくみあい"),
    "労金": ("ろうきん", "労働金庫", "ろうどうきんこ"),
    "農協": ("のうきよう", "農業協同組合", "のうぎょうきょうどうくみあい"),
    "信連": ("しんれん", "信用農業協同組合連合会", "しんようのうぎょうきょうどうくみあい"),
    "信漁連": ("しんぎよれん", "信用漁業協同組合連合会", "しんようぎょぎょうきょうどうくみあい"),
    "漁協": ("ぎよきよう", "漁業協同組合", "ぎょぎょうきょうどうくみあい"),
}

# Names that no suffix rule produces.
IRREGULAR_NAMES = {
    "0200": "ワイズ・ペイメンツ・ジャパン",
    "0401": "シティバンク、エヌ・エイ",
    "0402": "JPモルガン・チェース銀行",
    "0403": "バンク・オブ・アメリカ・エヌ・エイ",
    "0424": "インド銀行",
    "0429": "バンクネガラインドネシア",
    "0439": "UBS銀行",
    "0482": "アイエヌジー バンク エヌ・ヴィ",
    "0484": "ナショナル・オーストラリア銀行",
    "0617": "フィリピン・ナショナル・バンク",
    "1000": "信金中央金庫",
    "2004": "商工組合中央金庫",
    "2010": "全国信用協同組合連合会",
    "2213": "整理回収機構",
    "2950": "労働金庫連合会",
    "3000": "農林中央金庫",
    "3771": "秋田たかのす農業協同組合",
    "9481": "JFしまね",
}

# Brand and former names that differ from the table's romanization.
BRAND_NAMES = {
    "0005": ("MUFG Bank", "三菱東京UFJ銀行"),
    "0009": ("SMBC", "Sumitomo Mitsui Banking Corporation"),
    "0010": ("Resona Bank",),
    "0017": ("Saitama Resona Bank",),
    "0033": ("PayPay Bank", "ジャパンネット銀行"),
    "0034": ("Seven Bank",),
    "0035": ("Sony Bank",),
    "0038": ("住信SBIネット銀行", "すみしんえすびーあい", "SBI Sumishin Net Bank", "NEOBANK"),
    "0039": ("au Jibun Bank",),
    "0040": ("AEON Bank",),
    "0042": ("Lawson Bank",),
    "0200": ("Wise",),
    "0294": ("Sumitomo Mitsui Trust Bank",),
    "0300": ("PRESTIA", "プレスティア"),
    "0307": ("ORIX Bank",),
    "0310": ("GMO Aozora Net Bank",),
    "0397": ("SBI Shinsei Bank",),
    "0401": ("Citibank",),
    "0411": ("HSBC",),
    "0526": ("Tokyo Star Bank",),
    "9900": ("Japan Post Bank", "Yucho", "郵便局", "郵貯"),
}


def expand_abbreviation(short_name: str, reading: str) -> tuple[str, str]:
    """Return the full name and its reading. The table omits 銀行 and shortens other suffixes."""
    for suffix, (suffix_reading, full_suffix, full_reading) in COOPERATIVE_SUFFIXES.items():
        if short_name.endswith(suffix):
            return (
                short_name.removesuffix(suffix) + full_suffix,
                reading.removesuffix(suffix_reading) + full_reading,
            )
    return f"{short_name}銀行", f"{reading}ぎんこう"


def create_bank(bank: Bank) -> Institution:
    short_name = unicodedata.normalize("NFKC", bank.name)
    name, reading = expand_abbreviation(short_name, bank.hira)
    aliases = [short_name, bank.hira, reading, f"{bank.roma} bank", *BRAND_NAMES.get(bank.code, ())]
    if bank.hira.endswith("のうきよう"):
        aliases += [f"JA{short_name}", f"JA{bank.hira}", "JAバンク"]
    return Institution(
        id=bank.code,
        name=IRREGULAR_NAMES.get(bank.code, name),
        kind=InstitutionKind.BANK,
        aliases=tuple(aliases),
        code=bank.code,
        is_popular=bank.code in POPULAR_CODES,
    )


def load_banks() -> list[Institution]:
    """Return the popular banks, then the others by code."""
    codes = dict.fromkeys([*POPULAR_CODES, *sorted(Bank.all)])
    return [create_bank(Bank.all[code]) for code in codes]
