"""The numbers that workspaces can buy."""

from typing import Protocol

import phonenumbers
from django.conf import settings
from django.utils.module_loading import import_string

from ringfolk.numbers.models import InventoryNumber, NumberStatus, PhoneNumber

MAX_LISTED_NUMBERS = 20


class NumberInventory(Protocol):
    def list_numbers(self, country: str, e164_prefix: str) -> list[str]:
        """Return the operator's numbers that start with `e164_prefix`, sorted, owned or not."""


class DatabaseInventory:
    """The numbers that `manage.py load_numbers` stored."""

    def list_numbers(self, country: str, e164_prefix: str) -> list[str]:
        numbers = InventoryNumber.objects.filter(country=country, e164__startswith=e164_prefix)
        return list(numbers.order_by("e164").values_list("e164", flat=True))


def list_unowned_numbers(country: str, e164_prefix: str) -> list[str]:
    inventory: NumberInventory = import_string(settings.NUMBER_INVENTORY)()
    owned_numbers = PhoneNumber.objects.filter(status=NumberStatus.ACTIVE, e164__startswith=e164_prefix)
    owned_e164s = set(owned_numbers.values_list("e164", flat=True))
    return [e164 for e164 in inventory.list_numbers(country, e164_prefix) if e164 not in owned_e164s]


def list_available_numbers(country: str, area_code: str) -> list[str]:
    """`area_code` may include the national trunk prefix, as London's `020` does."""
    trunk_prefix = phonenumbers.ndd_prefix_for_region(country, True) or ""
    e164_prefix = f"+{phonenumbers.country_code_for_region(country)}{area_code.removeprefix(trunk_prefix)}"
    return list_unowned_numbers(country, e164_prefix)[:MAX_LISTED_NUMBERS]
