from tests.helpers.planning import fixed_clock  # noqa: F401
