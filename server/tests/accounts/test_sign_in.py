from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from ringfolk.accounts.models import Session, SignInCode
from ringfolk.accounts.tasks import enqueue_pending_mail, send_sign_in_code_mail
from tests.accounts.helpers import read_code, request_code, sign_in, verify_code
from tests.helpers import JsonClient, assert_error, create_client, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "dana.lee@example.com"
CLIENT_ID, OTHER_CLIENT_ID = "a" * 32, "b" * 32


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_user_without_workspace():
    user = sign_in(EMAIL).get("/api/me").json()

    assert (user["email"], user["name"], user["workspace"]) == (EMAIL, "Dana Lee", None)


def test_email_ignores_case_and_surrounding_spaces(member):
    client = sign_in(f"  {member.email.upper()} ")

    assert client.get("/api/me").json()["id"] == str(member.id)


def test_response_does_not_reveal_whether_account_exists(member, anonymous_client):
    known, unknown = (
        anonymous_client.post("/api/auth/request", {"email": email}) for email in (member.email, EMAIL)
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_stored_hashed():
    code = request_code(EMAIL)

    assert code not in SignInCode.objects.get().code_hash


def test_token_is_stored_hashed():
    client = sign_in(EMAIL)

    assert client.token not in Session.objects.get().token_hash


def test_code_works_once():
    code = request_code(EMAIL)
    verify_code(EMAIL, code)

    assert_error(verify_code(EMAIL, code), 422, "invalid_code")


def test_repeat_with_the_same_client_id_returns_the_same_session():
    code = request_code(EMAIL)

    first, second = (verify_code(EMAIL, code, clientId=CLIENT_ID).json() for _ in range(2))

    assert (second["token"], Session.objects.count()) == (first["token"], 1)


@pytest.mark.parametrize("fields", [{"clientId": OTHER_CLIENT_ID}, {}], ids=["other", "omitted"])
def test_used_code_is_refused_for_another_client_id(fields):
    code = request_code(EMAIL)
    verify_code(EMAIL, code, clientId=CLIENT_ID)

    assert_error(verify_code(EMAIL, code, **fields), 422, "invalid_code")


def test_repeat_still_needs_the_code():
    code = request_code(EMAIL)
    verify_code(EMAIL, code, clientId=CLIENT_ID)

    assert_error(verify_code(EMAIL, build_incorrect_code(code), clientId=CLIENT_ID), 422, "invalid_code")


def test_repeat_does_not_restore_a_revoked_session():
    code = request_code(EMAIL)
    JsonClient(verify_code(EMAIL, code, clientId=CLIENT_ID).json()["token"]).post("/api/auth/sign-out")

    assert_error(verify_code(EMAIL, code, clientId=CLIENT_ID), 422, "invalid_code")


def test_new_code_gives_the_same_client_id_a_new_token():
    tokens = {verify_code(EMAIL, request_code(EMAIL), clientId=CLIENT_ID).json()["token"] for _ in range(2)}

    assert len(tokens) == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_verifications_give_one_session():
    code = request_code(EMAIL)

    responses = run_concurrently([lambda: verify_code(EMAIL, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("incorrect_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(incorrect_count, expected_status):
    code = request_code(EMAIL)
    for _ in range(incorrect_count):
        verify_code(EMAIL, build_incorrect_code(code))

    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (11, 422)])
def test_code_expires_after_ten_minutes(time_machine, age_minutes, expected_status):
    code = request_code(EMAIL)
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify_code(EMAIL, code).status_code == expected_status


def test_code_requests_are_limited_per_address(anonymous_client):
    for _ in range(5):
        request_code(EMAIL)

    assert_error(anonymous_client.post("/api/auth/request", {"email": EMAIL}), 429, "rate_limited")


def test_rate_limit_resets_after_its_window(anonymous_client, time_machine):
    for _ in range(5):
        request_code(EMAIL)
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert anonymous_client.post("/api/auth/request", {"email": EMAIL}).status_code == 204


def test_client_limit_ignores_untrusted_forwarded_header(anonymous_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"code_request_per_client": (1, 900)}
    request_code("first@example.com")

    response = anonymous_client.post("/api/auth/request", {"email": EMAIL}, HTTP_X_FORWARDED_FOR="127.0.0.9")

    assert_error(response, 429, "rate_limited")


def test_code_attempts_are_limited_per_address():
    for _ in range(15):
        verify_code(EMAIL, "000000")

    assert_error(verify_code(EMAIL, request_code(EMAIL)), 429, "rate_limited")


def test_scan_mails_code_that_was_requested_while_redis_was_down(anonymous_client):
    with patch.object(send_sign_in_code_mail, "apply_async", side_effect=OperationalError):
        anonymous_client.post("/api/auth/request", {"email": EMAIL})

    enqueue_pending_mail()

    assert verify_code(EMAIL, read_code(EMAIL)).status_code == 200


def test_code_stays_pending_when_smtp_fails():
    sign_in_code = SignInCode.objects.create(email=EMAIL)

    with patch("ringfolk.accounts.tasks.send_mail", side_effect=SMTPException), pytest.raises(SMTPException):
        send_sign_in_code_mail(str(sign_in_code.id))

    assert SignInCode.objects.get().mailed_at is None


def test_unknown_token_returns_401():
    assert_error(JsonClient("unknown").get("/api/me"), 401, "unauthenticated")


def test_sign_out_revokes_only_that_device(member):
    phone_client, tablet_client = create_client(member), create_client(member)

    phone_client.post("/api/auth/sign-out")

    assert (phone_client.get("/api/me").status_code, tablet_client.get("/api/me").status_code) == (401, 200)
