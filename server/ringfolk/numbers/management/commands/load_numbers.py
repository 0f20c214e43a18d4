from argparse import ArgumentParser
from typing import Any

import phonenumbers
from django.core.management.base import BaseCommand, CommandError

from ringfolk.core.phone_numbers import find_e164
from ringfolk.numbers.models import InventoryNumber


def build_inventory_number(text: str) -> InventoryNumber:
    e164 = find_e164(text, None)
    if e164 is None:
        raise CommandError(f"{text!r} is not a valid international number, such as +12125550100.")
    return InventoryNumber(
        e164=e164, country=str(phonenumbers.region_code_for_number(phonenumbers.parse(e164)))
    )


class Command(BaseCommand):
    help = "Adds numbers that the carrier routes to this server to the inventory that workspaces buy from."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("numbers", nargs="+", help="international numbers, such as +12125550100")
        parser.add_argument("--remove", action="store_true", help="remove the numbers from the inventory")

    def handle(self, *args: object, **options: Any) -> None:
        numbers = [build_inventory_number(text) for text in options["numbers"]]
        if options["remove"]:
            InventoryNumber.objects.filter(e164__in=[number.e164 for number in numbers]).delete()
        else:
            InventoryNumber.objects.bulk_create(numbers, ignore_conflicts=True)
        self.stdout.write(f"The inventory holds {InventoryNumber.objects.count()} numbers.")
