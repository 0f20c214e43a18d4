import { randomInt, randomUUID } from "node:crypto";

import { isValidPhoneNumber, parsePhoneNumberWithError } from "libphonenumber-js/max";

import type { Page } from "@/lib/api";
import type { CurrentUser } from "@/lib/auth";
import type { BusinessNumber } from "@/lib/numbers";

import { SERVER_URL, TIME_ZONE } from "./environment";
import { HttpClient } from "./http-client";
import { simulator } from "./simulator";

const API_URL = `${SERVER_URL}/api`;

/** One signed-in device. */
export interface Account {
  id: string;
  email: string;
  token: string;
  api: HttpClient;
}

export function createEmail(name = "user"): string {
  const localPart = name.toLowerCase().replace(/[^a-z].*/, "") || "user";
  return `${localPart}@team-${randomUUID().slice(0, 8)}.example`;
}

/** A random US area code, so that parallel tests and earlier runs do not exhaust one. */
export function pickAreaCode(): string {
  const areaCode = String(randomInt(201, 990));
  const sample = `+1${areaCode}5550100`;
  if (!isValidPhoneNumber(sample)) return pickAreaCode();
  const number = parsePhoneNumberWithError(sample);
  const isGeographic = number.country === "US" && number.getType() === "FIXED_LINE_OR_MOBILE";
  return isGeographic ? areaCode : pickAreaCode();
}

/** Signs in through the API. Each call is another device of that user. */
export async function signIn(email: string): Promise<Account> {
  const anonymousClient = new HttpClient(API_URL);
  const code = await simulator.captureSignInCode(email, () =>
    anonymousClient.post("/auth/request", { email }),
  );
  const { token, user } = await anonymousClient.post<{ token: string; user: CurrentUser }>(
    "/auth/verify",
    { email, code },
  );
  return { id: user.id, email, token, api: new HttpClient(API_URL, token) };
}

/** Rejects if the server no longer accepts `token`. */
export async function restoreAccount(token: string): Promise<Account> {
  const api = new HttpClient(API_URL, token);
  const { id, email } = await api.get<CurrentUser>("/me");
  return { id, email, token, api };
}

export class TestWorkspace {
  private constructor(readonly admin: Account) {}

  /** Harbor Plumbing, with its admin Alex Rivera and no numbers. */
  static async create(): Promise<TestWorkspace> {
    const admin = await signIn(createEmail("alex"));
    await admin.api.patch("/me", { name: "Alex Rivera" });
    await admin.api.post("/workspaces", {
      name: "Harbor Plumbing",
      country: "US",
      timezone: TIME_ZONE,
    });
    return new TestWorkspace(admin);
  }

  /** Buys a number, which is shared with the admin, and applies `settings` to it. */
  async buyNumber(settings: Partial<BusinessNumber> = {}): Promise<BusinessNumber> {
    const { api } = this.admin;
    const { results } = await api.get<Page<{ e164: string }>>(
      `/numbers/available?areaCode=${pickAreaCode()}`,
    );
    const e164 = results[randomInt(results.length)]?.e164;
    const { id } = await api.post<BusinessNumber>("/numbers", { e164, label: "Main" });
    return api.patch(`/numbers/${id}`, settings);
  }

  /** Invites and signs in a member, and shares `numbers` with them. */
  async addMember(name: string, numbers: BusinessNumber[] = []): Promise<Account> {
    const { api } = this.admin;
    const email = createEmail(name);
    const invite = await api.post<{ id: string }>("/invites", { email, role: "member" });
    const member = await signIn(email);
    await member.api.patch("/me", { name });
    await member.api.post("/invites/accept", { inviteId: invite.id });

    const { results } = await api.get<Page<BusinessNumber>>("/numbers");
    for (const { id, sharedWith } of results) {
      if (!numbers.some((number) => number.id === id)) continue;
      await api.patch(`/numbers/${id}`, { sharedWith: [...sharedWith, member.id] });
    }
    return member;
  }
}
