from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.dates import get_day_end, get_day_start, require_ordered_days
from ringfolk.numbers.selectors import get_visible_number_ids


@dataclass(frozen=True)
class Scope:
    """The numbers and the time range that a search covers. Contacts depend only on the workspace."""

    workspace: Workspace
    # None for every number of the workspace.
    number_ids: list[UUID] | None
    start: datetime | None
    end: datetime | None

    def includes_number(self, number_id: UUID) -> bool:
        return self.number_ids is None or number_id in self.number_ids


def build_scope(user: User, first_day: date | None, last_day: date | None) -> Scope:
    require_ordered_days(first_day, last_day)
    workspace = get_workspace(user)
    return Scope(
        workspace=workspace,
        number_ids=None if user.is_admin else get_visible_number_ids(user),
        start=get_day_start(first_day, workspace.timezone) if first_day else None,
        end=get_day_end(last_day, workspace.timezone) if last_day else None,
    )
