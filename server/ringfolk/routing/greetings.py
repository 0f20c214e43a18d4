"""Creates, changes and deletes greetings."""

from dataclasses import replace
from io import BytesIO
from typing import IO
from uuid import UUID

from django.core.files import File
from django.db import transaction

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import InvalidInputError
from ringfolk.media.models import Media, MediaKind
from ringfolk.media.services import delete_media, store_media
from ringfolk.routing.audio import WAV_MIME, measure_wav, transcode_to_telephone_wav
from ringfolk.routing.events import publish_routing_change
from ringfolk.routing.models import Greeting, RoutingFlow
from ringfolk.routing.selectors import filter_greetings, get_greeting
from ringfolk.routing.services import lock_routing, set_steps
from ringfolk.routing.steps import HoursStep, Step

MAX_GREETING_SECONDS = 120


@transaction.atomic
def create_greeting(
    user: User, *, kind: str, media_key: str, name: str = "", is_default: bool | None = None
) -> Greeting:
    workspace_id = get_workspace(user).id
    media = _convert_upload(user, media_key)
    lock_routing(workspace_id)
    if is_default is None:
        is_default = not filter_greetings(workspace_id).filter(kind=kind, is_default=True).exists()
    greeting = Greeting(workspace_id=workspace_id, kind=kind, name=name, media=media, is_default=is_default)
    _save_greeting(greeting)
    return greeting


@transaction.atomic
def update_greeting(
    user: User,
    greeting_id: UUID,
    *,
    media_key: str | None = None,
    name: str | None = None,
    is_default: bool | None = None,
) -> Greeting:
    workspace_id = get_workspace(user).id
    lock_routing(workspace_id)
    greeting = get_greeting(workspace_id, greeting_id)
    previous_media = greeting.media
    if media_key is not None:
        greeting.media = _convert_upload(user, media_key)
    if name is not None:
        greeting.name = name
    if is_default is not None:
        greeting.is_default = is_default
    _save_greeting(greeting)
    if media_key is not None:
        delete_media(previous_media)
    return greeting


@transaction.atomic
def delete_greeting(workspace_id: UUID, greeting_id: UUID) -> None:
    """Delete a greeting. The steps that played it play the default of their kind instead."""
    lock_routing(workspace_id)
    greeting = get_greeting(workspace_id, greeting_id)
    uses_greeting = [{"greeting_id": str(greeting_id)}]
    for flow in RoutingFlow.objects.filter(workspace_id=workspace_id, steps_json__contains=uses_greeting):
        set_steps(flow, [_remove_greeting_from_step(step, greeting_id) for step in flow.steps])
        flow.save()
        publish_routing_change(workspace_id, "flows")
    greeting.delete()
    delete_media(greeting.media)
    publish_routing_change(workspace_id, "greetings")


def store_greeting_audio(workspace_id: UUID, source: IO[bytes]) -> Media:
    wav = BytesIO()
    transcode_to_telephone_wav(source, wav, MAX_GREETING_SECONDS)
    measurement = measure_wav(wav)
    return store_media(
        File(wav, name="audio.wav"),
        workspace_id=workspace_id,
        kind=MediaKind.GREETING,
        mime=WAV_MIME,
        duration_ms=measurement.duration_ms,
        peaks=measurement.peaks,
    )


def _convert_upload(user: User, media_key: str) -> Media:
    """Return a converted copy of an upload. The upload expires like any other that is not attached."""
    upload = Media.objects.filter(key=media_key, kind=MediaKind.UPLOAD, uploaded_by=user).first()
    if upload is None:
        message = f"mediaKey {media_key} is not an upload of user {user.id}."
        raise InvalidInputError("invalid_media", message, {"mediaKey": ["invalid_media"]})
    with upload.file.open("rb") as source:
        return store_greeting_audio(upload.workspace_id, source)


def _save_greeting(greeting: Greeting) -> None:
    if greeting.is_default:
        filter_greetings(greeting.workspace_id).filter(kind=greeting.kind).update(is_default=False)
    greeting.save()
    publish_routing_change(greeting.workspace_id, "greetings")


def _remove_greeting_from_step(step: Step, greeting_id: UUID) -> Step:
    if isinstance(step, HoursStep) or step.greeting_id != greeting_id:
        return step
    return replace(step, greeting_id=None)
