from tests.helpers.statements import build_file, list_rows, parse_file
from tsuzuri.statements.statement import UnreadableRow

SUICA_HEADER = "月日,種別,利用場所,種別,利用場所,残高,入金・利用額"


def list_dates(statement):
    return [row.date.isoformat() for row in statement.rows]


def test_paypay_payment_and_top_up_are_read():
    content = build_file(
        "取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法,取引番号",
        '2025/03/02 23:59:25,"1,200",-,支払い,青空食堂,PayPay残高,04900000000000000001',
        '2025/03/01 08:00:00,-,"5,000",チャージ,PayPay,銀行口座 *****21,04900000000000000002',
    )

    assert list_rows(parse_file(content)) == [
        ("2025-03-02", -1200, "青空食堂"),
        ("2025-03-01", 5000, "PayPay チャージ"),
    ]


def test_mobile_suica_ride_names_both_stations():
    statement = parse_file(build_file(SUICA_HEADER, r"03/02,入,中野,出,新宿,\830,-170"))

    assert list_rows(statement) == [("2025-03-02", -170, "入 中野 出 新宿")]
    assert statement.rows[0].category_id == "transport.train"


def test_mobile_suica_row_may_lack_its_amount_only_if_the_balance_is_unchanged():
    lines = ["03/04,物販,,,,700,", "03/03,定,中野,出,新宿,830,", "03/02,繰,,,,830,"]

    statement = parse_file(build_file(SUICA_HEADER, *lines))

    assert statement.unreadable_rows == [UnreadableRow(2, "amount")]


def test_sfcard_viewer_top_up_is_an_inflow():
    content = build_file(
        "カードID=JE00000000000000,,,,,,,,,",
        "利用年月日,定期,鉄道会社名,入場駅/事業者名,定期,鉄道会社名,出場駅/降車場所,利用額(円),残額(円),メモ",
        "2025/03/02,,JR東,中野,,,,-2000,2500,ﾁｬｰｼﾞ",
    )

    assert list_rows(parse_file(content)) == [("2025-03-02", 2000, "Suica チャージ 中野")]


def test_waon_direction_comes_from_the_usage_column():
    content = build_file(
        "取引年月日,利用店舗,利用金額（税込）,利用区分",
        '2025/3/1,中野店,"3,000円",チャージ',
        "2025/3/2,中野店,420円,支払",
    )

    assert [row.amount_jpy for row in parse_file(content).rows] == [3000, -420]


def test_dates_without_a_year_cross_the_new_year():
    content = build_file(SUICA_HEADER, "01/04,物販,,,,700,-100", "12/30,物販,,,,800,-100")

    assert list_dates(parse_file(content)) == ["2025-01-04", "2024-12-30"]


def test_dates_without_a_year_stay_together_around_today():
    content = build_file(SUICA_HEADER, "06/10,物販,,,,800,-100", "06/20,物販,,,,700,-100")

    assert list_dates(parse_file(content)) == ["2024-06-10", "2024-06-20"]


def test_latest_year_overrides_the_inferred_year():
    content = build_file(SUICA_HEADER, "01/04,物販,,,,700,-100", "12/30,物販,,,,800,-100")

    assert list_dates(parse_file(content, latest_year=2022)) == ["2022-01-04", "2021-12-30"]


def test_latest_year_never_puts_a_row_in_the_future():
    content = build_file(SUICA_HEADER, "12/30,物販,,,,800,-100")

    assert list_dates(parse_file(content, latest_year=2025)) == ["2024-12-30"]
