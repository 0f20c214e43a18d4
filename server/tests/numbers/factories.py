import factory

from ringfolk.numbers.models import PhoneNumber
from tests.accounts.factories import WorkspaceFactory


class PhoneNumberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PhoneNumber

    workspace = factory.SubFactory(WorkspaceFactory)
    e164 = factory.Sequence(lambda index: f"+1646555{index % 10_000:04}")
    label = "Main"
