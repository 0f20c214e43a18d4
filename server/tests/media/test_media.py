import asyncio
import io
import tracemalloc
from datetime import timedelta
from tempfile import TemporaryFile

import pytest
import time_machine
from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test import AsyncRequestFactory
from django.utils import timezone
from PIL import ExifTags, Image

from ringfolk.media.models import Media, MediaKind
from ringfolk.media.services import (
    MAX_UPLOAD_BYTES,
    delete_expired_uploads,
    delete_workspace_media,
    store_media,
)
from ringfolk.media.streaming import build_media_response
from tests.helpers import assert_error
from tests.messaging.helpers import build_picture, send_text, upload_file


def get_media(client, key, **headers):
    return client.get(f"/api/media/{key}", headers=headers)


@pytest.fixture
def digits_key(member_client):
    return upload_file(member_client, SimpleUploadedFile("digits.wav", b"0123456789", "audio/wav"))["key"]


def test_upload_is_returned_whole(member_client, digits_key):
    response = get_media(member_client, digits_key, Accept="audio/*")

    assert (response.status_code, response["Content-Type"], response.getvalue()) == (
        200,
        "audio/wav",
        b"0123456789",
    )


@pytest.mark.parametrize(
    ("header", "expected_content", "expected_range"),
    [
        ("bytes=0-1", b"01", "bytes 0-1/10"),
        ("bytes=7-", b"789", "bytes 7-9/10"),
        ("bytes=-2", b"89", "bytes 8-9/10"),
        ("bytes=8-99", b"89", "bytes 8-9/10"),
    ],
)
def test_range_returns_206(member_client, digits_key, header, expected_content, expected_range):
    response = get_media(member_client, digits_key, Range=header)

    assert (response.status_code, response.getvalue(), response["Content-Range"]) == (
        206,
        expected_content,
        expected_range,
    )


@pytest.mark.parametrize("header", ["bytes=10-", "bytes=-0"])
def test_unsatisfiable_range_returns_416(member_client, digits_key, header):
    assert_error(get_media(member_client, digits_key, Range=header), 416, "range_not_satisfiable")


@pytest.mark.parametrize("header", ["bytes=5-1", "bytes=0-1,4-5", "lines=1-2", "bytes=-"])
def test_malformed_range_is_ignored(member_client, digits_key, header):
    assert get_media(member_client, digits_key, Range=header).getvalue() == b"0123456789"


@pytest.mark.parametrize(
    "mime", ["text/html", "image/svg+xml", "text/javascript", "application/xml", "audio/x+xml"]
)
def test_active_content_is_served_as_a_binary_download(member_client, mime):
    key = upload_file(member_client, SimpleUploadedFile("page.html", b"<script></script>", mime))["key"]

    response = get_media(member_client, key)

    assert response["Content-Type"] == "application/octet-stream"
    assert response["Content-Disposition"] == 'attachment; filename="page.html"'
    assert response["X-Content-Type-Options"] == "nosniff"


def test_picture_type_and_size_come_from_its_content(member_client):
    file = SimpleUploadedFile("picture.bin", build_picture(size=(4, 3)).read(), "application/octet-stream")

    media = upload_file(member_client, file)

    assert (media["mime"], media["width"], media["height"]) == ("image/png", 4, 3)


def test_rotated_photo_reports_its_displayed_size(member_client):
    content, exif = io.BytesIO(), Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (4, 3)).save(content, "JPEG", exif=exif)

    media = upload_file(member_client, SimpleUploadedFile("photo.jpg", content.getvalue(), "image/jpeg"))

    assert (media["width"], media["height"]) == (3, 4)


def test_oversized_upload_returns_413_and_stores_nothing(member_client):
    file = SimpleUploadedFile("large.bin", bytes(MAX_UPLOAD_BYTES + 1))

    response = member_client.post("/api/media", {"file": file}, format="multipart")

    assert_error(response, 413, "payload_too_large")
    assert not Media.objects.exists()


def test_upload_without_a_file_returns_422(member_client):
    assert member_client.post("/api/media", {"name": "x"}, format="multipart").status_code == 422


def test_unattached_upload_is_private_to_its_uploader(admin_client, digits_key):
    assert_error(get_media(admin_client, digits_key), 403, "forbidden")


def test_attachment_is_readable_by_teammates(member_client, teammate_client, thread, digits_key):
    send_text(member_client, thread.id, mediaKeys=[digits_key])

    assert get_media(teammate_client, digits_key).status_code == 200


def test_uploader_loses_an_attachment_with_the_number(member_client, number, thread, digits_key):
    send_text(member_client, thread.id, mediaKeys=[digits_key])
    number.shared_with = []
    number.save()

    assert_error(get_media(member_client, digits_key), 403, "number_not_shared")


def test_greeting_is_readable_by_admins_only(admin_client, member_client, workspace):
    media = store_media(
        ContentFile(b"audio"), workspace_id=workspace.id, kind=MediaKind.GREETING, mime="audio/wav"
    )

    assert [get_media(client, media.key).status_code for client in (admin_client, member_client)] == [
        200,
        403,
    ]


def test_unnamed_temporary_file_can_be_stored(workspace):
    with TemporaryFile() as file:
        file.write(b"audio")
        media = store_media(File(file), workspace_id=workspace.id, kind=MediaKind.GREETING, mime="audio/wav")

    assert default_storage.open(media.file.name).read() == b"audio"


def test_only_unattached_uploads_expire(member_client, thread, digits_key):
    send_text(member_client, thread.id, mediaKeys=[digits_key])
    upload_file(member_client)

    with time_machine.travel(timezone.now() + timedelta(days=31)):
        delete_expired_uploads()

    assert [media.key for media in Media.objects.all()] == [digits_key]


def test_workspace_files_are_deleted(workspace, digits_key):
    path = Media.objects.get().file.name

    delete_workspace_media(workspace.id)

    assert not default_storage.exists(path)


@pytest.mark.django_db(transaction=True)
def test_asgi_response_streams_with_constant_memory(workspace):
    byte_count = 32 * 1024 * 1024
    media = store_media(
        ContentFile(bytes(byte_count)), workspace_id=workspace.id, kind=MediaKind.GREETING, mime="audio/wav"
    )

    async def count_bytes(response):
        return sum([len(chunk) async for chunk in response])

    tracemalloc.start()
    streamed_byte_count = asyncio.run(
        count_bytes(build_media_response(AsyncRequestFactory().get("/"), media))
    )
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert streamed_byte_count == byte_count
    assert peak_bytes < byte_count / 8
