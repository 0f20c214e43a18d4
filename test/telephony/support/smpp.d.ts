/** The part of the untyped `smpp` package that the test SMSC uses. */
declare module "smpp" {
  import type { Server } from "node:net";

  export interface Pdu {
    command: string;
    destination_addr: string;
    short_message: { message: string };
    response(fields?: object): Pdu;
  }

  export interface Session {
    on(event: "pdu" | "error", listener: (pdu: Pdu) => void): void;
    send(pdu: Pdu): void;
    deliver_sm(fields: object): void;
    destroy(): void;
  }

  export function createServer(onSession: (session: Session) => void): Server;
}
