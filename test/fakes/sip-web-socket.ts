import { FAKE_SDP } from "./call-audio-native-modules";

function readHeader(message: string, name: string): string {
  return new RegExp(`^${name}: (.*)$`, "m").exec(message)?.[1] ?? "";
}

function formatMessage(startLine: string, headers: string[], body = ""): string {
  return [startLine, ...headers, `Content-Length: ${body.length}`, "", body].join("\r\n");
}

/** Replaces the global `WebSocket` with a SIP server that challenges and then accepts a call. */
export class FakeSipWebSocket {
  static instances: FakeSipWebSocket[] = [];

  readonly OPEN = 1;
  readonly requests: string[] = [];
  readyState = 0;
  onopen = (): void => {};
  onclose = (_event: { wasClean: boolean }): void => {};
  onmessage = (_event: { data: string }): void => {};

  constructor(readonly url: string) {
    FakeSipWebSocket.instances.push(this);
    setTimeout(() => {
      this.readyState = this.OPEN;
      this.onopen();
    });
  }

  findLastRequest(method: string): string | undefined {
    return this.requests.findLast((request) => request.startsWith(`${method} `));
  }

  send(message: string): void {
    if (message.startsWith("SIP/2.0")) return;
    this.requests.push(message);
    if (message.startsWith("ACK")) return;
    if (!message.startsWith("INVITE")) {
      this.sendResponse(message, "200 OK");
    } else if (readHeader(message, "Authorization")) {
      const headers = ["Contact: <sip:switch@192.0.2.1>", "Content-Type: application/sdp"];
      this.sendResponse(message, "200 OK", headers, FAKE_SDP);
    } else {
      const challenge = 'WWW-Authenticate: Digest realm="asterisk", nonce="1", algorithm=MD5';
      this.sendResponse(message, "401 Unauthorized", [challenge]);
    }
  }

  close(): void {
    this.readyState = 3;
  }

  loseConnection(): void {
    this.close();
    this.onclose({ wasClean: false });
  }

  sendBye(): void {
    const ack = this.findLastRequest("ACK") ?? "";
    const caller = readHeader(ack, "From");
    const data = formatMessage(`BYE ${/<(.*)>/.exec(caller)?.[1]} SIP/2.0`, [
      "Via: SIP/2.0/WS 192.0.2.1;branch=z9hG4bKbye",
      `From: ${readHeader(ack, "To")}`,
      `To: ${caller}`,
      `Call-ID: ${readHeader(ack, "Call-ID")}`,
      "CSeq: 1 BYE",
    ]);
    this.onmessage({ data });
  }

  private sendResponse(request: string, status: string, headers: string[] = [], body = ""): void {
    const copiedHeaders = ["Via", "From", "Call-ID", "CSeq"].map(
      (name) => `${name}: ${readHeader(request, name)}`,
    );
    const toHeader = `To: ${readHeader(request, "To").split(";tag")[0]};tag=switch`;
    const data = formatMessage(`SIP/2.0 ${status}`, [...copiedHeaders, toHeader, ...headers], body);
    setTimeout(() => this.onmessage({ data }));
  }
}
