import pytest

from tsuzuri.payees.categorization import match_payee


def get_category_id(payee, *, is_inflow=False):
    return match_payee(payee, is_inflow=is_inflow).category_id


@pytest.mark.parametrize(
    ("payee", "expected_name"),
    [
        ("ｾﾌﾞﾝ-ｲﾚﾌﾞﾝ ｼﾌﾞﾔ", "セブン-イレブン"),
        ("STARBUCKS COFFEE JAPAN", "スターバックス"),
        ("ｶﾞｽﾄｼﾝｼﾞﾕｸﾃﾝ", "ガスト"),
        ("ﾏﾂﾓﾄ ｷﾖｼ", "マツモトキヨシ"),
        ("ｸﾘｽﾋﾟｰｸﾘｰﾑﾄﾞｰﾅ", "クリスピー・クリーム・ドーナツ"),
        ("イオンシネマ板橋", "イオンシネマ"),
        ("電気 ﾄｳｷﾖｳﾃﾞﾝﾘﾖｸ", "東京電力"),
        ("ﾆﾄﾘﾈﾂﾄ", "ニトリ"),
        ("ドトール 日本生命ビル店", "ドトールコーヒー"),
        ("ローソン 東大病院店", "ローソン"),
    ],
)
def test_chain_is_found_under_its_statement_spelling(payee, expected_name):
    assert match_payee(payee, is_inflow=False).merchant_name == expected_name


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("ガス トウキヨウガス", "utilities.gas"),
        ("コクミンネンキン", "tax.pension"),
        ("トヨタ記念病院", "health.medical"),
        ("イオン銀行 振込手数料", "fees"),
        ("ソニー生命保険", "insurance.life"),
        ("ローソン 水道橋駅前", "food.convenience"),
        ("ローソン 野村証券ビル店", "food.convenience"),
        ("ＡＴＭ振込 ﾔﾏﾀﾞ ﾀﾛｳ", "uncategorized"),
        ("さくら動物病院", "daily_goods.pets"),
        ("ﾐﾄﾞﾘﾔﾂｷﾖｸ", "health.medicine"),
        ("ﾐﾄﾞﾘｺｳﾂｳ", "transport"),
        ("ライフ 渋谷東店", "food.groceries"),
    ],
)
def test_wording_brands_and_trades_apply_in_order(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize(
    "payee",
    [
        "ライフサポート",
        "セリアルデザイン",
        "GUESTROOM",
        "ﾔﾏﾀﾞ ﾀﾛｳ",
        "FLATMATE",
        "図書カード",
        "ｼﾝｼﾞﾕｸ",
    ],
)
def test_substring_does_not_match_a_brand(payee):
    assert get_category_id(payee) == "uncategorized"


def test_salary_from_a_carrier_is_not_a_phone_bill():
    assert get_category_id("給与 ｿﾌﾄﾊﾞﾝｸ(ｶ", is_inflow=True) == "salary"


def test_bank_transfer_from_a_company_is_not_its_trade():
    assert get_category_id("振込 ｶ)ﾕﾆｸﾛ", is_inflow=True) == "uncategorized"


@pytest.mark.parametrize(
    "payee",
    [
        "振込 マツヤ ケンジ",
        "振込 ﾖｼﾉ ﾔｽｵ",
        "振込ＩＢ１ ｺｼﾞﾏ ﾖｼｶ",
        "セブン銀行 マーガレット支店 普通預金 1234567 スズキ イチロウ",
    ],
)
def test_bank_transfer_to_a_person_is_uncategorized(payee):
    assert get_category_id(payee) == "uncategorized"


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [("振込 ﾏﾂﾓﾄ ｷﾖｼ", "daily_goods.drugstore"), ("振込 ｶ)ﾆﾄﾘ ﾂｳﾊﾝ", "daily_goods.furniture")],
)
def test_bank_transfer_to_a_company_keeps_its_category(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("ﾊﾞｲﾃﾞﾝ ﾄｳｷﾖｳﾃﾞﾝﾘﾖｸ", "other_income.business"),
        ("ﾜﾘﾓﾄﾞｼｷﾝ ｹﾝﾐﾝｷﾖｳｻｲ", "other_income.benefits"),
        ("ｷﾏﾂﾃｱﾃ ﾖｺﾊﾏｼ", "salary.bonus"),
        ("振込 ｼﾖｳﾖｳｶｲ", "uncategorized"),
    ],
)
def test_inflow_follows_its_wording_before_its_payer(payee, expected_id):
    assert get_category_id(payee, is_inflow=True) == expected_id


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("たいやき わかば", "food.groceries"),
        ("ｼｽﾃﾑﾘﾖｳﾘﾖｳ", "uncategorized"),
        ("ｷﾔﾝﾊﾟｽﾀｳﾝ", "uncategorized"),
        ("ﾐﾄﾞﾘｼｴｲｶﾞｽ", "utilities.gas"),
        ("ﾋﾞﾖｳｲﾝ ｺﾊﾙ", "clothing_beauty.salon"),
    ],
    ids=["タイヤ", "リョウリ", "パスタ", "エイガ", "ビョウイン"],
)
def test_trade_word_is_not_matched_inside_another_word(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [("ｶﾞｽﾄｶﾜｻｷ", "food.dining"), ("ﾆﾄﾘｼﾌﾞﾔ", "daily_goods.furniture"), ("ﾗｲﾌﾅﾝﾊﾞ", "food.groceries")],
)
def test_short_brand_matches_before_a_place_name(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize("payee", ["ﾉｼﾞﾏ ｹﾝﾀ", "ﾓﾘﾔﾏ ｼﾖｳﾔ"])
def test_personal_name_is_not_matched_as_a_brand(payee):
    assert get_category_id(payee) == "uncategorized"


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("こはる洋服 市立病院前店", "clothing_beauty.clothes"),
        ("マルエツ 日本生命丸の内店", "food.groceries"),
        ("青葉ホテル ベーカリー", "food.groceries"),
        ("タイムズ 青葉病院", "car.parking"),
        ("美容室こはる イオン品川店", "clothing_beauty.salon"),
    ],
)
def test_location_does_not_determine_the_category(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("ＮＴＴ東日本関東病院", "health.medical"),
        ("ＪＲ九州ホテル", "entertainment.travel"),
        ("青葉病院 駐車場", "car.parking"),
    ],
)
def test_facility_outranks_its_operator(payee, expected_id):
    assert get_category_id(payee) == expected_id


@pytest.mark.parametrize(
    ("payee", "expected_id"),
    [
        ("Ａｍａｚｏｎプライム年会費", "entertainment.subscriptions"),
        ("ＡＮＡカード年会費", "fees"),
        ("年会費", "fees"),
    ],
)
def test_annual_fee_follows_its_merchant_unless_it_is_for_a_card(payee, expected_id):
    assert get_category_id(payee) == expected_id
