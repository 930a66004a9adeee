import pytest

from tests.helpers.ledger import create_account


@pytest.fixture
def user(premium_user):
    """Premium, so that rows with fixed dates stay viewable."""
    return premium_user


@pytest.fixture
def bank(user):
    return create_account(user, "三菱UFJ銀行", "deposit")


@pytest.fixture
def savings(user):
    return create_account(user, "住信SBIネット銀行", "deposit")


@pytest.fixture
def card(user):
    return create_account(user, "楽天カード", "card")


@pytest.fixture
def suica(user):
    return create_account(user, "モバイルSuica", "emoney")


@pytest.fixture
def paypay(user):
    return create_account(user, "PayPay", "emoney")
