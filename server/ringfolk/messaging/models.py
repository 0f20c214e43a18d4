from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringfolk.core.models import UuidModel
from ringfolk.threads.models import Direction


class MessageStatus(models.TextChoices):
    QUEUED = "queued"
    SENT = "sent"
    DELIVERED = "delivered"
    FAILED = "failed"
    RECEIVED = "received"


class MessageFailureReason(models.TextChoices):
    # From the carrier; see `gateways.messaging.FailureReason`.
    INVALID_DESTINATION = "invalid_destination"
    UNREACHABLE = "unreachable"
    EXPIRED = "expired"
    TOO_LARGE = "too_large"
    UNSUPPORTED = "unsupported"
    REJECTED = "rejected"
    # The carrier's response was lost, so the recipient may have the message.
    UNCONFIRMED = "unconfirmed"
    CARRIER_UNAVAILABLE = "carrier_unavailable"
    # A `SendRestriction` that began while the message was queued.
    NUMBER_RELEASED = "number_released"
    BLOCKED = "blocked"
    OPTED_OUT = "opted_out"


class Message(UuidModel):
    """A text or MMS. It changes only under the row lock of its thread."""

    thread = models.ForeignKey("threads.Thread", models.CASCADE, related_name="+", db_index=False)
    # Copied from the thread, for analytics and for deduplication.
    number_id = models.UUIDField()
    direction = models.CharField(max_length=3, choices=Direction.choices)
    body = models.TextField(blank=True)
    # A list of `MediaDescriptor`, in display order.
    media = models.JSONField(default=list)
    # Members are never deleted before their workspace, so the foreign key needs no index or constraint.
    sender_user = models.ForeignKey(
        "accounts.User", models.DO_NOTHING, null=True, related_name="+", db_index=False, db_constraint=False
    )
    from_address = models.TextField(null=True)
    client_id = models.CharField(max_length=128, null=True)
    provider_id = models.TextField(null=True)
    status = models.CharField(max_length=16, choices=MessageStatus.choices)
    failure_reason = models.CharField(max_length=32, choices=MessageFailureReason.choices, null=True)
    # The recipients that a group message did not reach. Empty if it reached none, or all so far.
    failed_addresses = ArrayField(models.TextField(), default=list, db_default=[])
    is_auto_reply = models.BooleanField(default=False)
    # The sender was blocked when the message arrived.
    is_blocked = models.BooleanField(default=False)
    # Incremented by each status change. Status alone gives no order: a retry moves it back.
    version = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["sender_user", "client_id"],
                condition=Q(client_id__isnull=False),
                name="message_client_id",
            ),
            models.UniqueConstraint(
                fields=["number_id", "provider_id"],
                condition=Q(direction=Direction.INBOUND, provider_id__isnull=False),
                name="message_inbound_provider_id",
            ),
            models.CheckConstraint(
                condition=Q(direction=Direction.INBOUND, status=MessageStatus.RECEIVED)
                | Q(direction=Direction.OUTBOUND, status__in=["queued", "sent", "delivered", "failed"]),
                name="message_status",
            ),
        ]
        indexes = [
            models.Index(fields=["thread", "created_at", "id"], name="message_thread_time"),
            # Covers every column that analytics reads.
            models.Index(
                fields=["number_id", "created_at"],
                include=["direction", "sender_user"],
                condition=Q(is_blocked=False) & ~Q(status__in=["queued", "failed"]),
                name="message_counted",
            ),
        ]


class PendingSend(models.Model):
    """A queued message. The id gives the delivery order within a thread."""

    id = models.BigAutoField(primary_key=True)
    message = models.OneToOneField(Message, models.CASCADE, related_name="+")
    thread_id = models.UUIDField()
    is_mms = models.BooleanField()
    # Committed before each submission. If it is still set afterwards, the process crashed meanwhile.
    is_submitting = models.BooleanField(default=False)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["thread_id", "id"], name="pending_send_order")]


class MessagePart(models.Model):
    """One recipient of one accepted submission, or a group's recipient whose submission failed."""

    id = models.BigAutoField(primary_key=True)
    message = models.ForeignKey(Message, models.CASCADE, related_name="+")
    part_index = models.PositiveSmallIntegerField()
    provider_id = models.TextField(db_index=True)
    to_address = models.TextField()
    status = models.CharField(max_length=16, choices=MessageStatus.choices, default=MessageStatus.SENT)
    failure_reason = models.CharField(max_length=32, choices=MessageFailureReason.choices, null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["message", "part_index", "to_address"], name="message_part_key")
        ]


class PendingReceipt(models.Model):
    """A receipt that waits for its part: a carrier can deliver it before the submission returns."""

    id = models.BigAutoField(primary_key=True)
    provider_id = models.TextField(db_index=True)
    to_address = models.TextField(null=True)
    status = models.CharField(max_length=16, choices=MessageStatus.choices)
    failure_reason = models.CharField(max_length=32, choices=MessageFailureReason.choices, null=True)
    created_at = models.DateTimeField(default=timezone.now)


class MultipartText(UuidModel):
    """An inbound text that arrives in segments."""

    from_address = models.TextField()
    to_address = models.TextField()
    reference = models.IntegerField()
    segment_count = models.IntegerField()
    # From segment number to text. Each text is UTF-16 in base64, because it can hold half of a
    # surrogate pair or U+0000, and PostgreSQL stores neither.
    segments = models.JSONField(default=dict)
    received_at = models.DateTimeField()
    deadline_at = models.DateTimeField(db_index=True)
    # The row outlives the message until deadline_at, to recognize segments that are delivered again.
    is_published = models.BooleanField(default=False)
    # The segments that arrived again after publication. They can also be the start of another text.
    repeated_segments = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["from_address", "to_address", "reference", "segment_count"], name="multipart_text_key"
            )
        ]


class AutoReply(UuidModel):
    """The time of the latest missed-call auto-reply to a counterpart, from any number."""

    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+", db_index=False)
    address = models.TextField()
    sent_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["workspace", "address"], name="auto_reply_key")]
