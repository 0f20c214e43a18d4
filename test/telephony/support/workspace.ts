import { expect } from "@playwright/test";

import type { Page, Schemas } from "@/lib/api";
import { HttpClient } from "@/test/e2e/support/http-client";

import { decodeWav, encodeToneWav } from "./audio";
import { API_URL, type Deployment } from "./deployment";

type Call = Schemas["Call"];

export interface Account {
  id: string;
  email: string;
  token: string;
  api: HttpClient;
}

export interface BusinessNumber {
  id: string;
  e164: string;
}

/** Harbor Plumbing, set up and inspected through its admin's API. */
export class Workspace {
  private readonly inventory = Array.from({ length: 40 }, (_, index) => `+12125550${100 + index}`);

  private constructor(
    private readonly deployment: Deployment,
    readonly admin: Account,
  ) {}

  static async create(deployment: Deployment): Promise<Workspace> {
    const workspace = new Workspace(deployment, await signIn(deployment, "Alex"));
    deployment.runManagementCommand("load_numbers", ...workspace.inventory);
    const fields = { name: "Harbor Plumbing", country: "US", timezone: "America/New_York" };
    await workspace.admin.api.post("/workspaces", fields);
    return workspace;
  }

  async addMember(name: string): Promise<Account> {
    const account = await signIn(this.deployment, name);
    const invite = { email: account.email, role: "member" };
    const { id } = await this.admin.api.post<{ id: string }>("/invites", invite);
    await account.api.post("/invites/accept", { inviteId: id });
    return account;
  }

  async buyNumber(sharedWith: string[]): Promise<BusinessNumber> {
    const fields = { e164: this.inventory.shift(), label: "Main" };
    const number = await this.admin.api.post<BusinessNumber>("/numbers", fields);
    await this.updateNumber(number, { sharedWith });
    return number;
  }

  async updateNumber(number: BusinessNumber, fields: object): Promise<void> {
    await this.admin.api.patch(`/numbers/${number.id}`, fields);
  }

  async assignFlow(
    number: BusinessNumber,
    steps: { id: string; type: string; config: object }[],
  ): Promise<void> {
    const flow = await this.admin.api.post<{ id: string }>("/flows", {
      name: number.e164,
      steps: steps.map((step, order) => ({ ...step, order })),
    });
    await this.updateNumber(number, { routingFlowId: flow.id });
  }

  /** Uploads the `greeting` tone and returns the greeting's id. */
  async uploadGreeting(kind: "ivr" | "voicemail", durationSeconds: number): Promise<string> {
    const form = new FormData();
    const wav = new Uint8Array(encodeToneWav("greeting", durationSeconds));
    form.append("file", new Blob([wav], { type: "audio/wav" }), "greeting.wav");
    const { key } = await this.admin.api.post<{ key: string }>("/media", form);
    const fields = { kind, mediaKey: key, isDefault: false };
    return (await this.admin.api.post<{ id: string }>("/greetings", fields)).id;
  }

  /** Waits until the number's latest call has the `expected` fields, and returns it. */
  async waitForCall(number: BusinessNumber, expected: Record<string, unknown>): Promise<Call> {
    const fetchLatestCall = async () =>
      (await this.admin.api.get<Page<Call>>(`/calls?numberId=${number.id}`)).results[0] ?? {};
    await expect.poll(fetchLatestCall, { intervals: [200] }).toMatchObject(expected);
    return (await fetchLatestCall()) as Call;
  }

  async downloadAudio(mediaKey: string | null | undefined): Promise<Float32Array> {
    const response = await fetch(`${API_URL}/media/${mediaKey}`, {
      headers: { Authorization: `Bearer ${this.admin.token}` },
    });
    expect(response.headers.get("Content-Type")).toBe("audio/wav");
    return decodeWav(Buffer.from(await response.arrayBuffer()));
  }
}

async function signIn(deployment: Deployment, name: string): Promise<Account> {
  const email = `${name.toLowerCase()}@harbor.example`;
  const client = new HttpClient(API_URL);
  await client.post("/auth/request", { email });
  const code = await deployment.mailServer.takeSignInCode(email);
  const { token, user } = await client.post<{ token: string; user: { id: string } }>(
    "/auth/verify",
    {
      email,
      code,
    },
  );
  const api = new HttpClient(API_URL, token);
  await api.patch("/me", { name });
  return { id: user.id, email, token, api };
}
