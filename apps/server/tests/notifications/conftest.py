import pytest

from tests.helpers.connections import link_institution


@pytest.fixture
def connection_id(premium_user):
    """A connection of `premium_user` to 三菱UFJ銀行 whose first sync has finished."""
    return link_institution(premium_user)
