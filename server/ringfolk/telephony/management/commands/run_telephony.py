import logging
import signal
import threading
import time

from django.core.management.base import BaseCommand, CommandError

from ringfolk.calls import runtime as calls_runtime
from ringfolk.core.loops import Loop, supervise_loop
from ringfolk.gateways.telephony import build_telephony_gateway
from ringfolk.messaging import runtime as messaging_runtime
from ringfolk.telephony import maintenance
from ringfolk.telephony.instance_lock import InstanceLock

logger = logging.getLogger(__name__)

LOCK_CHECK_INTERVAL_SECONDS = 1
SHUTDOWN_TIMEOUT_SECONDS = 5


def build_loops() -> list[Loop]:
    gateway = build_telephony_gateway()
    return [
        *calls_runtime.build_loops(gateway.voice),
        *messaging_runtime.build_loops(gateway.messaging),
        *maintenance.build_loops(),
    ]


class Command(BaseCommand):
    help = "Holds the gateway connections, executes pending gateway work and fires call timeouts."

    def handle(self, *args: object, **options: object) -> None:
        stop_event = threading.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, lambda *_: stop_event.set())
        threads = [
            threading.Thread(target=supervise_loop, args=(loop, stop_event), daemon=True)
            for loop in build_loops()
        ]
        lock = InstanceLock()
        while not lock.acquire():
            if stop_event.wait(LOCK_CHECK_INTERVAL_SECONDS):
                return
        for thread in threads:
            thread.start()
        logger.info("run_telephony is active")
        while not stop_event.wait(LOCK_CHECK_INTERVAL_SECONDS):
            if lock.is_lost():
                raise CommandError("Another run_telephony process took the instance lock.")
        deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
        for thread in threads:
            thread.join(max(0, deadline - time.monotonic()))
