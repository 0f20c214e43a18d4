from dataclasses import dataclass
from datetime import datetime

from pydantic import TypeAdapter

from ringfolk.routing.engine import PathEntry


@dataclass(frozen=True, kw_only=True)
class RoutingLogEntry(PathEntry):
    at: datetime


ROUTING_LOG_ADAPTER = TypeAdapter(list[RoutingLogEntry])


def dump_path(path: list[PathEntry], at: datetime) -> list[object]:
    """Return the JSON form of `path`, for `Call.routing_log_json`."""
    entries = [RoutingLogEntry(**vars(entry), at=at) for entry in path]
    return list(ROUTING_LOG_ADAPTER.dump_python(entries, mode="json", exclude_defaults=True))
