import { once } from "node:events";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import { connect } from "node:net";
import path from "node:path";

import { decodeWav, type Listener, TONES } from "./audio";
import { BackgroundProcess, createWorkDirectory, SCRIPT_DIRECTORY, waitUntil } from "./processes";

/** The ports match asterisk-site/pjsip.conf: `customer` calls in, and `external` is dialed. */
const TELEPHONES = {
  customer: { e164: "+12125550142", sipPort: 5070, controlPort: 4470 },
  external: { e164: "+12125550177", sipPort: 5072, controlPort: 4472 },
};

/** A baresip process on the carrier's side of the trunk. */
export class Telephone implements Listener {
  readonly e164: string;
  private readonly directory: string;
  private readonly process: BackgroundProcess;

  constructor(readonly name: keyof typeof TELEPHONES) {
    const { e164, sipPort, controlPort } = TELEPHONES[name];
    this.e164 = e164;
    this.directory = createWorkDirectory(name);
    const script = path.join(SCRIPT_DIRECTORY, "start-baresip.sh");
    const options = [this.directory, e164, sipPort, controlPort, TONES[name]].map(String);
    this.process = new BackgroundProcess(name, [script, ...options]);
  }

  async start(): Promise<void> {
    this.listRecordings().forEach((file) => rmSync(file));
    await this.process.start().waitForOutput("baresip is ready");
  }

  async stop(): Promise<void> {
    while ((await this.countCalls()) > 0) await this.hangUp();
    await this.process.kill();
  }

  async dial(e164: string): Promise<void> {
    await this.sendCommand("dial", `sip:${e164}@127.0.0.1:5060`);
  }

  async answer(): Promise<void> {
    await waitUntil(`${this.name} rings`, async () => (await this.countCalls()) > 0);
    await this.sendCommand("accept");
  }

  async pressDigit(digit: string): Promise<void> {
    await this.sendCommand("sndcode", digit);
  }

  async hangUp(): Promise<void> {
    await this.sendCommand("hangup");
  }

  async waitForHangup(): Promise<void> {
    await waitUntil(`${this.name} has no call`, async () => (await this.countCalls()) === 0);
  }

  async waitForDigit(digit: string): Promise<void> {
    await this.process.waitForOutput(`received event: '${digit}'`);
  }

  async readAudio(): Promise<Float32Array> {
    return this.readAudioOfEveryCall().at(-1) ?? new Float32Array();
  }

  readAudioOfEveryCall(): Float32Array[] {
    return this.listRecordings().map((file) => decodeWav(readFileSync(file)));
  }

  private listRecordings(): string[] {
    return readdirSync(this.directory)
      .filter((name) => name.endsWith("-dec.wav"))
      .sort()
      .map((name) => path.join(this.directory, name));
  }

  private async countCalls(): Promise<number> {
    return (await this.sendCommand("listcalls")).split("[line").length - 1;
  }

  /** Sends a netstring to ctrl_tcp, and returns the response's data among its event messages. */
  private async sendCommand(command: string, params = ""): Promise<string> {
    const socket = connect(TELEPHONES[this.name].controlPort, "127.0.0.1");
    await once(socket, "connect");
    const request = JSON.stringify({ command, params });
    socket.write(`${request.length}:${request},`);
    let received = "";
    for await (const chunk of socket) {
      received += chunk;
      const response = /\{"response":true.*?"\}(?=,(\d+:|$))/.exec(received);
      if (response) return JSON.parse(response[0]).data;
    }
    throw new Error(`baresip closed the connection during "${command}".`);
  }
}
