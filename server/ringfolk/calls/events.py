"""Every change to a call publishes exactly one of these events, with the whole call, to each user."""

from ringfolk.calls.serializers import CallSerializer
from ringfolk.events.publisher import define_event

# Only to the members whose devices start ringing; the others receive `call:updated`.
CALL_RINGING = define_event("call:ringing", CallSerializer)
CALL_ANSWERED = define_event("call:answered", CallSerializer)
CALL_ENDED = define_event("call:ended", CallSerializer)
CALL_UPDATED = define_event("call:updated", CallSerializer)
TRANSCRIPT_READY = define_event("transcript:ready", CallSerializer)
SUMMARY_READY = define_event("summary:ready", CallSerializer)
