import { expect, type Locator, type Page } from "@playwright/test";

import type { Listener } from "./audio";
import { launchPhoneBrowser, readPlayedAudio } from "./browser";
import type { MailServer } from "./mail-server";

/** A team member, signed in to the production web app. */
export class Member implements Listener {
  private constructor(
    readonly name: "dana" | "marcus",
    readonly id: string,
    readonly page: Page,
  ) {}

  static async signIn(
    name: Member["name"],
    user: { id: string; email: string },
    mailServer: MailServer,
  ): Promise<Member> {
    const member = new Member(name, user.id, await launchPhoneBrowser(name));
    await member.page.goto("/sign-in");
    await member.page.getByLabel("Work email").fill(user.email);
    await member.pressButton("Email me a code");
    await member.page.getByLabel("6-digit code").fill(await mailServer.takeSignInCode(user.email));
    await member.waitForTabs();
    return member;
  }

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async openApp(path: string): Promise<void> {
    await this.page.goto(path);
    await this.waitForTabs();
  }

  async dial(e164: string): Promise<void> {
    await this.openApp("/keypad");
    await this.getButton("Call").waitFor();
    await this.page.keyboard.type(e164);
    await this.pressButton("Call");
  }

  readAudio(): Promise<Float32Array> {
    return readPlayedAudio(this.page);
  }

  async close(): Promise<void> {
    await this.page.context().browser()?.close();
  }

  private async waitForTabs(): Promise<void> {
    await expect(this.page.getByRole("tab", { name: "Keypad" })).toBeVisible();
  }
}
