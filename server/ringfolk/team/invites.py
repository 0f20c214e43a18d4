from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.models import Invite, Role, User, Workspace
from ringfolk.accounts.selectors import filter_members, filter_received_invites, get_workspace
from ringfolk.accounts.tasks import INVITE_LIFETIME, send_invite_mail
from ringfolk.core.errors import ConflictError, NotFoundError
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.core.tasks import enqueue_on_commit
from ringfolk.events.publisher import publish_event
from ringfolk.numbers.models import NumberStatus
from ringfolk.routing.services import lock_routing
from ringfolk.team.events import INVITES_CHANGED
from ringfolk.team.members import join_workspace
from ringfolk.team.numbers import update_number


def publish_invites_changed(workspace: Workspace) -> None:
    admin_ids = filter_members(workspace.id).filter(role=Role.ADMIN).values_list("id", flat=True)
    publish_event(INVITES_CHANGED, workspace, admin_ids)


@transaction.atomic
def send_invite(admin: User, email: str, role: str, number_ids: list[UUID]) -> Invite:
    """Create an invite, or renew the one that `email` already has."""
    workspace = get_workspace(admin)
    if filter_members(workspace.id).filter(email=email).exists():
        raise ConflictError("already_member", "email belongs to a member of this workspace.")
    if unknown_ids := set(number_ids) - set(workspace.numbers.values_list("id", flat=True)):
        raise NotFoundError("not_found", f"numberIds contains {unknown_ids.pop()}, which does not exist.")
    enforce_rate_limit("invite_per_workspace", str(workspace.id))
    expires_at = timezone.now() + INVITE_LIFETIME
    invite, _ = Invite.objects.update_or_create(
        workspace=workspace,
        email=email,
        defaults={
            "role": role,
            "number_ids": number_ids,
            "invited_by": admin,
            "expires_at": expires_at,
            "mailed_at": None,
        },
    )
    enqueue_on_commit(send_invite_mail, str(invite.id))
    publish_invites_changed(workspace)
    return invite


@transaction.atomic
def revoke_invite(invite: Invite) -> None:
    invite.delete()
    publish_invites_changed(invite.workspace)


def lock_received_invite(user: User, invite_id: UUID) -> Invite:
    """Lock the workspace before the invite. `delete_workspace` uses this order; the reverse deadlocks."""
    invites = filter_received_invites(user).filter(id=invite_id)
    for workspace_id in invites.values_list("workspace_id", flat=True):
        lock_routing(workspace_id)
    invite = invites.select_for_update(of=["self"]).first()
    if invite is None:
        raise NotFoundError(
            "invite_not_found", f"Invite {invite_id} is unknown, expired or for another email."
        )
    return invite


@transaction.atomic
def accept_invite(user: User, invite_id: UUID) -> None:
    """Join the workspace and share the invite's numbers, except those released since it was sent."""
    invite = lock_received_invite(user, invite_id)
    join_workspace(user, invite.workspace, invite.role)
    for number in invite.workspace.numbers.filter(id__in=invite.number_ids, status=NumberStatus.ACTIVE):
        update_number(number, {"shared_with": [*number.shared_with, user.id]})
    revoke_invite(invite)
