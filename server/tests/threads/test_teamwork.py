import pytest

from ringfolk.core.errors import ForbiddenError, InvalidInputError
from ringfolk.threads.assignment import transfer_thread
from ringfolk.threads.services import unassign_threads
from ringfolk.threads.typing import publish_typing
from tests.helpers import assert_error
from tests.messaging.helpers import (
    get_latest_item,
    get_thread,
    list_pushes,
    receive_text,
    register_device,
    send_text,
)
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory


def update_thread(client, thread, **fields):
    return client.patch(f"/api/threads/{thread.id}", fields)


def test_inbound_text_is_unread_for_every_user_with_access(
    member_client, admin, member, teammate, unshared_member, thread
):
    receive_text()

    assert set(get_thread(member_client, thread.id)["unreadBy"]) == {
        str(user.id) for user in (admin, member, teammate)
    }


def test_reading_clears_unread_for_the_reader_only(member_client, teammate, thread):
    receive_text()

    assert update_thread(member_client, thread, isUnread=False).json()["unreadBy"] == [str(teammate.id)]


def test_thread_can_be_marked_unread(member_client, member, thread):
    assert update_thread(member_client, thread, isUnread=True).json()["unreadBy"] == [str(member.id)]


def test_reply_clears_unread_for_every_user(member_client, thread):
    receive_text()
    send_text(member_client, thread.id)

    assert get_thread(member_client, thread.id)["unreadBy"] == []


def test_inbound_text_reopens_a_done_thread(member_client, thread):
    update_thread(member_client, thread, state="done")
    receive_text()

    assert get_thread(member_client, thread.id)["state"] == "open"


def test_change_is_published_with_a_higher_version(member_client, teammate, thread, events):
    update_thread(member_client, thread, state="done")

    [payload] = events.get_payloads("thread:updated", teammate)
    assert (payload["state"], payload["version"]) == ("done", thread.version + 1)


def test_update_without_a_change_publishes_nothing(member_client, thread, events):
    update_thread(member_client, thread, isUnread=False, state="open", assigneeId=None)

    assert events.emitted == []


def test_assignment_is_published(member_client, teammate, thread, events):
    update_thread(member_client, thread, assigneeId=teammate.id)

    assert [payload["assigneeId"] for payload in events.get_payloads("thread:assigned")] == [str(teammate.id)]


def test_assignee_is_notified(member_client, teammate, thread):
    register_device(teammate)

    update_thread(member_client, thread, assigneeId=teammate.id)

    assert list_pushes(teammate) == [("(212) 555-0142", "Dana Whitfield assigned this conversation to you")]


def test_self_assignment_sends_no_notification(member_client, member, thread):
    register_device(member)

    update_thread(member_client, thread, assigneeId=member.id)

    assert list_pushes(member) == []


def test_member_without_access_cannot_be_assigned(member_client, unshared_member, thread):
    assert_error(update_thread(member_client, thread, assigneeId=unshared_member.id), 422, "invalid_assignee")


def test_transfer_gives_the_target_an_open_unread_thread(member_client, member, teammate, thread):
    update_thread(member_client, thread, state="done")

    transfer_thread(member, thread.id, teammate.id)

    payload = get_thread(member_client, thread.id)
    assert (payload["assigneeId"], payload["state"], payload["unreadBy"]) == (
        str(teammate.id),
        "open",
        [str(teammate.id)],
    )


def test_transfer_is_a_timeline_item(member_client, member, teammate, thread):
    transfer_thread(member, thread.id, teammate.id)

    item = get_latest_item(member_client, thread.id)
    assert (item["type"], item["fromUserId"], item["toUserId"]) == (
        "transfer",
        str(member.id),
        str(teammate.id),
    )


def test_transfer_notifies_the_target(member, teammate, thread):
    register_device(teammate)

    transfer_thread(member, thread.id, teammate.id)

    assert list_pushes(teammate) == [
        ("(212) 555-0142", "Dana Whitfield transferred this conversation to you")
    ]


def test_transfer_to_oneself_is_refused(member, thread):
    with pytest.raises(InvalidInputError):
        transfer_thread(member, thread.id, member.id)


def test_unassigning_affects_only_the_given_numbers(admin_client, workspace, member, number):
    lost_thread = ThreadFactory(number=number, assignee=member)
    kept_thread = ThreadFactory(number=PhoneNumberFactory(workspace=workspace), assignee=member)

    unassign_threads([member.id], [number.id])

    assert get_thread(admin_client, lost_thread.id)["assigneeId"] is None
    assert get_thread(admin_client, kept_thread.id)["assigneeId"] == str(member.id)


def test_typing_reaches_only_teammates_with_access(member, teammate, unshared_member, thread, events):
    publish_typing(member, thread.id)

    [event] = events.emitted
    assert (event.name, event.recipient_ids) == ("typing:changed", {teammate.id})


def test_member_without_access_cannot_publish_typing(unshared_member, thread):
    with pytest.raises(ForbiddenError):
        publish_typing(unshared_member, thread.id)
