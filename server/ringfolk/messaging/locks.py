from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection


@contextmanager
def try_session_lock(name: str) -> Iterator[bool]:
    """Yield whether the advisory lock was acquired. It spans transactions and ends with the connection."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(hashtextextended(%s, 0))", [name])
        is_acquired: bool = cursor.fetchone()[0]
    try:
        yield is_acquired
    finally:
        if is_acquired:
            with connection.cursor() as cursor:
                cursor.execute("SELECT pg_advisory_unlock(hashtextextended(%s, 0))", [name])


def acquire_transaction_lock(name: str) -> None:
    """Wait for an advisory lock that ends with the current transaction."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [name])
