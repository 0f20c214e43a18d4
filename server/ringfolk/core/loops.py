"""The building blocks of the background loops that `run_telephony` runs, one thread each."""

import logging
import threading
from collections.abc import Callable

import psycopg
from django.db import close_old_connections, connection
from psycopg import sql

logger = logging.getLogger(__name__)

Loop = Callable[[threading.Event], None]
"""Runs until the event that it receives is set."""

RESTART_DELAY_SECONDS = 1


def notify_channel(channel: str) -> None:
    """Wake the loop that listens on `channel` when the current transaction commits."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, '')", [channel])


def open_dedicated_connection() -> psycopg.Connection:
    """Open a connection outside the pool, for session state such as LISTEN or an advisory lock."""
    return psycopg.connect(**connection.get_connection_params(), autocommit=True)


def run_once(process_pending: Callable[[], object]) -> None:
    try:
        process_pending()
    finally:
        close_old_connections()


def run_polling_loop(
    process_pending: Callable[[], object],
    stop_event: threading.Event,
    *,
    interval_seconds: float,
    channel: str | None = None,
) -> None:
    """Call `process_pending` every `interval_seconds`, and at once when `channel` is notified."""
    if channel is None:
        while not stop_event.is_set():
            run_once(process_pending)
            stop_event.wait(interval_seconds)
        return
    with open_dedicated_connection() as listener:
        listener.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
        while not stop_event.is_set():
            run_once(process_pending)
            list(listener.notifies(timeout=interval_seconds, stop_after=1))


def supervise_loop(loop: Loop, stop_event: threading.Event) -> None:
    """Run `loop`, and restart it whenever it returns or raises before `stop_event` is set."""
    while not stop_event.is_set():
        try:
            loop(stop_event)
        except Exception:
            logger.exception("Loop failed; restarting in %s s", RESTART_DELAY_SECONDS)
        close_old_connections()
        stop_event.wait(RESTART_DELAY_SECONDS)
