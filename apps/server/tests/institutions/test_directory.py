import pytest
from zengin_code import Bank

from tsuzuri.institutions.directory import load_non_banks


def search_names(user, **params):
    response = user.get("/institutions", params=params).raise_for_status()
    return [institution["name"] for institution in response.json()["institutions"]]


def test_directory_holds_every_zengin_bank(user):
    banks = user.get("/institutions", params={"kind": "bank"}).json()["institutions"]

    assert {bank["code"] for bank in banks} == {*Bank.all, None}


def test_non_bank_ids_are_unique():
    ids = [institution.id for institution in load_non_banks()]

    assert len(set(ids)) == len(ids)


def test_directory_size_ignores_filters(user):
    directory = user.get("/institutions", params={"query": "みずほ"}).json()

    assert directory["directorySize"] == len(search_names(user))


def test_partner_bank_precedes_popular_banks(user):
    assert search_names(user, kind="bank")[:3] == ["こもれび銀行", "三菱UFJ銀行", "三井住友銀行"]


def test_kind_filters_matches(user):
    assert search_names(user, query="楽天", kind="card") == ["楽天カード"]


@pytest.mark.parametrize(
    ("code", "expected_name"),
    [
        ("0005", "三菱UFJ銀行"),
        ("0288", "三菱UFJ信託銀行"),
        ("1001", "北海道信用金庫"),
        ("2011", "北央信用組合"),
        ("2951", "北海道労働金庫"),
        ("3000", "農林中央金庫"),
        ("3058", "今金町農業協同組合"),
        ("9450", "北海道信用漁業協同組合連合会"),
        ("9900", "ゆうちょ銀行"),
    ],
)
def test_bank_has_its_full_display_name(user, code, expected_name):
    assert user.get(f"/institutions/{code}").json()["name"] == expected_name


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("三井住友銀", "三井住友銀行"),
        ("みついすみともぎんこう", "三井住友銀行"),
        ("ミツイスミトモ", "三井住友銀行"),
        ("ﾐｽﾞﾎ", "みずほ銀行"),
        ("三菱ｕｆｊ", "三菱UFJ銀行"),
        ("ゆーえふじぇい", "三菱UFJ銀行"),
        ("ほっかいどうぎんこう", "北海道銀行"),
        ("Mizuho Bank", "みずほ銀行"),
        ("smbc", "三井住友銀行"),
        ("9900", "ゆうちょ銀行"),
        ("０１３８", "横浜銀行"),
        ("城南信金", "城南信用金庫"),
        ("JA今金町", "今金町農業協同組合"),
        ("すいか", "モバイルSuica"),
        ("いおんぺい", "AEON Pay"),
        ("高島屋", "タカシマヤカード"),
    ],
)
def test_search_ranks_the_named_institution_first(user, query, expected_name):
    assert search_names(user, query=query)[0] == expected_name


def test_search_treats_pattern_characters_as_text(user):
    assert search_names(user, query="%") == []


def test_unknown_institution_is_not_found(user):
    assert user.get("/institutions/unknown").status_code == 404
