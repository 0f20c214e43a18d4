"""Blocking and opt-out. Both apply to an address on every number of the workspace."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.phone_numbers import normalize_inbound_address, parse_phone_number
from ringfolk.threads.models import CounterpartStatus, Thread, ThreadState
from ringfolk.threads.selectors import filter_blocks, lock_thread
from ringfolk.threads.services import ThreadChange

OPT_OUT_KEYWORDS = frozenset({"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT"})
OPT_IN_KEYWORDS = frozenset({"START", "UNSTOP"})


@transaction.atomic
def block_address(user: User, written_address: str) -> CounterpartStatus:
    """Block an address, and mark its one-to-one threads done."""
    workspace = get_workspace(user)
    address = _parse_blockable_address(workspace, written_address)
    status, _ = CounterpartStatus.objects.select_for_update().get_or_create(
        workspace=workspace, address=address
    )
    if status.blocked_at is None:
        status.blocked_at = timezone.now()
        status.save(update_fields=["blocked_at"])
        for change in _lock_threads_with(workspace.id, address):
            if change.thread.counterpart_e164s == [address]:
                change.thread.state, change.thread.unread_by = ThreadState.DONE, []
            change.save()
    return status


@transaction.atomic
def unblock_address(user: User, written_address: str) -> None:
    workspace = get_workspace(user)
    address = normalize_inbound_address(written_address, workspace.country)
    if filter_blocks(workspace.id).filter(address=address).update(blocked_at=None):
        for change in _lock_threads_with(workspace.id, address):
            change.save()


def apply_consent_keyword(workspace_id: UUID, address: str, body: str, received_at: datetime) -> None:
    """Opt `address` out or in if `body` is a keyword. Call this before locking any thread."""
    keyword = body.strip().rstrip(".!").upper()
    if keyword not in OPT_OUT_KEYWORDS | OPT_IN_KEYWORDS:
        return
    status, _ = CounterpartStatus.objects.get_or_create(workspace_id=workspace_id, address=address)
    is_latest = Q(consent_changed_at=None) | Q(consent_changed_at__lte=received_at)
    if CounterpartStatus.objects.filter(is_latest, id=status.id).update(
        is_opted_out=keyword in OPT_OUT_KEYWORDS, consent_changed_at=received_at
    ):
        for change in _lock_threads_with(workspace_id, address):
            change.save()


def _filter_thread_ids_with(workspace_id: UUID, address: str) -> list[UUID]:
    threads = Thread.objects.filter(workspace_id=workspace_id, counterpart_e164s__contains=[address])
    return sorted(threads.values_list("id", flat=True))


def _lock_threads_with(workspace_id: UUID, address: str) -> list[ThreadChange]:
    """Lock in id order, which prevents a deadlock between two changes that share threads."""
    thread_ids = _filter_thread_ids_with(workspace_id, address)
    return [ThreadChange(lock_thread(thread_id)) for thread_id in thread_ids]


def _parse_blockable_address(workspace: Workspace, written_address: str) -> str:
    """Accept a valid phone number, or any short code or sender name that has a thread."""
    address = normalize_inbound_address(written_address, workspace.country)
    if _filter_thread_ids_with(workspace.id, address):
        return address
    return parse_phone_number(written_address, workspace.country)
