import { accountEventHandlers } from "@/lib/auth/events";
import { callEventHandlers } from "@/lib/calls/call-cache";
import { contactEventHandlers } from "@/lib/contacts/events";
import { firstRunEventHandlers } from "@/lib/first-run";
import { memberEventHandlers } from "@/lib/members/events";
import { numberEventHandlers } from "@/lib/numbers/events";
import { routingEventHandlers } from "@/lib/routing/events";
import { threadEventHandlers } from "@/lib/threads/event-handlers";

import type { EventContext, ServerEventHandlers, ServerEventName, ServerEvents } from "./types";

/** Every feature's cache updates. Several features may handle the same event. */
const EVENT_TABLE: ServerEventHandlers[] = [
  accountEventHandlers,
  callEventHandlers,
  contactEventHandlers,
  firstRunEventHandlers,
  memberEventHandlers,
  numberEventHandlers,
  routingEventHandlers,
  threadEventHandlers,
];

export function applyServerEvent<Name extends ServerEventName>(
  name: Name,
  payload: ServerEvents[Name],
  context: EventContext,
): void {
  for (const handlers of EVENT_TABLE) handlers[name]?.(payload, context);
}
