"""Firebase Cloud Messaging, over its HTTP v1 API with a service account."""

import threading
import time
from collections.abc import Mapping

import httpx
import jwt
import orjson

from ringfolk.gateways.push import PermanentPushError, PushMessage, PushTokenRejectedError, RetryablePushError

OAUTH_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
ASSERTION_LIFETIME_SECONDS = 3600
TOKEN_EXPIRY_MARGIN_SECONDS = 60
REQUEST_TIMEOUT_SECONDS = 5
REJECTED_TOKEN_CODES = {"UNREGISTERED", "SENDER_ID_MISMATCH"}
NOTIFICATION_CHANNEL_ID = "conversations"


def build_data(message: PushMessage) -> dict[str, str]:
    if message.alert is None:
        return dict(message.data)
    # expo-notifications displays these keys, and parses `body` as the notification's JSON data.
    return {
        "title": message.alert.title,
        "message": message.alert.body,
        "badge": str(message.alert.badge_count),
        "channelId": NOTIFICATION_CHANNEL_ID,
        "tag": message.alert.group_id,
        "body": orjson.dumps(dict(message.data)).decode(),
    }


def build_payload(message: PushMessage) -> dict[str, object]:
    ttl_seconds = max(0, int(message.expires_at.timestamp() - time.time()))
    android = {"priority": "HIGH", "ttl": f"{ttl_seconds}s"}
    return {"token": message.token, "android": android, "data": build_data(message)}


def is_token_rejection(response: httpx.Response) -> bool:
    details = response.json()["error"].get("details", [])
    invalid_fields = {
        violation["field"] for detail in details for violation in detail.get("fieldViolations", [])
    }
    error_codes = {detail.get("errorCode") for detail in details}
    return "message.token" in invalid_fields or not error_codes.isdisjoint(REJECTED_TOKEN_CODES)


class FcmSender:
    def __init__(self, url: str, service_account: Mapping[str, str]) -> None:
        self.service_account = service_account
        self.signing_key = jwt.Key.load(service_account["private_key"], "RS256")
        self.send_url = f"{url}/v1/projects/{service_account['project_id']}/messages:send"
        self.client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)
        self.token_lock = threading.Lock()
        self.access_token = ""
        self.token_expires_at = 0.0

    def refresh_access_token(self) -> None:
        issued_at = int(time.time())
        claims = {
            "iss": self.service_account["client_email"],
            "scope": OAUTH_SCOPE,
            "aud": self.service_account["token_uri"],
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        assertion = jwt.encode(claims, self.signing_key, algorithm="RS256")
        response = self.client.post(
            self.service_account["token_uri"],
            data={"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion},
        )
        if not response.is_success:
            raise RetryablePushError(f"The OAuth token request returned {response.status_code}.")
        grant = response.json()
        self.access_token = grant["access_token"]
        self.token_expires_at = issued_at + grant["expires_in"] - TOKEN_EXPIRY_MARGIN_SECONDS

    def get_access_token(self) -> str:
        with self.token_lock:
            if time.time() >= self.token_expires_at:
                self.refresh_access_token()
            return self.access_token

    def send_push(self, message: PushMessage) -> None:
        try:
            response = self.client.post(
                self.send_url,
                headers={"Authorization": f"Bearer {self.get_access_token()}"},
                json={"message": build_payload(message)},
            )
        except httpx.TransportError as error:
            raise RetryablePushError(f"FCM is unreachable: {type(error).__name__}") from error
        if response.is_success:
            return
        if response.status_code == httpx.codes.UNAUTHORIZED:
            self.token_expires_at = 0
            raise RetryablePushError("FCM refused the access token.")
        if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
            raise RetryablePushError(f"FCM returned {response.status_code}.")
        if is_token_rejection(response):
            raise PushTokenRejectedError(f"FCM returned {response.status_code}.")
        raise PermanentPushError(f"FCM returned {response.status_code}.")
