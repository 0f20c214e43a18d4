"""Locks calls for a transition, and loads the number of each."""

from uuid import UUID

from django.db.models import Q, QuerySet

from ringfolk.accounts.models import User
from ringfolk.calls.models import IS_LIVE, Call
from ringfolk.calls.selectors import require_call_access
from ringfolk.core.compiled_queries import CompiledQuery, Parameter


def _select_for_update(calls: QuerySet[Call], *, skip_locked: bool = False) -> QuerySet[Call]:
    """Lock in id order, so that two transactions that lock the same calls cannot deadlock."""
    return calls.order_by("id").select_for_update(of=["self"], no_key=True, skip_locked=skip_locked)


CALLS = _select_for_update(Call.objects.all())
IS_REQUESTED_CALL = Q(id=Parameter("call_id"))
CALL_QUERY = CompiledQuery(CALLS.filter(IS_REQUESTED_CALL), related="number")
LEG_CALL_QUERY = CompiledQuery(
    CALLS.filter(IS_LIVE, leg_ids__contains=[Parameter("leg_id")]), related="number"
)
MEMBER_CALLS_QUERY = CompiledQuery(
    CALLS.filter(IS_REQUESTED_CALL | (IS_LIVE & Q(participant_ids__contains=[Parameter("user_id")]))),
    related="number",
)


def lock_calls(calls: QuerySet[Call], *, skip_locked: bool = False) -> list[Call]:
    return list(_select_for_update(calls.select_related("number"), skip_locked=skip_locked))


def lock_call(call_id: UUID) -> Call | None:
    return CALL_QUERY.fetch_first(call_id=call_id)


def lock_visible_call(user: User, call_id: UUID) -> Call:
    return require_call_access(user, lock_call(call_id))


def lock_leg_call(leg_id: str) -> Call | None:
    return LEG_CALL_QUERY.fetch_first(leg_id=leg_id)


def lock_member_calls(user: User, call_id: UUID | None) -> dict[UUID, Call]:
    """Lock call `call_id` and the live calls that `user` is on. Return them by id."""
    calls = MEMBER_CALLS_QUERY.fetch_all(call_id=call_id, user_id=user.id)
    return {call.id: call for call in calls}
