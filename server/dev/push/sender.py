from dev.push.models import SentPush
from ringfolk.gateways.push import PushMessage, PushTokenRejectedError

UNREGISTERED_TOKEN_PREFIX = "dead"


class FakePushSender:
    """Stores pushes in a table. It rejects a token that starts with `UNREGISTERED_TOKEN_PREFIX`."""

    def send_push(self, message: PushMessage) -> None:
        if message.token.startswith(UNREGISTERED_TOKEN_PREFIX):
            raise PushTokenRejectedError("The token is unregistered.")
        alert = message.alert
        SentPush.objects.create(
            token=message.token,
            title=alert.title if alert else None,
            body=alert.body if alert else None,
            badge_count=alert.badge_count if alert else None,
            data=message.data,
        )
