import csv
from pathlib import Path


def read_csv_rows(path: Path) -> list[dict[str, str]]:
    """Return the rows of a CSV file that ships with the package, keyed by column name."""
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))
