from collections.abc import Sequence
from datetime import datetime

from django.core.files.base import ContentFile

from ringfolk.accounts.models import User
from ringfolk.media.models import MediaKind
from ringfolk.media.serializers import MediaDescriptor, describe_media
from ringfolk.media.services import store_media
from ringfolk.messaging.models import Message, MessageStatus
from ringfolk.messaging.store import insert_message
from ringfolk.notes.models import Note
from ringfolk.notes.services import build_note_snippet, index_note
from ringfolk.numbers.models import PhoneNumber
from ringfolk.threads.models import Direction, ThreadState
from ringfolk.threads.services import ThreadChange, UnreadChange, get_or_create_thread


class ThreadWriter:
    """Writes a thread's history without gateway submissions or notifications."""

    def __init__(
        self,
        number: PhoneNumber,
        addresses: Sequence[str],
        *,
        assignee: User | None = None,
        state: ThreadState = ThreadState.OPEN,
    ) -> None:
        thread = get_or_create_thread(number, addresses)
        thread.assignee, thread.state = assignee, state
        self.change = ThreadChange(thread)

    def add_inbound(
        self,
        created_at: datetime,
        body: str,
        *,
        author: str | None = None,
        pictures: Sequence[bytes] = (),
        is_unread: bool = False,
    ) -> None:
        message = Message(
            direction=Direction.INBOUND,
            status=MessageStatus.RECEIVED,
            from_address=author or self.change.thread.counterpart_e164s[0],
            body=body,
            media=[self._store_picture(content) for content in pictures],
            created_at=created_at,
        )
        unread = UnreadChange.MARK if is_unread else UnreadChange.KEEP
        insert_message(self.change, message, reopen=False, unread=unread)

    def add_outbound(
        self, created_at: datetime, sender: User, body: str, *, failure_reason: str | None = None
    ) -> None:
        message = Message(
            direction=Direction.OUTBOUND,
            status=MessageStatus.FAILED if failure_reason else MessageStatus.DELIVERED,
            failure_reason=failure_reason,
            sender_user=sender,
            body=body,
            created_at=created_at,
        )
        insert_message(self.change, message, reopen=False, unread=UnreadChange.CLEAR)

    def add_note(self, created_at: datetime, author: User, body: str) -> None:
        note = Note.objects.create(thread=self.change.thread, author=author, body=body, created_at=created_at)
        index_note(note)
        self.change.add_activity(build_note_snippet(note), created_at)
        self.change.save()

    def _store_picture(self, content: bytes) -> MediaDescriptor:
        thread = self.change.thread
        media = store_media(
            ContentFile(content),
            workspace_id=thread.workspace_id,
            number_id=thread.number_id,
            kind=MediaKind.ATTACHMENT,
            mime="image/png",
            filename="picture.png",
        )
        return describe_media(media)
