from typing import TYPE_CHECKING
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone
from django.utils.functional import cached_property

from ringfolk.calls.choices import (
    FINAL_STATES,
    LIVE_STATES,
    CallDirection,
    CallEndReason,
    CallState,
    JobState,
    RecordingKind,
)
from ringfolk.calls.machine.state import MACHINE_ADAPTER, CallMachine, Leg
from ringfolk.calls.routing_log import ROUTING_LOG_ADAPTER, RoutingLogEntry
from ringfolk.core.models import UuidModel

if TYPE_CHECKING:
    from ringfolk.contacts.selectors import ContactLabel

IS_LIVE = Q(ended_at=None)


class Call(UuidModel):
    workspace = models.ForeignKey("accounts.Workspace", models.CASCADE, related_name="+", db_index=False)
    number = models.ForeignKey("numbers.PhoneNumber", models.CASCADE, related_name="+", db_index=False)
    thread = models.ForeignKey("threads.Thread", models.CASCADE, related_name="calls", db_index=False)
    direction = models.CharField(choices=CallDirection.choices)
    # Null when the caller withheld the number.
    from_e164 = models.CharField(null=True)
    to_e164 = models.CharField()
    campaign_tag = models.CharField(null=True)
    is_blocked = models.BooleanField(default=False)
    # The gateway's id of an inbound call's first leg.
    provider_id = models.CharField(null=True)
    client_id = models.CharField(null=True)
    placed_by = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")
    answered_by = models.ForeignKey("accounts.User", models.SET_NULL, null=True, related_name="+")

    state = models.CharField(choices=CallState.choices, default=CallState.RINGING)
    # Increases with every change, so that a device can order events and responses.
    version = models.PositiveIntegerField(default=0)
    started_at = models.DateTimeField()
    answered_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    duration_sec = models.PositiveIntegerField(default=0)
    end_reason = models.CharField(choices=CallEndReason.choices, null=True)
    routing_path = models.CharField(null=True)
    routing_log_json = models.JSONField(default=list)
    summary = models.TextField(null=True)
    summary_state = models.CharField(choices=JobState.choices, default=JobState.NONE)

    # The state machine of a live call, and copies of the values that queries need.
    machine_json = models.JSONField(null=True)
    deadline_at = models.DateTimeField(null=True)
    leg_ids = ArrayField(models.CharField(), default=list)
    participant_ids = ArrayField(models.UUIDField(), default=list)

    # Set by `load_call_details`.
    contact: "ContactLabel | None" = None
    loaded_recordings: "list[Recording] | None" = None

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["provider_id"], condition=Q(provider_id__isnull=False), name="call_provider_id_unique"
            ),
            models.UniqueConstraint(
                fields=["placed_by", "client_id"],
                condition=Q(client_id__isnull=False),
                name="call_client_id_unique",
            ),
            models.CheckConstraint(
                condition=Q(direction__in=CallDirection.values), name="call_direction_valid"
            ),
            models.CheckConstraint(
                condition=Q(state__in=LIVE_STATES, ended_at__isnull=True)
                | Q(state__in=FINAL_STATES, ended_at__isnull=False),
                name="call_ended_in_final_state",
            ),
            models.CheckConstraint(
                condition=Q(summary_state__in=JobState.values), name="call_summary_state_valid"
            ),
        ]
        indexes = [
            models.Index(fields=["thread", "started_at", "id"], name="call_by_thread"),
            models.Index(fields=["workspace", "started_at", "id"], name="call_by_workspace"),
            models.Index(fields=["number", "started_at", "id"], name="call_by_number"),
            models.Index(
                fields=["workspace", "started_at", "id"],
                condition=Q(state=CallState.VOICEMAIL),
                name="call_with_voicemail",
            ),
            models.Index(fields=["deadline_at"], condition=IS_LIVE, name="call_live"),
        ]

    @property
    def counterpart_e164(self) -> str | None:
        return self.from_e164 if self.direction == CallDirection.INBOUND else self.to_e164

    @cached_property
    def machine(self) -> CallMachine | None:
        """The state machine, or None if the call has ended."""
        return MACHINE_ADAPTER.validate_python(self.machine_json) if self.machine_json else None

    @property
    def routing_log(self) -> list[RoutingLogEntry]:
        return ROUTING_LOG_ADAPTER.validate_python(self.routing_log_json)

    @property
    def ringing_user_ids(self) -> list[UUID]:
        return self.machine.ringing_user_ids if self.machine else []

    @property
    def participants(self) -> list[Leg]:
        return self.machine.member_legs if self.machine else []

    @property
    def is_recording(self) -> bool:
        return bool(self.machine and self.machine.is_recording_requested)

    @property
    def recording(self) -> "Recording | None":
        """The recording of the conversation, once it is downloaded."""
        recording = self.find_recording(RecordingKind.CALL)
        return recording if recording and recording.media_id else None

    @property
    def voicemail(self) -> "Recording | None":
        """The voicemail, once it is downloaded."""
        recording = self.find_recording(RecordingKind.VOICEMAIL)
        return recording if recording and recording.media_id else None

    @property
    def transcript_segments(self) -> list[object]:
        return list(self.recording.transcript_segments) if self.recording else []

    @property
    def transcript_state(self) -> str:
        recording = self.find_recording(RecordingKind.CALL)
        return recording.transcript_state if recording else JobState.NONE

    def find_recording(self, kind: RecordingKind) -> "Recording | None":
        """Recordings are created when the call ends, so a live call needs no query."""
        if self.ended_at is None:
            return None
        recordings = self.recordings.all() if self.loaded_recordings is None else self.loaded_recordings
        return next((recording for recording in recordings if recording.kind == kind), None)


class Recording(UuidModel):
    """A call's recording or voicemail, with its transcript. Change it under its call's row lock."""

    call = models.ForeignKey(Call, models.CASCADE, related_name="recordings", db_index=False)
    kind = models.CharField(choices=RecordingKind.choices)
    # Null until the audio has been downloaded from the gateway.
    media = models.OneToOneField("media.Media", models.CASCADE, null=True, related_name="+")
    transcript = models.TextField(null=True)
    # Each segment is {"start_sec": float, "text": str}.
    transcript_segments = models.JSONField(default=list)
    transcript_state = models.CharField(choices=JobState.choices, default=JobState.NONE)
    heard_by = ArrayField(models.UUIDField(), default=list)
    # While a download, transcript or summary is pending: when `run_telephony` next starts it.
    job_due_at = models.DateTimeField(null=True)
    job_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["call", "kind"], name="recording_one_per_kind"),
            models.CheckConstraint(condition=Q(kind__in=RecordingKind.values), name="recording_kind_valid"),
            models.CheckConstraint(
                condition=Q(transcript_state__in=JobState.values), name="recording_transcript_state_valid"
            ),
        ]
        indexes = [
            models.Index(fields=["job_due_at"], condition=Q(job_due_at__isnull=False), name="recording_job")
        ]

    @property
    def duration_sec(self) -> int:
        return round((self.media.duration_ms or 0) / 1000) if self.media else 0


class GatewayCommand(models.Model):
    """A command that `run_telephony` has yet to execute. The commands of one call run in id order."""

    # Not a foreign key: a hang-up must be executed even if its call is deleted or was never stored.
    call_id = models.UUIDField(null=True)
    name = models.CharField()
    arguments = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)
