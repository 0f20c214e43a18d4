from ringfolk.accounts.serializers import MemberSerializer, WorkspaceSerializer
from ringfolk.events.publisher import define_event
from ringfolk.team.serializers import AccessChangeSerializer, PhoneNumberSerializer, TeamChangeSerializer

ACCESS_CHANGED = define_event("access:changed", AccessChangeSerializer)
INVITES_CHANGED = define_event("invites:changed", TeamChangeSerializer)
MEMBER_UPDATED = define_event("member:updated", MemberSerializer)
NUMBER_UPDATED = define_event("number:updated", PhoneNumberSerializer)
WORKSPACE_UPDATED = define_event("workspace:updated", WorkspaceSerializer)
