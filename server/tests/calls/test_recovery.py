"""Restarts of `run_telephony`, lost events and gateway failures."""

import threading
from contextlib import contextmanager
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from dev.voice import simulator
from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from dev.voice.models import FakeLeg
from ringfolk.calls.gateway_events import process_due_deadlines
from ringfolk.calls.models import Call, GatewayCommand
from ringfolk.calls.reconciliation import OrphanLegCollector
from ringfolk.calls.runtime import build_loops
from ringfolk.gateways.voice import GatewayConnected, LegJoined, VoiceGatewayError
from tests.calls.driver import CUSTOMER_E164, SECOND_CUSTOMER_E164, raise_error
from tests.helpers import wait_until


@pytest.fixture
def call(line, member_client):
    return line.receive_answered_call(member_client)


@pytest.fixture
def reconnect_gateway(gateway):
    def handle_connection():
        gateway.handle_event(GatewayConnected(timezone.now()))
        simulator.process_pending_work()

    return handle_connection


def end_leg_silently(leg):
    filter_live_legs().filter(id=leg.id).update(ended_at=timezone.now())


@contextmanager
def run_loops(gateway):
    stop_event = threading.Event()

    def run_loop(loop):
        try:
            loop(stop_event)
        finally:
            connection.close()

    threads = [threading.Thread(target=run_loop, args=[loop]) for loop in build_loops(gateway)]
    for thread in threads:
        thread.start()
    try:
        yield
    finally:
        stop_event.set()
        for thread in threads:
            thread.join()


@pytest.mark.django_db(transaction=True)
def test_ring_that_expired_while_the_loops_were_down_continues(line, clock, gateway):
    call = line.receive_call()
    clock.advance_seconds(25, process_deadlines=False)

    with run_loops(gateway):
        wait_until(FakeLeg.objects.filter(audio="voicemail").exists)

    assert call.path_types == ["rang", "noAnswer", "voicemail"]


def test_reconnection_leaves_a_healthy_call_alone(call, reconnect_gateway):
    before = call.get()

    reconnect_gateway()

    assert call.get() == before


def test_call_that_ended_during_a_restart_gets_its_real_duration(call, clock, reconnect_gateway):
    clock.advance_seconds(42)
    end_leg_silently(call.get_leg(CUSTOMER_E164))
    clock.advance_seconds(300, process_deadlines=False)

    reconnect_gateway()

    assert (call.state, call.get()["durationSec"]) == ("completed", 42)
    assert not filter_live_legs().exists()


def test_call_whose_legs_all_vanished_ends_with_the_customers_leg(call, clock, member, reconnect_gateway):
    clock.advance_seconds(42)
    end_leg_silently(call.get_leg(member))
    clock.advance_seconds(30)
    end_leg_silently(call.get_leg(CUSTOMER_E164))

    reconnect_gateway()

    assert (call.state, call.get()["durationSec"]) == ("completed", 72)


def test_vanished_device_may_rejoin(call, member, member_client, reconnect_gateway):
    end_leg_silently(call.get_leg(member))

    reconnect_gateway()
    assert call.get_party()["audio"] == "holdMusic"
    call.perform_action(member_client, "answer")

    assert call.can_talk(member, CUSTOMER_E164)


def test_replayed_join_changes_nothing(call, member, gateway):
    before = call.get()

    gateway.handle_event(LegJoined(call.get_leg(member).id, timezone.now()))

    assert (call.get(), GatewayCommand.objects.count()) == (before, 0)


def test_leg_that_joins_without_a_call_is_hung_up(db, gateway):
    gateway.create_device_leg("late")

    simulator.process_pending_work()

    assert not filter_live_legs().exists()


def test_legs_of_a_deleted_workspace_are_hung_up_on_the_second_scan(call, workspace, gateway):
    workspace.delete()
    collector, leg_counts = OrphanLegCollector(gateway), []

    for _ in range(2):
        collector.hang_up_orphans()
        simulator.process_pending_work()
        leg_counts.append(filter_live_legs().count())

    assert leg_counts == [2, 0]


def test_failed_command_is_retried_before_the_later_ones(call, member, member_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(FakeVoiceGateway, "hold", raise_error(VoiceGatewayError))
        call.perform_action(member_client, "hold")
        call.perform_action(member_client, "resume")
    assert list(GatewayCommand.objects.order_by("id").values_list("name", flat=True)) == ["Hold", "Connect"]

    simulator.process_pending_work()

    assert call.can_talk(member, CUSTOMER_E164)


def test_failed_command_does_not_delay_another_call(line, call, member_client, monkeypatch):
    monkeypatch.setattr(FakeVoiceGateway, "hold", raise_error(VoiceGatewayError))
    call.perform_action(member_client, "hold")

    assert line.receive_call(SECOND_CUSTOMER_E164).get_party()["audio"] == "ringback"


def test_command_that_keeps_failing_is_dropped(call, clock, member_client, monkeypatch):
    monkeypatch.setattr(FakeVoiceGateway, "hold", raise_error(VoiceGatewayError))
    call.perform_action(member_client, "hold")
    call.perform_action(member_client, "hangup")

    clock.advance_seconds(31)

    assert not filter_live_legs().exists()


def test_event_that_cannot_be_handled_does_not_stop_the_listener(gateway, monkeypatch, caplog):
    monkeypatch.setattr("ringfolk.calls.runtime.end_vanished_legs", raise_error(ValueError))
    listen, stop_event = build_loops(gateway)[0], threading.Event()
    stop_event.set()

    listen(stop_event)

    assert "Cannot handle GatewayConnected" in caplog.text


def test_call_with_corrupt_state_does_not_delay_other_deadlines(line, clock):
    corrupt_call, call = line.receive_call(), line.receive_call(SECOND_CUSTOMER_E164)
    earliest_deadline = timezone.now() - timedelta(seconds=1)
    Call.objects.filter(id=corrupt_call.id).update(machine_json={"legs": 1}, deadline_at=earliest_deadline)
    clock.advance_seconds(20, process_deadlines=False)

    process_due_deadlines()

    assert call.ringing_user_ids == set()
