from datetime import timedelta

import factory
from django.utils import timezone

from ringfolk.calls.models import Call
from tests.threads.factories import ThreadFactory


class EndedCallFactory(factory.django.DjangoModelFactory):
    """Writes only the row of a missed call, without running the state machine."""

    class Meta:
        model = Call

    thread = factory.SubFactory(ThreadFactory)
    workspace = factory.SelfAttribute("thread.workspace")
    number = factory.SelfAttribute("thread.number")
    direction = "in"
    from_e164 = factory.LazyAttribute(lambda call: call.thread.counterpart_e164s[0])
    to_e164 = factory.SelfAttribute("number.e164")
    state = "missed"
    started_at = factory.LazyFunction(timezone.now)
    ended_at = factory.LazyAttribute(lambda call: call.started_at + timedelta(minutes=2))
