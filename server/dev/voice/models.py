"""The fake voice gateway's state. It is in tables so that every process sees the same switch."""

from datetime import datetime, timedelta

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class FakeLeg(models.Model):
    class Audio(models.TextChoices):
        NONE = "none"
        RINGBACK = "ringback"
        HOLD_MUSIC = "holdMusic"
        BRIDGE = "bridge"
        VOICEMAIL = "voicemail"

    id = models.CharField(primary_key=True)
    # The party's own address, which a device does not have, and the address at the other end.
    party_address = models.CharField(null=True, db_index=True)
    business_address = models.CharField(null=True)
    is_device = models.BooleanField(default=False)
    is_answered = models.BooleanField(default=False)
    audio = models.CharField(choices=Audio.choices, default=Audio.NONE)
    bridge_id = models.CharField(null=True)
    prompts = ArrayField(models.CharField(), default=list)
    playback_ids = ArrayField(models.CharField(), default=list)
    # How far the simulator backdated the leg's call.
    clock_offset = models.DurationField(default=timedelta(0))
    created_at = models.DateTimeField(default=timezone.now)
    ended_at = models.DateTimeField(null=True)

    def get_current_time(self) -> datetime:
        offset: timedelta = self.clock_offset
        return timezone.now() + offset


class FakeRecording(models.Model):
    id = models.CharField(primary_key=True)
    # A call's recording has a bridge, and a voicemail a leg.
    bridge_id = models.CharField(null=True)
    leg_id = models.CharField(null=True)
    duration = models.DurationField(default=timedelta(0))
    # Null while the recording is paused or stopped.
    resumed_at = models.DateTimeField(null=True)
    is_silent = models.BooleanField(default=False)
