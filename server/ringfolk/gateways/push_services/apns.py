"""Apple Push Notification service, over HTTP/2 with token-based authentication."""

import threading
import time
from dataclasses import dataclass

import httpx
import jwt
import orjson

from ringfolk.gateways.push import (
    PermanentPushError,
    PushMessage,
    PushTokenKind,
    PushTokenRejectedError,
    RetryablePushError,
)

# APNs refuses a provider token that is older than 60 minutes or replaced within 20.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
REQUEST_TIMEOUT_SECONDS = 5
REJECTED_TOKEN_REASONS = {"BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"}


@dataclass(frozen=True)
class ApnsCredentials:
    private_key: str
    key_id: str
    team_id: str
    bundle_id: str


def build_payload(message: PushMessage) -> dict[str, object]:
    if message.alert is None:
        return {"aps": {}, **message.data}
    aps = {
        "alert": {"title": message.alert.title, "body": message.alert.body},
        "badge": message.alert.badge_count,
        "sound": "default",
        "thread-id": message.alert.group_id,
    }
    # expo-notifications passes the `body` key to the app as the notification's data.
    return {"aps": aps, "body": dict(message.data)}


class ApnsSender:
    def __init__(self, url: str, credentials: ApnsCredentials) -> None:
        self.credentials = credentials
        self.signing_key = jwt.Key.load(credentials.private_key, "ES256")
        self.client = httpx.Client(base_url=url, http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS)
        self.token_lock = threading.Lock()
        self.provider_token = ""
        self.token_issued_at = 0

    def get_provider_token(self) -> str:
        with self.token_lock:
            if time.time() - self.token_issued_at > PROVIDER_TOKEN_LIFETIME_SECONDS:
                self.token_issued_at = int(time.time())
                self.provider_token = jwt.encode(
                    {"iss": self.credentials.team_id, "iat": self.token_issued_at},
                    self.signing_key,
                    algorithm="ES256",
                    headers={"kid": self.credentials.key_id},
                )
            return self.provider_token

    def send_push(self, message: PushMessage) -> None:
        is_voip = message.token_kind == PushTokenKind.APNS_VOIP
        headers = {
            "authorization": f"bearer {self.get_provider_token()}",
            "apns-push-type": "voip" if is_voip else "alert",
            "apns-topic": self.credentials.bundle_id + (".voip" if is_voip else ""),
            "apns-priority": "10",
            "apns-expiration": str(int(message.expires_at.timestamp())),
        }
        try:
            response = self.client.post(
                f"/3/device/{message.token}", headers=headers, content=orjson.dumps(build_payload(message))
            )
        except httpx.TransportError as error:
            raise RetryablePushError(f"APNs is unreachable: {type(error).__name__}") from error
        if response.is_success:
            return
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise RetryablePushError(f"APNs returned {response.status_code}.")
        reason = response.json()["reason"]
        if reason in REJECTED_TOKEN_REASONS:
            raise PushTokenRejectedError(reason)
        if reason == "ExpiredProviderToken":
            self.token_issued_at = 0
            raise RetryablePushError(reason)
        raise PermanentPushError(f"APNs returned {response.status_code} {reason}.")
