import pytest

from ringfolk.numbers.models import NumberStatus
from ringfolk.threads.models import Thread
from ringfolk.threads.services import create_withheld_thread
from tests.helpers import assert_error, create_client, run_concurrently
from tests.messaging.helpers import BUSINESS_E164, CUSTOMER_E164, OTHER_CUSTOMER_E164, receive_text
from tests.numbers.factories import PhoneNumberFactory


def open_thread(client, number, addresses):
    return client.post("/api/threads", {"numberId": number.id, "counterpartE164s": addresses})


@pytest.mark.parametrize(
    "address", ["(212) 555-0142", "212.555.0142", "1 212 555 0142", "\u202d(212) 555-0142\u202c"]
)
def test_any_written_format_opens_the_same_thread(member_client, number, thread, address):
    assert open_thread(member_client, number, [address]).json()["id"] == str(thread.id)


def test_counterpart_order_and_repeats_do_not_matter(member_client, number):
    first = open_thread(member_client, number, [CUSTOMER_E164, OTHER_CUSTOMER_E164]).json()
    second = open_thread(member_client, number, [OTHER_CUSTOMER_E164, "212-555-0142", CUSTOMER_E164]).json()

    assert second["id"] == first["id"]


def test_each_business_number_has_its_own_thread(admin_client, workspace, thread):
    other_number = PhoneNumberFactory(workspace=workspace)

    assert open_thread(admin_client, other_number, [CUSTOMER_E164]).json()["id"] != str(thread.id)


def test_own_number_is_not_a_counterpart(member_client, number):
    response = open_thread(member_client, number, [BUSINESS_E164, CUSTOMER_E164])

    assert response.json()["counterpartE164s"] == [CUSTOMER_E164]


@pytest.mark.parametrize(
    ("addresses", "expected_code"),
    [
        (["555-0142"], "invalid_phone_number"),
        (["55501"], "invalid_phone_number"),
        (["911"], "emergency_number"),
        (["+19005550142"], "premium_rate_number"),
        ([BUSINESS_E164], "own_number"),
        ([f"+171855501{line}" for line in range(10, 21)], "too_many_recipients"),
    ],
)
def test_invalid_counterparts_are_refused(member_client, number, addresses, expected_code):
    assert_error(open_thread(member_client, number, addresses), 422, expected_code)


def test_ten_recipients_are_accepted(member_client, number):
    addresses = [f"+171855501{line}" for line in range(10, 20)]

    assert open_thread(member_client, number, addresses).json()["sendRestriction"] is None


def test_existing_short_code_thread_can_be_opened(member_client, number):
    thread_id = receive_text(sender="55501")["threadId"]

    assert open_thread(member_client, number, ["55501"]).json()["id"] == thread_id


def test_released_number_gets_no_new_thread(member_client, number):
    number.status = NumberStatus.RELEASED
    number.save()

    assert_error(open_thread(member_client, number, [CUSTOMER_E164]), 409, "number_released")


def test_each_withheld_call_gets_its_own_thread(number):
    assert create_withheld_thread(number).id != create_withheld_thread(number).id


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_thread(member, number):
    clients = [create_client(member) for _ in range(6)]

    responses = run_concurrently(
        [lambda client=client: open_thread(client, number, [CUSTOMER_E164]) for client in clients]
    )

    assert {response.json()["id"] for response in responses} == {str(Thread.objects.get().id)}
