import pytest

from tests.calls.driver import get_ids
from tests.team.helpers import create_ring_group_flow


@pytest.fixture
def assign_ring_group(admin_client, number):
    def assign_flow(users):
        flow_id = create_ring_group_flow(admin_client, "Sales", users)
        response = admin_client.patch(f"/api/numbers/{number.id}", {"routingFlowId": flow_id})
        assert response.status_code == 200

    return assign_flow


def test_flow_rings_the_remaining_members(line, assign_ring_group, admin_client, member, teammate):
    assign_ring_group([member, teammate])

    admin_client.delete(f"/api/members/{member.id}")

    assert line.receive_call().ringing_user_ids == get_ids(teammate)


def test_flow_without_remaining_members_goes_to_voicemail(line, assign_ring_group, admin_client, member):
    assign_ring_group([member])

    admin_client.delete(f"/api/members/{member.id}")

    assert line.receive_call().get_party()["prompts"] == ["voicemail"]
