/**
 * Exports the app, unless the sources are unchanged, and serves its web bundle. The export is the
 * dev entry, or with `--release` the minified production entry for every platform.
 */
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import express from "express";

import { APP_PORT, RELEASE_EXPORT_DIRECTORY, SERVER_URL } from "./environment";

const DEV_EXPORT = {
  projectRoot: "dev",
  options: ["--platform=web", "--no-minify"],
  directory: "build/e2e-web",
};
const RELEASE_EXPORT = {
  projectRoot: ".",
  options: ["--no-bytecode"],
  directory: RELEASE_EXPORT_DIRECTORY,
};

const EXPORT = process.argv.includes("--release") ? RELEASE_EXPORT : DEV_EXPORT;
const OUTPUT_DIRECTORY = path.resolve(EXPORT.directory);
const HASH_PATH = path.join(OUTPUT_DIRECTORY, "source-hash.txt");
const UNBUNDLED_PATHS = ["server", "test", "docs", "deploy", ".ci", "*.md", "*.test.*"];

function hashSources(): string {
  const exclusions = UNBUNDLED_PATHS.map((pattern) => `:!${pattern}`);
  const sourcePaths = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard", "--", ...exclusions],
    { encoding: "utf8" },
  ).split("\0");
  const hash = createHash("sha256").update(SERVER_URL);
  for (const sourcePath of sourcePaths.filter(existsSync).sort()) {
    hash.update(sourcePath).update(readFileSync(sourcePath));
  }
  return hash.digest("hex");
}

function exportApp(): void {
  const sourceHash = hashSources();
  const exportedHash = existsSync(HASH_PATH) ? readFileSync(HASH_PATH, "utf8") : null;
  if (exportedHash === sourceHash || (exportedHash && process.env.E2E_SKIP_BUILD)) return;

  execFileSync("npx", ["expo", "export", ...EXPORT.options, `--output-dir=${OUTPUT_DIRECTORY}`], {
    cwd: EXPORT.projectRoot,
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  });
  writeFileSync(HASH_PATH, sourceHash);
}

exportApp();
express()
  .use(express.static(OUTPUT_DIRECTORY, { dotfiles: "allow" }))
  .use((_request, response) => response.sendFile("index.html", { root: OUTPUT_DIRECTORY }))
  .listen(APP_PORT, "127.0.0.1");
