import secrets

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone


class MediaKind(models.TextChoices):
    """Decides who can read the file."""

    # Not yet attached to a message: only its uploader.
    UPLOAD = "upload"
    # Every user with access to the row's number.
    ATTACHMENT = "attachment"
    RECORDING = "recording"
    VOICEMAIL = "voicemail"
    # The admins of the workspace.
    GREETING = "greeting"


def generate_media_key() -> str:
    return secrets.token_hex(16)


def build_storage_path(media: "Media", filename: str) -> str:
    """Return a path without any client-supplied part. Django passes `filename` to every `upload_to`."""
    return f"{media.workspace_id}/{media.key[:2]}/{media.key}"


class Media(models.Model):
    key = models.CharField(primary_key=True, max_length=32, default=generate_media_key)
    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=MediaKind.choices)
    number = models.ForeignKey("numbers.PhoneNumber", models.CASCADE, null=True, related_name="+")
    uploaded_by = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    file = models.FileField(upload_to=build_storage_path)
    mime = models.CharField(max_length=255)
    byte_count = models.PositiveBigIntegerField()
    filename = models.CharField(max_length=255, blank=True)
    # Pictures: the size in pixels, as displayed.
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    # Audio: the length, and the waveform as amplitudes from 0 to 100.
    duration_ms = models.PositiveIntegerField(null=True)
    peaks = ArrayField(models.PositiveSmallIntegerField(), default=list)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(number__isnull=False) | Q(kind__in=[MediaKind.UPLOAD, MediaKind.GREETING]),
                name="media_kind_has_number",
            )
        ]
        indexes = [
            models.Index(fields=["created_at"], condition=Q(kind=MediaKind.UPLOAD), name="media_unattached")
        ]
