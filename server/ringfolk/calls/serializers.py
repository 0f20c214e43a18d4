from typing import Any

from rest_framework import serializers

from ringfolk.calls.choices import (
    LIVE_STATES,
    CallDirection,
    CallEndReason,
    CallState,
    JobState,
    LegState,
    LiveTransferState,
)
from ringfolk.core.pagination import PageQuerySerializer
from ringfolk.core.serializers import ApiSerializer
from ringfolk.routing.serializers import PathEntrySerializer
from ringfolk.threads.serializers import TransferSerializer

TRANSFER_KINDS = ["warm", "cold"]


class CallCounterpartSerializer(ApiSerializer):
    e164 = serializers.CharField(source="counterpart_e164", allow_null=True, help_text="Null if withheld.")
    contact_id = serializers.UUIDField(source="contact.id", allow_null=True)
    name = serializers.CharField(source="contact.name", allow_null=True)
    company = serializers.CharField(source="contact.company", allow_null=True)


class CallParticipantSerializer(ApiSerializer):
    """A member's device. `legId` is the one that the device's latest answer returned."""

    leg_id = serializers.CharField(source="id")
    user_id = serializers.UUIDField()
    session_id = serializers.UUIDField()
    state = serializers.ChoiceField(
        [LegState.JOINING.value, LegState.JOINED.value, LegState.RECONNECTING.value]
    )


class LiveTransferSerializer(ApiSerializer):
    kind = serializers.ChoiceField(TRANSFER_KINDS)
    state = serializers.ChoiceField(LiveTransferState.choices)
    from_user_id = serializers.UUIDField()
    to_user_id = serializers.UUIDField(allow_null=True)
    to_e164 = serializers.CharField(allow_null=True)


class RoutingLogEntrySerializer(PathEntrySerializer):
    at = serializers.DateTimeField()


class TranscriptSegmentSerializer(ApiSerializer):
    start_sec = serializers.FloatField()
    text = serializers.CharField()


class RecordingSerializer(ApiSerializer):
    media_key = serializers.CharField(source="media_id")
    duration_sec = serializers.IntegerField()
    peaks = serializers.ListField(child=serializers.IntegerField(), source="media.peaks")


class VoicemailSerializer(RecordingSerializer):
    id = serializers.UUIDField()
    call_id = serializers.UUIDField()
    transcript = serializers.CharField(allow_null=True, allow_blank=True, help_text="Empty: no speech.")
    transcript_segments = TranscriptSegmentSerializer(many=True)
    transcript_state = serializers.ChoiceField(JobState.choices)
    heard_by = serializers.ListField(child=serializers.UUIDField())


class CallSerializer(ApiSerializer):
    """The whole state of a call. Of two copies, the one with the higher `version` is the newer."""

    id = serializers.UUIDField()
    version = serializers.IntegerField()
    client_id = serializers.CharField(allow_null=True)
    thread_id = serializers.UUIDField()
    number_id = serializers.UUIDField()
    number_label = serializers.CharField(source="number.label")
    number_e164 = serializers.CharField(source="number.e164")
    campaign_tag = serializers.CharField(allow_null=True)
    direction = serializers.ChoiceField(CallDirection.choices)
    from_e164 = serializers.CharField(allow_null=True)
    to_e164 = serializers.CharField()
    counterpart = CallCounterpartSerializer(source="*")
    is_blocked = serializers.BooleanField()

    state = serializers.ChoiceField(CallState.choices)
    placed_by_user_id = serializers.UUIDField(source="placed_by_id", allow_null=True)
    answered_by_user_id = serializers.UUIDField(source="answered_by_id", allow_null=True)
    started_at = serializers.DateTimeField()
    answered_at = serializers.DateTimeField(allow_null=True)
    ended_at = serializers.DateTimeField(allow_null=True)
    duration_sec = serializers.IntegerField(help_text="From the answer to the end; 0 until the call ends.")
    end_reason = serializers.ChoiceField(CallEndReason.choices, allow_null=True)
    routing_path = serializers.CharField(allow_null=True, help_text="The flow's and the ring step's names.")
    routing_log = RoutingLogEntrySerializer(many=True)

    ringing_user_ids = serializers.ListField(child=serializers.UUIDField())
    ring_expires_at = serializers.DateTimeField(source="machine.active_ring.deadline_at", allow_null=True)
    participants = CallParticipantSerializer(many=True)
    transfer = LiveTransferSerializer(source="machine.transfer", allow_null=True)
    recording_enabled = serializers.BooleanField(source="number.recording_enabled")
    is_recording = serializers.BooleanField(
        help_text="The toggle. Holds and consultations are never recorded."
    )

    recording_key = serializers.CharField(source="recording.media_id", allow_null=True)
    recording = RecordingSerializer(allow_null=True)
    transcript = serializers.CharField(
        source="recording.transcript", allow_null=True, allow_blank=True, help_text="Empty: no speech."
    )
    transcript_segments = TranscriptSegmentSerializer(many=True)
    transcript_state = serializers.ChoiceField(JobState.choices)
    summary = serializers.CharField(allow_null=True)
    summary_state = serializers.ChoiceField(JobState.choices)
    voicemail = VoicemailSerializer(allow_null=True)


class IceServerSerializer(ApiSerializer):
    urls = serializers.ListField(child=serializers.CharField())
    username = serializers.CharField(allow_null=True)
    credential = serializers.CharField(allow_null=True)


class LegCredentialsSerializer(ApiSerializer):
    """Valid for one SIP call: connect to `websocketUrl` as `sipUri`, and call `targetUri`."""

    websocket_url = serializers.CharField()
    sip_uri = serializers.CharField()
    username = serializers.CharField()
    password = serializers.CharField()
    target_uri = serializers.CharField()
    ice_servers = IceServerSerializer(many=True)


class CallJoinSerializer(ApiSerializer):
    """The call, and what this device needs to join it. `id` is the call's."""

    id = serializers.UUIDField(source="call.id")
    call = CallSerializer()
    leg_id = serializers.CharField()
    credentials = LegCredentialsSerializer()


class CallStatesField(serializers.CharField):
    default_error_messages = {"invalid_choice": "Expected call states separated by commas, or `live`."}

    def run_validation(self, data: Any = None) -> Any:
        text = super().run_validation(data)
        states = list(LIVE_STATES) if text == "live" else text.split(",")
        if not set(states) <= set(CallState.values):
            self.fail("invalid_choice")
        return states


class CallQuerySerializer(PageQuerySerializer):
    number_id = serializers.UUIDField(required=False)
    state = CallStatesField(
        required=False, help_text="States separated by commas; `live` is those not ended."
    )
    direction = serializers.ChoiceField(CallDirection.choices, required=False)


class CallRequestSerializer(ApiSerializer):
    client_id = serializers.CharField(max_length=100)
    number_id = serializers.UUIDField()
    to_e164 = serializers.CharField(max_length=64)


class RecordingRequestSerializer(ApiSerializer):
    is_recording = serializers.BooleanField()


class HeardRequestSerializer(ApiSerializer):
    is_heard = serializers.BooleanField(required=False, help_text="True if omitted.")


class VoicemailCountQuerySerializer(ApiSerializer):
    number_id = serializers.UUIDField(required=False)


class VoicemailCountSerializer(ApiSerializer):
    count = serializers.IntegerField()


class VoicemailsHeardSerializer(ApiSerializer):
    """The user marked all voicemails as heard, so the device must refetch its calls."""

    user_id = serializers.UUIDField(source="id")


class TransferRequestSerializer(ApiSerializer):
    """Exactly one of `callId` and `threadId`, and one of `toUserId` and, for a call, `toE164`."""

    call_id = serializers.UUIDField(required=False, allow_null=True)
    thread_id = serializers.UUIDField(required=False, allow_null=True)
    to_user_id = serializers.UUIDField(required=False, allow_null=True)
    to_e164 = serializers.CharField(max_length=64, required=False, allow_null=True)
    kind = serializers.ChoiceField(TRANSFER_KINDS, required=False, help_text="Cold if omitted.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if bool(attrs.get("call_id")) == bool(attrs.get("thread_id")):
            raise serializers.ValidationError({"callId": "Send exactly one of callId and threadId."})
        if bool(attrs.get("to_user_id")) == bool(attrs.get("to_e164")):
            raise serializers.ValidationError({"toUserId": "Send exactly one of toUserId and toE164."})
        if attrs.get("thread_id") and attrs.get("to_e164"):
            raise serializers.ValidationError({"toE164": "A thread can be transferred only to a member."})
        return attrs


class TransferResultSerializer(ApiSerializer):
    """`call` is set for a call. `transfer` is the record, which a warm transfer gets on completion."""

    transfer = TransferSerializer(allow_null=True)
    call = CallSerializer(allow_null=True)
