import pytest

from tests.api.scenario import create_scenario


@pytest.fixture
def scenario(admin, admin_client, number, member):
    return create_scenario(admin, admin_client, number, member)
