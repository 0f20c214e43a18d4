from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringfolk.accounts.models import Workspace
from ringfolk.contacts.limits import MAX_KEY_NAME_LENGTH, MAX_TEXT_LENGTH
from ringfolk.core.models import UuidModel


class ContactSource(models.TextChoices):
    MANUAL = "manual"
    DEVICE = "device"
    CSV = "csv"
    EXTERNAL = "external"


class Contact(UuidModel):
    """Several contacts can have the same number, such as a company's front desk."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="contacts", db_index=False)
    name = models.CharField(max_length=MAX_TEXT_LENGTH)
    # `name` without case and accents, so that the order does not depend on the database's locale.
    sort_name = models.CharField(max_length=MAX_TEXT_LENGTH, db_collation="C")
    company = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    e164s = ArrayField(models.CharField())
    external_id = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    # The numbers that the external system sent last. Its next update may remove only these.
    external_e164s = ArrayField(models.CharField(), default=list)
    source = models.CharField(choices=ContactSource.choices, default=ContactSource.MANUAL)
    revision = models.BigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["workspace", "external_id"],
                condition=Q(external_id__isnull=False),
                name="contact_external_id_unique",
            ),
            models.CheckConstraint(condition=Q(source__in=ContactSource.values), name="contact_source_valid"),
        ]
        indexes = [
            models.Index(fields=["workspace", "sort_name", "id"], name="contact_sort_name"),
            models.Index(fields=["workspace", "revision"], name="contact_revision"),
            GinIndex(fields=["e164s"], fastupdate=False, name="contact_e164s"),
        ]


class DeletedContact(UuidModel):
    """Keeps a deletion in the change feed. `id` is the id that the contact had."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    external_id = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)
    revision = models.BigIntegerField()

    class Meta:
        indexes = [models.Index(fields=["workspace", "revision"], name="deleted_contact_revision")]


class RevisionCounter(models.Model):
    """Numbers the changes of a workspace's contacts.

    Every write holds this row's lock until it commits. Revisions therefore become visible in
    order, and a reader of the change feed cannot pass one that is still uncommitted.
    """

    workspace = models.OneToOneField(Workspace, models.CASCADE, primary_key=True, related_name="+")
    last_revision = models.BigIntegerField(default=0)


class SyncKey(UuidModel):
    """Lets an external system read and write one workspace's contacts, and nothing else."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="sync_keys")
    name = models.CharField(max_length=MAX_KEY_NAME_LENGTH)
    secret_hash = models.CharField(unique=True)
    # The last characters of the secret, by which an admin recognizes it.
    secret_suffix = models.CharField()
    created_at = models.DateTimeField(default=timezone.now)
    last_used_at = models.DateTimeField(null=True)
