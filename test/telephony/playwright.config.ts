import { defineConfig } from "@playwright/test";

if (!process.env.IN_TELEPHONY_NAMESPACE) {
  throw new Error("Run `npm run test:telephony`, which provides the namespace and the web export.");
}

export default defineConfig({
  outputDir: "../../test-results/telephony",
  // One deployment, on fixed ports, serves every test.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: "calls", testMatch: "*.spec.ts" },
    { name: "benchmark", testMatch: "*.benchmark.ts", timeout: 600_000 },
  ],
});
