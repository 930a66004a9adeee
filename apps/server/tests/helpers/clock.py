"""The time at which the `fixed_clock` fixture starts every test: noon in Tokyo."""

from datetime import date

START_TIME = "2026-06-15T03:00:00+00:00"
TODAY = date(2026, 6, 15)
