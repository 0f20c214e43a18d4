"""Every change to a call publishes exactly one of these events to each user."""

from ringfolk.calls.serializers import CallSerializer, VoicemailsHeardSerializer
from ringfolk.events.publisher import define_event

# Only to the members whose devices start ringing; the others receive `call:updated`.
CALL_RINGING = define_event("call:ringing", CallSerializer)
CALL_ANSWERED = define_event("call:answered", CallSerializer)
CALL_ENDED = define_event("call:ended", CallSerializer)
CALL_UPDATED = define_event("call:updated", CallSerializer)
TRANSCRIPT_READY = define_event("transcript:ready", CallSerializer)
SUMMARY_READY = define_event("summary:ready", CallSerializer)
# One event for up to `MAX_COUNTED_VOICEMAILS` calls, and the only one without the call.
VOICEMAILS_HEARD = define_event("voicemails:heard", VoicemailsHeardSerializer)
