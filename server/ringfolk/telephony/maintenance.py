"""Periodic scans that recover jobs which Redis or a worker lost, and delete expired rows."""

from collections.abc import Callable
from functools import partial

from ringfolk.accounts.sign_in import delete_expired_sign_in_codes
from ringfolk.accounts.tasks import enqueue_pending_mail
from ringfolk.core.loops import Loop, run_polling_loop
from ringfolk.core.rate_limits import delete_expired_rate_limit_windows
from ringfolk.notifications.tasks import enqueue_due_pushes
from ringfolk.team.tasks import enqueue_pending_purges

INTERVAL_SECONDS_BY_SCAN: dict[Callable[[], None], int] = {
    enqueue_due_pushes: 2,
    enqueue_pending_mail: 15,
    delete_expired_sign_in_codes: 60,
    delete_expired_rate_limit_windows: 600,
    enqueue_pending_purges: 3600,
}


def build_loops() -> list[Loop]:
    return [
        partial(run_polling_loop, scan, interval_seconds=interval_seconds)
        for scan, interval_seconds in INTERVAL_SECONDS_BY_SCAN.items()
    ]
