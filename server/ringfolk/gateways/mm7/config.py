from dataclasses import dataclass, field
from enum import StrEnum


class Mm7Version(StrEnum):
    RELEASE_5 = "5.3.0"
    RELEASE_6 = "6.8.0"


class Authentication(StrEnum):
    """How Ringfolk identifies itself to the carrier."""

    BASIC = "basic"
    BEARER = "bearer"
    # No HTTP credentials: the carrier checks the VASPID element and the client's address.
    VASP_ID = "vasp_id"


class GroupMode(StrEnum):
    # One request lists every recipient, and the carrier delivers to each.
    SINGLE = "single"
    # One request per recipient lists the other recipients as displayOnly.
    PER_RECIPIENT = "per_recipient"


@dataclass(frozen=True)
class Mm7Config:
    url: str
    # The HTTP Basic credentials that the carrier's requests must carry.
    inbound_username: str
    inbound_password: str = field(repr=False)
    authentication: Authentication = Authentication.BASIC
    username: str = ""
    # The password for `Authentication.BASIC`, or the token for `Authentication.BEARER`.
    password: str = field(default="", repr=False)
    vasp_id: str = field(default="", repr=False)
    vas_id: str = ""
    version: Mm7Version = Mm7Version.RELEASE_6
    group_mode: GroupMode = GroupMode.SINGLE
    use_plus_prefix: bool = False
    timeout_seconds: float = 60

    def __post_init__(self) -> None:
        required_names = {
            Authentication.BASIC: ["username", "password"],
            Authentication.BEARER: ["password"],
            Authentication.VASP_ID: ["vasp_id"],
        }[self.authentication]
        for name in ["url", "inbound_username", "inbound_password", *required_names]:
            if not getattr(self, name):
                raise ValueError(f"MM7 {name} must not be empty with authentication={self.authentication}")
