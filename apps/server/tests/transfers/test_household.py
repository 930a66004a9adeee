"""One household's April and May, from six overlapping files and a cash entry.

Spending: rent 2 × 90,000, Rakuten card 16,200 in March (only its settlement is in the ledger),
8,000 - 2,000 + 1,500 in April and 4,300 in May, PayPay 1,200 + 650, train 440, cash 580.
"""

import random

import pytest

from tests.helpers.ledger import get_totals
from tests.helpers.statements import (
    build_bank_file,
    build_card_file,
    build_file,
    build_money_forward_file,
    import_file,
    undo_import,
)

FILES = {
    "bank": build_bank_file(
        "2026/4/3,ＲＴＫ,ペイペイ,5000,,495000,,,",
        "2026/4/24,給料,カ）アオバ,,300000,795000,,,",
        "2026/4/27,口座振替,ヤチン,90000,,705000,,,",
        "2026/4/27,口座振替,ラクテンカ－ド,16200,,688800,,,",
        "2026/5/25,給料,カ）アオバ,,300000,988800,,,",
        "2026/5/27,口座振替,ヤチン,90000,,898800,,,",
        "2026/5/27,口座振替,ラクテンカ－ド,10500,,888300,,,",
        "2026/5/27,口座振替,ペイペイカ－ド,1200,,887100,,,",
    ),
    "april_card": build_card_file(
        "2026/04/05,ﾕﾆｸﾛ,本人,1回払い,8000,0,8000,8000",
        "2026/04/09,ﾕﾆｸﾛ,本人,1回払い,-2000,0,-2000,-2000",
        "2026/04/10,モバイルＳｕｉｃａ,本人,1回払い,3000,0,3000,3000",
        "2026/04/18,ｽｼﾛｰ,本人,1回払い,1500,0,1500,1500",
    ),
    "may_card": build_card_file(
        "2026/05/12,ﾆﾄﾘ,本人,1回払い,4000,0,4000,4000",
        "2026/05/30,ﾛｰｿﾝ,本人,1回払い,300,0,300,300",
    ),
    "paypay": build_file(
        "取引日,出金金額（円）,入金金額（円）,取引内容,取引先,取引方法",
        "2026/04/20 12:00:00,1200,-,支払い,定食の山田屋,クレジット VISA 1234",
        "2026/04/06 12:00:00,650,-,支払い,ローソン,PayPay残高",
        "2026/04/03 12:00:00,-,5000,チャージ,PayPay,三菱UFJ銀行",
    ),
    "suica": build_file(
        "月日,種別,利用場所,種別,利用場所,残高,入金・利用額",
        "04/12,入,恵比寿,出,板橋,2560,-220",
        "04/11,入,板橋,出,恵比寿,2780,-220",
        "04/10,ｶｰﾄﾞ,モバイル,,,3000,+3000",
    ),
    "money_forward": build_money_forward_file(
        "0,2026/05/27,口座振替 ラクテンカード,-10500,三菱UFJ銀行,現金・カード,,,1,a",
        "0,2026/05/27,前回分口座振替金額,10500,楽天カード,未分類,未分類,,1,b",
        "1,2026/05/25,給料 カ)アオバ,300000,三菱UFJ銀行,収入,給与,,0,c",
        "1,2026/05/12,ニトリ,-4000,楽天カード,日用品,日用品,,0,d",
        "1,2026/04/18,スシロー,-1500,楽天カード,食費,外食,,0,e",
        "0,2026/04/10,モバイルSuica,-3000,楽天カード,未分類,未分類,,1,f",
    ),
}
EXPECTED_TOTALS = (210870, 600000)
EXPECTED_BALANCES = {
    "三菱UFJ銀行": 887100,
    "楽天カード": -4300,
    "PayPay": 4350,
    "モバイルSuica": 2560,
    "財布": -580,
}


def import_files(user, *, seed):
    file_names = random.Random(seed).sample(list(FILES), len(FILES))
    return {file_name: import_file(user, FILES[file_name]) for file_name in file_names}


def get_balances(user):
    return {account["name"]: account["balanceJpy"] for account in user.get_snapshot()["accounts"]}


@pytest.mark.parametrize("seed", range(6))
def test_totals_and_balances_are_the_same_in_any_import_order(user, seed):
    user.add_entry(amountJpy=-580)

    import_files(user, seed=seed)

    assert (get_totals(user), get_balances(user)) == (EXPECTED_TOTALS, EXPECTED_BALANCES)


@pytest.mark.parametrize("seed", range(3))
def test_undoing_the_history_that_the_statements_repeat_changes_nothing(user, seed):
    user.add_entry(amountJpy=-580)
    results = import_files(user, seed=seed)

    undo_import(user, results["money_forward"])

    assert (get_totals(user), get_balances(user)) == (EXPECTED_TOTALS, EXPECTED_BALANCES)
