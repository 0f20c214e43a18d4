from django.db import models

from ringfolk.accounts.models import Session


class SocketConnection(models.Model):
    """Lets any process disconnect the sockets of a revoked session."""

    socket_id = models.CharField(primary_key=True)
    session = models.ForeignKey(Session, models.CASCADE, related_name="socket_connections")
