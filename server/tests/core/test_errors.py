from unittest.mock import patch
from uuid import UUID

import pytest
from django.db import OperationalError

from ringfolk.core.pagination import encode_cursor
from tests.helpers import assert_error


@pytest.mark.parametrize("body", [b"{", b"\xff", b'{"email": "\\ud800"}'])
def test_malformed_json_returns_422(anonymous_client, body):
    response = anonymous_client.post("/api/auth/request", body, content_type="application/json")

    assert_error(response, 422, "malformed_body")


def test_validation_error_names_nested_field(admin_client, number):
    response = admin_client.patch(f"/api/numbers/{number.id}", {"sharedWith": ["not-a-uuid"]})

    assert response.json()["fields"] == {"sharedWith.0": ["invalid"]}


def test_unknown_route_uses_error_format(anonymous_client):
    assert_error(anonymous_client.get("/api/unknown"), 404, "not_found")


def test_unsupported_method_uses_error_format(anonymous_client):
    assert_error(anonymous_client.get("/api/auth/request"), 405, "method_not_allowed")


@pytest.mark.parametrize(
    "cursor",
    [
        "!",
        encode_cursor([]),
        encode_cursor(["a", "b"]),
        encode_cursor([1, {}]),
        encode_cursor([None, None]),
        encode_cursor(["2027-01-01T00:00:00+23:59", UUID(int=0)]),
    ],
)
def test_invalid_cursor_returns_422(admin_client, number, cursor):
    assert_error(admin_client.get("/api/threads", {"cursor": cursor}), 422, "invalid_cursor")


def test_database_outage_returns_503(member_client):
    with patch("ringfolk.accounts.authentication.find_session", side_effect=OperationalError):
        assert_error(member_client.get("/api/me"), 503, "unavailable")


def test_readiness_succeeds_with_both_services(anonymous_client):
    assert anonymous_client.get("/api/ready").status_code == 204


def test_readiness_fails_without_redis(anonymous_client, settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    assert_error(anonymous_client.get("/api/ready"), 503, "unavailable")
