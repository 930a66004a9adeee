from pathlib import Path

from tsuzuri.categories.schemas import CategoryResponse
from tsuzuri.data_files import read_csv_rows

UNCATEGORIZED = "uncategorized"
FEES = "fees"
CARD_PAYMENT = "card_payment"
CASH_WITHDRAWAL = "cash_withdrawal"
UNACCOUNTED = "other_expense.unaccounted"
INCOME_CATEGORY_IDS = {"salary", "other_income"}


def load_built_in_categories() -> dict[str, CategoryResponse]:
    """Read the built-in categories in display order. A subcategory's id is `parent.child`."""
    categories = {}
    for row in read_csv_rows(Path(__file__).with_name("built_in.csv")):
        top_level_id, _, child_key = row["id"].partition(".")
        categories[row["id"]] = CategoryResponse(
            id=row["id"],
            name=row["name"],
            name_en=row["name_en"],
            parent_id=top_level_id if child_key else None,
            is_income=top_level_id in INCOME_CATEGORY_IDS,
            user_defined=False,
        )
    return categories


BUILT_IN_CATEGORIES = load_built_in_categories()
