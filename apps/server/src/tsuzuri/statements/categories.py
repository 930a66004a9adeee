"""Maps the categories of Money Forward ME and Zaim to the built-in ones."""

import csv
import unicodedata
from functools import lru_cache
from importlib.resources import files

from tsuzuri.statements.statement import StatementRow


def load_category_ids() -> dict[tuple[str, str], str]:
    """An empty subcategory matches any. An empty id leaves the row to automatic classification."""
    text = files(__package__).joinpath("categories.csv").read_text(encoding="utf-8")
    return {
        (row["category"], row["subcategory"]): row["category_id"]
        for row in csv.DictReader(text.splitlines())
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
