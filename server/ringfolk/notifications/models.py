from django.db import models
from django.utils import timezone

from ringfolk.accounts.models import Session, User
from ringfolk.core.models import UuidModel
from ringfolk.gateways.push import PushTokenKind


class NotificationKind(models.TextChoices):
    MESSAGE = "message"
    MISSED_CALL = "missedCall"
    VOICEMAIL = "voicemail"
    ASSIGNMENT = "assignment"
    TRANSFER = "transfer"


class PushToken(UuidModel):
    """Belongs to a session, so signing out stops the pushes to that device."""

    session = models.ForeignKey(Session, models.CASCADE, related_name="push_tokens")
    kind = models.CharField(choices=[(kind.value, kind.name) for kind in PushTokenKind])
    value = models.CharField(max_length=1024)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["kind", "value"], name="push_token_unique")]


class MutedNotification(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="muted_notifications")
    kind = models.CharField(choices=NotificationKind.choices)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "kind"], name="muted_notification_unique")]


class PendingPush(UuidModel):
    """One push to one device. The row is deleted once the push is accepted, refused or expired."""

    token = models.ForeignKey(PushToken, models.CASCADE, related_name="+")
    is_ring = models.BooleanField()
    title = models.CharField(blank=True)
    body = models.CharField(blank=True)
    data = models.JSONField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
