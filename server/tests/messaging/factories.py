import factory

from ringfolk.messaging.models import Message, MessageStatus
from ringfolk.threads.models import Direction
from tests.threads.factories import ThreadFactory


class MessageFactory(factory.django.DjangoModelFactory):
    """Writes only the row, without a snippet or a search entry."""

    class Meta:
        model = Message

    thread = factory.SubFactory(ThreadFactory)
    number_id = factory.SelfAttribute("thread.number_id")
    direction = Direction.INBOUND
    status = MessageStatus.RECEIVED
    body = factory.Sequence(lambda index: f"Text {index}")
