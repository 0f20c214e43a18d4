from datetime import timedelta

import pytest
from django.utils import timezone

from tests.contacts.factories import ContactFactory
from tests.helpers import assert_error
from tests.messaging.helpers import (
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    build_picture,
    count_queries,
    get_thread,
    receive_text,
    send_text,
)
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory


def list_thread_ids(client, **query):
    return [thread["id"] for thread in client.get("/api/threads", query).json()["results"]]


def test_threads_are_listed_by_latest_activity(member_client, number):
    first_id = receive_text()["threadId"]
    second_id = receive_text(sender=OTHER_CUSTOMER_E164)["threadId"]
    send_text(member_client, first_id)

    assert list_thread_ids(member_client) == [first_id, second_id]


def test_pages_hold_each_thread_once_when_times_are_equal(member_client, number):
    threads = ThreadFactory.create_batch(35, number=number, last_activity_at=timezone.now())

    first_page = member_client.get("/api/threads").json()
    second_page = member_client.get("/api/threads", {"cursor": first_page["next"]}).json()

    listed_ids = [thread["id"] for thread in first_page["results"] + second_page["results"]]
    assert sorted(listed_ids) == sorted(str(thread.id) for thread in threads)
    assert second_page["next"] is None


def test_snippet_describes_the_latest_item(member_client, number):
    thread_id = receive_text("Here it\nis", files=[build_picture(), build_picture()])["threadId"]

    snippet = get_thread(member_client, thread_id)["snippet"]

    assert (snippet["text"], snippet["imageCount"], snippet["fromAddress"]) == (
        "Here it is",
        2,
        CUSTOMER_E164,
    )


def test_delayed_message_does_not_replace_a_newer_snippet(member_client, thread):
    receive_text("Newer")
    receive_text("Older", receivedAt=timezone.now() - timedelta(hours=1))

    assert get_thread(member_client, thread.id)["snippet"]["text"] == "Newer"


def test_counterpart_has_its_contact_name(member_client, workspace, thread):
    ContactFactory(workspace=workspace, name="Maria Santos", e164s=[CUSTOMER_E164])

    assert get_thread(member_client, thread.id)["counterparts"][0]["name"] == "Maria Santos"


def test_deleted_contact_leaves_the_thread_with_its_number(member_client, workspace, thread):
    ContactFactory(workspace=workspace, e164s=[CUSTOMER_E164]).delete()

    [counterpart] = get_thread(member_client, thread.id)["counterparts"]

    assert (counterpart["address"], counterpart["name"]) == (CUSTOMER_E164, None)


@pytest.mark.parametrize(
    ("thread_filter", "expected_names"),
    [("open", {"unread", "mine"}), ("mine", {"mine"}), ("unread", {"unread"}), ("done", {"done"})],
)
def test_filter_selects_threads(member_client, member, number, thread_filter, expected_names):
    ThreadFactory(number=number)
    names = ["unread", "mine", "done"]
    ids = {name: receive_text(sender=f"+1718555011{index}")["threadId"] for index, name in enumerate(names)}
    member_client.patch(f"/api/threads/{ids['mine']}", {"assigneeId": member.id, "isUnread": False})
    member_client.patch(f"/api/threads/{ids['done']}", {"assigneeId": member.id, "state": "done"})

    assert set(list_thread_ids(member_client, filter=thread_filter)) == {ids[name] for name in expected_names}


def test_number_filter_selects_that_number(admin_client, workspace, number, thread):
    ThreadFactory(number=PhoneNumberFactory(workspace=workspace))

    assert list_thread_ids(admin_client, numberId=number.id) == [str(thread.id)]


def test_counterpart_filter_includes_groups(member_client, number, thread):
    group = ThreadFactory(number=number, counterpart_e164s=[CUSTOMER_E164, OTHER_CUSTOMER_E164])
    ThreadFactory(number=number)

    assert set(list_thread_ids(member_client, counterpartE164="212 555 0142")) == {
        str(thread.id),
        str(group.id),
    }


def test_unread_counts_are_given_per_number(admin_client, workspace, number):
    other_number = PhoneNumberFactory(workspace=workspace)
    receive_text()
    receive_text(sender=OTHER_CUSTOMER_E164)
    receive_text(to=[other_number.e164])

    counts = admin_client.get("/api/threads/unread-counts").json()

    assert counts["total"] == 3
    assert {row["numberId"]: row["count"] for row in counts["numbers"]} == {
        str(number.id): 2,
        str(other_number.id): 1,
    }


def test_invalid_cursor_returns_422(member_client):
    assert_error(member_client.get("/api/threads", {"cursor": "nonsense"}), 422, "invalid_cursor")


@pytest.mark.parametrize("thread_count", [1, 40])
def test_inbox_query_count_is_constant(member_client, workspace, number, thread_count):
    for thread in ThreadFactory.create_batch(thread_count, number=number):
        ContactFactory(workspace=workspace, e164s=thread.counterpart_e164s)

    assert count_queries(lambda: member_client.get("/api/threads")) == 5
