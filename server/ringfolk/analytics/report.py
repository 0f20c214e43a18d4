from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from ringfolk.accounts.models import User
from ringfolk.analytics.queries import CallGroup, MessageGroup, count_calls, count_messages
from ringfolk.analytics.scope import Scope


@dataclass
class CallCounts:
    answered: int = 0
    voicemail: int = 0
    missed: int = 0
    outbound: int = 0
    total_wait_seconds: float = 0

    @property
    def inbound(self) -> int:
        return self.answered + self.voicemail + self.missed

    @property
    def average_wait_seconds(self) -> float | None:
        return round(self.total_wait_seconds / self.answered, 2) if self.answered else None

    def add_group(self, group: CallGroup) -> None:
        match group.outcome:
            case "answered":
                self.answered += group.call_count
                self.total_wait_seconds += group.total_wait_seconds
            case "voicemail":
                self.voicemail += group.call_count
            case "missed":
                self.missed += group.call_count
            case "outbound":
                self.outbound += group.call_count


@dataclass
class MessageCounts:
    sent: int = 0
    received: int = 0

    def add_group(self, group: MessageGroup) -> None:
        self.sent += group.sent_count
        self.received += group.received_count


@dataclass
class DayCounts:
    date: date
    calls: CallCounts = field(default_factory=CallCounts)
    messages: MessageCounts = field(default_factory=MessageCounts)


@dataclass
class HourCounts:
    hour: int
    calls: CallCounts = field(default_factory=CallCounts)


@dataclass
class CampaignCounts:
    tag: str | None
    calls: CallCounts


@dataclass
class MemberCounts:
    user_id: UUID
    name: str
    is_removed: bool
    answered_calls: int
    outbound_calls: int
    sent_messages: int


@dataclass
class Report:
    scope: Scope
    calls: CallCounts
    messages: MessageCounts
    days: list[DayCounts]
    hours: list[HourCounts]
    campaigns: list[CampaignCounts]
    members: list[MemberCounts]


def build_report(scope: Scope) -> Report:
    calls, messages = CallCounts(), MessageCounts()
    days = [DayCounts(day) for day in scope.days]
    hours = [HourCounts(hour) for hour in range(24)]
    calls_by_tag: dict[str | None, CallCounts] = defaultdict(CallCounts)
    calls_by_user: dict[UUID | None, CallCounts] = defaultdict(CallCounts)
    messages_by_user: dict[UUID | None, MessageCounts] = defaultdict(MessageCounts)
    for call_group in count_calls(scope):
        match call_group.grouping:
            case "day":
                calls.add_group(call_group)
                days[call_group.day_index].calls.add_group(call_group)
            case "hour":
                hours[call_group.hour].calls.add_group(call_group)
            case "campaign":
                calls_by_tag[call_group.campaign_tag or None].add_group(call_group)
            case "member":
                calls_by_user[call_group.user_id].add_group(call_group)
    for message_group in count_messages(scope):
        if message_group.day_index is None:
            messages_by_user[message_group.sender_id].add_group(message_group)
        else:
            messages.add_group(message_group)
            days[message_group.day_index].messages.add_group(message_group)
    members = _list_members(scope, calls_by_user, messages_by_user)
    return Report(scope, calls, messages, days, hours, _list_campaigns(calls_by_tag), members)


def _list_campaigns(calls_by_tag: dict[str | None, CallCounts]) -> list[CampaignCounts]:
    campaigns = [CampaignCounts(tag, calls) for tag, calls in calls_by_tag.items() if calls.inbound]
    return sorted(
        campaigns, key=lambda campaign: (campaign.tag is None, -campaign.calls.inbound, campaign.tag)
    )


def _list_members(
    scope: Scope,
    calls_by_user: dict[UUID | None, CallCounts],
    messages_by_user: dict[UUID | None, MessageCounts],
) -> list[MemberCounts]:
    members = [
        MemberCounts(
            user_id=user.id,
            name=user.name or user.email,
            is_removed=user.is_removed,
            answered_calls=calls_by_user.get(user.id, CallCounts()).answered,
            outbound_calls=calls_by_user.get(user.id, CallCounts()).outbound,
            sent_messages=messages_by_user.get(user.id, MessageCounts()).sent,
        )
        for user in User.objects.filter(workspace=scope.workspace)
        if not user.is_removed or user.id in calls_by_user or user.id in messages_by_user
    ]
    return sorted(members, key=lambda member: (-member.answered_calls, -member.sent_messages, member.name))
