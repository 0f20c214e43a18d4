import json
from dataclasses import replace
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from django.utils import timezone

from dev.push.sender import FakePushSender
from ringfolk.gateways.push import (
    PermanentPushError,
    PushAlert,
    PushMessage,
    PushTokenKind,
    PushTokenRejectedError,
    RetryablePushError,
)
from ringfolk.gateways.push_services.sender import build_push_sender
from ringfolk.notifications.services import MAX_BODY_LENGTH, MAX_TITLE_LENGTH
from tests.gateways.push_mocks import BUNDLE_ID, MockApns, MockFcm
from tests.live_server import serve_application

APNS_KEY = ec.generate_private_key(ec.SECP256R1())
FCM_KEY = rsa.generate_private_key(65537, 2048)
ALERT = PushAlert("José Muñoz", "Is anyone in?", badge_count=3, group_id="thread")
DATA = {"type": "message", "threadId": "thread"}

for_each_service = pytest.mark.parametrize("kind", [PushTokenKind.APNS_ALERT, PushTokenKind.FCM])


def encode_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def build_message(kind, token="a1b2", alert=ALERT):
    return PushMessage(kind, token, DATA, alert, timezone.now() + timedelta(seconds=20))


@pytest.fixture
def apns(settings):
    service = MockApns(jwt.Key.load(APNS_KEY.public_key(), "ES256"))
    with serve_application(service) as settings.APNS_URL:
        settings.APNS_CREDENTIALS = {
            "private_key": encode_key(APNS_KEY),
            "key_id": "KEY",
            "team_id": "TEAM",
            "bundle_id": BUNDLE_ID,
        }
        yield service


@pytest.fixture
def fcm(settings):
    service = MockFcm(jwt.Key.load(FCM_KEY.public_key(), "RS256"))
    with serve_application(service) as settings.FCM_URL:
        settings.FCM_SERVICE_ACCOUNT = {
            "project_id": "ringfolk",
            "client_email": "push@ringfolk.example",
            "private_key": encode_key(FCM_KEY),
            "token_uri": f"{settings.FCM_URL}/token",
        }
        yield service


@pytest.fixture
def sender(apns, fcm):
    return build_push_sender()


def test_apns_alert_carries_text_badge_and_data(sender, apns):
    sender.send_push(build_message(PushTokenKind.APNS_ALERT))

    payload = apns.accepted[0]["payload"]
    assert (payload["aps"]["alert"]["title"], payload["aps"]["badge"], payload["body"]) == (
        "José Muñoz",
        3,
        DATA,
    )


def test_apns_ring_is_voip_push_that_expires_with_ring(sender, apns):
    message = build_message(PushTokenKind.APNS_VOIP, alert=None)

    sender.send_push(message)

    headers = apns.accepted[0]["headers"]
    assert (headers["apns-push-type"], int(headers["apns-expiration"])) == (
        "voip",
        int(message.expires_at.timestamp()),
    )


def test_apns_provider_token_is_reused(sender, apns):
    for _ in range(2):
        sender.send_push(build_message(PushTokenKind.APNS_ALERT))

    assert len({push["headers"]["authorization"] for push in apns.accepted}) == 1


def test_apns_provider_token_is_replaced_before_it_expires(sender, apns, time_machine):
    sender.send_push(build_message(PushTokenKind.APNS_ALERT))
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    sender.send_push(build_message(PushTokenKind.APNS_ALERT))

    assert len({push["headers"]["authorization"] for push in apns.accepted}) == 2


def test_fcm_alert_carries_text_badge_and_data(sender, fcm):
    sender.send_push(build_message(PushTokenKind.FCM))

    data = fcm.accepted[0]["data"]
    assert (data["title"], data["badge"], json.loads(data["body"])) == ("José Muñoz", "3", DATA)


def test_fcm_ring_is_high_priority_data_message_that_expires_with_ring(sender, fcm, time_machine):
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)

    sender.send_push(build_message(PushTokenKind.FCM, alert=None))

    assert fcm.accepted == [{"token": "a1b2", "android": {"priority": "HIGH", "ttl": "20s"}, "data": DATA}]


def test_fcm_access_token_is_reused(sender, fcm):
    for _ in range(2):
        sender.send_push(build_message(PushTokenKind.FCM))

    assert fcm.grant_count == 1


@for_each_service
def test_longest_notification_fits_payload_limit(sender, apns, fcm, kind):
    alert = replace(ALERT, title="\x01" * MAX_TITLE_LENGTH, body="\x01" * MAX_BODY_LENGTH)

    sender.send_push(build_message(kind, alert=alert))

    assert len(apns.accepted + fcm.accepted) == 1


@for_each_service
def test_oversized_payload_is_permanent_error(sender, kind):
    with pytest.raises(PermanentPushError):
        sender.send_push(build_message(kind, alert=replace(ALERT, body="x" * 5000)))


@for_each_service
@pytest.mark.parametrize("token", ["dead01", "malformed"])
def test_invalid_token_is_rejected(sender, kind, token):
    with pytest.raises(PushTokenRejectedError):
        sender.send_push(build_message(kind, token))


def test_fake_rejects_unregistered_token_like_the_services():
    with pytest.raises(PushTokenRejectedError):
        FakePushSender().send_push(build_message(PushTokenKind.FCM, "dead01"))


@for_each_service
def test_overloaded_service_is_retryable(sender, kind):
    with pytest.raises(RetryablePushError):
        sender.send_push(build_message(kind, "busy01"))


@for_each_service
def test_expired_credentials_are_retryable(sender, apns, fcm, kind):
    apns.has_expired_credentials = fcm.has_expired_credentials = True

    with pytest.raises(RetryablePushError):
        sender.send_push(build_message(kind))


def test_disabled_service_is_permanent_error(settings):
    settings.APNS_CREDENTIALS = settings.FCM_SERVICE_ACCOUNT = None

    with pytest.raises(PermanentPushError):
        build_push_sender().send_push(build_message(PushTokenKind.FCM))
