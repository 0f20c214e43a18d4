from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from ringfolk.accounts.models import Workspace
from ringfolk.core.models import UuidModel


class NumberStatus(models.TextChoices):
    ACTIVE = "active"
    RELEASING = "releasing"
    RELEASED = "released"


class InventoryNumber(models.Model):
    """A number that the operator's carrier routes to this server. It is for sale while no one owns it."""

    e164 = models.CharField(max_length=16, primary_key=True)
    country = models.CharField(max_length=2)


class PhoneNumber(UuidModel):
    """One period of ownership. A later owner of the same `e164` gets a new row and none of the history."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="numbers")
    e164 = models.CharField(max_length=16)
    label = models.CharField(max_length=60)
    campaign_tag = models.CharField(max_length=40, null=True)
    status = models.CharField(choices=NumberStatus.choices, default=NumberStatus.ACTIVE)
    shared_with = ArrayField(models.UUIDField(), default=list)
    recording_enabled = models.BooleanField(default=False)
    record_every_call = models.BooleanField(default=True)
    auto_reply_enabled = models.BooleanField(default=False)
    auto_reply_text = models.CharField(
        max_length=320, default="Sorry we missed your call. Text us here and we'll get right back to you."
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["e164"], condition=Q(status=NumberStatus.ACTIVE), name="number_has_one_owner"
            ),
            models.CheckConstraint(condition=Q(status__in=NumberStatus.values), name="number_status_valid"),
        ]

    @property
    def is_active(self) -> bool:
        return self.status == NumberStatus.ACTIVE
