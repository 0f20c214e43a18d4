/**
 * Starts the server's processes and Expo through their development entry points.
 *
 * `--server-only` omits Expo. SERVER_HOST, SERVER_PORT and APP_PORT set the addresses,
 * SEED_DEMO=0 skips the demo workspace, and DEV_RELOAD=0 disables the server's file watcher.
 */
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import path from "node:path";

import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

const SERVER_DIRECTORY = path.resolve(__dirname, "../server");
const APP_DIRECTORY = path.resolve(__dirname, "../dev");
const PYTHON = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const isServerOnly = process.argv.includes("--server-only");
// Every interface by default, so that a phone on the same network can connect.
const serverHost = process.env.SERVER_HOST ?? "0.0.0.0";
const serverPort = process.env.SERVER_PORT ?? "8000";
const appPort = process.env.APP_PORT ?? "8081";
const serverEnvironment = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: "dev.settings",
  PYTHONUNBUFFERED: "1",
};

function prepareDatabase(): void {
  const seedOptions = process.env.SEED_DEMO === "0" ? [] : ["--seed"];
  const { error, status } = spawnSync(PYTHON, ["manage.py", "prepare_database", ...seedOptions], {
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
    stdio: "inherit",
  });
  if (error) {
    console.error("The server packages are not installed: run `poetry -C server install`.");
  }
  if (status !== 0) process.exit(1);
}

function buildPythonCommand(name: string, args: string): ConcurrentlyCommandInput {
  return {
    name,
    command: `exec "${PYTHON}" ${args}`,
    cwd: SERVER_DIRECTORY,
    env: serverEnvironment,
  };
}

function buildServerCommands(): ConcurrentlyCommandInput[] {
  const reloadOption = process.env.DEV_RELOAD === "0" ? "" : "--reload";
  const uvicorn = `-m uvicorn ringfolk.config.asgi:application --host ${serverHost} --port ${serverPort}`;
  const celery = "-m celery --quiet --app ringfolk worker --pool threads --concurrency 4";
  return [
    buildPythonCommand(
      "api",
      `${uvicorn} --log-level warning --timeout-graceful-shutdown 2 ${reloadOption}`,
    ),
    buildPythonCommand("jobs", `${celery} --queues default,ring`),
    buildPythonCommand("speech", `${celery} --queues speech`),
    buildPythonCommand("telephony", "manage.py run_telephony"),
  ];
}

function buildAppCommand(): ConcurrentlyCommandInput {
  // `raw` gives Expo the terminal, for its QR code and its keyboard shortcuts.
  return {
    name: "app",
    command: `expo start --port ${appPort}`,
    cwd: APP_DIRECTORY,
    env: { SERVER_PORT: serverPort },
    raw: true,
  };
}

function printAddresses(): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === "IPv4" && !address.internal)?.address;
  if (!isServerOnly) console.log(`App:        http://localhost:${appPort}`);
  if (!isServerOnly && networkAddress) {
    console.log(`On a phone: http://${networkAddress}:${appPort}`);
  }
  console.log(`Simulator:  http://localhost:${serverPort}/dev/ (also shows the sign-in codes)\n`);
}

prepareDatabase();
printAddresses();
concurrently([...buildServerCommands(), ...(isServerOnly ? [] : [buildAppCommand()])], {
  killOthersOn: ["success", "failure"],
  padPrefix: true,
}).result.catch(() => {
  process.exitCode = 1;
});
