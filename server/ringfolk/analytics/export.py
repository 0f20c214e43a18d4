import csv
import io
from collections.abc import Iterator

from ringfolk.analytics.report import CallCounts, MessageCounts, Report
from ringfolk.contacts.export import escape_cell

COLUMNS = [
    "Section",
    "Name",
    "Incoming calls",
    "Answered",
    "Voicemail",
    "Missed",
    "Outgoing calls",
    "Average wait (seconds)",
    "Texts sent",
    "Texts received",
]
# Excel reads a CSV file as UTF-8 only if it starts with this mark.
BYTE_ORDER_MARK = "\ufeff"

Cells = dict[str, str | float | None]


def format_report_csv(report: Report) -> str:
    """Return one table. Its first column names the grouping, so a spreadsheet can filter by it."""
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS)
    writer.writeheader()
    for section, name, cells in _iterate_rows(report):
        writer.writerow({"Section": section, "Name": escape_cell(name), **cells})
    return BYTE_ORDER_MARK + output.getvalue()


def _iterate_rows(report: Report) -> Iterator[tuple[str, str, Cells]]:
    period = f"{report.scope.first_day} to {report.scope.last_day} ({report.scope.workspace.timezone})"
    yield "Total", period, _format_calls(report.calls) | _format_messages(report.messages)
    for day in report.days:
        yield "Day", day.date.isoformat(), _format_calls(day.calls) | _format_messages(day.messages)
    for hour in report.hours:
        yield "Hour", f"{hour.hour:02}:00", _format_calls(hour.calls)
    for campaign in report.campaigns:
        yield "Campaign", campaign.tag or "No tag", _format_calls(campaign.calls)
    for member in report.members:
        cells: Cells = {
            "Answered": member.answered_calls,
            "Outgoing calls": member.outbound_calls,
            "Texts sent": member.sent_messages,
        }
        yield "Member", member.name, cells


def _format_calls(calls: CallCounts) -> Cells:
    return {
        "Incoming calls": calls.inbound,
        "Answered": calls.answered,
        "Voicemail": calls.voicemail,
        "Missed": calls.missed,
        "Outgoing calls": calls.outbound,
        "Average wait (seconds)": calls.average_wait_seconds,
    }


def _format_messages(messages: MessageCounts) -> Cells:
    return {"Texts sent": messages.sent, "Texts received": messages.received}
