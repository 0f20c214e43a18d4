from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringfolk.core.models import UuidModel


class Note(UuidModel):
    """A comment that only the team sees. It never reaches a gateway."""

    thread = models.ForeignKey("threads.Thread", models.CASCADE, related_name="+", db_index=False)
    # Not a foreign key: the calls app is a layer above this one.
    call_id = models.UUIDField(null=True)
    author = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    client_id = models.CharField(max_length=128, null=True)
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    edited_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["thread", "author", "client_id"],
                condition=Q(client_id__isnull=False),
                name="note_client_id",
            )
        ]
        indexes = [models.Index(fields=["thread", "created_at", "id"], name="note_thread_time")]
