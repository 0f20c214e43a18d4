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
from ringfolk.team.events import INVITES_CHANGED
from ringfolk.team.members import join_workspace


def publish_invites_changed(workspace: Workspace) -> None:
    admin_ids = filter_members(workspace.id).filter(role=Role.ADMIN).values_list("id", flat=True)
    publish_event(INVITES_CHANGED, workspace, admin_ids)


@transaction.atomic
def send_invite(admin: User, email: str, role: str) -> Invite:
    """Create an invite, or renew the one that `email` already has."""
    workspace = get_workspace(admin)
    if filter_members(workspace.id).filter(email=email).exists():
        raise ConflictError("already_member", "email belongs to a member of this workspace.")
    enforce_rate_limit("invite_per_workspace", str(workspace.id))
    expires_at = timezone.now() + INVITE_LIFETIME
    invite, _ = Invite.objects.update_or_create(
        workspace=workspace,
        email=email,
        defaults={"role": role, "invited_by": admin, "expires_at": expires_at, "mailed_at": None},
    )
    enqueue_on_commit(send_invite_mail, str(invite.id))
    publish_invites_changed(workspace)
    return invite


@transaction.atomic
def revoke_invite(invite: Invite) -> None:
    invite.delete()
    publish_invites_changed(invite.workspace)


@transaction.atomic
def accept_invite(user: User, invite_id: UUID) -> None:
    invite = filter_received_invites(user).select_for_update(of=["self"]).filter(id=invite_id).first()
    if invite is None:
        raise NotFoundError(
            "invite_not_found", f"Invite {invite_id} is unknown, expired or for another email."
        )
    join_workspace(user, invite.workspace, invite.role)
    revoke_invite(invite)
