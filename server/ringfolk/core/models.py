import uuid

from django.db import models


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class RateLimitWindow(models.Model):
    """Counts the requests of one subject. It is in PostgreSQL so that limits hold while Redis is down."""

    key = models.CharField(primary_key=True)
    request_count = models.PositiveIntegerField(default=0)
    ends_at = models.DateTimeField(db_index=True)
