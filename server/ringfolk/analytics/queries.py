"""Counts calls and messages. Each table is scanned once, for every grouping together.

A row's day is found among the precomputed day starts. That follows daylight saving changes, and is
several times faster than converting each row's time to the workspace's zone.
"""

from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection

from ringfolk.analytics.scope import Scope

CALL_COUNTS_SQL = """
    WITH counted_call AS (
        SELECT
            width_bucket(started_at, %(day_starts)s::timestamptz[]) - 1 AS day_index,
            date_part('hour', started_at AT TIME ZONE %(timezone)s)::integer AS hour,
            campaign_tag,
            CASE WHEN direction = 'out' THEN placed_by_id ELSE answered_by_id END AS user_id,
            CASE
                WHEN direction = 'out' THEN 'outbound'
                WHEN answered_at IS NOT NULL THEN 'answered'
                WHEN state = 'voicemail' THEN 'voicemail'
                ELSE 'missed'
            END AS outcome,
            date_part('epoch', answered_at - started_at) AS wait_seconds
        FROM calls_call
        WHERE workspace_id = %(workspace_id)s
            AND number_id = ANY(%(number_ids)s::uuid[])
            AND started_at >= %(start)s AND started_at < %(end)s
            AND NOT is_blocked
            -- An inbound call that is still ringing has no outcome yet.
            AND (direction = 'out' OR answered_at IS NOT NULL OR ended_at IS NOT NULL)
        -- Without this optimization fence, the planner overestimates the groups and sorts for each grouping.
        OFFSET 0
    )
    SELECT
        CASE
            WHEN grouping(day_index) = 0 THEN 'day'
            WHEN grouping(hour) = 0 THEN 'hour'
            WHEN grouping(campaign_tag) = 0 THEN 'campaign'
            ELSE 'member'
        END,
        day_index, hour, campaign_tag, user_id, outcome, count(*), coalesce(sum(wait_seconds), 0)
    FROM counted_call
    GROUP BY outcome, GROUPING SETS (day_index, hour, campaign_tag, user_id)
"""
# The conditions on is_blocked and status are those of the index message_counted.
MESSAGE_COUNTS_SQL = """
    WITH daily_count AS (
        -- One index range for each day is faster than computing and hashing each message's day.
        SELECT day.ordinal - 1 AS day_index, sender_count.*
        FROM unnest(%(day_starts)s::timestamptz[], %(day_ends)s::timestamptz[])
            WITH ORDINALITY AS day (start_at, end_at, ordinal),
        LATERAL (
            SELECT sender_user_id, count(*) AS total, count(*) FILTER (WHERE direction = 'out') AS sent
            FROM messaging_message
            WHERE number_id = ANY(%(number_ids)s::uuid[])
                AND created_at >= day.start_at AND created_at < day.end_at
                AND NOT is_blocked AND status NOT IN ('queued', 'failed')
            GROUP BY sender_user_id
        ) AS sender_count
    )
    SELECT day_index, sender_user_id, sum(sent)::bigint, sum(total - sent)::bigint
    FROM daily_count
    GROUP BY GROUPING SETS (day_index, sender_user_id)
"""


class CallGroup(NamedTuple):
    # Names the one field, of the next four, that has a meaning in this row.
    grouping: str
    day_index: int
    hour: int
    campaign_tag: str | None
    user_id: UUID | None
    outcome: str
    call_count: int
    total_wait_seconds: float


class MessageGroup(NamedTuple):
    # None if the row counts the messages of `sender_id` on every day.
    day_index: int | None
    sender_id: UUID | None
    sent_count: int
    received_count: int


def count_calls(scope: Scope) -> list[CallGroup]:
    with connection.cursor() as cursor:
        cursor.execute(CALL_COUNTS_SQL, _build_parameters(scope))
        return [CallGroup(*row) for row in cursor.fetchall()]


def count_messages(scope: Scope) -> list[MessageGroup]:
    with connection.cursor() as cursor:
        cursor.execute(MESSAGE_COUNTS_SQL, _build_parameters(scope))
        return [MessageGroup(*row) for row in cursor.fetchall()]


def _build_parameters(scope: Scope) -> dict[str, Any]:
    return {
        "workspace_id": scope.workspace.id,
        # Without the POSIX colon, PostgreSQL reads a zone such as CET as an abbreviation with a fixed offset.
        "timezone": f":{scope.workspace.timezone}",
        "number_ids": scope.number_ids,
        "day_starts": scope.day_starts,
        "day_ends": [*scope.day_starts[1:], scope.end],
        "start": scope.day_starts[0],
        "end": scope.end,
    }
