from datetime import UTC, datetime

import time_machine

from ringfolk.core.ids import generate_ordered_uuid


def test_ordered_uuid_has_version_7():
    assert generate_ordered_uuid().version == 7


def test_ordered_uuid_starts_with_the_time():
    with time_machine.travel(datetime(2022, 2, 22, 19, 22, 22, tzinfo=UTC), tick=False):
        assert str(generate_ordered_uuid()).startswith("017f22e2-79b0-")


def test_ordered_uuids_of_one_millisecond_differ():
    with time_machine.travel(0, tick=False):
        assert len({generate_ordered_uuid() for _ in range(1000)}) == 1000
