"""Member actions on a thread: assignment, transfer, and the done and read states."""

from typing import TypedDict
from uuid import UUID

from django.db import transaction

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import InvalidInputError
from ringfolk.events.publisher import publish_event
from ringfolk.notifications.services import NotificationKind, send_notification
from ringfolk.numbers.selectors import require_active_number
from ringfolk.threads.counterparts import ThreadDetails
from ringfolk.threads.events import THREAD_ASSIGNED, TRANSFER_NEW
from ringfolk.threads.models import ItemType, Thread, ThreadState, Transfer, TransferKind
from ringfolk.threads.selectors import lock_visible_thread
from ringfolk.threads.services import ThreadChange
from ringfolk.threads.snippets import Snippet


class ThreadUpdate(TypedDict, total=False):
    state: str
    assignee_id: UUID | None
    # For the requesting user only.
    is_unread: bool


@transaction.atomic
def update_thread(user: User, thread_id: UUID, update: ThreadUpdate) -> ThreadDetails:
    change = ThreadChange(lock_visible_thread(user, thread_id))
    thread = change.thread
    previous_values = (thread.state, thread.assignee_id, set(thread.unread_by))
    if "state" in update:
        thread.state = update["state"]
        if thread.state == ThreadState.DONE:
            thread.unread_by = []
    if "is_unread" in update:
        _set_unread(thread, user.id, is_unread=update["is_unread"])
    is_reassigned = update.get("assignee_id", thread.assignee_id) != thread.assignee_id
    if is_reassigned:
        require_active_number(thread.number)
        _set_assignee(change, update["assignee_id"], field_name="assigneeId")
    if previous_values != (thread.state, thread.assignee_id, set(thread.unread_by)):
        change.save()
    if is_reassigned:
        _announce_assignment(change, user, NotificationKind.ASSIGNMENT)
    return change.details


@transaction.atomic
def transfer_thread(user: User, thread_id: UUID, to_user_id: UUID, kind: str = TransferKind.COLD) -> Transfer:
    """Make another member the assignee, and mark the thread open and unread for them."""
    change = ThreadChange(lock_visible_thread(user, thread_id))
    require_active_number(change.thread.number)
    if to_user_id == user.id:
        raise InvalidInputError(
            "invalid_assignee", "toUserId must be another member.", {"toUserId": ["invalid_assignee"]}
        )
    _set_assignee(change, to_user_id, field_name="toUserId")
    _set_unread(change.thread, to_user_id, is_unread=True)
    transfer = Transfer.objects.create(thread=change.thread, from_user=user, to_user_id=to_user_id, kind=kind)
    change.add_activity(build_transfer_snippet(transfer), transfer.created_at, reopen=True)
    change.save()
    publish_event(TRANSFER_NEW, transfer, change.audience_ids)
    _announce_assignment(change, user, NotificationKind.TRANSFER)
    return transfer


def record_call_transfer(
    change: ThreadChange,
    *,
    call_id: UUID,
    from_user_id: UUID,
    kind: str,
    to_user_id: UUID | None = None,
    to_e164: str | None = None,
) -> Transfer:
    """Record a call's transfer. The target is rung instead of notified, and the call stays the snippet."""
    transfer = Transfer.objects.create(
        thread=change.thread,
        call_id=call_id,
        from_user_id=from_user_id,
        to_user_id=to_user_id,
        to_e164=to_e164,
        kind=kind,
    )
    publish_event(TRANSFER_NEW, transfer, change.audience_ids)
    if to_user_id in change.audience_ids:
        change.thread.assignee_id = to_user_id
        change.save()
        publish_event(THREAD_ASSIGNED, change.details, change.audience_ids)
    return transfer


def build_transfer_snippet(transfer: Transfer) -> Snippet:
    return Snippet(type=ItemType.TRANSFER, item_id=transfer.id, user_id=transfer.to_user_id)


def _set_unread(thread: Thread, user_id: UUID, *, is_unread: bool) -> None:
    other_ids = [other_id for other_id in thread.unread_by if other_id != user_id]
    thread.unread_by = [*other_ids, user_id] if is_unread else other_ids


def _set_assignee(change: ThreadChange, assignee_id: UUID | None, *, field_name: str) -> None:
    if assignee_id is not None and assignee_id not in change.audience_ids:
        raise InvalidInputError(
            "invalid_assignee",
            f"{field_name} {assignee_id} is not a member with access to number {change.thread.number_id}.",
            {field_name: ["invalid_assignee"]},
        )
    change.thread.assignee_id = assignee_id


def _announce_assignment(change: ThreadChange, actor: User, kind: NotificationKind) -> None:
    publish_event(THREAD_ASSIGNED, change.details, change.audience_ids)
    assignee_id = change.thread.assignee_id
    if assignee_id is None or assignee_id == actor.id:
        return
    verb = "transferred" if kind == NotificationKind.TRANSFER else "assigned"
    send_notification(
        [assignee_id],
        kind=kind,
        title=change.details.format_title(get_workspace(actor).country),
        body=f"{actor.name or actor.email} {verb} this conversation to you",
        thread_id=change.thread.id,
    )
