from collections import defaultdict

from tsuzuri.categories.built_in import BUILT_IN_CATEGORIES
from tsuzuri.payees.categorization import match_payee
from tsuzuri.payees.data_files import read_data_rows
from tsuzuri.payees.dictionary import SPELLINGS


def test_every_category_in_the_data_files_exists():
    category_ids = {row["category"] for row in read_data_rows("**/*.csv") if "category" in row}

    assert category_ids - BUILT_IN_CATEGORIES.keys() == set()


def test_no_spelling_belongs_to_two_merchants():
    merchants = defaultdict(set)
    for spelling in SPELLINGS:
        merchants[spelling.text].add(spelling.merchant.name)

    assert {text: names for text, names in merchants.items() if len(names) > 1} == {}


def test_no_wording_rule_shadows_a_merchant_of_another_category():
    shadowed_spellings = [
        spelling.text
        for spelling in SPELLINGS
        if match_payee(spelling.text, is_inflow=False).category_id.split(".")[0]
        != spelling.merchant.category_id.split(".")[0]
    ]

    assert shadowed_spellings == []
