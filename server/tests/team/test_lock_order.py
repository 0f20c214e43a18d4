"""A number change that starts while a member's removal holds the workspace lock."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import transaction

from ringfolk.routing.services import lock_routing
from ringfolk.team.members import remove_member
from tests.helpers import assert_error, is_blocking_another_connection, run_concurrently, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def send_during_removal(member, send_request):
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        lock_routing(member.workspace_id)
        future = executor.submit(run_concurrently, [send_request])
        wait_until(is_blocking_another_connection)
        remove_member(member)
    [response] = future.result()
    return response


def test_release_during_a_removal_does_not_deadlock(admin_client, member, number):
    response = send_during_removal(member, lambda: admin_client.delete(f"/api/numbers/{number.id}"))

    assert response.status_code == 204


def test_number_cannot_be_shared_with_a_member_during_the_removal(admin_client, unshared_member, number):
    changes = {"sharedWith": [unshared_member.id]}

    response = send_during_removal(
        unshared_member, lambda: admin_client.patch(f"/api/numbers/{number.id}", changes)
    )

    assert_error(response, 422, "unknown_member")
