import pytest

from ringfolk.telephony.instance_lock import InstanceLock
from tests.helpers import wait_until


@pytest.fixture
def locks(db):
    active, standby = InstanceLock(), InstanceLock()
    wait_until(active.acquire)
    yield active, standby
    for lock in (active, standby):
        if lock.connection:
            lock.connection.close()


def test_standby_waits_while_lock_is_held(locks):
    _, standby = locks

    assert not standby.acquire()


def test_standby_takes_over_when_connection_ends(locks):
    active, standby = locks

    active.connection.close()

    wait_until(standby.acquire)
    assert active.is_lost()
