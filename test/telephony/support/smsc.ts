import { randomUUID } from "node:crypto";

import { createServer, type Pdu, type Session } from "smpp";

import { waitUntil } from "./processes";

const INTERNATIONAL_NUMBER_TYPE = 1;

/** A carrier's SMPP server that accepts any account. */
export class Smsc {
  static readonly PORT = 2775;

  readonly submittedTexts: { to: string; body: string }[] = [];
  private boundSession: Session | null = null;
  private readonly server = createServer((session) => {
    session.on("pdu", (pdu) => this.handlePdu(session, pdu));
    // The tests kill the client.
    session.on("error", () => session.destroy());
  });

  start(): void {
    this.server.listen(Smsc.PORT, "127.0.0.1");
  }

  stop(): void {
    this.server.close();
  }

  async deliverText(fromE164: string, toE164: string, body: string): Promise<void> {
    await waitUntil("the server binds to the SMSC", () => this.boundSession !== null);
    this.boundSession?.deliver_sm({
      source_addr_ton: INTERNATIONAL_NUMBER_TYPE,
      source_addr: fromE164.slice(1),
      dest_addr_ton: INTERNATIONAL_NUMBER_TYPE,
      destination_addr: toE164.slice(1),
      short_message: body,
    });
  }

  private handlePdu(session: Session, pdu: Pdu): void {
    if (pdu.command.endsWith("_resp")) return;
    if (pdu.command === "bind_transceiver") this.boundSession = session;
    if (pdu.command === "submit_sm") {
      this.submittedTexts.push({ to: `+${pdu.destination_addr}`, body: pdu.short_message.message });
    }
    session.send(pdu.response({ message_id: randomUUID() }));
  }
}
