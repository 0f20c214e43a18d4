from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from ringfolk.messaging.auto_reply import send_auto_reply
from ringfolk.threads.services import create_withheld_thread
from tests.messaging.helpers import (
    CUSTOMER_E164,
    dispatch_messages,
    get_thread,
    list_accepted_bodies,
    receive_text,
)
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory


@pytest.fixture
def number(number):
    number.auto_reply_enabled, number.auto_reply_text = True, "Sorry we missed you."
    number.save()
    return number


def test_auto_reply_reaches_the_gateway(thread):
    send_auto_reply(thread)
    dispatch_messages()

    assert list_accepted_bodies() == ["Sorry we missed you."]


def test_auto_reply_is_off_by_default(db):
    assert send_auto_reply(ThreadFactory()) is None


def test_auto_reply_leaves_the_thread_unread(member_client, member, thread):
    receive_text()

    send_auto_reply(thread)

    assert str(member.id) in get_thread(member_client, thread.id)["unreadBy"]


@pytest.mark.parametrize(("elapsed_hours", "is_sent"), [(23, False), (24, True)])
def test_counterpart_gets_one_auto_reply_in_24_hours(thread, elapsed_hours, is_sent):
    send_auto_reply(thread)

    with time_machine.travel(timezone.now() + timedelta(hours=elapsed_hours)):
        assert (send_auto_reply(thread) is not None) == is_sent


def test_interval_spans_the_numbers_of_a_workspace(workspace, thread):
    other_number = PhoneNumberFactory(workspace=workspace, auto_reply_enabled=True)
    send_auto_reply(thread)

    assert send_auto_reply(ThreadFactory(number=other_number, counterpart_e164s=[CUSTOMER_E164])) is None


def test_opted_out_counterpart_gets_no_auto_reply(thread):
    receive_text("STOP")

    assert send_auto_reply(thread) is None


def test_blocked_counterpart_gets_no_auto_reply(member_client, thread):
    member_client.post("/api/blocks", {"address": CUSTOMER_E164})

    assert send_auto_reply(thread) is None


def test_withheld_caller_gets_no_auto_reply(number):
    assert send_auto_reply(create_withheld_thread(number)) is None


def test_workspace_number_gets_no_auto_reply(workspace, number):
    other_number = PhoneNumberFactory(workspace=workspace)

    assert send_auto_reply(ThreadFactory(number=number, counterpart_e164s=[other_number.e164])) is None


def test_workspace_has_a_daily_limit(settings, number):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"auto_reply_per_workspace": (2, 86400)}

    replies = [send_auto_reply(ThreadFactory(number=number)) for _ in range(3)]

    assert [reply is not None for reply in replies] == [True, True, False]


def test_reply_above_the_limit_does_not_start_the_counterparts_interval(settings, thread):
    default_limits = settings.RATE_LIMITS
    settings.RATE_LIMITS = default_limits | {"auto_reply_per_workspace": (0, 86400)}
    send_auto_reply(thread)
    settings.RATE_LIMITS = default_limits

    assert send_auto_reply(thread) is not None
