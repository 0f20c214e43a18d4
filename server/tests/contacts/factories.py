import factory

from ringfolk.contacts.models import Contact
from ringfolk.contacts.text import build_sort_name
from tests.accounts.factories import WorkspaceFactory


class ContactFactory(factory.django.DjangoModelFactory):
    """Writes only the row. `POST /contacts` also writes the search entry and the revision."""

    class Meta:
        model = Contact

    workspace = factory.SubFactory(WorkspaceFactory)
    name = "Maria Santos"
    sort_name = factory.LazyAttribute(lambda contact: build_sort_name(contact.name))
    e164s = factory.LazyFunction(lambda: ["+12125550142"])
