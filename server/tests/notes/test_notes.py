import pytest

from tests.helpers import assert_error
from tests.messaging.helpers import (
    dispatch_messages,
    get_thread,
    list_accepted_bodies,
    list_items,
    receive_text,
    send_text,
)


def post_note(client, thread, body="Call back", **fields):
    return client.post(f"/api/threads/{thread.id}/notes", {"body": body, **fields})


@pytest.fixture
def note_url(member_client, thread):
    receive_text("The sink leaks")
    return f"/api/notes/{post_note(member_client, thread).json()['id']}"


def test_gateway_receives_only_the_text_after_a_note(member_client, thread):
    post_note(member_client, thread, "Difficult customer")
    send_text(member_client, thread.id, "On our way")
    dispatch_messages()

    assert list_accepted_bodies() == ["On our way"]


def test_teammates_receive_a_note_as_an_event(member_client, teammate, thread, events):
    note = post_note(member_client, thread).json()

    assert events.get_payloads("note:new", teammate) == [note]


def test_note_does_not_clear_unread(member_client, teammate, thread, note_url):
    assert str(teammate.id) in get_thread(member_client, thread.id)["unreadBy"]


def test_repeated_client_id_creates_one_note(member_client, thread):
    post_note(member_client, thread, clientId="1")
    post_note(member_client, thread, clientId="1")

    assert len(list_items(member_client, thread.id)) == 1


@pytest.mark.parametrize("body", ["", "  ", "x" * 5001], ids=["empty", "blank", "too_long"])
def test_invalid_body_returns_422(member_client, thread, body):
    assert post_note(member_client, thread, body).status_code == 422


def test_edit_updates_the_snippet(member_client, thread, note_url):
    member_client.patch(note_url, {"body": "Called back"})

    assert get_thread(member_client, thread.id)["snippet"]["text"] == "Called back"


def test_deletion_restores_the_previous_snippet(member_client, thread, note_url):
    member_client.delete(note_url)

    assert get_thread(member_client, thread.id)["snippet"]["text"] == "The sink leaks"


def test_deletion_is_published_with_the_note_id(member_client, note_url, events):
    member_client.delete(note_url)

    assert [f"/api/notes/{payload['id']}" for payload in events.get_payloads("note:deleted")] == [note_url]


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_only_the_author_changes_a_note(teammate_client, note_url, method):
    assert_error(getattr(teammate_client, method)(note_url, {"body": "Changed"}), 403, "not_note_author")
