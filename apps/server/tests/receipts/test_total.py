import pytest

from tests.helpers.receipt_text import parse_lines
from tsuzuri.receipts.text_row import TextRow

CONFIRMED_TOTALS = {
    "cash": (["合計 ¥1,234", "お預り ¥2,000", "お釣り ¥766"], 1234),
    "card": (["合計 ¥1,234", "クレジット ¥1,234"], 1234),
    "code payment": (["合計 ¥648", "PayPay支払 ¥648"], 648),
    "transit card with balance": (["合計 ¥150", "交通系支払 ¥150", "交通系残高 ¥8,420"], 150),
    "excluded tax": (["小計 ¥1,000", "外税10% ¥100", "合計 ¥1,100"], 1100),
    "two tax rates": (
        [
            "小計(税抜8%) ¥300",
            "消費税等(8%) ¥24",
            "小計(税抜10%) ¥500",
            "消費税等(10%) ¥50",
            "合計 ¥874",
        ],
        874,
    ),
    "total before tax": (
        ["合計 ¥2,000", "消費税 ¥200", "総合計 ¥2,200", "お預り ¥3,000", "お釣 ¥800"],
        2200,
    ),
    "discount": (["小計 ¥1,500", "クーポン値引 -200", "合計 ¥1,300"], 1300),
    "discount below the total": (
        ["小計 ¥3,000", "合計 ¥3,000", "割引 ▲300", "ご請求額 ¥2,700", "現金 ¥2,700"],
        2700,
    ),
    "partly paid with points": (
        [
            "小計 ¥1,800",
            "合計 ¥1,800",
            "ポイント利用 ¥300",
            "クレジット ¥1,500",
            "金額 ¥1,500",
            "ポイント残高 12,000P",
        ],
        1800,
    ),
    "card slip with its own total": (
        [
            "合計 ¥5,000",
            "商品券 ¥2,000",
            "クレジット ¥3,000",
            "クレジット売上票",
            "合計金額 ¥3,000",
        ],
        5000,
    ),
    "other sums": (
        [
            "本体合計 ¥900",
            "税合計 ¥90",
            "合計 ¥990",
            "合計点数 3",
            "お預り合計 ¥5,000",
            "お釣 ¥4,010",
        ],
        990,
    ),
    "item count in the row": (["小計 3点 ¥720", "合計 3点 ¥720"], 720),
    "item count in the label": (["小計 ¥720", "合計/ 3点 ¥720"], 720),
    "tax in the row": (["合計(税込) ¥1,100(内消費税 ¥100)", "現金 ¥1,100"], 1100),
    "yen suffix": (["運賃 1,500円", "迎車料金 400円", "合計 1,900円", "現金支払 1,900円"], 1900),
    "no currency sign": (["小計 2,480", "合計 2,480", "お預り 3,000", "おつり 520"], 2480),
    "amount below its label": (["領収金額", "¥12,000-", "10%対象 ¥12,000"], 12000),
    "exact cash": (["小計 ¥450", "現計 ¥450"], 450),
    "english": (["Subtotal ¥1,200", "Tax ¥120", "Total ¥1,320", "Cash ¥1,500"], 1320),
    "full-width": (["小　計　￥１，２３４", "合　計　￥１，２３４"], 1234),
    "period for a comma": (["合計 ¥2.449", "電子マネー ¥2,449"], 2449),
    "letters for digits": (["合計 ¥l,2O0", "クレジット ¥1,200"], 1200),
    "colon": (["合計:500円", "現金:500円"], 500),
    "spaced digits": (["合計 ¥1, 2 3 4", "クレジット ¥1,234"], 1234),
    "split kanji": (["合 言十 ¥464", "お預り ¥1,000", "お 釣 ¥536"], 464),
    "chinese glyphs": (["合计 ¥570", "お预り ¥1,000", "お钓り ¥430"], 570),
    "kanji for the yen sign": (["合計 半980", "クレジット ¥980"], 980),
    "digit for the yen sign": (["小計 ¥980", "合計 4980", "お預り ¥1,000", "お釣 ¥20"], 980),
    "digit for the yen sign of large text": (["合計 42,926", "クレジット支払 2,926"], 2926),
    "total after a discount": (["小計 ¥900", "値引 -100", "値引後合計 ¥800"], 800),
    "unread total row": (["小計 ¥1,000", "外税 ¥80", "お預り ¥2,000", "お釣り ¥920"], 1080),
    "sum of items": (["牛乳 ¥248", "食パン ¥178", "値引 -26", "合計 ¥400"], 400),
    "similar kanji": (["小甜 ¥860", "合針 ¥860"], 860),
    "yen sign restored from the change": (["合計 42,640", "お預り ¥3,000", "お返し ¥360"], 2640),
    "monthly total": (["合計 ¥980", "現金 ¥980", "今月のお買上額 ¥31,240"], 980),
    "coupon below the total": (["合計 ¥980", "現金 ¥980", "税込合計3,000円以上で500円引"], 980),
    "cashier number": (["小計 ¥860", "合計 ¥860", "会計担当 12"], 860),
}


@pytest.mark.parametrize(
    ("lines", "expected_total"), CONFIRMED_TOTALS.values(), ids=CONFIRMED_TOTALS.keys()
)
def test_reads_confirmed_total(lines, expected_total):
    receipt = parse_lines(*lines)

    assert (receipt.total_jpy, receipt.is_low_confidence) == (expected_total, False)


UNCONFIRMED_TOTALS = {
    "single row": (["合計 ¥1,234"], 1234),
    "railway receipt": (["金額 ¥2,070(消費税等込み)"], 2070),
    "unread label and yen sign": (["全圣 2,070(消費税等込み) 10%"], 2070),
    "parking fee": (["入庫 10:02", "駐車料金 600円"], 600),
    "ticket machine": (["取引内容:乗車券類購入 金600円"], 600),
    "top-up": (["ICOCAチャージ", "入金額 2,000円", "残額 2,431円"], 2000),
    "admission ticket": (["入館券", "大人 800円"], 800),
    "misread digit": (["小計 ¥1,280", "合計 ¥1,230", "お預り ¥2,000", "お釣り ¥720"], 1280),
    "refuted by the payment": (["合計 ¥1,230", "(内消費税 ¥111)", "クレジット ¥1,280"], 1230),
}


@pytest.mark.parametrize(
    ("lines", "expected_total"), UNCONFIRMED_TOTALS.values(), ids=UNCONFIRMED_TOTALS.keys()
)
def test_marks_unconfirmed_total_as_low_confidence(lines, expected_total):
    receipt = parse_lines(*lines)

    assert (receipt.total_jpy, receipt.is_low_confidence) == (expected_total, True)


def test_marks_total_below_the_payment_as_low_confidence():
    receipt = parse_lines("小計 ¥1,000", "合計 ¥1,000", "消費税 ¥100", "お支払額 ¥1,100")

    assert receipt.is_low_confidence


def test_marks_total_far_below_the_subtotal_as_low_confidence():
    receipt = parse_lines("小計 ¥2,150", "¥215", "合計 ¥215", "¥2,365")

    assert receipt.is_low_confidence


def test_marks_total_of_card_slip_below_illegible_total_as_low_confidence():
    receipt = parse_lines(
        "小計 ¥5,000", "¥5,000", "クレジット ¥3,000", "クレジット売上票", "合計金額 ¥3,000"
    )

    assert receipt.is_low_confidence


def test_reads_large_unlabelled_amount_of_formal_receipt():
    receipt = parse_lines(
        "領収証", TextRow("¥5,500-", relative_height=2), "税抜金額 ¥5,000", "消費税 ¥500"
    )

    assert receipt.total_jpy == 5500


@pytest.mark.parametrize(
    "lines",
    [
        ["牛乳 ¥248", "食パン ¥178"],
        ["TEL 03-1234-5678", "No.4821"],
        ["お預り ¥1,000"],
        ["返品", "合計 -¥1,200"],
        ["合計 ¥0"],
    ],
    ids=["items only", "identifiers", "tendered only", "refund", "zero"],
)
def test_leaves_total_empty_instead_of_guessing(lines):
    assert parse_lines("2026年3月1日", *lines).total_jpy is None
