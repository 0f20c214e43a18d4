import pytest

from ringfolk.numbers.models import NumberStatus
from tests.helpers import assert_error, create_client
from tests.messaging.helpers import (
    CUSTOMER_E164,
    build_picture,
    dispatch_messages,
    get_latest_item,
    list_items,
    list_pushes,
    post_message,
    receive_text,
    register_device,
    send_text,
)
from tests.numbers.factories import PhoneNumberFactory

REQUESTS = [
    ("get", "/api/threads?numberId={number_id}"),
    ("post", "/api/threads"),
    ("get", "/api/threads/{thread_id}"),
    ("patch", "/api/threads/{thread_id}"),
    ("get", "/api/threads/{thread_id}/items"),
    ("post", "/api/threads/{thread_id}/messages"),
    ("post", "/api/threads/{thread_id}/notes"),
    ("post", "/api/messages"),
    ("post", "/api/messages/{message_id}/retry"),
    ("get", "/api/media/{media_key}"),
]


@pytest.fixture
def send_request(member_client, number, thread):
    message_id = receive_text(files=[build_picture()])["id"]
    media_key = get_latest_item(member_client, thread.id)["media"][0]["key"]
    body = {"numberId": number.id, "counterpartE164s": [CUSTOMER_E164], "clientId": "1", "body": "Hello"}

    def send_request_as(user, method, path):
        url = path.format(
            number_id=number.id, thread_id=thread.id, message_id=message_id, media_key=media_key
        )
        client = create_client(user)
        return client.get(url) if method == "get" else getattr(client, method)(url, body)

    return send_request_as


@pytest.mark.parametrize(("method", "path"), REQUESTS)
def test_unshared_number_returns_403(send_request, unshared_member, method, path):
    assert_error(send_request(unshared_member, method, path), 403, "number_not_shared")


@pytest.mark.parametrize(("method", "path"), REQUESTS)
def test_other_workspace_returns_404(send_request, foreign_admin, method, path):
    assert_error(send_request(foreign_admin, method, path), 404, "not_found")


def test_inbox_omits_unshared_numbers(unshared_member, thread):
    assert create_client(unshared_member).get("/api/threads").json()["results"] == []


def test_unread_count_omits_a_number_that_is_no_longer_shared(member_client, number):
    receive_text()
    number.shared_with = []
    number.save()

    assert member_client.get("/api/threads/unread-counts").json()["total"] == 0


def test_member_without_access_gets_no_event_or_push(member_client, unshared_member, thread, events):
    register_device(unshared_member)

    receive_text()
    send_text(member_client, thread.id)
    dispatch_messages()
    member_client.post(f"/api/threads/{thread.id}/notes", {"body": "Call back"})

    assert (events.get_names(unshared_member), list_pushes(unshared_member)) == ([], [])


@pytest.fixture
def released_thread(number, thread):
    receive_text("Before the release")
    number.status = NumberStatus.RELEASED
    number.save()
    return thread


def test_released_number_keeps_its_history(member_client, released_thread):
    assert len(list_items(member_client, released_thread.id)) == 1


def test_released_number_accepts_no_message(member_client, released_thread):
    assert_error(post_message(member_client, released_thread.id), 409, "number_released")


def test_released_number_accepts_no_note(member_client, released_thread):
    response = member_client.post(f"/api/threads/{released_thread.id}/notes", {"body": "Call back"})

    assert_error(response, 409, "number_released")


def test_next_owner_of_a_number_sees_no_earlier_message(foreign_admin, number, released_thread):
    PhoneNumberFactory(workspace=foreign_admin.workspace, e164=number.e164)

    thread_id = receive_text("After the release")["threadId"]

    assert [item["body"] for item in list_items(create_client(foreign_admin), thread_id)] == [
        "After the release"
    ]
