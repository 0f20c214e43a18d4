from typing import Literal
from uuid import UUID

from ringfolk.accounts.models import Role
from ringfolk.accounts.selectors import filter_members
from ringfolk.events.publisher import define_event, publish_event
from ringfolk.routing.serializers import RoutingChangeSerializer

ROUTING_CHANGED = define_event("routing:changed", RoutingChangeSerializer)


def publish_routing_change(workspace_id: UUID, resource: Literal["flows", "greetings", "hours"]) -> None:
    admin_ids = filter_members(workspace_id).filter(role=Role.ADMIN).values_list("id", flat=True)
    publish_event(ROUTING_CHANGED, {"resource": resource}, admin_ids)
