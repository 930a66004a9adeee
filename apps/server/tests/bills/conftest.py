from tests.transfers.conftest import bank, card, user  # noqa: F401
