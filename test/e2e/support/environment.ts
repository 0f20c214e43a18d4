import { execSync } from "node:child_process";

const DEV_DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///ringfolk_development";
const DEV_SERVER_PORT = Number(process.env.SERVER_PORT ?? 8000);

// The tests use their own ports and database, so they can run beside `npm run dev`.
export const SERVER_PORT = DEV_SERVER_PORT + 10;
export const APP_PORT = DEV_SERVER_PORT + 11;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const DATABASE_URL = DEV_DATABASE_URL.replace(/(\?|$)/, "_e2e$1");

export const RELEASE_EXPORT_DIRECTORY = "build/benchmark";
export const TIME_ZONE = "America/New_York";

/** Chromium itself logs every refused or offline request, which tests cause on purpose. */
export const BROWSER_NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

export function findChromium(): string {
  try {
    return execSync(
      "command -v chromium || command -v chromium-browser || command -v google-chrome",
      { encoding: "utf8" },
    ).trim();
  } catch {
    throw new Error("PATH has no chromium, chromium-browser or google-chrome.");
  }
}
