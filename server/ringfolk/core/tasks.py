import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", *args: object, queue: str | None = None) -> None:
    """Enqueue `task` after the commit. The work must also be a row that a periodic scan finds."""

    def enqueue_task() -> None:
        try:
            task.apply_async(args, **({"queue": queue} if queue else {}))  # type: ignore[arg-type]
        except OperationalError as error:
            logger.warning("Cannot enqueue %s: %s", task.name, error)

    transaction.on_commit(enqueue_task, robust=True)
