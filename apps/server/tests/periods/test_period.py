import json
from datetime import date
from pathlib import Path

import pytest

from tsuzuri.periods.period import BusinessDayShift, get_period, get_period_containing

# The app's tests read the same file.
CASES = json.loads((Path(__file__).parent / "periods.json").read_text())

pytestmark = pytest.mark.parametrize("case", CASES, ids=[case["name"] for case in CASES])


def get_options(case):
    return {"start_day": case["startDay"], "shift": BusinessDayShift(case["shift"])}


def test_period_has_the_expected_dates(case):
    period = get_period(case["month"], **get_options(case))

    assert (str(period.start_date), str(period.end_date)) == (case["startDate"], case["endDate"])


@pytest.mark.parametrize("boundary", ["startDate", "endDate"])
def test_boundary_date_belongs_to_its_period(case, boundary):
    period = get_period_containing(date.fromisoformat(case[boundary]), **get_options(case))

    assert period.month == case["month"]
