import json

import phonenumbers
from django.core.management.base import BaseCommand

from ringfolk.core.phone_numbers import build_emergency_pattern


class Command(BaseCommand):
    help = "Prints each country's emergency number pattern as JSON, for the app to match offline."

    def handle(self, *args: object, **options: object) -> None:
        countries = sorted(phonenumbers.SUPPORTED_REGIONS)
        patterns_by_country = {country: build_emergency_pattern(country) for country in countries}
        self.stdout.write(json.dumps(patterns_by_country, indent=2))
