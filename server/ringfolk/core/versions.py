"""Optimistic concurrency for resources that an editor saves as a whole."""

import hashlib
import json

from ringfolk.core.errors import ConflictError

VERSION_LENGTH = 16


def compute_version(*values: object) -> str:
    """A hash of the content changes with every kind of write, so no writer has to increment it."""
    content = json.dumps(values, sort_keys=True, default=str)
    return hashlib.sha256(content.encode()).hexdigest()[:VERSION_LENGTH]


def require_current_version(version: str | None, *, previous_version: str, new_version: str) -> None:
    """Refuse a save that would overwrite a later change. A repeat of a successful save changes nothing."""
    if version is not None and previous_version not in {version, new_version}:
        raise ConflictError(
            "stale_version", f"version is {version}, but the stored one is {previous_version}."
        )
