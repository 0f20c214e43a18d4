from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.push.models import SentPush
from dev.push.sender import FakePushSender
from ringfolk.gateways.push import RetryablePushError
from ringfolk.notifications.models import PendingPush, PushToken
from ringfolk.notifications.services import RingPush, send_ring_push
from ringfolk.notifications.tasks import deliver_push, enqueue_due_pushes
from tests.helpers import JsonClient, create_client

TOKEN = "a1b2c3"


def register_token(client, kind="apnsAlert", token=TOKEN):
    assert client.post("/api/device-tokens", {"kind": kind, "token": token}).status_code == 204


def receive_text(number, body="Is anyone in today?"):
    JsonClient().post("/dev/messages", {"from": "+12125550142", "to": [number.e164], "body": body})


def ring_member(member):
    expires_at = timezone.now() + timedelta(seconds=20)
    send_ring_push([member.id], RingPush(uuid4(), "José", "+12125550142", "Main", "Sales", expires_at))


def fail_pushes():
    return patch.object(FakePushSender, "send_push", side_effect=RetryablePushError)


def test_inbound_text_is_pushed_with_badge_count(member_client, number):
    register_token(member_client)

    receive_text(number)

    push = SentPush.objects.get()
    assert (push.token, push.body, push.badge_count, push.data["type"]) == (
        TOKEN,
        "Is anyone in today?",
        1,
        "message",
    )


def test_member_without_number_gets_no_push(unshared_member, number):
    register_token(create_client(unshared_member))

    receive_text(number)

    assert not SentPush.objects.exists()


def test_device_gets_no_push_for_user_who_signed_out(member_client, unshared_member, number):
    register_token(member_client)
    member_client.post("/api/auth/sign-out")
    register_token(create_client(unshared_member))

    receive_text(number)

    assert not SentPush.objects.exists()


def test_token_moves_to_next_user_after_offline_sign_out(member_client, unshared_member, number):
    register_token(member_client)
    register_token(create_client(unshared_member))

    receive_text(number)

    assert not SentPush.objects.exists()


def test_new_token_replaces_previous_one(member_client):
    register_token(member_client, token="old")
    register_token(member_client, token="new")

    assert PushToken.objects.get().value == "new"


def test_muted_kind_is_neither_pushed_nor_emitted(member, member_client, number, events):
    register_token(member_client)
    member_client.patch("/api/notification-settings", {"message": False})

    receive_text(number)

    assert (SentPush.objects.count(), events.get_payloads("notification:new", member)) == (0, [])


def test_settings_change_only_given_kinds(member_client):
    member_client.patch("/api/notification-settings", {"missedCall": False, "voicemail": False})

    settings = member_client.patch("/api/notification-settings", {"voicemail": True}).json()

    assert [kind for kind, is_enabled in settings.items() if not is_enabled] == ["missedCall"]


def test_ring_uses_voip_and_fcm_tokens(member, member_client):
    for kind in ["apnsAlert", "apnsVoip", "fcm"]:
        register_token(member_client, kind, token=kind)

    ring_member(member)

    assert {push.token for push in SentPush.objects.all()} == {"apnsVoip", "fcm"}


def test_ring_uses_its_own_queue(member, member_client):
    register_token(member_client, "fcm")

    with patch.object(deliver_push, "apply_async") as apply_async:
        ring_member(member)

    assert apply_async.call_args.kwargs == {"queue": "ring"}


def test_rejected_token_is_deleted(member_client, number):
    register_token(member_client, token="dead01")

    receive_text(number)

    assert not PushToken.objects.exists()


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(2, 1), (21, 0)])
def test_failed_ring_push_is_retried_until_ring_expires(
    member, member_client, time_machine, elapsed_seconds, expected_count
):
    register_token(member_client, "fcm")
    with fail_pushes():
        ring_member(member)
    time_machine.move_to(timezone.now() + timedelta(seconds=elapsed_seconds))

    enqueue_due_pushes()

    assert (SentPush.objects.count(), PendingPush.objects.count()) == (expected_count, 0)


def test_long_text_is_shortened_to_fit_payload_limit(member_client, number):
    register_token(member_client)

    receive_text(number, "🔧" * 1600)

    assert len(SentPush.objects.get().body.encode()) <= 1024
