import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

import type { OutboxEntry } from "@/lib/outbox";

import type { TimelineItem } from "./types";

const MAX_RUN_GAP_MINUTES = 5;

export interface TimelineRow {
  /** The same before and after the server accepts an outbox entry. */
  key: string;
  content: TimelineItem | OutboxEntry;
  createdAt: string;
  isFirstOfDay: boolean;
  /** A run is consecutive messages of one sender and status. Only its last has a footer. */
  isLastOfRun: boolean;
}

export function isOutboxEntry(content: TimelineRow["content"]): content is OutboxEntry {
  return "queuedAt" in content;
}

function getRowKey(content: TimelineRow["content"]): string {
  if (isOutboxEntry(content)) return content.clientId;
  const isWrittenItem = content.type === "message" || content.type === "note";
  return (isWrittenItem && content.clientId) || content.id;
}

function getCreatedAt(content: TimelineRow["content"]): string {
  return isOutboxEntry(content) ? new Date(content.queuedAt).toISOString() : content.createdAt;
}

/** Null for content that never joins a run, such as a failed message with its retry button. */
function getRunKey(content: TimelineRow["content"]): string | null {
  if (content.type !== "message") return null;
  if (isOutboxEntry(content)) return content.failureCode === null ? "outbox" : null;
  if (content.status === "failed") return null;
  return [content.senderUserId, content.fromAddress, content.status].join();
}

function isSameRun(earlier: TimelineRow["content"], later: TimelineRow["content"]): boolean {
  const [earlierTime, laterTime] = [getCreatedAt(earlier), getCreatedAt(later)];
  return (
    getRunKey(earlier) !== null &&
    getRunKey(earlier) === getRunKey(later) &&
    isSameDay(earlierTime, laterTime) &&
    differenceInMinutes(laterTime, earlierTime) < MAX_RUN_GAP_MINUTES
  );
}

/**
 * Orders `items` (newest first) oldest first and appends `entries`. An entry is left out once its
 * item is present, because the event can arrive before the HTTP response.
 */
export function buildTimelineRows(items: TimelineItem[], entries: OutboxEntry[]): TimelineRow[] {
  const itemKeys = new Set(items.map(getRowKey));
  const unsentEntries = entries.filter((entry) => !itemKeys.has(entry.clientId));
  const contents = [...[...items].reverse(), ...unsentEntries];

  return contents.map((content, index) => {
    const [previous, next] = [contents[index - 1], contents[index + 1]];
    const createdAt = getCreatedAt(content);
    return {
      key: getRowKey(content),
      content,
      createdAt,
      isFirstOfDay: !previous || !isSameDay(getCreatedAt(previous), createdAt),
      isLastOfRun: !next || !isSameRun(content, next),
    };
  });
}
