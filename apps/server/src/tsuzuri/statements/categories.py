"""Maps the categories of Money Forward ME and Zaim to the built-in ones."""

import unicodedata
from functools import lru_cache
from pathlib import Path

from tsuzuri.data_files import read_csv_rows
from tsuzuri.statements.statement import StatementRow


def load_category_ids() -> dict[tuple[str, str], str]:
    """An empty subcategory matches any. An empty id leaves the row to automatic classification."""
    return {
        (row["category"], row["subcategory"]): row["category_id"]
        for row in read_csv_rows(Path(__file__).with_name("categories.csv"))
    }


CATEGORY_IDS = load_category_ids()


@lru_cache(maxsize=1024)
def map_category(category: str, subcategory: str) -> str | None:
    """Return a built-in id, "" for a known name that has none, or None for an unknown name."""
    category, subcategory = (
        unicodedata.normalize("NFKC", name) for name in (category, subcategory)
    )
    return CATEGORY_IDS.get((category, subcategory), CATEGORY_IDS.get((category, "")))


def assign_category(row: StatementRow, category: str, subcategory: str) -> None:
    category_id = map_category(category, subcategory)
    if category_id is None:
        row.custom_category_name = category
    elif category_id == "other_expense" and row.amount_jpy > 0:
        # Zaim has a その他 for income as well as one for spending.
        row.category_id = "other_income"
    else:
        row.category_id = category_id or None
