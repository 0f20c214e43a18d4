from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import ForbiddenError, NotFoundError
from ringfolk.events.publisher import publish_event
from ringfolk.notes.events import NOTE_DELETED, NOTE_NEW, NOTE_UPDATED
from ringfolk.notes.models import Note
from ringfolk.numbers.selectors import get_number_audience_ids, require_active_number
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.services import index_item, remove_item
from ringfolk.threads.models import ItemType, Thread
from ringfolk.threads.selectors import lock_visible_thread
from ringfolk.threads.services import ThreadChange, refresh_snippet
from ringfolk.threads.snippets import Snippet


def build_note_snippet(note: Note) -> Snippet:
    return Snippet(type=ItemType.NOTE, item_id=note.id, text=note.body, user_id=note.author_id)


@transaction.atomic
def create_note(
    user: User, thread_id: UUID, body: str, *, client_id: str | None = None, call_id: UUID | None = None
) -> tuple[Note, bool]:
    """Return the note, and whether this call created it. `call_id` must be a call of the thread."""
    thread = lock_visible_thread(user, thread_id)
    if client_id and (note := Note.objects.filter(thread=thread, author=user, client_id=client_id).first()):
        return note, False
    require_active_number(thread.number)
    note = Note.objects.create(thread=thread, author=user, body=body, client_id=client_id, call_id=call_id)
    index_note(note)
    change = ThreadChange(thread)
    publish_event(NOTE_NEW, note, change.audience_ids)
    change.add_activity(build_note_snippet(note), note.created_at)
    change.save()
    return note, True


@transaction.atomic
def update_note(user: User, note_id: UUID, body: str) -> Note:
    note = _lock_own_note(user, note_id)
    note.body, note.edited_at = body, timezone.now()
    note.save(update_fields=["body", "edited_at"])
    index_note(note)
    publish_event(NOTE_UPDATED, note, get_number_audience_ids(note.thread.number))
    refresh_snippet(note.thread, build_note_snippet(note))
    return note


def delete_note(user: User, note_id: UUID) -> Thread:
    """Return the locked thread. The caller, which imports every item type, replaces its snippet."""
    note = _lock_own_note(user, note_id)
    remove_item(kind=EntryKind.NOTE, object_id=note.id)
    publish_event(NOTE_DELETED, note, get_number_audience_ids(note.thread.number))
    note.delete()
    return note.thread


def index_note(note: Note) -> None:
    index_item(
        kind=EntryKind.NOTE,
        object_id=note.id,
        thread=note.thread,
        text=note.body,
        occurred_at=note.created_at,
    )


def _lock_own_note(user: User, note_id: UUID) -> Note:
    notes = Note.objects.filter(id=note_id, thread__workspace=get_workspace(user))
    try:
        thread = lock_visible_thread(user, notes.get().thread_id)
        # Read again under the lock: a concurrent request can have deleted the note.
        note = notes.get()
    except Note.DoesNotExist:
        raise NotFoundError("not_found", f"No note has id {note_id}.") from None
    if note.author_id != user.id:
        raise ForbiddenError("not_note_author", f"User {user.id} is not the author of note {note_id}.")
    require_active_number(thread.number)
    note.thread = thread
    return note
