from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed.calls import seed_calls
from dev.seed.customers import seed_customers
from dev.seed.routing import seed_routing
from dev.seed.team import EMAIL_DOMAIN, seed_team
from dev.seed.threads import seed_threads
from ringfolk.accounts.models import User


@transaction.atomic
def seed_demo_workspace() -> None:
    team = seed_team()
    seed_customers(team)
    seed_threads(team)
    seed_routing(team)
    seed_calls(team)


class Command(BaseCommand):
    help = "Creates the demo workspace unless it exists, and prints its test logins."

    def handle(self, *args: object, **options: object) -> None:
        demo_users = User.objects.filter(email__endswith=f"@{EMAIL_DOMAIN}").exclude(workspace=None)
        if not demo_users.exists():
            seed_demo_workspace()
        self.stdout.write("Test logins:")
        for user in demo_users.filter(removed_at=None).order_by("email"):
            self.stdout.write(f"  {user.email} ({user.role})")
