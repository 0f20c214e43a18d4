import threading
import time

TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.02


def wait_until(get_result):
    """Return the first truthy value of `get_result()`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"{get_result} stayed false for {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class VoiceEventRecorder:
    """Runs `gateway.listen` in a thread and collects its events."""

    def __init__(self, gateway, events):
        self.events = events
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=gateway.listen, args=[events.append, self._stop_event])
        self._thread.start()

    def stop(self):
        self._stop_event.set()
        self._thread.join()

    def find_events(self, event_type, **fields):
        return [
            event
            for event in self.events
            if isinstance(event, event_type) and fields.items() <= vars(event).items()
        ]

    def wait_for_event(self, event_type, **fields):
        return wait_until(lambda: self.find_events(event_type, **fields))[0]
