/** Exports the production bundles and fails if a source map lists a module of dev/ or test/. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "build/exports";
const PLATFORMS = ["ios", "android", "web"];
const NON_PRODUCTION_SOURCE = /^\/?(dev|test)\//;

function readSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => {
      const sourceMap = readFileSync(path.join(directory, name), "utf8");
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

execFileSync(
  "expo",
  ["export", "--source-maps", "--no-bytecode", "--output-dir", OUTPUT_DIRECTORY],
  {
    stdio: "inherit",
  },
);

for (const platform of PLATFORMS) {
  const sources = readSources(platform);
  assert.ok(sources.includes("/index.ts"), `The ${platform} source map does not list /index.ts.`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
    `The ${platform} bundle contains development modules.`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
