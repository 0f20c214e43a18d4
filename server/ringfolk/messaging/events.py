from ringfolk.events.publisher import define_event
from ringfolk.messaging.serializers import MessageSerializer

MESSAGE_NEW = define_event("message:new", MessageSerializer)
MESSAGE_STATUS = define_event("message:status", MessageSerializer)
