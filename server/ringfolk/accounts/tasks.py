"""Mail tasks. A row whose `mailed_at` is null is pending, and `enqueue_pending_mail` retries it."""

import secrets
from datetime import timedelta

from celery import shared_task
from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from ringfolk.accounts.models import Invite, SignInCode
from ringfolk.core.tasks import enqueue_on_commit

CODE_LIFETIME_MINUTES = 10
INVITE_MAIL_RETRY_PERIOD = timedelta(hours=1)
INVITE_LIFETIME = timedelta(days=14)


def send_templated_mail(template_name: str, context: dict[str, object], recipient: str) -> None:
    """The template's first paragraph is the subject."""
    subject, _, body = render_to_string(f"accounts/{template_name}.txt", context).strip().partition("\n\n")
    send_mail(" ".join(subject.split()), body, None, [recipient])


@shared_task
def send_sign_in_code_mail(sign_in_code_id: str) -> None:
    with transaction.atomic():
        pending_codes = SignInCode.objects.select_for_update().filter(mailed_at=None)
        sign_in_code = pending_codes.filter(id=sign_in_code_id).first()
        if sign_in_code is None:
            return
        code = f"{secrets.randbelow(1_000_000):06}"
        sign_in_code.code_hash = make_password(code)
        sign_in_code.mailed_at = timezone.now()
        sign_in_code.save(update_fields=["code_hash", "mailed_at"])
        context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
        send_templated_mail("sign_in_code", context, sign_in_code.email)


@shared_task
def send_invite_mail(invite_id: str) -> None:
    with transaction.atomic():
        invite = Invite.objects.select_for_update().filter(id=invite_id, mailed_at=None).first()
        if invite is None:
            return
        invite.mailed_at = timezone.now()
        invite.save(update_fields=["mailed_at"])
        context = {"invite": invite, "app_url": settings.PUBLIC_URL, "lifetime_days": INVITE_LIFETIME.days}
        send_templated_mail("invite", context, invite.email)


def enqueue_pending_mail() -> None:
    for code_id in SignInCode.objects.filter(mailed_at=None).values_list("id", flat=True):
        enqueue_on_commit(send_sign_in_code_mail, str(code_id))
    oldest_expiry = timezone.now() + INVITE_LIFETIME - INVITE_MAIL_RETRY_PERIOD
    pending_invites = Invite.objects.filter(mailed_at=None, expires_at__gt=oldest_expiry)
    for invite_id in pending_invites.values_list("id", flat=True):
        enqueue_on_commit(send_invite_mail, str(invite_id))
