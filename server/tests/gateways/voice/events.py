import threading

from tests.helpers import wait_until


class VoiceEventRecorder:
    """Runs `gateway.receive_events` in a thread and collects its events."""

    def __init__(self, gateway, events):
        self.events = events
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=gateway.receive_events, args=[events.append, self._stop_event])
        self._thread.start()

    def stop_receiving(self):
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
