import { type ChildProcess, execFileSync, type SpawnOptions } from "node:child_process";
import { appendFileSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { killProcessGroup, spawnProcessGroup } from "../../process-group";

export const REPOSITORY = path.resolve(__dirname, "../../..");
export const SCRIPT_DIRECTORY = path.join(REPOSITORY, "test/telephony/scripts");
export const SERVER_DIRECTORY = path.join(REPOSITORY, "server");
export const PYTHON = path.join(SERVER_DIRECTORY, ".venv/bin/python");
/** Holds the logs and files of the last run. */
export const WORK_DIRECTORY = path.join(
  REPOSITORY,
  `test-results/telephony/worker-${process.env.TEST_WORKER_INDEX}`,
);

export function createWorkDirectory(name: string): string {
  const directory = path.join(WORK_DIRECTORY, name);
  mkdirSync(directory, { recursive: true });
  return directory;
}

export async function waitUntil(
  description: string,
  isTrue: () => boolean | Promise<boolean>,
): Promise<void> {
  await expect.poll(isTrue, { message: description, intervals: [100], timeout: 60_000 }).toBe(true);
}

/** A child process whose output goes to `<name>.log` in the work directory. */
export class BackgroundProcess {
  private child: ChildProcess | null = null;
  private logStartIndex = 0;
  private readonly logPath: string;

  constructor(
    private readonly name: string,
    private readonly commandLine: string[],
    private readonly options: SpawnOptions = {},
  ) {
    this.logPath = path.join(createWorkDirectory("logs"), `${name}.log`);
    appendFileSync(this.logPath, "");
  }

  start(): this {
    if (this.child) return this;
    this.logStartIndex = this.readLog().length;
    this.child = spawnProcessGroup(this.commandLine, this.logPath, this.options);
    return this;
  }

  /** Sends SIGKILL to the process and its children. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child) await killProcessGroup(child);
  }

  readResourceUsage(): { cpuSeconds: number; residentMegabytes: number } {
    const options = ["-o", "cputimes=,rss=", "-p", String(this.child?.pid)];
    const output = execFileSync("ps", options, { encoding: "utf8" });
    const [cpuSeconds = 0, residentKilobytes = 0] = output.trim().split(/\s+/).map(Number);
    return { cpuSeconds, residentMegabytes: residentKilobytes / 1024 };
  }

  private readLog(): string {
    return readFileSync(this.logPath, "utf8");
  }

  async waitForOutput(text: string): Promise<void> {
    await waitUntil(`${this.name} logs "${text}"`, () => {
      const output = this.readLog().slice(this.logStartIndex);
      if (this.child?.exitCode !== null) throw new Error(`${this.name} exited:\n${output}`);
      return output.includes(text);
    });
  }
}
