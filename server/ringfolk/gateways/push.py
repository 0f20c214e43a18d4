"""The interface through which the server reaches a device whose app is closed."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class PushTokenKind(StrEnum):
    APNS_ALERT = "apnsAlert"
    APNS_VOIP = "apnsVoip"
    FCM = "fcm"


@dataclass(frozen=True)
class PushAlert:
    title: str
    body: str
    badge_count: int
    group_id: str


@dataclass(frozen=True)
class PushMessage:
    """`alert` is None for a ring: the app then shows the system call screen from `data`."""

    token_kind: PushTokenKind
    token: str
    data: Mapping[str, str]
    alert: PushAlert | None
    expires_at: datetime


class PushTokenRejectedError(Exception):
    """The token is no longer valid and must be deleted."""


class RetryablePushError(Exception):
    """The push service is unreachable or overloaded."""


class PermanentPushError(Exception):
    """The push service refuses this message; a retry would fail too."""


class PushSender(Protocol):
    def send_push(self, message: PushMessage) -> None: ...
