from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from ringfolk.calls.models import Recording
from ringfolk.calls.speech import has_pending_speech_job, run_speech_job
from ringfolk.core.tasks import enqueue_on_commit

SPEECH_QUEUE = "speech"
# A pending job is enqueued again at this interval, in case Redis or its worker lost it.
REQUEUE_INTERVAL = timedelta(seconds=15)


@shared_task(expires=REQUEUE_INTERVAL.total_seconds())
def process_recording(recording_id: str) -> None:
    run_speech_job(UUID(recording_id))


def start_speech_job(recording: Recording) -> None:
    """Save `recording`, and enqueue its job if its transcript or its call's summary is pending."""
    is_pending = has_pending_speech_job(recording)
    recording.job_due_at = timezone.now() + REQUEUE_INTERVAL if is_pending else None
    recording.job_attempt_count = 0
    recording.save()
    if is_pending:
        enqueue_on_commit(process_recording, str(recording.id), queue=SPEECH_QUEUE)


@transaction.atomic
def enqueue_due_speech_jobs() -> None:
    due = Recording.objects.filter(media__isnull=False, job_due_at__lte=timezone.now())
    recording_ids = list(due.select_for_update(skip_locked=True).values_list("id", flat=True))
    due.filter(id__in=recording_ids).update(job_due_at=timezone.now() + REQUEUE_INTERVAL)
    for recording_id in recording_ids:
        enqueue_on_commit(process_recording, str(recording_id), queue=SPEECH_QUEUE)
