import factory

from ringfolk.accounts.models import Role, User, Workspace


class WorkspaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Workspace

    name = "Harbor Plumbing"
    country = "US"
    timezone = "America/New_York"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    workspace = factory.SubFactory(WorkspaceFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    name = factory.Sequence(lambda index: f"User {index}")
    role = Role.MEMBER
