import random

import pytest

from tests.helpers.ledger import add_row, get_totals


@pytest.mark.parametrize("seed", range(5))
def test_totals_and_balances_do_not_depend_on_the_order_of_arrival(
    user, bank, savings, card, suica, paypay, seed
):
    rows = [
        (bank, "2025-05-23", 300000, "給料振込 ｶ)ｿﾌﾄﾊﾞﾝｸ"),
        (bank, "2025-05-26", -50000, "振込 ﾔﾏﾀﾞ ﾀﾛｳ"),
        (savings, "2025-05-26", 50000, "振込＊ヤマダ　タロウ"),
        (card, "2025-05-03", -8000, "ﾕﾆｸﾛ"),
        (card, "2025-05-09", 2000, "ﾕﾆｸﾛ"),
        (card, "2025-05-10", -3000, "モバイルＳｕｉｃａ"),
        (suica, "2025-05-10", 3000, "Suica チャージ"),
        (suica, "2025-05-11", -220, "入 板橋 出 恵比寿"),
        (card, "2025-05-20", -1200, "ペイペイ＊ダイソー"),
        (paypay, "2025-05-20", -1200, "ダイソー"),
        (bank, "2025-06-27", -10200, "口座振替３ ラクテンカ－ト゛サ－ヒ゛ス"),
    ]
    random.Random(seed).shuffle(rows)

    for row in rows:
        add_row(user, *row)

    balances = [user.get_balance(account) for account in (bank, savings, card, suica, paypay)]
    assert (get_totals(user), balances) == ((7420, 300000), [239800, 50000, 0, 2780, 0])
