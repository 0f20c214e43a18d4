import pytest
from django.db import connection, transaction
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from ringfolk.accounts.models import Role
from tests.accounts.factories import UserFactory, WorkspaceFactory
from tests.helpers import EventRecorder, JsonClient, create_client
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, database=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(autouse=True)
def use_fake_email_backend(settings):
    """pytest-django installs its own backend; the simulator's routes read this one."""
    settings.EMAIL_BACKEND = "dev.mail.backend.FakeEmailBackend"


@pytest.fixture(autouse=True)
def run_commit_callbacks(monkeypatch):
    """Run `on_commit` callbacks when the outermost application transaction ends.

    A test runs inside a transaction that is rolled back, in which Django would never run them.
    """
    original_on_commit = transaction.on_commit
    original_exit = transaction.Atomic.__exit__

    def flush_callbacks():
        blocks = connection.atomic_blocks
        if blocks and all(block._from_testcase for block in blocks) and not connection.needs_rollback:
            callbacks, connection.run_on_commit = connection.run_on_commit, []
            for _, callback, _ in callbacks:
                callback()

    def register_callback(*args, **kwargs):
        original_on_commit(*args, **kwargs)
        flush_callbacks()

    def exit_atomic(*args):
        original_exit(*args)
        flush_callbacks()

    monkeypatch.setattr(transaction, "on_commit", register_callback)
    monkeypatch.setattr(transaction.Atomic, "__exit__", exit_atomic)


@pytest.fixture(autouse=True)
def events(monkeypatch):
    recorder = EventRecorder()
    monkeypatch.setattr("ringfolk.events.publisher.get_emitter", lambda: recorder)
    return recorder


@pytest.fixture
def workspace(db):
    return WorkspaceFactory()


@pytest.fixture
def admin(workspace):
    return UserFactory(workspace=workspace, role=Role.ADMIN, name="Alex Rivera")


@pytest.fixture
def member(workspace):
    return UserFactory(workspace=workspace, name="Dana Whitfield")


@pytest.fixture
def teammate(workspace):
    return UserFactory(workspace=workspace, name="Marcus Lee")


@pytest.fixture
def unshared_member(workspace):
    """A member of the workspace with whom `number` is not shared."""
    return UserFactory(workspace=workspace, name="Tom Becker")


@pytest.fixture
def foreign_admin(db):
    """The admin of another workspace."""
    return UserFactory(role=Role.ADMIN)


@pytest.fixture
def number(workspace, member, teammate):
    """(212) 555-0100, shared with `member` and `teammate`."""
    return PhoneNumberFactory(workspace=workspace, e164="+12125550100", shared_with=[member.id, teammate.id])


@pytest.fixture
def thread(number):
    """The empty thread of `number` with (212) 555-0142."""
    return ThreadFactory(number=number, counterpart_e164s=["+12125550142"])


@pytest.fixture
def anonymous_client(db):
    return JsonClient()


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def teammate_client(teammate):
    return create_client(teammate)
