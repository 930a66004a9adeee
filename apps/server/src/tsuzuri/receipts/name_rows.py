"""Finds the rows of a receipt that can hold the name of its issuer."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, takewhile

from tsuzuri.categories.built_in import UNCATEGORIZED
from tsuzuri.payees.categorization import match_payee
from tsuzuri.receipts.text_row import TextRow

MAX_HEADER_ROW_COUNT = 12
MAX_NAME_LENGTH = 40
MAX_LOGO_LINE_LENGTH = 8
# How many rows can lie between a name and its address or phone number.
CONTACT_DISTANCE = 3

PRICE_PATTERN = re.compile(r"[¥@] ?[0-9]|[0-9] ?円|[小合] ?計|[0-9],[0-9]{3}")
TITLE_PATTERN = re.compile(r"[領颌].{0,3}[書証設正]|領\s*収|レシート|(?i:receipt)")
PHONE_PATTERN = re.compile(
    r"((?i:\btel|\bfax|\bphone)(?![A-Za-z])|電話|☎|\(?0[0-9]{1,3}[-)][0-9]{2,4}-).*"
)
ADDRESS_PATTERN = re.compile(
    r"丁目(?!.{0,4}店)|番地|〒|[都道府県].{1,6}[市区郡](?!.{0,6}店)|[市区].+[0-9]"
)
ISSUER_MARK_PATTERN = re.compile(
    r"(株式|有限|合同)会社|\([株有]\)|(医療|[社財]団)法人([社財]団)?|加盟店名?|発行[者元]|連絡先"
)
POSTAL_CODE_PATTERN = re.compile("^[〒T] ?[0-9]{3}-[0-9]{4}")
DATE_PATTERN = re.compile(r"[0-9] ?年 ?[0-9]+ ?月|20[0-9]{2} ?[/.-][ -]?[0-9]+ ?[/.-]")
HEADING_PATTERN = re.compile(r"[\[<〈]\w+[\]>〉]")
DECORATION_PATTERN = re.compile(r"^[\W_]+|(?<=[\w」)])[^\w」)]+$")
# Recognition puts spaces between widely set characters.
LETTER_SPACING_PATTERN = re.compile(r"(?<!\S\S)(?<=[^\W0-9]) (?=[^\W0-9](?!\S))")
# Identifiers, greetings, advertisements and the headings of a form.
NON_NAME_PATTERN = re.compile(
    r"[0-9]{4}|[0-9] ?[-:/.] ?[0-9]|[0-9][年月時名]|番号|登録|営業時|定休|担当|レジ|コード"
    r"|(?i:\bno\b|http|www|\.jp|\.com|thank|welcome|^tax|^super ?market$|^since)"
    r"|ありがと|いらっしゃ|ませ|ます|です|くださ|下さ|毎度|募集|[!%]|様$|御中|^但|上記|控え?$"
    r"|明細|納品書|計算書|請求書|売上|伝票|利用票|買上|再発行|印紙|(?<!免)税|金額|料金|現金|クレジット"
    r"|[ポボ]イント|カード|アプリ|会員|クーポン|キャンペーン|品名"
    r"|殿$|氏名|名前|会計|勘定|証明書|(?<!証)券$|\b兼|チャージ|保管|場合|お願い|お知らせ|問い?合"
    r"|忘れ物|\w[、。]\w.{5}| [0-9]{3}$|[@→]"
)
ISSUER_PATTERN = re.compile(rf"{ISSUER_MARK_PATTERN.pattern}|(店|局|鉄道|タクシー|[役務業]所)$")

NAME_NOISE_PATTERNS = (
    POSTAL_CODE_PATTERN,
    TITLE_PATTERN,
    PHONE_PATTERN,
    ISSUER_MARK_PATTERN,
    DECORATION_PATTERN,
)


def clean_name(text: str) -> str:
    """Remove the title, contact, company type and decoration that share a row with a name."""
    for pattern in NAME_NOISE_PATTERNS:
        text = pattern.sub("", text)
    return LETTER_SPACING_PATTERN.sub("", text)


def is_name(name: str) -> bool:
    return (
        sum(character.isalpha() for character in name) >= 2
        and len(name) <= MAX_NAME_LENGTH
        and not any(
            pattern.search(name) for pattern in (NON_NAME_PATTERN, ADDRESS_PATTERN, PRICE_PATTERN)
        )
    )


def is_logo(row: TextRow) -> bool:
    return row.is_large and not TITLE_PATTERN.search(row.text)


def is_logo_line(row: TextRow) -> bool:
    return is_logo(row) and len(row.text) <= MAX_LOGO_LINE_LENGTH


def join_logo_rows(rows: Sequence[TextRow]) -> list[TextRow]:
    """Return `rows` with each logo of several lines as one row."""
    joined_rows = []
    for has_logo, group in groupby(rows, key=is_logo_line):
        group_rows = list(group)
        if has_logo:
            text = " ".join(row.text for row in group_rows)
            group_rows = [replace(min(group_rows, key=lambda row: row.confidence), text=text)]
        joined_rows += group_rows
    return joined_rows


def has_contact(rows: Sequence[TextRow]) -> bool:
    return any(PHONE_PATTERN.search(row.text) or ADDRESS_PATTERN.search(row.text) for row in rows)


def select_names(rows: Sequence[TextRow]) -> list[TextRow]:
    cleaned_rows = (
        replace(row, text=clean_name(row.text))
        for row in rows
        if not HEADING_PATTERN.fullmatch(row.text)
    )
    return [row for row in cleaned_rows if is_name(row.text)]


def split_header(rows: Sequence[TextRow]) -> tuple[list[TextRow], list[TextRow]]:
    """Return the rows above the first price and the rest."""
    first_rows = rows[:MAX_HEADER_ROW_COUNT]
    header = list(takewhile(lambda row: not PRICE_PATTERN.search(row.text), first_rows))
    return header, list(rows[len(header) :])


def has_business_word(row: TextRow) -> bool:
    """Tell whether `row` names a known merchant or a trade, such as 歯科."""
    return match_payee(row.text, is_inflow=False).category_id != UNCATEGORIZED


def find_header_names(rows: Sequence[TextRow]) -> list[TextRow]:
    header = join_logo_rows(split_header(rows)[0])
    date_indexes = (index for index, row in enumerate(header) if DATE_PATTERN.search(row.text))
    # Below the date, a plain row far from the address is more often the first item.
    first_item_index = next(date_indexes, CONTACT_DISTANCE)
    return select_names(
        [
            row
            for index, row in enumerate(header)
            if index < first_item_index
            or (index < CONTACT_DISTANCE and has_business_word(row))
            or is_logo(row)
            or ISSUER_PATTERN.search(row.text)
            or has_contact(header[index - 1 : index + 1 + CONTACT_DISTANCE])
        ]
    )


def find_footer_names(rows: Sequence[TextRow]) -> list[TextRow]:
    """Tickets, taxi receipts and formal receipts name the issuer below the amount."""
    body = split_header(rows)[1]
    return select_names(
        [
            row
            for index, row in enumerate(body)
            if ISSUER_PATTERN.search(row.text)
            or has_contact(body[index : index + CONTACT_DISTANCE])
            or (index > 0 and "加盟店" in body[index - 1].text)
            or (index == len(body) - 1 and has_business_word(row))
        ]
    )
