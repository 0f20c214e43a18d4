from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringfolk.core.models import UuidModel


class Direction(models.TextChoices):
    INBOUND = "in"
    OUTBOUND = "out"


class ItemType(models.TextChoices):
    MESSAGE = "message"
    CALL = "call"
    NOTE = "note"
    TRANSFER = "transfer"


class ThreadState(models.TextChoices):
    OPEN = "open"
    DONE = "done"


class TransferKind(models.TextChoices):
    WARM = "warm"
    COLD = "cold"


class Thread(UuidModel):
    """The shared history of one business number with one set of counterparts."""

    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+", db_index=False)
    number = models.ForeignKey("numbers.PhoneNumber", models.CASCADE, related_name="+", db_index=False)
    # Sorted. E.164 numbers, short codes or sender names; empty if the caller withheld the number.
    counterpart_e164s = ArrayField(models.TextField())
    # A digest of counterpart_e164s, which can exceed a B-tree key. Null is never equal to null, so
    # each withheld call has its own thread.
    counterpart_key = models.CharField(max_length=64, null=True)
    assignee = models.ForeignKey(
        "accounts.User", models.SET_NULL, null=True, related_name="+", db_index=False
    )
    state = models.CharField(max_length=8, choices=ThreadState.choices, default=ThreadState.OPEN)
    last_activity_at = models.DateTimeField(default=timezone.now)
    unread_by = ArrayField(models.UUIDField(), default=list)
    # A `Snippet` of the latest item; null while the thread has no item.
    snippet = models.JSONField(null=True)
    # Incremented by each change, because events and responses reach a client in any order.
    version = models.PositiveIntegerField(default=1)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["number", "counterpart_key"], name="thread_key"),
            models.CheckConstraint(condition=Q(state__in=ThreadState.values), name="thread_state"),
        ]
        indexes = [
            models.Index(fields=["workspace", "last_activity_at", "id"], name="thread_workspace_time"),
            models.Index(fields=["workspace", "state", "last_activity_at", "id"], name="thread_state_time"),
            models.Index(fields=["number", "last_activity_at", "id"], name="thread_number_time"),
            models.Index(
                fields=["number", "state", "last_activity_at", "id"], name="thread_number_state_time"
            ),
            models.Index(fields=["assignee", "state", "last_activity_at", "id"], name="thread_assignee_time"),
            GinIndex(fields=["unread_by"], fastupdate=False, name="thread_unread_by"),
            GinIndex(fields=["counterpart_e164s"], fastupdate=False, name="thread_counterparts"),
        ]


class Transfer(UuidModel):
    """A handover of a thread, or of a call in it."""

    thread = models.ForeignKey(Thread, models.CASCADE, related_name="+", db_index=False)
    # Not a foreign key: the calls app is a layer above this one.
    call_id = models.UUIDField(null=True)
    from_user = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    to_user = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    to_e164 = models.CharField(max_length=16, null=True)
    kind = models.CharField(max_length=8, choices=TransferKind.choices)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["thread", "created_at", "id"], name="transfer_thread_time")]


class CounterpartStatus(UuidModel):
    """Whether an address is blocked or opted out, for every number of the workspace."""

    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+", db_index=False)
    address = models.TextField()
    blocked_at = models.DateTimeField(null=True)
    is_opted_out = models.BooleanField(default=False)
    # The time of the latest opt-out or opt-in keyword, which can arrive out of order.
    consent_changed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workspace", "address"], name="counterpart_status_key")
        ]
