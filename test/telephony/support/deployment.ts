/** The production deployment of deploy/, on loopback, with local SMTP and SMPP peers. */
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

import { encodeToneWav } from "./audio";
import { MailServer } from "./mail-server";
import {
  BackgroundProcess,
  createWorkDirectory,
  PYTHON,
  REPOSITORY,
  SCRIPT_DIRECTORY,
  SERVER_DIRECTORY,
  waitUntil,
} from "./processes";
import { Smsc } from "./smsc";

export const PUBLIC_URL = "https://localhost";
export const API_URL = `${PUBLIC_URL}/api`;

const SERVICE_NAMES = ["api", "jobs", "ring", "speech", "telephony"] as const;

function readDeployFile(name: string): string {
  return readFileSync(path.join(REPOSITORY, "deploy", name), "utf8");
}

function buildEnvironment(): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...parseEnv(readDeployFile("ringfolk.env.example")),
    PUBLIC_URL,
    SECRET_KEY: "telephony-test-".repeat(4),
    DATABASE_URL: process.env.DATABASE_URL,
    MEDIA_ROOT: createWorkDirectory("media"),
    WORKSPACE_CREATORS: "*",
    // Every test buys its own number in one workspace.
    MAX_NUMBER_PURCHASES_PER_DAY: "1000",
    EMAIL_URL: `smtp://127.0.0.1:${MailServer.PORT}`,
    EMAIL_FROM: "ringfolk@example.com",
    ASTERISK_ARI_PASSWORD: "telephony-test",
    ASTERISK_SIP_WEBSOCKET_URL: "wss://localhost/ws",
    SMPP_HOST: "127.0.0.1",
    SMPP_PORT: String(Smsc.PORT),
    SMPP_SYSTEM_ID: "ringfolk",
    SMPP_PASSWORD: "secret",
    SMPP_USE_TLS: "false",
  };
}

/** Runs the unit's `ExecStart`, with the installation directory replaced by this checkout. */
function createService(name: string, env: NodeJS.ProcessEnv): BackgroundProcess {
  const unit = readDeployFile(`systemd/ringfolk-${name}.service`);
  const commandLine = (/^ExecStart=(.*)$/m.exec(unit)?.[1] ?? "")
    .split(" ")
    .map((argument) => argument.replace("/opt/ringfolk", REPOSITORY));
  return new BackgroundProcess(name, commandLine, { cwd: SERVER_DIRECTORY, env });
}

function createProxy(): BackgroundProcess {
  const directory = createWorkDirectory("nginx");
  const site = readDeployFile("nginx/ringfolk.conf")
    .replaceAll("/etc/ringfolk/tls", process.env.TLS_DIRECTORY ?? "")
    .replaceAll("/var/log/nginx", directory)
    .replace("/opt/ringfolk/dist", path.join(REPOSITORY, "build/telephony/web"));
  const temporaryPaths = ["client_body", "fastcgi", "proxy", "scgi", "uwsgi"].map(
    (name) => `${name}_temp_path ${directory}/${name};`,
  );
  writeFileSync(
    path.join(directory, "nginx.conf"),
    `daemon off; master_process off; user root; pid ${directory}/nginx.pid; events {}
     http { include /etc/nginx/mime.types; access_log off; ${temporaryPaths.join(" ")}\n${site} }`,
  );
  return new BackgroundProcess("nginx", ["nginx", "-e", "stderr", "-c", `${directory}/nginx.conf`]);
}

function createAsterisk(): BackgroundProcess {
  // The spoken notice is replaced by a tone, which can be detected under the parties' tones.
  const promptDirectory = createWorkDirectory("asterisk/data/sounds/en/ringfolk");
  writeFileSync(path.join(promptDirectory, "recording_notice.wav"), encodeToneWav("notice", 2));
  const script = path.join(SCRIPT_DIRECTORY, "start-asterisk.sh");
  return new BackgroundProcess("asterisk", [script, createWorkDirectory("asterisk")]);
}

export class Deployment {
  readonly environment = buildEnvironment();
  readonly mailServer = new MailServer();
  readonly smsc = new Smsc();
  readonly asterisk = createAsterisk();
  readonly services = Object.fromEntries(
    SERVICE_NAMES.map((name) => [name, createService(name, this.environment)]),
  ) as Record<(typeof SERVICE_NAMES)[number], BackgroundProcess>;

  readonly proxy = createProxy();
  private readonly redis = new BackgroundProcess("redis", ["redis-server", "--save", ""]);

  async start(): Promise<void> {
    [this.asterisk, this.redis].forEach((process) => process.start());
    this.mailServer.start();
    this.smsc.start();
    this.resetDatabase();
    await this.asterisk.waitForOutput("Asterisk Ready");
    Object.values(this.services).forEach((service) => service.start());
    await this.startTelephony();
    await this.startProxy();
  }

  async startProxy(): Promise<void> {
    this.proxy.start();
    await waitUntil("the API is ready", () =>
      fetch(`${API_URL}/ready`).then(
        (response) => response.ok,
        () => false,
      ),
    );
  }

  async stop(): Promise<void> {
    const processes = [...Object.values(this.services), this.asterisk, this.proxy, this.redis];
    await Promise.all([...processes.map((process) => process.kill()), this.mailServer.stop()]);
    this.smsc.stop();
  }

  /** Starts `run_telephony` unless it is running. */
  async startTelephony(): Promise<void> {
    await this.services.telephony.start().waitForOutput("Connected to ARI");
  }

  runManagementCommand(...args: string[]): string {
    const options = { cwd: SERVER_DIRECTORY, env: this.environment, encoding: "utf8" } as const;
    return execFileSync(PYTHON, ["manage.py", ...args], options);
  }

  private resetDatabase(): void {
    const url = process.env.DATABASE_URL ?? "";
    const name = new URL(url).pathname.slice(1);
    const statements = [
      `DROP DATABASE IF EXISTS "${name}" WITH (FORCE)`,
      `CREATE DATABASE "${name}"`,
    ];
    const options = statements.flatMap((statement) => ["--command", statement]);
    execFileSync("psql", [url.replace(`/${name}`, "/postgres"), ...options], { stdio: "pipe" });
    this.runManagementCommand("migrate");
  }
}
