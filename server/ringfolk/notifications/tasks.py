import logging
from collections.abc import Iterable
from datetime import timedelta
from functools import cache

from celery import shared_task
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.module_loading import import_string

from ringfolk.core.tasks import enqueue_on_commit
from ringfolk.gateways.push import (
    PermanentPushError,
    PushAlert,
    PushMessage,
    PushSender,
    PushTokenKind,
    PushTokenRejectedError,
    RetryablePushError,
)
from ringfolk.notifications.models import PendingPush

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_SECONDS = 600


@cache
def get_push_sender() -> PushSender:
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    return sender


def build_push_message(push: PendingPush) -> PushMessage:
    alert = None
    if not push.is_ring:
        badge_count = import_string(settings.BADGE_COUNTER)(push.token.session.user)
        alert = PushAlert(push.title, push.body, badge_count, group_id=push.data["threadId"])
    return PushMessage(PushTokenKind(push.token.kind), push.token.value, push.data, alert, push.expires_at)


@shared_task
def deliver_push(push_id: str) -> None:
    with transaction.atomic():
        push = (
            PendingPush.objects.select_for_update(of=["self"], skip_locked=True)
            .select_related("token__session__user__workspace")
            .filter(id=push_id, expires_at__gt=timezone.now(), next_attempt_at__lte=timezone.now())
            .first()
        )
        if push is None:
            return
        try:
            get_push_sender().send_push(build_push_message(push))
        except RetryablePushError as error:
            logger.warning("Push %s failed at attempt %s: %s", push.id, push.attempt_count + 1, error)
            delay_seconds = min(2**push.attempt_count, MAX_RETRY_DELAY_SECONDS)
            push.attempt_count += 1
            push.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
            push.save(update_fields=["attempt_count", "next_attempt_at"])
            return
        except PushTokenRejectedError:
            push.token.delete()
            return
        except PermanentPushError as error:
            logger.error("Push %s was refused: %s", push.id, error)
        push.delete()


def enqueue_pushes(pushes: Iterable[PendingPush]) -> None:
    """Rings have their own queue and worker, so they never wait behind other jobs."""
    for push in pushes:
        enqueue_on_commit(deliver_push, str(push.id), queue="ring" if push.is_ring else "default")


def enqueue_due_pushes() -> None:
    """Retry the pushes whose attempt failed or whose task was lost, and delete the expired ones."""
    now = timezone.now()
    PendingPush.objects.filter(expires_at__lte=now).delete()
    enqueue_pushes(PendingPush.objects.filter(next_attempt_at__lte=now).order_by("-is_ring")[:200])
