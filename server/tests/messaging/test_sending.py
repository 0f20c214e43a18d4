import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from ringfolk.messaging.models import Message
from ringfolk.threads.models import Thread
from ringfolk.threads.services import create_withheld_thread
from tests.helpers import JsonClient, assert_error, create_client, run_concurrently
from tests.messaging.factories import MessageFactory
from tests.messaging.helpers import (
    count_queries,
    dispatch_messages,
    get_thread,
    list_accepted_bodies,
    list_accepted_messages,
    post_message,
    receive_text,
    send_text,
    upload_file,
)
from tests.threads.factories import ThreadFactory


def post_addressed_message(client, number, address, body="Hello"):
    fields = {"clientId": "1", "numberId": number.id, "counterpartE164s": [address], "body": body}
    return client.post("/api/messages", fields)


def test_new_message_is_queued_and_names_its_sender(member_client, member, thread):
    message = send_text(member_client, thread.id)

    assert (message["status"], message["direction"], message["senderUserId"]) == (
        "queued",
        "out",
        str(member.id),
    )


def test_teammates_receive_the_message_as_an_event(member_client, teammate, thread, events):
    message = send_text(member_client, thread.id)

    assert events.get_payloads("message:new", teammate) == [message]


def test_body_is_sent_as_typed(member_client, thread):
    body = "  <b>Total</b>: 5 > 3 & '100%'\n"
    send_text(member_client, thread.id, body)
    dispatch_messages()

    assert list_accepted_bodies() == [body]


def test_repeated_client_id_returns_the_first_message(member_client, thread):
    first = send_text(member_client, thread.id, clientId="1")

    repeat = post_message(member_client, thread.id, clientId="1")

    assert (repeat.status_code, repeat.json()["id"]) == (200, first["id"])


def test_repeat_succeeds_after_an_opt_out(member_client, thread):
    send_text(member_client, thread.id, clientId="1")
    receive_text("STOP")

    assert post_message(member_client, thread.id, clientId="1").status_code == 200


def test_client_ids_of_two_members_are_independent(member_client, teammate_client, thread):
    send_text(member_client, thread.id, clientId="1")

    assert post_message(teammate_client, thread.id, clientId="1").status_code == 201


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("thread_count", [1, 2])
def test_concurrent_repeats_create_one_message(member, number, thread_count):
    threads = ThreadFactory.create_batch(thread_count, number=number) * 4
    client_token = create_client(member).token

    def build_request(thread):
        return lambda: post_message(JsonClient(client_token), thread.id, clientId="1")

    responses = run_concurrently([build_request(thread) for thread in threads])

    assert {response.json()["id"] for response in responses} == {str(Message.objects.get().id)}


def test_fifty_repeated_texts_reach_the_gateway_once_each_and_in_order(member_client, thread):
    bodies = [f"Text {index}" for index in range(50)]
    for body in bodies:
        post_message(member_client, thread.id, body, clientId=body)
        post_message(member_client, thread.id, body, clientId=body)

    dispatch_messages()

    assert list_accepted_bodies() == bodies


def test_addressed_message_creates_its_thread(member_client, number):
    message = post_addressed_message(member_client, number, "(718) 555-0177").json()

    assert get_thread(member_client, message["threadId"])["counterpartE164s"] == ["+17185550177"]


def test_refused_addressed_message_leaves_no_thread(member_client, number):
    post_addressed_message(member_client, number, "(718) 555-0177", body="")

    assert not Thread.objects.exists()


def test_short_code_can_be_answered(member_client, number):
    receive_text(sender="55501")

    post_addressed_message(member_client, number, "55501")
    dispatch_messages()

    assert list_accepted_messages()[0]["to"] == ["55501"]


def test_sender_name_cannot_be_answered(member_client, number):
    thread_id = receive_text(sender="ACME")["threadId"]

    assert_error(post_message(member_client, thread_id), 409, "no_reply_address")


def test_withheld_caller_cannot_be_answered(member_client, number):
    assert_error(post_message(member_client, create_withheld_thread(number).id), 409, "withheld")


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"body": " \n"}, "empty_message"),
        ({"body": "x" * 1601}, "message_too_long"),
        ({"mediaKeys": ["unknown"]}, "invalid_media"),
        ({"mediaKeys": [str(index) for index in range(11)]}, "too_many_attachments"),
    ],
)
def test_invalid_message_is_refused(member_client, thread, fields, expected_code):
    assert_error(post_message(member_client, thread.id, **fields), 422, expected_code)


def test_message_at_both_limits_is_accepted(member_client, thread):
    keys = [upload_file(member_client)["key"] for _ in range(10)]

    message = send_text(member_client, thread.id, "😀" * 1600, mediaKeys=keys)

    assert [media["key"] for media in message["media"]] == keys


def test_attachments_over_five_megabytes_in_total_are_refused(member_client, thread):
    files = [SimpleUploadedFile("large.bin", bytes(3 * 1024 * 1024)) for _ in range(2)]
    keys = [upload_file(member_client, file)["key"] for file in files]

    assert_error(post_message(member_client, thread.id, mediaKeys=keys), 422, "attachments_too_large")


def test_upload_of_another_member_cannot_be_attached(member_client, teammate_client, thread):
    key = upload_file(teammate_client)["key"]

    assert_error(post_message(member_client, thread.id, mediaKeys=[key]), 422, "invalid_media")


@pytest.mark.parametrize("message_count", [0, 40])
def test_send_query_count_is_constant(member_client, thread, message_count):
    MessageFactory.create_batch(message_count, thread=thread)

    assert count_queries(lambda: post_message(member_client, thread.id)) == 11
