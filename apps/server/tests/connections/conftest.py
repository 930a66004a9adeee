import pytest


@pytest.fixture
def connector(context):
    return context.adapters.institution_connector
