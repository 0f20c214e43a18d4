from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from django.db.models import QuerySet, prefetch_related_objects

from ringfolk.accounts.models import User
from ringfolk.calls.choices import LIVE_STATES, CallState, RecordingKind
from ringfolk.calls.models import IS_LIVE, Call, Recording
from ringfolk.contacts.selectors import get_contacts_by_e164
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.errors import NotFoundError
from ringfolk.core.pagination import Page, paginate_by_keyset
from ringfolk.media.models import Media
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import list_visible_numbers, require_number_access

MAX_CALLS_PER_MEMBER = 2
CALL_PAGE_SIZE = 30
# A device reads every live call from one page.
LIVE_CALL_PAGE_SIZE = 500
# The unheard count covers only the newest voicemails, so that its cost does not grow with the history.
MAX_COUNTED_VOICEMAILS = 200


def filter_live_calls() -> QuerySet[Call]:
    return Call.objects.filter(IS_LIVE)


RECORDINGS_QUERY = CompiledQuery(Recording.objects.filter(call__id__any=Parameter("call_ids")))
WAVEFORMS_QUERY = CompiledQuery(Media.objects.filter(key__any=Parameter("keys")).only("duration_ms", "peaks"))
LIVE_PARTICIPANTS_QUERY = CompiledQuery(
    filter_live_calls()
    .filter(workspace_id=Parameter("workspace_id"))
    .exclude(id=Parameter("call_id"))
    .values_list("state", "participant_ids")
)


def get_visible_call(user: User, call_id: UUID) -> Call:
    return require_call_access(user, Call.objects.select_related("number").filter(id=call_id).first())


def require_call_access(user: User, call: Call | None) -> Call:
    if call is None:
        raise NotFoundError("not_found", "The resource does not exist.")
    require_number_access(user, call.number)
    return call


def list_calls(
    user: User,
    *,
    number_id: UUID | None = None,
    state: Sequence[str] = (),
    direction: str | None = None,
    cursor: str | None = None,
) -> Page[Call]:
    numbers = {number.id: number for number in list_visible_numbers(user, number_id)}
    calls = _filter_calls(user, numbers.values())
    if direction:
        calls = calls.filter(direction=direction)
    page_size = CALL_PAGE_SIZE
    if state:
        calls = calls.filter(state__in=state)
        if set(state) <= set(LIVE_STATES):
            calls, page_size = calls.filter(IS_LIVE), LIVE_CALL_PAGE_SIZE
    page = paginate_by_keyset(calls, ("-started_at", "-id"), cursor, page_size)
    for call in page.results:
        call.number = numbers[call.number_id]
    return Page(load_call_details(page.results), page.next)


def load_call_details(calls: Iterable[Call]) -> list[Call]:
    """Load what `CallSerializer` reads for the calls of one workspace, in at most four queries."""
    calls = list(calls)
    if not calls:
        return calls
    prefetch_related_objects(calls, "number")
    _load_recordings([call for call in calls if call.ended_at and call.loaded_recordings is None])
    e164s = [call.counterpart_e164 for call in calls if call.counterpart_e164]
    contacts = get_contacts_by_e164(calls[0].workspace_id, e164s)
    for call in calls:
        call.contact = contacts.get(call.counterpart_e164 or "")
    return calls


def filter_unheard_voicemails(user: User, number_id: UUID | None = None) -> QuerySet[Recording]:
    calls = _filter_calls(user, list_visible_numbers(user, number_id)).filter(state=CallState.VOICEMAIL)
    newest_calls = calls.order_by("-started_at", "-id")[:MAX_COUNTED_VOICEMAILS]
    voicemails = Recording.objects.filter(kind=RecordingKind.VOICEMAIL, call__in=newest_calls)
    return voicemails.exclude(heard_by__contains=[user.id])


def get_busy_user_ids(call: Call) -> set[UUID]:
    """Return the members who cannot take `call`: those at the call limit or in a transfer."""
    other_calls = LIVE_PARTICIPANTS_QUERY.fetch_rows(workspace_id=call.workspace_id, call_id=call.id)
    call_counts: Counter[UUID] = Counter()
    transferring_ids: set[UUID] = set()
    for state, participant_ids in other_calls:
        call_counts.update(participant_ids)
        if state == CallState.TRANSFERRING:
            transferring_ids.update(participant_ids)
    return transferring_ids | {
        user_id for user_id, count in call_counts.items() if count >= MAX_CALLS_PER_MEMBER
    }


def _filter_calls(user: User, numbers: Iterable[PhoneNumber]) -> QuerySet[Call]:
    number_ids = [number.id for number in numbers]
    return Call.objects.filter(workspace=user.workspace, number_id__in=number_ids, is_blocked=False)


def _load_recordings(calls: Sequence[Call]) -> None:
    """`prefetch_related` would build a QuerySet for each call, which costs more than the query."""
    if not calls:
        return
    recordings = RECORDINGS_QUERY.fetch_all(call_ids=[call.id for call in calls])
    if recordings_by_key := {recording.media_id: recording for recording in recordings if recording.media_id}:
        for media in WAVEFORMS_QUERY.fetch_all(keys=list(recordings_by_key)):
            recordings_by_key[media.key].media = media
    recordings_by_call_id = defaultdict(list)
    for recording in recordings:
        recordings_by_call_id[recording.call_id].append(recording)
    for call in calls:
        call.loaded_recordings = recordings_by_call_id[call.id]
