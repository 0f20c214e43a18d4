import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { BackgroundProcess, createWorkDirectory, PYTHON, waitUntil } from "./processes";

/** An SMTP server that stores its mail in a Maildir. */
export class MailServer {
  static readonly PORT = 2525;

  private readonly maildir = path.join(createWorkDirectory("mail"), "maildir");
  private readonly process = new BackgroundProcess("smtp", [
    PYTHON,
    ...`-m aiosmtpd --nosetuid --listen 127.0.0.1:${MailServer.PORT}`.split(" "),
    ...["--class", "aiosmtpd.handlers.Mailbox", this.maildir],
  ]);

  start(): void {
    this.process.start();
  }

  stop(): Promise<void> {
    return this.process.kill();
  }

  /** Waits for a sign-in code sent to `email`, and deletes its message. */
  async takeSignInCode(email: string): Promise<string> {
    let code: string | undefined;
    await waitUntil(`${email} receives a sign-in code`, () => {
      for (const file of this.listMessageFiles()) {
        const message = readFileSync(file, "utf8");
        code = message.includes(`To: ${email}`)
          ? /^Subject:.*\b(\d{6})\b/m.exec(message)?.[1]
          : undefined;
        if (code) {
          rmSync(file);
          return true;
        }
      }
      return false;
    });
    return code ?? "";
  }

  private listMessageFiles(): string[] {
    const directory = path.join(this.maildir, "new");
    return existsSync(directory)
      ? readdirSync(directory).map((name) => path.join(directory, name))
      : [];
  }
}
