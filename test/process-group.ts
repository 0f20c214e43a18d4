import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";
import { openSync } from "node:fs";

/** Starts `commandLine` in its own process group, and appends its output to `logPath`. */
export function spawnProcessGroup(
  commandLine: string[],
  logPath: string,
  options: SpawnOptions,
): ChildProcess {
  const [program = "", ...args] = commandLine;
  const log = openSync(logPath, "a");
  return spawn(program, args, { ...options, detached: true, stdio: ["ignore", log, log] });
}

/** Sends SIGKILL to the process group of `child`, unless it has exited, and waits for the exit. */
export async function killProcessGroup(child: ChildProcess): Promise<void> {
  if (!child.pid || child.exitCode !== null || child.signalCode !== null) return;
  process.kill(-child.pid, "SIGKILL");
  await once(child, "exit");
}
