import factory

from ringfolk.threads.counterparts import build_counterpart_key
from ringfolk.threads.models import Thread
from tests.numbers.factories import PhoneNumberFactory


class ThreadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Thread

    number = factory.SubFactory(PhoneNumberFactory)
    workspace = factory.SelfAttribute("number.workspace")
    counterpart_e164s = factory.Sequence(lambda index: [f"+1917555{index % 10_000:04}"])
    counterpart_key = factory.LazyAttribute(lambda thread: build_counterpart_key(thread.counterpart_e164s))
