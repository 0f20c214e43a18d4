from django.db import models


class CallDirection(models.TextChoices):
    INBOUND = "in"
    OUTBOUND = "out"


class CallState(models.TextChoices):
    RINGING = "ringing"
    ACTIVE = "active"
    ON_HOLD = "onHold"
    TRANSFERRING = "transferring"
    COMPLETED = "completed"
    MISSED = "missed"
    VOICEMAIL = "voicemail"
    FAILED = "failed"


LIVE_STATES = [CallState.RINGING, CallState.ACTIVE, CallState.ON_HOLD, CallState.TRANSFERRING]
FINAL_STATES = [CallState.COMPLETED, CallState.MISSED, CallState.VOICEMAIL, CallState.FAILED]


class CallEndReason(models.TextChoices):
    CUSTOMER_HANGUP = "customerHangup"
    MEMBER_HANGUP = "memberHangup"
    BUSY = "busy"
    NO_ANSWER = "noAnswer"
    FAILURE = "failure"
    CONNECTION_LOST = "connectionLost"
    BLOCKED = "blocked"


class LegState(models.TextChoices):
    # Waiting for a device to connect, or for a dialed party to answer.
    JOINING = "joining"
    # An external target answered and has not pressed 1 yet.
    SCREENING = "screening"
    JOINED = "joined"
    # A device lost its connection and may rejoin.
    RECONNECTING = "reconnecting"


class LiveTransferState(models.TextChoices):
    RINGING = "ringing"
    CONSULTING = "consulting"


class RecordingKind(models.TextChoices):
    CALL = "call"
    VOICEMAIL = "voicemail"


class JobState(models.TextChoices):
    """The state of a transcript or a summary."""

    NONE = "none"
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
