import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";
import { APP_URL } from "../e2e/support/environment";

export default defineConfig({
  reporter: "list",
  timeout: 1_200_000,
  // The app refetches every 60 s, which is its only remedy for an event that Redis lost.
  expect: { timeout: 90_000 },
  use: baseConfig.use,
  // The test starts the server's processes itself, because it kills them.
  webServer: {
    command: "npx tsx test/e2e/support/serve-app.ts",
    cwd: "../..",
    url: APP_URL,
    timeout: 600_000,
  },
});
