"""A member loses access to a number while another transaction holds the lock of one of its threads."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.models import Role, UserStatus
from ringfolk.calls.gateway_events import receive_inbound_call
from ringfolk.gateways.voice import InboundLegArrived
from ringfolk.threads.restrictions import block_address
from ringfolk.threads.selectors import lock_thread
from tests.calls.driver import CUSTOMER_E164, SECOND_CUSTOMER_E164, THIRD_CUSTOMER_E164, Line, update_row
from tests.helpers import is_blocking_another_connection, run_concurrently, wait_until
from tests.numbers.factories import PhoneNumberFactory
from tests.routing.helpers import EXTERNAL_E164, build_ring_group, create_flow
from tests.threads.factories import ThreadFactory

pytestmark = pytest.mark.django_db(transaction=True)


def send_during_thread_change(thread, send_request, change_thread):
    """Lock `thread`, wait until the request is blocked, then call `change_thread` and commit."""
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        lock_thread(thread.id)
        future = executor.submit(run_concurrently, [send_request])
        wait_until(is_blocking_another_connection)
        change_thread()
    [response] = future.result()
    return response


@pytest.fixture
def send_during_forward(line, admin_client, number, member):
    """The request forwards a call that rings `member`, while a new call on their thread is forwarded."""
    forward_step = ("forward", "forward", {"e164": EXTERNAL_E164})
    create_flow(admin_client, build_ring_group("team", member), forward_step, number=number)
    line.receive_call(CUSTOMER_E164)
    update_row(member, status=UserStatus.AWAY)
    thread = ThreadFactory(number=number, counterpart_e164s=[SECOND_CUSTOMER_E164], assignee=member)
    event = InboundLegArrived("leg-2", SECOND_CUSTOMER_E164, number.e164, timezone.now())
    return lambda send_request: send_during_thread_change(
        thread, send_request, lambda: receive_inbound_call(event)
    )


def test_removal_during_a_forward_does_not_deadlock(send_during_forward, admin_client, member):
    response = send_during_forward(lambda: admin_client.delete(f"/api/members/{member.id}"))

    assert response.status_code == 204


def test_unsharing_during_a_forward_does_not_deadlock(send_during_forward, admin_client, number):
    response = send_during_forward(
        lambda: admin_client.patch(f"/api/numbers/{number.id}", {"sharedWith": []})
    )

    assert response.status_code == 200


def test_demotion_during_a_forward_does_not_deadlock(send_during_forward, admin_client, number, member):
    update_row(member, role=Role.ADMIN)
    update_row(number, shared_with=[])

    response = send_during_forward(
        lambda: admin_client.patch(f"/api/members/{member.id}", {"role": Role.MEMBER})
    )

    assert response.status_code == 200


def test_removal_while_a_customer_is_blocked_does_not_deadlock(admin, admin_client, number, member):
    # Insertion order and address order are both the reverse of id order.
    ThreadFactory(
        id=UUID(int=2),
        number=number,
        counterpart_e164s=[CUSTOMER_E164, SECOND_CUSTOMER_E164],
        assignee=member,
    )
    first_thread = ThreadFactory(
        id=UUID(int=1), number=number, counterpart_e164s=[CUSTOMER_E164, THIRD_CUSTOMER_E164], assignee=member
    )

    response = send_during_thread_change(
        first_thread,
        lambda: admin_client.delete(f"/api/members/{member.id}"),
        lambda: block_address(admin, CUSTOMER_E164),
    )

    assert response.status_code == 204


def test_workspace_deletion_while_a_customer_is_blocked_does_not_deadlock(
    line, admin, admin_client, member_client, teammate_client, number
):
    other_number = PhoneNumberFactory(workspace=number.workspace, shared_with=number.shared_with)
    first_thread = ThreadFactory(id=UUID(int=1), number=number, counterpart_e164s=[CUSTOMER_E164])
    ThreadFactory(id=UUID(int=2), number=other_number, counterpart_e164s=[CUSTOMER_E164])
    # The members' order is the reverse of their threads' order.
    Line(other_number, admin_client).place_call(member_client)
    line.place_call(teammate_client)

    response = send_during_thread_change(
        first_thread,
        lambda: admin_client.delete("/api/workspace"),
        lambda: block_address(admin, CUSTOMER_E164),
    )

    assert response.status_code == 204
