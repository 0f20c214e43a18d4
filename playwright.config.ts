import { defineConfig } from "@playwright/test";

import {
  APP_URL,
  DATABASE_URL,
  findChromium,
  SERVER_PORT,
  SERVER_URL,
  TIME_ZONE,
} from "./test/e2e/support/environment";

const STARTUP_TIMEOUT_MS = 600_000;

export default defineConfig({
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    { name: "phone", testDir: "test/e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testDir: "test/screenshots", testMatch: "*.spec.ts", timeout: 600_000 },
  ],
  webServer: [
    {
      name: "server",
      command: "npm run --silent dev:server",
      url: `${SERVER_URL}/api/ready`,
      env: {
        DATABASE_URL,
        SERVER_PORT: String(SERVER_PORT),
        SERVER_HOST: "127.0.0.1",
        DEV_RELOAD: "0",
      },
      timeout: STARTUP_TIMEOUT_MS,
      gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
    },
    {
      name: "app",
      command: "npx tsx test/e2e/support/serve-app.ts",
      url: APP_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
