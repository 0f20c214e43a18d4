from ringfolk.core.phone_numbers import find_e164

AREA_PREFIX_LENGTH = len("+1212")


class FakeInventory:
    """Offers the fictional numbers 555-0100 to 555-0199 in every valid North American area code."""

    def list_numbers(self, country: str, e164_prefix: str) -> list[str]:
        candidates = (f"{e164_prefix[:AREA_PREFIX_LENGTH]}55501{index:02}" for index in range(100))
        return [e164 for e164 in candidates if e164.startswith(e164_prefix) and find_e164(e164, country)]
