import pytest

from tests.helpers.receipt_text import parse_lines
from tsuzuri.receipts.text_row import TextRow


def create_logo(text, confidence=0.99):
    return TextRow(text, relative_height=2.2, confidence=confidence)


def read_name(*header, footer=()):
    return parse_lines(*header, "2026年3月1日 12:30", "合計 ¥500", *footer).merchant_name


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("LAWSON", "LAWSON"),
        ("セブン-イレブン 青葉台店", "セブン-イレブン"),
        ("セフンーイレブン", "セブン-イレブン"),
        ("口ーソン", "ローソン"),
        ("FamilyMarl", "ファミリーマート"),
        ("マツモトキヨツ", "マツモトキヨシ"),
        ("東横|NN", "東横INN"),
    ],
    ids=[
        "latin",
        "with branch",
        "voicing mark",
        "homoglyph",
        "misread letter",
        "misread kana",
        "bar for I",
    ],
)
def test_recognizes_known_chain(text, expected_name):
    assert read_name(text) == expected_name


def test_tolerates_more_errors_in_stylized_logo():
    assert read_name(create_logo("3セブンーイルン", confidence=0.7)) == "セブン-イレブン"


def test_separates_chain_from_other_text_in_its_row():
    assert read_name("北海道旅客鉄道株式会社 付につき札幌西") == "北海道旅客鉄道"


def test_skips_slogan_above_misread_logo():
    header = ["手作りの店", create_logo("小舂", confidence=0.5), "工房こはる"]

    assert read_name(*header) == "工房こはる"


def test_keeps_name_that_only_contains_a_chain():
    assert read_name("Apple Pie Koharu") == "Apple Pie Koharu"


def test_finds_chain_below_illegible_logo():
    assert read_name(create_logo("Zh刊", confidence=0.7), "ローソン 青葉台店") == "ローソン"


def test_prefers_logo_of_tenant_to_host_store():
    assert read_name(create_logo("花屋こはる"), "イトーヨーカドー青葉台店") == "花屋こはる"


def test_does_not_take_chain_from_item():
    assert read_name("青葉商店", footer=["スターバックス ラテ ¥220"]) == "青葉商店"


def test_does_not_take_chain_from_advertisement():
    assert read_name("青葉商店", "楽天ポイントカード使えます") == "青葉商店"


def test_prefers_logo_to_slogan():
    assert read_name("毎日の食卓に", create_logo("あおば市場"), "緑町店") == "あおば市場"


def test_skips_wing_of_building():
    assert read_name("青葉プラザ北館", "KOHARU TOYS") == "KOHARU TOYS"


def test_skips_title_and_greeting():
    assert (
        read_name(create_logo("領 収 書"), "毎度ありがとうございます", "喫茶こはる") == "喫茶こはる"
    )


def test_joins_logo_of_two_lines():
    assert read_name(create_logo("BAKERY"), create_logo("KOHARU")) == "BAKERY KOHARU"


def test_prefers_printed_name_to_partly_read_logo():
    assert read_name(create_logo("こは"), "こはる亭", "TEL 03-0000-0000") == "こはる亭"


def test_prefers_printed_name_to_misread_logo():
    assert read_name(create_logo("こはる停", confidence=0.8), "こはる亭") == "こはる亭"


def test_restores_long_vowel_mark():
    assert read_name("ベ一カリーこはる") == "ベーカリーこはる"


@pytest.mark.parametrize(
    "text",
    ["氏名 山田 花子 殿", "御会計票", "乗船券 兼 領収書", "[販売]", "印刷面を内側に折って保管"],
)
def test_does_not_take_form_text_for_name(text):
    assert read_name(text) is None


def test_does_not_take_row_below_date_for_name():
    assert parse_lines("領収書", "2026年3月1日", "住民票の写し", "合計 ¥300").merchant_name is None


def test_prefers_clinic_to_its_corporation():
    footer = ["医療法人社団 青葉会", "こはる内科", "TEL 03-0000-0000"]

    assert read_name("領収書", footer=footer) == "こはる内科"


def test_finds_issuer_without_contact_in_last_row():
    assert read_name("領収書", footer=["民宿こはる"]) == "民宿こはる"


def test_removes_company_type_and_phone_number():
    assert read_name("(株)青葉商店 TEL 03-0000-0000") == "青葉商店"


def test_removes_letter_spacing():
    assert read_name("青 葉 商 店") == "青葉商店"


def test_finds_issuer_below_amount():
    assert read_name("領収書", footer=["青葉交通株式会社", "TEL 03-0000-0000"]) == "青葉交通"


def test_leaves_name_empty_when_header_has_none():
    assert read_name("領収書", "東京都港区芝浦1-2-3", "TEL 03-0000-0000") is None


def test_leaves_name_empty_for_text_that_is_not_a_receipt():
    assert parse_lines("会議の議事録", "出席者一覧").merchant_name is None
