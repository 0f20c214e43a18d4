from uuid import UUID

from django.db import transaction

from ringfolk.accounts.models import User
from ringfolk.calls.effects import build_snippet as build_call_snippet
from ringfolk.calls.models import Call
from ringfolk.messaging.models import Message
from ringfolk.messaging.store import build_message_snippet
from ringfolk.notes.models import Note
from ringfolk.notes.services import build_note_snippet, delete_note
from ringfolk.threads.assignment import build_transfer_snippet
from ringfolk.threads.services import ThreadChange, is_latest_item
from ringfolk.threads.snippets import Snippet
from ringfolk.timeline.selectors import Item, find_latest_item, get_item_time


@transaction.atomic
def remove_note(user: User, note_id: UUID) -> None:
    """Delete a note. If it was the thread's snippet, the item before it becomes the snippet."""
    thread = delete_note(user, note_id)
    if not is_latest_item(thread, note_id):
        return
    thread.snippet = None
    change = ThreadChange(thread)
    if item := find_latest_item(thread):
        change.add_activity(_build_snippet(item), get_item_time(item))
    change.save()


def _build_snippet(item: Item) -> Snippet:
    if isinstance(item, Message):
        return build_message_snippet(item)
    if isinstance(item, Call):
        return build_call_snippet(item)
    if isinstance(item, Note):
        return build_note_snippet(item)
    return build_transfer_snippet(item)
