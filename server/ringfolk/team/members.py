from typing import Any

from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.models import Role, User, Workspace
from ringfolk.accounts.selectors import filter_members, get_member_ids, get_workspace
from ringfolk.calls.services import remove_from_calls_and_threads
from ringfolk.core.errors import ConflictError
from ringfolk.events.publisher import publish_event, revoke_sessions
from ringfolk.numbers.selectors import get_visible_number_ids
from ringfolk.routing.services import remove_user_from_flows
from ringfolk.team.events import ACCESS_CHANGED, MEMBER_UPDATED
from ringfolk.team.numbers import publish_number

DELETED_USER_NAME = "Former member"


def publish_member(member: User) -> None:
    if member.workspace_id is not None:
        publish_event(MEMBER_UPDATED, member, get_member_ids(member.workspace_id))


def join_workspace(user: User, workspace: Workspace, role: str) -> None:
    if not User.objects.filter(id=user.id, workspace=None).update(workspace=workspace, role=role):
        raise ConflictError("already_in_workspace", f"User {user.id} already belongs to a workspace.")
    user.workspace = workspace
    user.role = role
    publish_member(user)
    publish_event(ACCESS_CHANGED, user, [user.id])


@transaction.atomic
def update_profile(user: User, changes: dict[str, Any]) -> None:
    """`changes` may hold `name` and `status`."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    publish_member(user)


def require_another_admin(member: User) -> None:
    """Lock the workspace, so that two admins cannot demote or remove each other at the same time."""
    workspace = Workspace.objects.select_for_update(no_key=True).get(id=get_workspace(member).id)
    if not filter_members(workspace.id).filter(role=Role.ADMIN).exclude(id=member.id).exists():
        raise ConflictError("last_admin", f"User {member.id} is the workspace's only admin.")


@transaction.atomic
def change_member_role(member: User, role: str) -> None:
    if role == member.role:
        return
    if role != Role.ADMIN:
        require_another_admin(member)
    previous_number_ids = set(get_visible_number_ids(member))
    member.role = role
    member.save(update_fields=["role"])
    lost_number_ids = list(previous_number_ids - set(get_visible_number_ids(member)))
    remove_from_calls_and_threads([member.id], lost_number_ids)
    publish_member(member)
    publish_event(ACCESS_CHANGED, member, [member.id])


@transaction.atomic
def remove_member(member: User) -> None:
    require_another_admin(member)
    workspace = get_workspace(member)
    number_ids = get_visible_number_ids(member)
    member.removed_at = timezone.now()
    member.save(update_fields=["removed_at"])
    remove_from_calls_and_threads([member.id], number_ids)
    remove_user_from_flows(member)
    for number in workspace.numbers.select_for_update(no_key=True).filter(shared_with__contains=[member.id]):
        number.shared_with.remove(member.id)
        number.save(update_fields=["shared_with"])
        publish_number(number)
    revoke_sessions(member.sessions.all())
    publish_member(member)


@transaction.atomic
def delete_account(user: User) -> None:
    """Erase the user's name and address. The workspace keeps the history that the user wrote."""
    if user.workspace_id is None:
        revoke_sessions(user.sessions.all())
        user.delete()
        return
    user.email = ""
    user.name = DELETED_USER_NAME
    remove_member(user)
    user.save(update_fields=["email", "name"])
