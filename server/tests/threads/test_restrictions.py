from datetime import timedelta

import pytest
from django.utils import timezone

from tests.helpers import assert_error, create_client
from tests.messaging.helpers import (
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    dispatch_messages,
    get_latest_item,
    get_thread,
    list_accepted_bodies,
    list_items,
    list_pushes,
    post_message,
    receive_text,
    register_device,
    send_text,
)
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory


def block_address(client, address=CUSTOMER_E164):
    return client.post("/api/blocks", {"address": address})


@pytest.mark.parametrize("keyword", ["STOP", "stopall", " Unsubscribe\n", "cancel", "End.", "QUIT"])
def test_keyword_opts_the_sender_out(member_client, thread, keyword):
    receive_text(keyword)

    assert_error(post_message(member_client, thread.id), 409, "opted_out")


def test_keyword_inside_a_sentence_does_not_opt_out(member_client, thread):
    receive_text("Please cancel Tuesday")

    assert post_message(member_client, thread.id).status_code == 201


@pytest.mark.parametrize("keyword", ["START", "unstop"])
def test_keyword_reverses_an_opt_out(member_client, thread, keyword):
    receive_text("STOP")
    receive_text(keyword)

    assert post_message(member_client, thread.id).status_code == 201


def test_delayed_start_does_not_reverse_a_later_stop(member_client, thread):
    receive_text("STOP")
    receive_text("START", receivedAt=timezone.now() - timedelta(minutes=1))

    assert get_thread(member_client, thread.id)["sendRestriction"] == "opted_out"


def test_opted_out_thread_stays_open(member_client, thread):
    receive_text("STOP")

    assert get_thread(member_client, thread.id)["state"] == "open"


def test_opt_out_applies_to_every_number_and_group(admin_client, workspace, number):
    addresses = [CUSTOMER_E164, OTHER_CUSTOMER_E164]
    group = ThreadFactory(number=PhoneNumberFactory(workspace=workspace), counterpart_e164s=addresses)

    receive_text("STOP")

    assert_error(post_message(admin_client, group.id), 409, "opted_out")


def test_opt_out_does_not_apply_to_another_workspace(foreign_admin, number):
    foreign_number = PhoneNumberFactory(workspace=foreign_admin.workspace)
    foreign_thread = ThreadFactory(number=foreign_number, counterpart_e164s=[CUSTOMER_E164])

    receive_text("STOP")

    assert post_message(create_client(foreign_admin), foreign_thread.id).status_code == 201


def test_opt_out_stops_a_message_that_is_already_queued(member_client, thread):
    send_text(member_client, thread.id)
    receive_text("STOP")

    dispatch_messages()

    assert list_accepted_bodies() == []
    assert list_items(member_client, thread.id)[1]["failureReason"] == "opted_out"


def test_blocking_marks_the_thread_done(member_client, thread):
    block_address(member_client, "(212) 555-0142")

    payload = get_thread(member_client, thread.id)
    assert (payload["state"], payload["sendRestriction"]) == ("done", "blocked")


def test_blocked_text_is_stored(member_client, thread):
    block_address(member_client)
    receive_text("Buy now")

    assert get_latest_item(member_client, thread.id)["body"] == "Buy now"


@pytest.mark.parametrize("has_thread", [True, False])
def test_blocked_text_leaves_the_thread_done_and_read(member_client, number, has_thread):
    if has_thread:
        receive_text()
    block_address(member_client)

    payload = get_thread(member_client, receive_text()["threadId"])

    assert (payload["state"], payload["unreadBy"]) == ("done", [])


def test_blocked_text_sends_no_notification(member_client, member, number):
    register_device(member)
    block_address(member_client)

    receive_text()

    assert list_pushes(member) == []


def test_unblocking_restores_sending(member_client, thread):
    block_address(member_client)

    member_client.delete("/api/blocks?address=2125550142")

    assert post_message(member_client, thread.id).status_code == 201


def test_unblocking_keeps_an_opt_out(member_client, thread):
    receive_text("STOP")
    block_address(member_client)

    member_client.delete("/api/blocks?address=2125550142")

    assert get_thread(member_client, thread.id)["sendRestriction"] == "opted_out"


def test_sender_name_can_be_blocked(member_client, number):
    receive_text(sender="PRIZES")

    block_address(member_client, "PRIZES")

    assert [block["address"] for block in member_client.get("/api/blocks").json()["results"]] == ["PRIZES"]


def test_unknown_invalid_address_cannot_be_blocked(member_client):
    assert_error(block_address(member_client, "555-0142"), 422, "invalid_phone_number")
