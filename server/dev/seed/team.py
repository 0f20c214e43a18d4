"""The demo workspace with its members, who are the test logins, and its numbers."""

from dataclasses import dataclass

from ringfolk.accounts.models import Role, User, UserStatus, Workspace
from ringfolk.numbers.models import PhoneNumber

WORKSPACE_NAME = "Harbor Plumbing"
EMAIL_DOMAIN = "harborplumbing.example"


@dataclass(frozen=True)
class DemoTeam:
    workspace: Workspace
    alex: User
    dana: User
    marcus: User
    priya: User
    tom: User
    main_number: PhoneNumber
    emergency_number: PhoneNumber
    mailer_number: PhoneNumber


def seed_team() -> DemoTeam:
    workspace = Workspace.objects.create(name=WORKSPACE_NAME, country="US", timezone="America/New_York")

    def create_user(name: str, **fields: str) -> User:
        email = f"{name.split()[0].lower()}@{EMAIL_DOMAIN}"
        return User.objects.create(workspace=workspace, email=email, name=name, **fields)

    def create_number(e164: str, label: str, users: list[User], **fields: object) -> PhoneNumber:
        shared_with = [user.id for user in users]
        return workspace.numbers.create(e164=e164, label=label, shared_with=shared_with, **fields)

    alex = create_user("Alex Rivera", role=Role.ADMIN)
    dana = create_user("Dana Whitfield")
    marcus = create_user("Marcus Lee")
    priya = create_user("Priya Shah")
    tom = create_user("Tom Becker", status=UserStatus.AWAY)
    everyone = [alex, dana, marcus, priya, tom]
    main_number = create_number(
        "+12125550100", "Main", everyone, campaign_tag="website", recording_enabled=True
    )
    emergency_number = create_number("+12125550101", "Emergency", [alex, marcus, tom])
    mailer_number = create_number(
        "+12125550102",
        "Spring mailer",
        [alex, dana, marcus, priya],
        campaign_tag="spring",
        recording_enabled=True,
    )
    return DemoTeam(workspace, alex, dana, marcus, priya, tom, main_number, emergency_number, mailer_number)
