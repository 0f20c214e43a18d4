import secrets
import time
from uuid import UUID


def generate_ordered_uuid() -> UUID:
    """Return a UUID of version 7 (RFC 9562), which Python provides only from 3.14.

    It starts with the time, so a bulk insert writes neighboring index pages instead of random ones.
    """
    milliseconds = time.time_ns() // 1_000_000
    random_a, random_b = divmod(secrets.randbits(74), 2**62)
    version, variant = 0b0111, 0b10
    return UUID(int=milliseconds << 80 | version << 76 | random_a << 64 | variant << 62 | random_b)
