from dataclasses import dataclass
from typing import Any
from uuid import UUID

from ringfolk.threads.models import ItemType

MAX_SNIPPET_LENGTH = 160


@dataclass(frozen=True)
class Snippet:
    """What the Inbox shows about a thread's latest item. The app formats these fields as text."""

    type: ItemType
    item_id: UUID
    text: str = ""
    direction: str | None = None
    # The sender, the author, the member on the call, or the target of the transfer.
    user_id: UUID | None = None
    from_address: str | None = None
    message_status: str | None = None
    media_count: int = 0
    image_count: int = 0
    call_state: str | None = None
    duration_sec: int = 0

    def to_json(self) -> dict[str, Any]:
        return {
            **vars(self),
            "type": self.type.value,
            "item_id": str(self.item_id),
            "user_id": str(self.user_id) if self.user_id else None,
            "text": shorten_text(self.text),
        }


def shorten_text(text: str) -> str:
    """Return the start of `text` on one line."""
    return " ".join(text.split())[:MAX_SNIPPET_LENGTH]
