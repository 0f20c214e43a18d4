/** Replaces `socket.io-client` with one socket that is always connected. */
import type { ServerEventName, ServerEvents } from "@/lib/realtime";

type EventListener = (name: string, payload: unknown) => void;

let eventListener: EventListener | null = null;

export const fakeSocket = {
  connected: true,
  emit: jest.fn(),
  on: jest.fn().mockReturnThis(),
  off: jest.fn().mockReturnThis(),
  offAny: jest.fn().mockReturnThis(),
  disconnect: jest.fn().mockReturnThis(),
  onAny(listener: EventListener): void {
    eventListener = listener;
  },
  receiveEvent<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]): void {
    eventListener?.(name, payload);
  },
};

export function io(): typeof fakeSocket {
  return fakeSocket;
}
