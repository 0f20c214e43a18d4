import type { OutboxEntry } from "@/lib/outbox";
import type {
  Attachment,
  Counterpart,
  Message,
  Note,
  Snippet,
  Thread,
  TimelineItem,
  TimelinePage,
  Transfer,
} from "@/lib/threads/types";

import { ALEX, DANA, MAIN_NUMBER, WORKSPACE } from "./accounts";

export const CUSTOMER_E164 = "+12125550142";
export const THREAD_ID = "thread-1";
const CREATED_AT = "2027-01-08T14:00:00Z";

export function buildCounterpart(overrides: Partial<Counterpart> = {}): Counterpart {
  return {
    address: CUSTOMER_E164,
    contactId: "contact-maria",
    name: "Maria Santos",
    company: null,
    isBlocked: false,
    isOptedOut: false,
    ...overrides,
  };
}

export function buildSnippet(overrides: Partial<Snippet> = {}): Snippet {
  return {
    type: "message",
    itemId: "message-1",
    text: "The heater is leaking.",
    direction: "in",
    userId: null,
    fromAddress: CUSTOMER_E164,
    messageStatus: "received",
    mediaCount: 0,
    imageCount: 0,
    callState: null,
    durationSec: 0,
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  const { counterparts = [buildCounterpart()] } = overrides;
  return {
    id: THREAD_ID,
    workspaceId: WORKSPACE.id,
    numberId: MAIN_NUMBER.id,
    counterpartE164s: counterparts.map(({ address }) => address),
    counterparts,
    assigneeId: null,
    state: "open",
    lastActivityAt: CREATED_AT,
    unreadBy: [],
    snippet: buildSnippet(),
    sendRestriction: null,
    version: 1,
    ...overrides,
  };
}

export function buildInboundMessage(overrides: Partial<Message> = {}): Message {
  return {
    type: "message",
    id: "message-1",
    threadId: THREAD_ID,
    clientId: null,
    direction: "in",
    body: "The heater is leaking.",
    media: [],
    senderUserId: null,
    fromAddress: CUSTOMER_E164,
    status: "received",
    failureReason: null,
    isAutoReply: false,
    providerId: null,
    version: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildOutboundMessage(overrides: Partial<Message> = {}): Message {
  return buildInboundMessage({
    id: "message-2",
    direction: "out",
    body: "We can be there at 10.",
    senderUserId: ALEX.id,
    fromAddress: null,
    status: "sent",
    createdAt: "2027-01-08T14:10:00Z",
    ...overrides,
  });
}

export function buildPicture(overrides: Partial<Attachment> = {}): Attachment {
  return {
    key: "media-1",
    mime: "image/jpeg",
    bytes: 48_000,
    filename: "leak.jpg",
    width: 800,
    height: 600,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Note> = {}): Note {
  return {
    type: "note",
    id: "note-1",
    threadId: THREAD_ID,
    callId: null,
    clientId: null,
    authorId: DANA.id,
    body: "Spare valve is in the van.",
    createdAt: "2027-01-08T14:20:00Z",
    editedAt: null,
    ...overrides,
  };
}

export function buildThreadTransfer(overrides: Partial<Transfer> = {}): Transfer {
  return {
    type: "transfer",
    id: "transfer-1",
    threadId: THREAD_ID,
    callId: null,
    fromUserId: DANA.id,
    toUserId: ALEX.id,
    toE164: null,
    kind: "cold",
    createdAt: "2027-01-08T14:30:00Z",
    ...overrides,
  };
}

/** `results` are newest first. */
export function buildTimelinePage(
  results: TimelineItem[],
  cursors: Partial<Omit<TimelinePage, "results">> = {},
): TimelinePage {
  return { results, next: null, previous: null, ...cursors };
}

export function buildOutboxEntry(overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    clientId: "client-1",
    type: "message",
    threadId: THREAD_ID,
    numberId: MAIN_NUMBER.id,
    counterpartE164s: [CUSTOMER_E164],
    body: "On my way.",
    attachments: [],
    queuedAt: Date.parse("2027-01-08T15:00:00Z"),
    failureCode: null,
    ...overrides,
  };
}
