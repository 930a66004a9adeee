"""Mean monthly yen per household in 2025, by household size.

Source: 家計調査 (Family Income and Expenditure Survey), Statistics Bureau of Japan, through the
transcriptions in kameking-lab/kurashi-rakuda and Dao1023/life-in-86-bars. The figures have not
been checked against the original tables.

Only the survey's items that match one category are included. Housing is omitted because its mean
covers owners, who pay no rent.
"""

from pathlib import Path

from tsuzuri.data_files import read_csv_rows


def load_national_spending() -> dict[int, dict[str, int]]:
    spending_by_size = {}
    for row in read_csv_rows(Path(__file__).with_name("national_spending.csv")):
        household_size = int(row.pop("household_size"))
        spending_by_size[household_size] = {key: int(value) for key, value in row.items()}
    return spending_by_size


NATIONAL_SPENDING = load_national_spending()


def get_national_spending(household_size: int | None) -> dict[str, int]:
    """Return yen by category id. A `household_size` of 6 stands for six or more."""
    return {} if household_size is None else NATIONAL_SPENDING[household_size]
