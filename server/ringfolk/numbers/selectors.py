"""The visibility rule: an admin sees every number of the workspace, a member those shared with them.

Threads, calls, media, search results, events and push all follow the number that they belong to.
"""

from uuid import UUID

from django.db.models import Q, QuerySet

from ringfolk.accounts.models import Role, User
from ringfolk.accounts.selectors import filter_members, get_workspace
from ringfolk.core.errors import ConflictError, ForbiddenError, NotFoundError
from ringfolk.numbers.models import NumberStatus, PhoneNumber


def can_access_number(user: User, number: PhoneNumber) -> bool:
    is_member = user.workspace_id == number.workspace_id and not user.is_removed
    return is_member and (user.is_admin or user.id in number.shared_with)


def filter_visible_numbers(user: User) -> QuerySet[PhoneNumber]:
    numbers = PhoneNumber.objects.filter(workspace_id=get_workspace(user).id)
    return numbers if user.is_admin else numbers.filter(shared_with__contains=[user.id])


def filter_number_audience(number: PhoneNumber) -> QuerySet[User]:
    return filter_members(number.workspace_id).filter(Q(role=Role.ADMIN) | Q(id__in=number.shared_with))


def get_visible_number_ids(user: User) -> list[UUID]:
    return list(filter_visible_numbers(user).values_list("id", flat=True))


def get_number_audience_ids(number: PhoneNumber) -> list[UUID]:
    return list(filter_number_audience(number).values_list("id", flat=True))


def require_number_access(user: User, number: PhoneNumber) -> None:
    if user.workspace_id != number.workspace_id:
        raise NotFoundError("not_found", "The resource does not exist.")
    if not can_access_number(user, number):
        raise ForbiddenError("number_not_shared", f"Number {number.id} is not shared with user {user.id}.")


def get_visible_number(user: User, number_id: UUID) -> PhoneNumber:
    number = PhoneNumber.objects.select_related("workspace").filter(id=number_id).first()
    if number is None:
        raise NotFoundError("not_found", "The resource does not exist.")
    require_number_access(user, number)
    return number


def find_active_number(e164: str) -> PhoneNumber | None:
    numbers = PhoneNumber.objects.select_related("workspace")
    return numbers.filter(e164=e164, status=NumberStatus.ACTIVE).first()


def require_active_number(number: PhoneNumber) -> None:
    if not number.is_active:
        raise ConflictError("number_released", f"Number {number.id} is released and its history read-only.")
