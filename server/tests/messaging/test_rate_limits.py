import pytest

from tests.helpers import assert_error
from tests.messaging.factories import MessageFactory
from tests.messaging.helpers import build_picture, post_message, send_text, upload_file

WINDOW_SECONDS = 3600


@pytest.fixture(autouse=True)
def allow_one_request(settings):
    limit = (1, WINDOW_SECONDS)
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"message_per_member": limit, "upload_per_member": limit}


def test_message_above_limit_is_refused(member_client, thread):
    send_text(member_client, thread.id)

    assert_error(post_message(member_client, thread.id), 429, "rate_limited")


def test_retry_above_limit_is_refused(member_client, thread):
    failed_message = MessageFactory(
        thread=thread, direction="out", status="failed", failure_reason="unconfirmed"
    )
    send_text(member_client, thread.id)

    assert_error(member_client.post(f"/api/messages/{failed_message.id}/retry"), 429, "rate_limited")


def test_repeated_client_id_succeeds_at_limit(member_client, thread):
    send_text(member_client, thread.id, clientId="1")

    assert post_message(member_client, thread.id, clientId="1").status_code == 200


def test_each_member_has_own_message_limit(member_client, teammate_client, thread):
    send_text(member_client, thread.id)

    assert post_message(teammate_client, thread.id).status_code == 201


def test_upload_above_limit_is_refused(member_client):
    upload_file(member_client)

    response = member_client.post("/api/media", {"file": build_picture()}, format="multipart")

    assert_error(response, 429, "rate_limited")
