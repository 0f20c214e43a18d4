from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from ringfolk.core.pagination import encode_cursor
from ringfolk.notes.models import Note
from ringfolk.threads.assignment import transfer_thread
from tests.helpers import assert_error, create_client
from tests.messaging.factories import MessageFactory
from tests.messaging.helpers import count_queries, get_thread, list_items, receive_text
from tests.timeline.factories import EndedCallFactory


def get_page(client, thread, **query):
    return client.get(f"/api/threads/{thread.id}/items", query)


def follow_cursors(client, thread, page, cursor_name):
    """Return the ids of each further page in the direction of `cursor_name`."""
    pages = []
    while page[cursor_name]:
        page = get_page(client, thread, cursor=page[cursor_name]).json()
        pages.append([item["id"] for item in page["results"]])
    return pages


@pytest.fixture
def item_ids(member, thread):
    """The ids of 120 items of three types, newest first. Every four have the same time."""
    now, sort_keys = timezone.now(), []
    for index in range(30):
        created_at = now - timedelta(minutes=index)
        items = [
            *MessageFactory.create_batch(2, thread=thread, created_at=created_at),
            EndedCallFactory(thread=thread, started_at=created_at),
            Note.objects.create(thread=thread, author=member, body="Note", created_at=created_at),
        ]
        sort_keys += [(created_at, str(item.id)) for item in items]
    return [item_id for _, item_id in sorted(sort_keys, reverse=True)]


def test_every_item_type_is_listed_newest_first(member_client, member, teammate, thread):
    receive_text()
    EndedCallFactory(thread=thread)
    member_client.post(f"/api/threads/{thread.id}/notes", {"body": "Call back"})
    transfer_thread(member, thread.id, teammate.id)

    assert [item["type"] for item in list_items(member_client, thread.id)] == [
        "transfer",
        "note",
        "call",
        "message",
    ]


def test_pages_hold_each_item_once(member_client, thread, item_ids):
    first_page = get_page(member_client, thread).json()

    pages = [
        [item["id"] for item in first_page["results"]],
        *follow_cursors(member_client, thread, first_page, "next"),
    ]

    assert [item_id for page in pages for item_id in page] == item_ids


@pytest.mark.parametrize("index", [0, 61, 119])
def test_timeline_opens_around_an_item_and_pages_both_ways(member_client, thread, item_ids, index):
    middle_page = get_page(member_client, thread, around=item_ids[index]).json()
    middle_ids = [item["id"] for item in middle_page["results"]]

    newer_pages = follow_cursors(member_client, thread, middle_page, "previous")
    older_pages = follow_cursors(member_client, thread, middle_page, "next")

    assert item_ids[index] in middle_ids
    assert [
        item_id for page in [*newer_pages[::-1], middle_ids, *older_pages] for item_id in page
    ] == item_ids


def test_item_of_another_thread_returns_404(member_client, thread):
    assert_error(get_page(member_client, thread, around=MessageFactory().id), 404, "item_not_found")


@pytest.mark.parametrize(
    "values",
    [[], ["older", 1, 2], ["sideways", "2027-01-01", uuid4()], ["older", "0001-01-01T00:00+09:00", uuid4()]],
)
def test_invalid_cursor_returns_422(member_client, thread, values):
    assert_error(get_page(member_client, thread, cursor=encode_cursor(values)), 422, "invalid_cursor")


@pytest.mark.parametrize("item_count", [1, 40])
def test_timeline_query_count_is_constant(member_client, thread, item_count):
    for _ in range(item_count):
        MessageFactory(thread=thread)
        EndedCallFactory(thread=thread)

    assert count_queries(lambda: get_page(member_client, thread)) == 8


def test_call_lists_only_its_own_notes(member_client, thread):
    call = EndedCallFactory(thread=thread)
    member_client.post(f"/api/threads/{thread.id}/notes", {"body": "About the thread"})
    member_client.post(f"/api/calls/{call.id}/notes", {"body": "About the call"})

    notes = member_client.get(f"/api/calls/{call.id}/notes").json()["results"]

    assert [(note["body"], note["callId"]) for note in notes] == [("About the call", str(call.id))]


def test_call_notes_need_access_to_the_number(unshared_member, thread):
    response = create_client(unshared_member).get(f"/api/calls/{EndedCallFactory(thread=thread).id}/notes")

    assert_error(response, 403, "number_not_shared")


def test_call_becomes_the_snippet_when_a_later_note_is_deleted(member_client, thread):
    call = EndedCallFactory(thread=thread)
    note = member_client.post(f"/api/calls/{call.id}/notes", {"body": "Wrong number"}).json()

    member_client.delete(f"/api/notes/{note['id']}")

    assert get_thread(member_client, thread.id)["snippet"]["callState"] == "missed"
