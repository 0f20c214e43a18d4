"""Locks calls for a transition, and loads the number of each."""

from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from ringfolk.accounts.models import User
from ringfolk.calls.models import IS_LIVE, Call
from ringfolk.calls.selectors import require_call_access
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.numbers.selectors import get_number


def _select_for_update(calls: QuerySet[Call], *, skip_locked: bool = False) -> QuerySet[Call]:
    """Lock in id order, so that two transactions that lock the same calls cannot deadlock."""
    return calls.order_by("id").select_for_update(no_key=True, skip_locked=skip_locked)


CALLS = _select_for_update(Call.objects.all())
IS_REQUESTED_CALL = Q(id=Parameter("call_id"))
CALL_QUERY = CompiledQuery(CALLS.filter(IS_REQUESTED_CALL))
LEG_CALL_QUERY = CompiledQuery(CALLS.filter(IS_LIVE, leg_ids__contains=[Parameter("leg_id")]))
MEMBER_CALLS_QUERY = CompiledQuery(
    CALLS.filter(IS_REQUESTED_CALL | (IS_LIVE & Q(participant_ids__contains=[Parameter("user_id")])))
)


def lock_calls(calls: QuerySet[Call], *, skip_locked: bool = False) -> list[Call]:
    return _load_numbers(_select_for_update(calls, skip_locked=skip_locked))


def lock_call(call_id: UUID) -> Call | None:
    return next(iter(_load_numbers(CALL_QUERY.fetch_all(call_id=call_id))), None)


def lock_visible_call(user: User, call_id: UUID) -> Call:
    return require_call_access(user, lock_call(call_id))


def lock_leg_call(leg_id: str) -> Call | None:
    return next(iter(_load_numbers(LEG_CALL_QUERY.fetch_all(leg_id=leg_id))), None)


def lock_member_calls(user: User, call_id: UUID | None) -> dict[UUID, Call]:
    """Lock call `call_id` and the live calls that `user` is on. Return them by id."""
    calls = MEMBER_CALLS_QUERY.fetch_all(call_id=call_id, user_id=user.id)
    return {call.id: call for call in _load_numbers(calls)}


def _load_numbers(locked_calls: Iterable[Call]) -> list[Call]:
    calls = list(locked_calls)
    for call in calls:
        call.number = get_number(call.number_id)
    return calls
