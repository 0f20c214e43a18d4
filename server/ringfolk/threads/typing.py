from uuid import UUID

from ringfolk.accounts.models import User
from ringfolk.events.publisher import publish_event
from ringfolk.numbers.selectors import get_number_audience_ids
from ringfolk.threads.events import TYPING_CHANGED
from ringfolk.threads.selectors import get_visible_thread


def publish_typing(user: User, thread_id: UUID) -> None:
    """Publish to the user's teammates. Nothing is stored: a client expires the indicator by itself."""
    thread = get_visible_thread(user, thread_id)
    teammate_ids = [user_id for user_id in get_number_audience_ids(thread.number) if user_id != user.id]
    publish_event(TYPING_CHANGED, {"thread_id": thread.id, "user_id": user.id}, teammate_ids)
