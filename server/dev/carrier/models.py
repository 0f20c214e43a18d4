from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class AcceptedMessage(models.Model):
    """An outbound message that the fake carrier accepted. A repeated submission adds a row."""

    provider_id = models.TextField()
    from_e164 = models.TextField()
    to_addresses = ArrayField(models.TextField())
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)


class AcceptedAttachment(models.Model):
    message = models.ForeignKey(AcceptedMessage, models.CASCADE, related_name="attachments")
    mime = models.TextField()
    content = models.BinaryField()

    class Meta:
        ordering = ["id"]
