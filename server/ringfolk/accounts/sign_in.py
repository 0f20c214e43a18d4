import re
import secrets
from datetime import timedelta

from django.contrib.auth.hashers import check_password
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from ringfolk.accounts.hashers import hash_token
from ringfolk.accounts.models import Session, SignInCode, User
from ringfolk.accounts.selectors import find_session
from ringfolk.accounts.tasks import CODE_LIFETIME_MINUTES, send_sign_in_code_mail
from ringfolk.core.errors import InvalidInputError
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.core.tasks import enqueue_on_commit

CODE_LIFETIME = timedelta(minutes=CODE_LIFETIME_MINUTES)
MAX_CODE_ATTEMPTS = 5


def request_sign_in_code(email: str, client_address: str) -> None:
    """Mail a code that replaces any earlier one, whether or not `email` has an account."""
    enforce_rate_limit("code_request_per_client", client_address)
    enforce_rate_limit("code_request_per_address", email)
    with transaction.atomic():
        sign_in_code, _ = SignInCode.objects.update_or_create(
            email=email,
            defaults={
                "code_hash": "",
                "client_id_hash": None,
                "attempt_count": 0,
                "created_at": timezone.now(),
                "mailed_at": None,
            },
        )
        enqueue_on_commit(send_sign_in_code_mail, str(sign_in_code.id))


@transaction.atomic
def redeem_sign_in_code(email: str, code: str, client_id: str) -> tuple[str, User] | None:
    """Return None if `code` is incorrect or another `client_id` has used it. That counts as an attempt."""
    sign_in_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, created_at__gt=timezone.now() - CODE_LIFETIME)
        .filter(attempt_count__lt=MAX_CODE_ATTEMPTS)
        .first()
    )
    if sign_in_code is None:
        return None
    client_id_hash = hash_token(client_id)
    if not check_password(code, sign_in_code.code_hash) or sign_in_code.client_id_hash not in {
        None,
        client_id_hash,
    }:
        sign_in_code.attempt_count += 1
        sign_in_code.save(update_fields=["attempt_count"])
        return None

    # The token is derived, so a repeat gets the same one although only its hash is stored.
    token = salted_hmac(
        "session_token", f"{sign_in_code.code_hash}:{client_id}", algorithm="sha256"
    ).hexdigest()
    if sign_in_code.client_id_hash:
        session = find_session(token)
        return (token, session.user) if session else None
    sign_in_code.client_id_hash = client_id_hash
    sign_in_code.save(update_fields=["client_id_hash"])
    user, _ = User.objects.get_or_create(
        email=email, removed_at=None, defaults={"name": derive_name_from_email(email)}
    )
    return create_session(user, token), user


def derive_name_from_email(email: str) -> str:
    """`dana.lee+work@example.com` gives `Dana Lee`."""
    mailbox = email.partition("@")[0].partition("+")[0]
    return (re.sub(r"[._-]+", " ", mailbox).strip().title() or email)[:80]


def create_session(user: User, token: str | None = None) -> str:
    """Return the new session's token. Only its hash is stored."""
    token = token or secrets.token_urlsafe(32)
    Session.objects.create(user=user, token_hash=hash_token(token))
    return token


def verify_sign_in_code(
    email: str, code: str, client_id: str | None, client_address: str
) -> tuple[str, User]:
    """Return a session token and the user, who is created at the first sign-in."""
    enforce_rate_limit("code_attempt_per_client", client_address)
    enforce_rate_limit("code_attempt_per_address", email)
    sign_in = redeem_sign_in_code(email, code, client_id or secrets.token_urlsafe(32))
    if sign_in is None:
        raise InvalidInputError("invalid_code", "code is incorrect, expired, used or out of attempts.")
    return sign_in


def delete_expired_sign_in_codes() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - CODE_LIFETIME).delete()
