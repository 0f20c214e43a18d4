// The connection and the event table import every feature, so features must not reach them here.
export {
  emitClientEvent,
  retainSocket,
  subscribeToConnection,
  subscribeToServerEvent,
} from "./socket";
export type { EventContext, ServerEventHandlers, ServerEventName, ServerEvents } from "./types";
