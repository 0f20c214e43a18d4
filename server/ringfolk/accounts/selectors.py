from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from ringfolk.accounts.hashers import hash_token
from ringfolk.accounts.models import Invite, Session, User, Workspace
from ringfolk.core.errors import ForbiddenError, NotFoundError

IS_NOT_REMOVED = Q(removed_at=None)


def find_session(token: str) -> Session | None:
    try:
        return Session.objects.select_related("user__workspace").get(token_hash=hash_token(token))
    except Session.DoesNotExist:
        return None


def get_workspace(user: User) -> Workspace:
    if user.workspace is None:
        raise ForbiddenError("workspace_required", f"User {user.id} belongs to no workspace.")
    return user.workspace


def filter_members(workspace_id: UUID) -> QuerySet[User]:
    return User.objects.filter(IS_NOT_REMOVED, workspace_id=workspace_id)


def get_member_ids(workspace_id: UUID) -> list[UUID]:
    return list(filter_members(workspace_id).values_list("id", flat=True))


def get_member(user: User, member_id: UUID) -> User:
    """Return a current member of `user`'s workspace."""
    member = filter_members(get_workspace(user).id).filter(id=member_id).first()
    if member is None:
        raise NotFoundError("not_found", f"Member {member_id} does not exist.")
    return member


def get_workspace_invite(user: User, invite_id: UUID) -> Invite:
    invite = get_workspace(user).invites.filter(id=invite_id).first()
    if invite is None:
        raise NotFoundError("not_found", f"Invite {invite_id} does not exist.")
    return invite


def filter_received_invites(user: User) -> QuerySet[Invite]:
    invites = Invite.objects.filter(email=user.email, expires_at__gt=timezone.now())
    return invites.select_related("workspace", "invited_by").order_by("-created_at")
