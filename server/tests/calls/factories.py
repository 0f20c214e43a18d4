from datetime import timedelta

import factory
from django.utils import timezone

from ringfolk.calls.choices import CallDirection, CallState
from ringfolk.calls.models import Call
from tests.threads.factories import ThreadFactory


class CallFactory(factory.django.DjangoModelFactory):
    """An inbound call that has ended. Live calls are started through the simulator."""

    class Meta:
        model = Call

    thread = factory.SubFactory(ThreadFactory)
    number = factory.SelfAttribute("thread.number")
    workspace = factory.SelfAttribute("thread.workspace")
    direction = CallDirection.INBOUND
    from_e164 = factory.LazyAttribute(lambda call: call.thread.counterpart_e164s[0])
    to_e164 = factory.SelfAttribute("number.e164")
    state = CallState.MISSED
    started_at = factory.LazyFunction(timezone.now)
    ended_at = factory.LazyAttribute(lambda call: call.started_at + timedelta(seconds=20))
