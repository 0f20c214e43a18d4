from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import InvalidInputError, PayloadTooLargeError
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.media.inspection import inspect_picture, normalize_filename, normalize_mime
from ringfolk.media.models import Media, MediaKind

MAX_UPLOAD_BYTES = 5 * 1024 * 1024
# An outbox can hold the key of an upload while its device is offline.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=30)


def store_media(
    file: "File[bytes]",
    *,
    workspace_id: UUID,
    kind: MediaKind,
    mime: str,
    number_id: UUID | None = None,
    uploaded_by_id: UUID | None = None,
    filename: str = "",
    duration_ms: int | None = None,
    peaks: Sequence[int] = (),
) -> Media:
    """Write `file` to storage and create its row. No size limit applies here."""
    picture = inspect_picture(file)
    media = Media(
        workspace_id=workspace_id,
        kind=kind,
        number_id=number_id,
        uploaded_by_id=uploaded_by_id,
        mime=picture.mime if picture else normalize_mime(mime),
        byte_count=file.size,
        filename=normalize_filename(filename),
        width=picture.width if picture else None,
        height=picture.height if picture else None,
        duration_ms=duration_ms,
        peaks=list(peaks),
    )
    media.file.save(media.key, file, save=False)
    media.save(force_insert=True)
    return media


def store_upload(user: User, file: UploadedFile) -> Media:
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(
            "payload_too_large", f"file has {file.size} bytes; the limit is {MAX_UPLOAD_BYTES}."
        )
    enforce_rate_limit("upload_per_member", str(user.id))
    return store_media(
        file,
        workspace_id=get_workspace(user).id,
        kind=MediaKind.UPLOAD,
        mime=file.content_type or "",
        uploaded_by_id=user.id,
        filename=file.name or "",
    )


def attach_uploads(user: User, keys: Sequence[str], number_id: UUID) -> list[Media]:
    """Give everyone with access to the number access to the uploads. Return them in `keys` order."""
    if not keys:
        return []
    is_attachable = Q(kind=MediaKind.UPLOAD, uploaded_by=user) | Q(
        kind=MediaKind.ATTACHMENT, number_id=number_id
    )
    media_by_key = Media.objects.select_for_update().filter(is_attachable).in_bulk(keys)
    if missing_keys := [key for key in keys if key not in media_by_key]:
        raise InvalidInputError(
            "invalid_media",
            f"mediaKeys contains keys that are not uploads of this user: {missing_keys}.",
            {"mediaKeys": ["invalid_media"]},
        )
    Media.objects.filter(key__in=keys).update(kind=MediaKind.ATTACHMENT, number_id=number_id)
    return [media_by_key[key] for key in keys]


def delete_media(media: Media) -> None:
    _delete_rows_and_files(Media.objects.filter(key=media.key))


def delete_workspace_media(workspace_id: UUID) -> None:
    """Delete every file of the workspace after the commit. The rows cascade with the workspace."""
    _delete_files_on_commit(Media.objects.filter(workspace_id=workspace_id))


def delete_expired_uploads() -> None:
    cutoff = timezone.now() - UNATTACHED_UPLOAD_LIFETIME
    _delete_rows_and_files(Media.objects.filter(kind=MediaKind.UPLOAD, created_at__lt=cutoff))


@transaction.atomic
def _delete_rows_and_files(media: QuerySet[Media]) -> None:
    _delete_files_on_commit(media.select_for_update())
    media.delete()


def _delete_files_on_commit(media: QuerySet[Media]) -> None:
    paths = list(media.values_list("file", flat=True))

    def delete_files() -> None:
        for path in paths:
            default_storage.delete(path)

    transaction.on_commit(delete_files, robust=True)
