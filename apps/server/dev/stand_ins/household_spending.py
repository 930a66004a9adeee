"""The purchases of the fictional household. Each day's rows depend on its date alone."""

from collections.abc import Sequence
from datetime import date
from random import Random
from typing import NamedTuple


class Purchase(NamedTuple):
    payee: str
    amount_jpy: int
    merchant_code: str | None = None


class RandomExpense(NamedTuple):
    payee: str
    merchant_code: str | None
    weekday_probability: float
    weekend_probability: float
    # The possible prices.
    amounts_jpy: Sequence[int]


CARD_EXPENSES = [
    RandomExpense("まいばすけっと", "5411", 0.30, 0.15, range(680, 2_900)),
    RandomExpense("ライフ", "5411", 0.06, 0.50, range(2_400, 5_600)),
    RandomExpense("成城石井", "5411", 0.02, 0.05, range(1_200, 3_400)),
    RandomExpense("スターバックス", "5814", 0.07, 0.15, (495, 540, 620, 1_115)),
    RandomExpense("大戸屋", "5812", 0.05, 0.06, range(980, 2_400, 10)),
    RandomExpense("スシロー", "5812", 0.01, 0.10, range(2_600, 4_800, 10)),
    RandomExpense("マツモトキヨシ", "5912", 0.06, 0.15, range(640, 3_200)),
    RandomExpense("無印良品", "5719", 0.01, 0.10, range(990, 4_990, 100)),
    RandomExpense("AMAZON.CO.JP", None, 0.03, 0.05, range(890, 4_600, 10)),
    RandomExpense("ユニクロ", "5651", 0.00, 0.12, range(1_990, 7_990, 1_000)),
    RandomExpense("紀伊國屋書店", "5942", 0.03, 0.08, range(770, 3_300, 110)),
    RandomExpense("TOHOシネマズ", "7832", 0.00, 0.10, (2_000, 4_000)),
    RandomExpense("鳥貴族", "5813", 0.03, 0.02, range(2_700, 5_400, 390)),
]
CARD_BILLS_BY_DAY = {
    3: Purchase("Spotify", 1_080, "5815"),
    6: Purchase("エニタイムフィットネス", 7_920, "7997"),
    10: Purchase("NTTドコモ", 5_940, "4814"),
    15: Purchase("NURO光", 5_200, "4816"),
    21: Purchase("Netflix", 1_590, "5815"),
}
CARD_PURCHASES_BY_MONTH_AND_DAY = {
    (3, 14): Purchase("ヨドバシカメラ", 38_800, "5732"),
    (5, 3): Purchase("楽天トラベル", 46_200, "4722"),
    (8, 11): Purchase("ANA", 68_400, "4511"),
    (10, 18): Purchase("ニトリ", 24_900, "5712"),
    (12, 20): Purchase("伊勢丹", 16_500, "5947"),
}
TRANSIT_CARD_EXPENSES = [
    RandomExpense("JR東日本", "4111", 0.30, 0.35, (356, 418, 460, 636)),
    RandomExpense("東京メトロ", "4111", 0.12, 0.25, (356, 418, 504)),
    RandomExpense("セブン-イレブン", "5499", 0.18, 0.05, range(150, 720)),
]

# January to December.
ELECTRICITY_JPY = (9840, 11200, 9300, 7100, 5900, 6200, 8700, 11600, 10400, 7000, 6400, 8100)
GAS_JPY = (7800, 8100, 6900, 5600, 4400, 3600, 3000, 2700, 2900, 3700, 5000, 6600)


def draw_purchases(expenses: Sequence[RandomExpense], day: date) -> list[Purchase]:
    generator = Random(f"{expenses[0].payee} {day}")
    is_weekend = day.isoweekday() >= 6
    return [
        Purchase(expense.payee, generator.choice(expense.amounts_jpy), expense.merchant_code)
        for expense in expenses
        if generator.random()
        < (expense.weekend_probability if is_weekend else expense.weekday_probability)
    ]


def list_card_purchases(day: date) -> list[Purchase]:
    dated_purchases = (
        CARD_BILLS_BY_DAY.get(day.day),
        CARD_PURCHASES_BY_MONTH_AND_DAY.get((day.month, day.day)),
    )
    return [*draw_purchases(CARD_EXPENSES, day), *filter(None, dated_purchases)]


def list_direct_debits(day: date) -> list[Purchase]:
    variation_jpy = Random(day.toordinal()).randrange(-400, 400)
    debits_by_day = {
        1: Purchase("家賃 サクラ不動産", 82_000, "6513"),
        7: Purchase("東京電力", ELECTRICITY_JPY[day.month - 1] + variation_jpy),
        9: Purchase("東京ガス", GAS_JPY[day.month - 1] + variation_jpy),
        18: Purchase("東京都水道局", 2_900 + variation_jpy),
        26: Purchase("日本生命", 8_640, "6300"),
        28: Purchase("日本学生支援機構", 14_400, "8220"),
    }
    return [debits_by_day[day.day]] if day.day in debits_by_day else []
