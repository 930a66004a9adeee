import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_rows(file_pattern: str) -> list[dict[str, str]]:
    """Return the rows of the CSV files that match the glob `file_pattern`, in file order."""
    return [
        row
        for path in sorted(DATA_DIRECTORY.glob(file_pattern))
        for row in csv.DictReader(path.read_text(encoding="utf-8").splitlines())
    ]
