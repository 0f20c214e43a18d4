from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone as django_timezone

from ringfolk.core.models import UuidModel


class Role(models.TextChoices):
    ADMIN = "admin"
    MEMBER = "member"


class UserStatus(models.TextChoices):
    AVAILABLE = "available"
    AWAY = "away"


class Workspace(UuidModel):
    name = models.CharField(max_length=80)
    country = models.CharField(max_length=2)
    timezone = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=django_timezone.now)
    # Set when an admin deletes the workspace; a background task then deletes its rows and media.
    deleted_at = models.DateTimeField(null=True)


class User(UuidModel):
    """A removed user's row stays, so that history keeps the name; signing in again creates a new row."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, null=True, related_name="users")
    email = models.EmailField(blank=True)
    name = models.CharField(max_length=80)
    role = models.CharField(choices=Role.choices, default=Role.MEMBER)
    status = models.CharField(choices=UserStatus.choices, default=UserStatus.AVAILABLE)
    created_at = models.DateTimeField(default=django_timezone.now)
    removed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email"], condition=Q(removed_at=None), name="user_email_unique"),
            models.CheckConstraint(condition=Q(role__in=Role.values), name="user_role_valid"),
            models.CheckConstraint(condition=Q(status__in=UserStatus.values), name="user_status_valid"),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None

    @property
    def can_create_workspace(self) -> bool:
        """Numbers cost the operator money, so `WORKSPACE_CREATORS` lists addresses, domains or `*`."""
        allowed_entries = {entry.strip().lower().removeprefix("@") for entry in settings.WORKSPACE_CREATORS}
        return not allowed_entries.isdisjoint({"*", self.email, self.email.rpartition("@")[2]})


class Session(UuidModel):
    """One device's bearer token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=django_timezone.now)


class SignInCode(UuidModel):
    """`code_hash` is empty until the mail task generates the code, so no queue holds it in plaintext."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(blank=True)
    # Set once a device has used the code, so that only this device can repeat its request.
    client_id_hash = models.CharField(max_length=64, null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=django_timezone.now)
    mailed_at = models.DateTimeField(null=True)


class Invite(UuidModel):
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="invites")
    invited_by = models.ForeignKey(User, models.CASCADE, related_name="+")
    email = models.EmailField(db_index=True)
    role = models.CharField(choices=Role.choices)
    # The numbers to share on acceptance. Not a relation, because `numbers` is a higher layer.
    number_ids = ArrayField(models.UUIDField(), default=list)
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=django_timezone.now)
    mailed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["workspace", "email"], name="invite_email_unique")]
