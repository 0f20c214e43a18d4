from ringfolk.events.publisher import define_event
from ringfolk.notifications.serializers import NotificationSerializer

NOTIFICATION_NEW = define_event("notification:new", NotificationSerializer)
