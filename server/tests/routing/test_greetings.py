import wave
from io import BytesIO
from urllib.parse import urlsplit

import numpy as np
import pytest

from ringfolk.media.models import Media
from ringfolk.routing.greeting_urls import build_greeting_url
from tests.helpers import assert_error, create_client
from tests.routing.helpers import create_flow, encode_tone, post_greeting, upload_audio


def get_signed_path(greeting):
    return urlsplit(build_greeting_url(greeting["mediaKey"])).path


@pytest.mark.parametrize(
    ("container_format", "codec"),
    [("wav", "pcm_s16le"), ("ipod", "aac"), ("webm", "libopus"), ("mp3", "libmp3lame"), ("flac", "flac")],
)
def test_upload_is_transcoded_for_the_telephone_network(admin_client, container_format, codec):
    greeting = post_greeting(admin_client, content=encode_tone(container_format, codec, seconds=2)).json()

    with wave.open(Media.objects.get(key=greeting["mediaKey"]).file.open()) as audio:
        assert audio.getparams()[:3] == (1, 2, 8000)
        spectrum = np.abs(np.fft.rfft(np.frombuffer(audio.readframes(8000), np.int16)))
    assert (spectrum.argmax(), greeting["durationSec"], max(greeting["peaks"])) == (440, 2, 100)


@pytest.mark.parametrize("trailer", [bytes(2000), b"LYRICSBEGIN" + b"x" * 900], ids=["padding", "lyrics tag"])
def test_mp3_with_trailing_data_is_accepted(admin_client, trailer):
    response = post_greeting(admin_client, content=encode_tone("mp3", "libmp3lame", seconds=2) + trailer)

    assert (response.status_code, response.json().get("durationSec")) == (201, 2)


@pytest.mark.parametrize(
    "content",
    [b"not audio" * 100, encode_tone()[:30], b"ffconcat version 1.0\nfile greeting.wav\n"],
    ids=["text", "truncated", "playlist"],
)
def test_unreadable_audio_is_rejected(admin_client, content):
    assert_error(post_greeting(admin_client, content=content), 422, "unreadable_audio")


def test_audio_over_two_minutes_is_rejected(admin_client):
    assert_error(
        post_greeting(admin_client, content=encode_tone(seconds=121, sample_rate=8000)), 422, "audio_too_long"
    )


def test_another_users_upload_is_rejected(admin_client, foreign_admin):
    media_key = upload_audio(create_client(foreign_admin), encode_tone())

    assert_error(
        admin_client.post("/api/greetings", {"kind": "main", "mediaKey": media_key}), 422, "invalid_media"
    )


def test_signed_url_serves_wav_without_a_token(admin_client, anonymous_client):
    response = anonymous_client.get(get_signed_path(post_greeting(admin_client).json()))

    assert (response.status_code, response["Content-Type"]) == (200, "audio/wav")


def test_url_with_a_wrong_signature_is_not_found(admin_client, anonymous_client):
    path = get_signed_path(post_greeting(admin_client).json())

    assert_error(anonymous_client.get(path.replace(".wav", "A.wav")), 404, "not_found")


def test_first_greeting_of_a_kind_is_the_default(admin_client):
    assert [post_greeting(admin_client).json()["isDefault"] for _ in range(2)] == [True, False]


def test_new_default_replaces_the_previous_one(admin_client):
    _, second = (post_greeting(admin_client).json() for _ in range(2))

    admin_client.patch(f"/api/greetings/{second['id']}", {"isDefault": True})

    greetings = admin_client.get("/api/greetings").json()["results"]
    assert [greeting["id"] for greeting in greetings if greeting["isDefault"]] == [second["id"]]


def test_rerecording_keeps_the_id_and_deletes_the_old_audio(admin_client):
    greeting = post_greeting(admin_client).json()
    media_key = upload_audio(admin_client, encode_tone(seconds=3))

    updated = admin_client.patch(f"/api/greetings/{greeting['id']}", {"mediaKey": media_key}).json()

    assert (updated["id"], updated["durationSec"]) == (greeting["id"], 3)
    assert not Media.objects.filter(key=greeting["mediaKey"]).exists()


def test_deleted_greeting_is_removed_from_its_steps(admin_client):
    greeting = post_greeting(admin_client).json()
    flow = create_flow(admin_client, ("voicemail", "voicemail", {"greetingId": greeting["id"]}))

    admin_client.delete(f"/api/greetings/{greeting['id']}")

    assert admin_client.get(f"/api/flows/{flow['id']}").json()["steps"][0]["config"] == {"greetingId": None}
    assert not Media.objects.filter(key=greeting["mediaKey"]).exists()


@pytest.mark.parametrize("kind", ["main", "closed", "voicemail", "ivr"])
def test_every_kind_has_a_built_in_greeting(admin_client, kind):
    with wave.open(BytesIO(admin_client.get(f"/api/greetings/built-in/{kind}").content)) as audio:
        assert audio.getnframes() > audio.getframerate()


def test_built_in_greeting_serves_a_range(admin_client):
    response = admin_client.get("/api/greetings/built-in/main", headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"RI")
