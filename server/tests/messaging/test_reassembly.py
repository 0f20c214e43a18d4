from datetime import timedelta
from itertools import permutations

import pytest
import time_machine
from django.utils import timezone

from ringfolk.gateways.messaging import InboundSegment
from ringfolk.messaging.handler import DatabaseInboundHandler
from ringfolk.messaging.models import Message, MultipartText
from ringfolk.messaging.reassembly import publish_expired_texts
from tests.helpers import run_concurrently
from tests.messaging.helpers import BUSINESS_E164, CUSTOMER_E164

pytestmark = pytest.mark.usefixtures("number")


def deliver_segment(segment_number, text, *, segment_count=3, reference=7):
    DatabaseInboundHandler().handle_segment(
        InboundSegment(
            CUSTOMER_E164, BUSINESS_E164, reference, segment_number, segment_count, text, timezone.now()
        )
    )


def expire_texts():
    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        publish_expired_texts()


def list_bodies():
    return list(Message.objects.order_by("created_at").values_list("body", flat=True))


@pytest.mark.parametrize("order", list(permutations([1, 2, 3])))
def test_segments_are_joined_in_any_arrival_order(order):
    for segment_number in order:
        deliver_segment(segment_number, "abc"[segment_number - 1])

    assert list_bodies() == ["abc"]


def test_incomplete_text_waits_for_its_timeout():
    deliver_segment(1, "a")

    publish_expired_texts()

    assert list_bodies() == []


def test_incomplete_text_is_published_with_its_gap_marked():
    deliver_segment(1, "a", segment_count=4)
    deliver_segment(4, "d", segment_count=4)

    expire_texts()

    assert list_bodies() == ["a […] d"]


def test_segment_after_the_timeout_is_not_lost():
    deliver_segment(1, "a", segment_count=2)
    expire_texts()

    deliver_segment(2, "b", segment_count=2)
    expire_texts()

    assert list_bodies() == ["a […] ", " […] b"]


def test_repeated_segments_create_nothing():
    for segment_number in (1, 1, 2, 3, 3, 2):
        deliver_segment(segment_number, "abc"[segment_number - 1])

    expire_texts()

    assert list_bodies() == ["abc"]


def test_interleaved_texts_stay_apart():
    deliver_segment(1, "a", segment_count=2, reference=1)
    deliver_segment(1, "x", segment_count=2, reference=2)
    deliver_segment(2, "y", segment_count=2, reference=2)
    deliver_segment(2, "b", segment_count=2, reference=1)

    assert list_bodies() == ["ab", "xy"]


def test_reused_reference_starts_another_text():
    for segment_number, text in [(1, "a"), (2, "b"), (1, "x"), (2, "y")]:
        deliver_segment(segment_number, text, segment_count=2)

    assert list_bodies() == ["ab", "xy"]


def test_reused_reference_with_an_equal_first_segment_gives_two_whole_texts():
    for segment_number, text in [(1, "Code: "), (2, "111"), (1, "Code: "), (2, "222")]:
        deliver_segment(segment_number, text, segment_count=2)

    assert list_bodies() == ["Code: 111", "Code: 222"]


def test_repeated_last_segment_does_not_join_the_next_text():
    for segment_number, text in [(1, "a"), (2, "b"), (2, "b"), (1, "x"), (2, "y")]:
        deliver_segment(segment_number, text, segment_count=2)

    assert list_bodies() == ["ab", "xy"]


def test_surrogate_pair_split_across_segments_is_joined():
    deliver_segment(1, "Hi \ud83d", segment_count=2)
    deliver_segment(2, "\ude00\0", segment_count=2)

    assert list_bodies() == ["Hi 😀"]


def test_published_text_is_forgotten_after_the_repeat_window():
    deliver_segment(1, "a", segment_count=1)

    expire_texts()

    assert not MultipartText.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_segments_give_one_message():
    run_concurrently(
        [lambda index=index: deliver_segment(index + 1, "abc"[index]) for index in (0, 1, 2) * 2]
    )

    assert list_bodies() == ["abc"]
