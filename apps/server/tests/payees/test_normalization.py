import pytest
from hypothesis import given
from hypothesis import strategies as st

from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.normalization import normalize_payee


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("カ－ト゛", "カード"),
        ("ﾌｧﾐﾘｰﾏｰﾄ", "フアミリーマート"),
        ("フアミリ―マ－ト", "フアミリーマート"),
        ("まいばすけっと", "マイバスケツト"),
        ("ＡＭＡＺＯＮ．ＣＯ．ＪＰ", "amazoncojp"),
        ("ロー ソン", "ローソン"),
        ("ＶＩＳＡ国内利用　VS ﾛｰｿﾝ", "ローソン"),
        ("JCBデビット A0000001 ローソン", "ローソン"),
        ("ペイペイ＊ローソン", "ローソン"),
        ("楽天ＳＰ　ローソン", "ローソン"),
        ("ローソン／ｉＤ", "ローソン"),
        ("口座振替３ ｶ)ﾔﾏﾀﾞ", "ヤマダ"),
        ("自払 ﾔﾏﾀﾞ(ｶ", "ヤマダ"),
        ("ヤマダ１２ガツブン", "ヤマダ"),
        ("ヤマダ 2025年1月分", "ヤマダ"),
        ("ヤマダ 0012345", "ヤマダ"),
        ("PayPayカード", "paypayカード"),
        ("振込", "振込"),
        (" ＊ ", ""),
    ],
)
def test_payee_is_reduced_to_its_key(text, expected_key):
    assert normalize_payee(text) == expected_key


@given(st.text(max_size=200))
def test_any_text_gives_a_key_that_fits_its_column(text):
    assert len(normalize_payee(text)) <= 200


@given(st.text(max_size=200))
def test_no_outflow_gets_an_income_category(text):
    assert not match_payee(text, is_inflow=False).category_id.startswith(("salary", "other_income"))
