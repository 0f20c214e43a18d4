import logging

import psycopg

from ringfolk.core.loops import open_dedicated_connection

logger = logging.getLogger(__name__)


class InstanceLock:
    """An advisory lock that keeps one `run_telephony` active; two would send messages out of order."""

    def __init__(self) -> None:
        self.connection: psycopg.Connection | None = None

    def try_lock(self) -> bool | None:
        """Return whether this process holds the lock, or None while the database is unreachable."""
        try:
            if self.connection is None or self.connection.closed:
                self.connection = open_dedicated_connection()
            cursor = self.connection.execute("SELECT pg_try_advisory_lock(hashtext('run_telephony'))")
        except psycopg.OperationalError as error:
            logger.warning("Cannot check the instance lock: %s", error)
            return None
        return cursor.fetchone() == (True,)

    def acquire(self) -> bool:
        return self.try_lock() is True

    def is_lost(self) -> bool:
        """Take the lock again after a database outage, unless a standby process was first."""
        return self.try_lock() is False
