from pathlib import Path

from tsuzuri.data_files import read_csv_rows

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_rows(file_pattern: str) -> list[dict[str, str]]:
    """Return the rows of the CSV files that match the glob `file_pattern`, in file order."""
    return [
        row for path in sorted(DATA_DIRECTORY.glob(file_pattern)) for row in read_csv_rows(path)
    ]
