from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVectorField
from django.db import models
from django.db.models import F, Func, Q


class EntryKind(models.TextChoices):
    MESSAGE = "message"
    NOTE = "note"
    TRANSCRIPT = "transcript"
    VOICEMAIL = "voicemail"
    SUMMARY = "summary"
    # A thread, found by the numbers of its counterparts.
    THREAD = "thread"
    CONTACT = "contact"


IS_CONTACT = Q(kind=EntryKind.CONTACT)
SECONDS_PER_WEEK = 7 * 24 * 3600
# Two further keys of the items' GIN index. They are arrays, because GIN has no operator class for scalars.
OWNER_IDS_SQL = "ARRAY[workspace_id, number_id]"
WEEK_SQL = f"ARRAY[floor(date_part('epoch', occurred_at AT TIME ZONE 'UTC') / {SECONDS_PER_WEEK})::integer]"


class SearchEntry(models.Model):
    """One searchable text. Its source writes it in the transaction that changes the text."""

    id = models.BigAutoField(primary_key=True)
    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=16, choices=EntryKind.choices)
    # The id of the message, note, call, thread or contact.
    object_id = models.UUIDField()
    # Null for contacts, which every member of the workspace can see.
    number_id = models.UUIDField(null=True)
    thread_id = models.UUIDField(null=True)
    occurred_at = models.DateTimeField()
    text = models.TextField()
    tokens = SearchVectorField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["object_id", "kind"], name="search_entry_object")]
        # Search uses a GIN index for rare words, and a time index for frequent ones.
        # fastupdate is off because merging GIN's pending list stalls the insert that triggers it.
        indexes = [
            GinIndex(
                F("tokens"),
                Func(template=OWNER_IDS_SQL, output_field=ArrayField(models.UUIDField())),
                Func(template=WEEK_SQL, output_field=ArrayField(models.IntegerField())),
                fastupdate=False,
                condition=~IS_CONTACT,
                name="search_item_tokens_owner_week",
            ),
            GinIndex(fields=["tokens"], fastupdate=False, condition=IS_CONTACT, name="search_contact_tokens"),
            models.Index(
                fields=["workspace", "occurred_at", "id"], condition=~IS_CONTACT, name="search_workspace_time"
            ),
            models.Index(
                fields=["number_id", "occurred_at", "id"], condition=~IS_CONTACT, name="search_number_time"
            ),
            models.Index(fields=["workspace"], condition=IS_CONTACT, name="search_contact_workspace"),
        ]
