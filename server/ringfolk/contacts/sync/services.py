import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.hashers import hash_token
from ringfolk.accounts.models import Workspace
from ringfolk.contacts.importing.records import ContactRecord
from ringfolk.contacts.importing.services import apply_records
from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT
from ringfolk.contacts.models import Contact, ContactSource, SyncKey
from ringfolk.contacts.services import lock_contacts, parse_contact_numbers, remove_contact
from ringfolk.core.errors import InvalidInputError, NotFoundError

SECRET_PREFIX = "rfk_"
SECRET_SUFFIX_LENGTH = 4
LAST_USE_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class CreatedSyncKey:
    key: SyncKey
    # Only its hash is stored.
    secret: str


def create_sync_key(workspace: Workspace, name: str) -> CreatedSyncKey:
    secret = SECRET_PREFIX + secrets.token_hex(24)
    key = workspace.sync_keys.create(
        name=name, secret_hash=hash_token(secret), secret_suffix=secret[-SECRET_SUFFIX_LENGTH:]
    )
    return CreatedSyncKey(key, secret)


def revoke_sync_key(workspace: Workspace, key_id: UUID) -> None:
    deleted_count, _ = workspace.sync_keys.filter(id=key_id).delete()
    if not deleted_count:
        raise NotFoundError("not_found", f"Sync key {key_id} does not exist.")


def authenticate_sync_key(secret: str) -> SyncKey | None:
    active_keys = SyncKey.objects.select_related("workspace").filter(workspace__deleted_at=None)
    key = active_keys.filter(secret_hash=hash_token(secret)).first()
    now = timezone.now()
    if key is not None and (key.last_used_at is None or now - key.last_used_at > LAST_USE_RESOLUTION):
        SyncKey.objects.filter(id=key.id).update(last_used_at=now)
    return key


@transaction.atomic
def upsert_external_contact(
    workspace: Workspace, external_id: str, *, name: str, e164s: list[str], company: str | None = None
) -> tuple[Contact, bool]:
    """Return the contact and whether it is new. `company` None keeps the present one; "" removes it."""
    numbers = tuple(parse_contact_numbers(e164s, workspace.country))
    record = ContactRecord(row=1, name=name, e164s=numbers, company=company, external_id=external_id)
    summary = apply_records(workspace, [record], ContactSource.EXTERNAL, dry_run=False)
    if summary.skipped_rows:
        raise InvalidInputError(
            "too_many_numbers", f"The contact would exceed {MAX_NUMBERS_PER_CONTACT} numbers."
        )
    return workspace.contacts.get(external_id=external_id), bool(summary.created_count)


@transaction.atomic
def delete_external_contact(workspace: Workspace, external_id: str) -> None:
    """An unknown `external_id` is not an error, so that a request can be repeated."""
    counter = lock_contacts(workspace.id)
    if contact := workspace.contacts.filter(external_id=external_id).first():
        remove_contact(counter, contact)
