import type { QueryClient } from "@tanstack/react-query";

import type { Schemas } from "@/lib/api";

/** Payloads by event name, generated from the server's event definitions. */
export type ServerEvents = Schemas["ServerEvents"];
export type ServerEventName = keyof ServerEvents;

export interface ClientEvents {
  "presence:set": { status: "available" | "away" };
  "typing:set": { threadId: string };
}

export interface EventContext {
  queryClient: QueryClient;
  /** The signed-in user. */
  userId: string;
}

/** One feature's rows of the event table. */
export type ServerEventHandlers = {
  [Name in ServerEventName]?: (payload: ServerEvents[Name], context: EventContext) => void;
};
