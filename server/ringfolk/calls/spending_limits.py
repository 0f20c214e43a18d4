"""Daily limits on the calls that the trunk charges most for. Each attempt counts, answered or not."""

import logging

from ringfolk.accounts.models import Workspace
from ringfolk.core.phone_numbers import is_international_number
from ringfolk.core.rate_limits import consume_rate_limit, enforce_rate_limit

logger = logging.getLogger(__name__)


def enforce_international_limit(workspace: Workspace, e164: str) -> None:
    if is_international_number(e164, workspace.country):
        enforce_rate_limit("international_call_per_workspace", str(workspace.id), "international_call_limit")


def consume_forward_limits(workspace: Workspace, e164: str) -> bool:
    """Count a flow's call to `e164`, and return whether it is within the limits."""
    limit_names = ["forward_per_workspace"]
    if is_international_number(e164, workspace.country):
        limit_names.append("international_call_per_workspace")
    for limit_name in limit_names:
        if not consume_rate_limit(limit_name, str(workspace.id)):
            logger.warning("Workspace %s exceeded %s, so a forward is skipped", workspace.id, limit_name)
            return False
    return True
