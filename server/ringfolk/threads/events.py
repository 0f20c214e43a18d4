from ringfolk.events.publisher import define_event
from ringfolk.threads.serializers import ThreadSerializer, TransferSerializer, TypingSerializer

THREAD_UPDATED = define_event("thread:updated", ThreadSerializer)
THREAD_ASSIGNED = define_event("thread:assigned", ThreadSerializer)
TRANSFER_NEW = define_event("transfer:new", TransferSerializer)
TYPING_CHANGED = define_event("typing:changed", TypingSerializer)
