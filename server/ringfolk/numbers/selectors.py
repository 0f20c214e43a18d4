"""The visibility rule: an admin sees every number of the workspace, a member those shared with them.

Threads, calls, media, search results, events and push all follow the number that they belong to.
"""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from ringfolk.accounts.models import Role, User
from ringfolk.accounts.selectors import IS_NOT_REMOVED, get_workspace
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.errors import ConflictError, ForbiddenError, NotFoundError
from ringfolk.numbers.models import NumberStatus, PhoneNumber

AUDIENCE_QUERY = CompiledQuery(
    User.objects.filter(IS_NOT_REMOVED, workspace_id=Parameter("workspace_id"))
    .filter(Q(role=Role.ADMIN) | Q(id__any=Parameter("shared_with")))
    .values_list("id", "status")
)
NUMBER_QUERY = CompiledQuery(PhoneNumber.objects.filter(id=Parameter("id")))
ACTIVE_NUMBERS_QUERY = CompiledQuery(
    PhoneNumber.objects.filter(e164__any=Parameter("e164s"), status=NumberStatus.ACTIVE), related="workspace"
)
VISIBLE_NUMBERS_QUERY = CompiledQuery(
    PhoneNumber.objects.filter(
        workspace_id=Parameter("workspace_id"), shared_with__contains=Parameter("user_ids")
    ).defer("shared_with")
)


def can_access_number(user: User, number: PhoneNumber) -> bool:
    is_member = user.workspace_id == number.workspace_id and not user.is_removed
    return is_member and (user.is_admin or user.id in number.shared_with)


def filter_visible_numbers(user: User) -> QuerySet[PhoneNumber]:
    return PhoneNumber.objects.filter(
        workspace_id=get_workspace(user).id, shared_with__contains=_list_required_user_ids(user)
    )


def get_audience_statuses(number: PhoneNumber) -> dict[UUID, str]:
    """Return the `UserStatus` of each user with access to `number`."""
    return dict(AUDIENCE_QUERY.fetch_rows(workspace_id=number.workspace_id, shared_with=number.shared_with))


def filter_number_audience(number: PhoneNumber) -> QuerySet[User]:
    return User.objects.filter(id__in=get_number_audience_ids(number))


def get_visible_number_ids(user: User) -> list[UUID]:
    return [number.id for number in list_visible_numbers(user)]


def list_visible_numbers(user: User, number_id: UUID | None = None) -> list[PhoneNumber]:
    """Return the numbers that a list or a report covers: the one with `number_id`, or else all."""
    if number_id is not None:
        return [get_visible_number(user, number_id)]
    return VISIBLE_NUMBERS_QUERY.fetch_all(
        workspace_id=get_workspace(user).id, user_ids=_list_required_user_ids(user)
    )


def get_number_audience_ids(number: PhoneNumber) -> list[UUID]:
    return list(get_audience_statuses(number))


def require_number_access(user: User, number: PhoneNumber) -> None:
    if user.workspace_id != number.workspace_id:
        raise NotFoundError("not_found", "The resource does not exist.")
    if not can_access_number(user, number):
        raise ForbiddenError("number_not_shared", f"Number {number.id} is not shared with user {user.id}.")


def get_visible_number(user: User, number_id: UUID) -> PhoneNumber:
    number = NUMBER_QUERY.fetch_first(id=number_id)
    if number is None:
        raise NotFoundError("not_found", "The resource does not exist.")
    require_number_access(user, number)
    number.workspace = get_workspace(user)
    return number


def list_active_numbers(e164s: Iterable[str]) -> list[PhoneNumber]:
    return ACTIVE_NUMBERS_QUERY.fetch_all(e164s=list(e164s))


def find_active_number(e164: str) -> PhoneNumber | None:
    return next(iter(list_active_numbers([e164])), None)


def require_active_number(number: PhoneNumber) -> None:
    if not number.is_active:
        raise ConflictError("number_released", f"Number {number.id} is released and its history read-only.")


def _list_required_user_ids(user: User) -> list[UUID]:
    """Return the ids that a number's `shared_with` must contain for `user` to see the number."""
    return [] if user.is_admin else [user.id]
