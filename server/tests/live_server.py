"""Runs an ASGI application on a loopback port, in a thread of the test process."""

import asyncio
import socket
import threading
from contextlib import contextmanager

from hypercorn.asyncio import serve
from hypercorn.config import Config


@contextmanager
def serve_application(application):
    """Yield the base URL. The server speaks HTTP/1.1, WebSocket and cleartext HTTP/2."""
    listener = socket.create_server(("127.0.0.1", 0))
    port = listener.getsockname()[1]
    config = Config()
    config.bind = [f"fd://{listener.detach()}"]
    config.errorlog = None
    config.graceful_timeout = 0.1
    stop_event = threading.Event()
    server = serve(application, config, shutdown_trigger=lambda: asyncio.to_thread(stop_event.wait))
    thread = threading.Thread(target=asyncio.run, args=[server], daemon=True)
    thread.start()
    try:
        yield f"http://127.0.0.1:{port}"
    finally:
        stop_event.set()
        thread.join()
