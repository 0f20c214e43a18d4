from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models

from ringfolk.core.models import UuidModel
from ringfolk.core.versions import compute_version
from ringfolk.routing.choices import GreetingKind
from ringfolk.routing.steps import STEPS_ADAPTER, Step


class RoutingFlow(UuidModel):
    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+")
    name = models.CharField(max_length=80)
    steps_json = models.JSONField()
    updated_at = models.DateTimeField(auto_now=True)

    @property
    def steps(self) -> tuple[Step, ...]:
        return STEPS_ADAPTER.validate_python(self.steps_json)

    @property
    def ordered_steps(self) -> list[tuple[int, Step]]:
        return list(enumerate(self.steps))

    @property
    def number_ids(self) -> list[UUID]:
        return [assignment.number_id for assignment in self.assignments.all()]

    @property
    def version(self) -> str:
        return compute_version(self.name, self.steps_json, sorted(self.number_ids))


class FlowAssignment(models.Model):
    number = models.OneToOneField(
        "numbers.PhoneNumber", models.CASCADE, primary_key=True, related_name="flow_assignment"
    )
    flow = models.ForeignKey(RoutingFlow, models.CASCADE, related_name="assignments")


class BusinessHours(models.Model):
    """The time zone is the workspace's."""

    workspace = models.OneToOneField("accounts.Workspace", models.CASCADE, primary_key=True, related_name="+")
    weekly_json = models.JSONField()
    holidays = ArrayField(models.DateField())


class Greeting(UuidModel):
    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=GreetingKind.choices)
    name = models.CharField(max_length=80, blank=True)
    media = models.OneToOneField("media.Media", models.CASCADE, related_name="+")
    is_default = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(kind__in=GreetingKind.values), name="greeting_kind_valid"
            ),
            models.UniqueConstraint(
                fields=["workspace", "kind"], condition=models.Q(is_default=True), name="greeting_one_default"
            ),
        ]

    @property
    def duration_sec(self) -> int:
        return round_greeting_duration(self.media.duration_ms)


def round_greeting_duration(duration_ms: int | None) -> int:
    """Return whole seconds, and at least 1."""
    return max(1, round((duration_ms or 0) / 1000))
