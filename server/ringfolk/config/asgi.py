import gc

import socketio
from django.core.asgi import get_asgi_application
from django.urls import get_resolver

django_application = get_asgi_application()

# These modules import models, so they load after Django's setup.
from ringfolk.core.body_limit import BodyLimitMiddleware  # noqa: E402
from ringfolk.sockets.server import socket_server  # noqa: E402

application = socketio.ASGIApp(socket_server, BodyLimitMiddleware(django_application))

# Load every view now, then exempt the loaded modules from garbage collection. Each full collection
# would otherwise traverse them, and pause a request for about 100 ms.
get_resolver().check()
gc.freeze()
