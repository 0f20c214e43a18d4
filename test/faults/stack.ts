/** The server's processes with their own PostgreSQL and Redis, all in a temporary directory. */
import { type ChildProcess, execFileSync, type SpawnOptions } from "node:child_process";
import { chownSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";

import { expect } from "@playwright/test";

import { SERVER_PORT, SERVER_URL } from "../e2e/support/environment";
import { killProcessGroup, spawnProcessGroup } from "../process-group";

const PYTHON = path.resolve("server/.venv/bin/python");
const LOG_DIRECTORY = path.resolve("build/fault-logs");
const REDIS_PORT = SERVER_PORT + 2;
const POSTGRESQL_PORT = SERVER_PORT + 3;
const RESTART_DELAY_MS = 2_000;

export type ServiceName = "uvicorn" | "celery" | "telephony" | "redis" | "postgresql";

/** A process group that restarts when it exits, as it would under a service manager. */
class Service {
  private child!: ChildProcess;
  private isStopped = false;

  constructor(
    readonly name: ServiceName,
    private readonly command: [string, ...string[]],
    private readonly options: SpawnOptions = {},
  ) {
    this.start();
  }

  private start(): void {
    const logPath = path.join(LOG_DIRECTORY, `${this.name}.log`);
    this.child = spawnProcessGroup(this.command, logPath, this.options);
    this.child.once("exit", async () => {
      await delay(RESTART_DELAY_MS);
      if (!this.isStopped) this.start();
    });
  }

  kill(): Promise<void> {
    return killProcessGroup(this.child);
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.kill();
  }
}

function runCommand(program: string, args: string[], options: SpawnOptions = {}): string {
  return execFileSync(program, args, { ...options, encoding: "utf8" }).trim();
}

/** PostgreSQL refuses to run as root. */
function getPostgresqlOwner(): { uid: number; gid: number } {
  const account = process.getuid?.() === 0 ? ["postgres"] : [];
  const [uid, gid] = ["-u", "-g"].map((option) => Number(runCommand("id", [option, ...account])));
  return { uid: uid!, gid: gid! };
}

function startPostgresql(directory: string): Service {
  const owner = { ...getPostgresqlOwner(), cwd: directory };
  const binDirectory = runCommand("pg_config", ["--bindir"]);
  const dataDirectory = path.join(directory, "postgresql");
  chownSync(directory, owner.uid, owner.gid);
  runCommand(
    `${binDirectory}/initdb`,
    ["-A", "trust", "-U", "ringfolk", "-E", "UTF8", dataDirectory],
    owner,
  );
  return new Service(
    "postgresql",
    [
      `${binDirectory}/postgres`,
      "-D",
      dataDirectory,
      "-k",
      directory,
      "-p",
      String(POSTGRESQL_PORT),
    ],
    owner,
  );
}

export class Stack {
  private readonly directory = mkdtempSync(path.join(tmpdir(), "ringfolk-faults-"));
  private readonly services: Service[] = [];

  async start(): Promise<void> {
    rmSync(LOG_DIRECTORY, { recursive: true, force: true });
    mkdirSync(LOG_DIRECTORY, { recursive: true });
    const redisArgs = ["--bind", "127.0.0.1", "--port", String(REDIS_PORT), "--save", ""];
    this.services.push(
      startPostgresql(this.directory),
      new Service("redis", ["redis-server", ...redisArgs]),
    );

    const options = {
      cwd: "server",
      env: {
        ...process.env,
        DJANGO_SETTINGS_MODULE: "dev.settings",
        DATABASE_URL: `postgresql://ringfolk@127.0.0.1:${POSTGRESQL_PORT}/ringfolk`,
        REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}/0`,
        MEDIA_ROOT: path.join(this.directory, "media"),
      },
    };
    await expect(() => runCommand(PYTHON, ["manage.py", "prepare_database"], options)).toPass({
      timeout: 90_000,
    });

    const startPython = (name: ServiceName, args: string) =>
      this.services.push(new Service(name, [PYTHON, ...args.split(" ")], options));
    startPython(
      "uvicorn",
      `-m uvicorn ringfolk.config.asgi:application --port ${SERVER_PORT} --workers 2 --no-access-log`,
    );
    for (const queue of ["default", "ring", "speech"]) {
      startPython("celery", `-m celery --app ringfolk worker --pool threads --queues ${queue}`);
    }
    startPython("telephony", "manage.py run_telephony");
    await this.waitUntilReady();
  }

  async waitUntilReady(): Promise<void> {
    const getStatus = () => fetch(`${SERVER_URL}/api/ready`).then(({ status }) => status, String);
    await expect.poll(getStatus).toBe(204);
  }

  /** Sends SIGKILL to every process of that name. They restart after `RESTART_DELAY_MS`. */
  async kill(name: ServiceName): Promise<void> {
    await Promise.all(
      this.services.filter((service) => service.name === name).map((service) => service.kill()),
    );
  }

  async stop(): Promise<void> {
    await Promise.all(this.services.map((service) => service.stop()));
    rmSync(this.directory, { recursive: true, force: true, maxRetries: 10 });
  }
}
