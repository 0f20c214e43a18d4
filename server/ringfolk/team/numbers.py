from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import IntegrityError, transaction

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_member_ids, get_workspace
from ringfolk.calls.services import remove_from_calls_and_threads, stop_number_recordings
from ringfolk.core.errors import ConflictError, InvalidInputError
from ringfolk.core.phone_numbers import parse_phone_number
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.events.publisher import publish_event
from ringfolk.numbers.inventory import list_unowned_numbers
from ringfolk.numbers.models import NumberStatus, PhoneNumber
from ringfolk.numbers.selectors import filter_number_audience, get_number_audience_ids, require_active_number
from ringfolk.routing.services import assign_flow, lock_routing
from ringfolk.team.events import ACCESS_CHANGED, NUMBER_UPDATED


def publish_number(number: PhoneNumber) -> None:
    publish_event(NUMBER_UPDATED, number, get_number_audience_ids(number))


def lock_number(number: PhoneNumber) -> None:
    """Lock the workspace before `number`. `remove_member` uses this order; the reverse deadlocks."""
    lock_routing(number.workspace_id)
    number.refresh_from_db(from_queryset=PhoneNumber.objects.select_for_update(no_key=True))


@transaction.atomic
def buy_number(admin: User, number_text: str, label: str) -> PhoneNumber:
    workspace = get_workspace(admin)
    e164 = parse_phone_number(number_text, workspace.country)
    unavailable_error = ConflictError("number_unavailable", f"{e164} is owned or not in the inventory.")
    if e164 not in list_unowned_numbers(workspace.country, e164):
        raise unavailable_error
    _enforce_purchase_limits(workspace.id)
    try:
        number = PhoneNumber.objects.create(
            workspace=workspace, e164=e164, label=label, shared_with=[admin.id]
        )
    except IntegrityError as error:
        raise unavailable_error from error
    publish_number(number)
    return number


def _enforce_purchase_limits(workspace_id: UUID) -> None:
    """The workspace's lock makes the count exact for concurrent purchases."""
    lock_routing(workspace_id)
    max_count = settings.MAX_NUMBERS_PER_WORKSPACE
    if PhoneNumber.objects.filter(workspace_id=workspace_id, status=NumberStatus.ACTIVE).count() >= max_count:
        raise ConflictError("number_limit", f"A workspace can have at most {max_count} active numbers.")
    enforce_rate_limit("number_purchase_per_workspace", str(workspace_id), "number_purchase_limit")


def share_number(number: PhoneNumber, user_ids: list[UUID]) -> None:
    """Replace `shared_with`. A member who loses access also loses the number's calls and assignments."""
    unknown_ids = set(user_ids) - set(get_member_ids(number.workspace_id))
    if unknown_ids:
        message = f"sharedWith contains {unknown_ids.pop()}, who is not a member."
        raise InvalidInputError("unknown_member", message, {"sharedWith": ["unknown_member"]})
    previous_audience = set(filter_number_audience(number))
    number.shared_with = list(dict.fromkeys(user_ids))
    number.save(update_fields=["shared_with"])
    audience = set(filter_number_audience(number))
    if unshared_ids := [user.id for user in previous_audience - audience]:
        remove_from_calls_and_threads(unshared_ids, [number.id])
    for user in previous_audience ^ audience:
        publish_event(ACCESS_CHANGED, user, [user.id])


@transaction.atomic
def update_number(number: PhoneNumber, changes: dict[str, Any]) -> None:
    """`changes` holds fields of `NumberUpdateSerializer`. A released number accepts only `shared_with`."""
    lock_number(number)
    if changes.keys() - {"shared_with"}:
        require_active_number(number)
    for field_name in changes.keys() - {"shared_with", "routing_flow_id"}:
        setattr(number, field_name, changes[field_name])
    number.save()
    if changes.get("recording_enabled") is False:
        stop_number_recordings(number.id)
    if "shared_with" in changes:
        share_number(number, changes["shared_with"])
    if "routing_flow_id" in changes:
        assign_flow(number, changes["routing_flow_id"])
    number.refresh_from_db()
    publish_number(number)


@transaction.atomic
def release_number(number: PhoneNumber) -> None:
    """Return the number to the inventory. Its history stays, read-only."""
    lock_number(number)
    assign_flow(number, None)
    number.status = NumberStatus.RELEASED
    number.save(update_fields=["status"])
    publish_number(number)
