"""A thread's counterparts, and whether each can receive a message."""

import hashlib
import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import models

from ringfolk.contacts.selectors import ContactLabel, get_contacts_by_e164
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.numbers.models import PhoneNumber
from ringfolk.threads.models import CounterpartStatus, Thread

MAX_RECIPIENTS = 10
# An E.164 number or a short code. An alphanumeric sender name cannot receive messages.
REPLY_ADDRESS_PATTERN = re.compile(r"\+?[0-9]{3,15}")
STATUSES_QUERY = CompiledQuery(
    CounterpartStatus.objects.filter(
        workspace_id=Parameter("workspace_id"), address__any=Parameter("addresses")
    )
)


class SendRestriction(models.TextChoices):
    """Why a thread accepts no outbound message. Each value is also the error code of a refused send."""

    NUMBER_RELEASED = "number_released"
    WITHHELD = "withheld"
    NO_REPLY_ADDRESS = "no_reply_address"
    TOO_MANY_RECIPIENTS = "too_many_recipients"
    BLOCKED = "blocked"
    OPTED_OUT = "opted_out"


@dataclass(frozen=True)
class Counterpart:
    address: str
    contact_id: UUID | None
    name: str | None
    company: str | None
    is_blocked: bool
    is_opted_out: bool

    def format_name(self, country: str) -> str:
        return self.name or format_phone_number(self.address, country)


@dataclass(frozen=True)
class ThreadDetails:
    """A thread with everything that its payload needs."""

    thread: Thread
    counterparts: list[Counterpart]
    is_number_active: bool

    @property
    def send_restriction(self) -> SendRestriction | None:
        if not self.is_number_active:
            return SendRestriction.NUMBER_RELEASED
        if not self.counterparts:
            return SendRestriction.WITHHELD
        if not all(REPLY_ADDRESS_PATTERN.fullmatch(party.address) for party in self.counterparts):
            return SendRestriction.NO_REPLY_ADDRESS
        if len(self.counterparts) > MAX_RECIPIENTS:
            return SendRestriction.TOO_MANY_RECIPIENTS
        if any(party.is_blocked for party in self.counterparts):
            return SendRestriction.BLOCKED
        if any(party.is_opted_out for party in self.counterparts):
            return SendRestriction.OPTED_OUT
        return None

    def find_counterpart(self, address: str) -> Counterpart | None:
        return next((party for party in self.counterparts if party.address == address), None)

    def format_title(self, country: str) -> str:
        return ", ".join(party.format_name(country) for party in self.counterparts) or "No caller ID"


def build_counterpart_key(addresses: Iterable[str]) -> str:
    return hashlib.sha256("\n".join(sorted(set(addresses))).encode()).hexdigest()


def load_counterparts(
    workspace_id: UUID, addresses: Iterable[str], contacts: Mapping[str, ContactLabel | None] | None = None
) -> dict[str, Counterpart]:
    """Return the counterpart of each address, with a constant number of queries.

    Pass `contacts`, by address, if they are already loaded.
    """
    distinct_addresses = list(set(addresses))
    if not distinct_addresses:
        return {}
    if contacts is None:
        contacts = get_contacts_by_e164(workspace_id, distinct_addresses)
    statuses = {
        status.address: status
        for status in STATUSES_QUERY.fetch_all(workspace_id=workspace_id, addresses=distinct_addresses)
    }
    counterparts = {}
    for address in distinct_addresses:
        contact, status = contacts.get(address), statuses.get(address)
        counterparts[address] = Counterpart(
            address=address,
            contact_id=contact.id if contact else None,
            name=(contact.name or None) if contact else None,
            company=(contact.company or None) if contact else None,
            is_blocked=status is not None and status.blocked_at is not None,
            is_opted_out=status is not None and status.is_opted_out,
        )
    return counterparts


def load_thread_details(threads: Sequence[Thread], numbers: Iterable[PhoneNumber]) -> list[ThreadDetails]:
    """Load the details of threads of one workspace. `numbers` includes the number of each."""
    if not threads:
        return []
    addresses = (address for thread in threads for address in thread.counterpart_e164s)
    counterparts = load_counterparts(threads[0].workspace_id, addresses)
    active_number_ids = {number.id for number in numbers if number.is_active}
    return [
        ThreadDetails(
            thread,
            [counterparts[address] for address in thread.counterpart_e164s],
            thread.number_id in active_number_ids,
        )
        for thread in threads
    ]


def get_thread_details(
    thread: Thread, contacts: Mapping[str, ContactLabel | None] | None = None
) -> ThreadDetails:
    counterparts = load_counterparts(thread.workspace_id, thread.counterpart_e164s, contacts)
    return ThreadDetails(
        thread, [counterparts[address] for address in thread.counterpart_e164s], thread.number.is_active
    )
