import pytest

from tests.helpers.statements import build_card_file, build_file, list_rows, parse_file

VPASS_HOLDER = "綴　花子　様,4980-1111-2222-3***,三井住友カードＶＩＳＡ"

CARD_FILES = {
    "rakuten_card": [
        "利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額,4月支払金額",
        "2025/03/02,青空書店,本人,1回払い,1650,0,1650,1650",
        ",■ご利用キャンセルなど,,,,,,",
        "2025/03/09,山手靴店,本人,1回払い,4900,0,4900,4900",
    ],
    "vpass": [
        VPASS_HOLDER,
        "2025/03/02,青空書店,1650,１,１,1650,",
        "2025/03/09,山手靴店,-4900,,,-4900,返品",
        ",,,,,-3250,",
    ],
    "jcb": [
        ",,今回のお支払日,2025/04/10",
        "【ご利用明細】",
        "ご利用者,カテゴリ,ご利用日,ご利用先など,ご利用金額(￥),支払区分,お支払い金額(￥)",
        '****-1111　綴　花子　様,≪ショッピング≫," 2025/03/02",青空書店,"1,650",１回,"1,650"',
        '****-1111　綴　花子　様,≪ショッピング≫," 2025/03/09",山手靴店,,１回,"-4,900"',
    ],
    "paypay_card": [
        "利用日/キャンセル日,利用店名・商品名,利用者,支払区分,利用金額,手数料,当月お支払日",
        "2025/3/2,青空書店,本人*,1回,1650,0,2025/4/28",
        "2025/3/9,山手靴店,本人*,1回,-4900,0,2025/4/28",
    ],
    "view_card": [
        "会員番号,****-****-****-1111",
        "ご利用年月日,ご利用箇所,ご利用額,払戻額,ご請求額（うち手数料・利息）",
        "****-****-****-1111 綴　花子",
        '2025/03/02,青空書店,"1,650",,"1,650"',
        '2025/03/09,山手靴店,,"4,900","-4,900"',
    ],
}


@pytest.mark.parametrize("format_id", CARD_FILES)
def test_card_purchase_is_an_outflow_and_its_refund_an_inflow(format_id):
    statement = parse_file(build_file(*CARD_FILES[format_id]))

    assert statement.format.id == format_id
    assert list_rows(statement) == [
        ("2025-03-02", -1650, "青空書店"),
        ("2025-03-09", 4900, "山手靴店"),
    ]
    assert statement.unreadable_rows == []


@pytest.mark.parametrize(
    ("line", "expected_amount", "expected_payee"),
    [
        ("2025/03/02,BLUE SKY,INC.,1650,1,1,1650,", -1650, "BLUE SKY,INC."),
        ("2025/03/02,STUDIO,7,66,1,1,66,", -66, "STUDIO,7"),
        ("2025/03/02,リボ手数料,,,,132,", -132, "リボ手数料"),
        ("2025/03/02,山手電機,60000,3,2,20000,", -60000, "山手電機"),
        ("2025/3/2,青空書店,ご本人,1回払い,,'25/04,1650,1650,,,,,", -1650, "青空書店"),
        ("2025/3/2,年会費,ご本人,,,'25/04,1375,1375,,,,,", -1375, "年会費"),
        ("2025/3/2,BLUE SKY,INC.,ご家族,1回払い,,'25/04,1650,1650,,,,,", -1650, "BLUE SKY,INC."),
    ],
)
def test_vpass_line_is_read_by_position(line, expected_amount, expected_payee):
    statement = parse_file(build_file(VPASS_HOLDER, line))

    assert list_rows(statement) == [("2025-03-02", expected_amount, expected_payee)]


def test_unsettled_vpass_file_is_recognized_without_a_holder_line():
    statement = parse_file(build_file("2025/3/2,青空書店,ご本人,1回払い,,'25/04,1650,1650,,,,,"))

    assert statement.format.id == "vpass"


def test_undated_rakuten_line_continues_the_row_above():
    content = build_card_file("2025/03/02,ＥＴＣカード売上,本人,1回払い,980,0", ",東京 横浜,,,,")

    assert [row.memo for row in parse_file(content).rows] == ["東京 横浜"]


@pytest.mark.parametrize(
    ("payment_type", "expected"),
    [("1回払い", False), ("分割3回払い(2回目)", True), ("リボ払い", True), ("ボーナス払い", True)],
)
def test_payment_type_marks_instalments(payment_type, expected):
    content = build_card_file(f"2025/03/02,山手電機,本人,{payment_type},60000,0")

    assert parse_file(content).rows[0].is_instalment is expected


def test_refund_section_ends_at_the_header_of_a_concatenated_file():
    lines = CARD_FILES["rakuten_card"]

    statement = parse_file(build_file(*lines, *lines))

    assert [row.amount_jpy for row in statement.rows] == [-1650, 4900, -1650, 4900]


def test_unlisted_card_is_read_by_usage_date_and_amount():
    content = build_file(
        "お支払日,ご利用店名（海外都市名）,ご利用日,ご利用金額（円）,今回ご請求金額",
        "2025年4月10日,青空書店,2025年3月2日,1650,550",
    )

    assert list_rows(parse_file(content)) == [("2025-03-02", -1650, "青空書店")]


def test_later_section_is_read_by_its_own_header():
    content = build_file(
        "ご利用日,利用者区分,ご利用先,ご利用金額",
        "250302,本人,青空書店,1650",
        "分割・ボーナス払い明細",
        "ご利用日,ご利用先,ご利用金額,今回ご請求金額,今回回数",
        "250309,山手電機,60000,20000,1",
    )

    assert [row.amount_jpy for row in parse_file(content).rows] == [-1650, -60000]
