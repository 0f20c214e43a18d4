/** Generates the iOS and Android projects in a temporary directory, which needs no native SDK. */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { AndroidConfig } from "expo/config-plugins";

const REPOSITORY = path.resolve(__dirname, "../..");
const PROJECT_FILES = [
  "app.config.ts",
  "package.json",
  "assets",
  "constants",
  "modules",
  "plugins",
];
const projectDirectory = mkdtempSync(path.join(tmpdir(), "ringfolk-native-"));

function runTool(...commandLine: string[]): string {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1" };
  return execFileSync("npx", commandLine, { cwd: projectDirectory, env, encoding: "utf8" });
}

function readProjectFile(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), "utf8");
}

function matchAllGroups(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? "");
}

async function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
}

async function readPermissionNames({ isRemoved }: { isRemoved: boolean }): Promise<string[]> {
  const permissions = (await readManifest()).manifest["uses-permission"] ?? [];
  return permissions
    .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

async function readServiceAttributes(className: string): Promise<Record<string, unknown>> {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());
  return { ...application.service?.find(({ $ }) => $["android:name"].endsWith(className))?.$ };
}

before(() => {
  for (const name of PROJECT_FILES) {
    cpSync(path.join(REPOSITORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY, "node_modules"), path.join(projectDirectory, "node_modules"));
  const template = path.join(REPOSITORY, "node_modules/expo/template.tgz");
  runTool("expo", "prebuild", "--no-install", "--template", template);
});

after(() => rmSync(projectDirectory, { recursive: true }));

test("Info.plist has only the background modes of a call", () => {
  const [modes = ""] = matchAllGroups(
    readProjectFile("ios/Ringfolk/Info.plist"),
    /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs,
  );
  assert.deepEqual(matchAllGroups(modes, /<string>(.*?)</g), ["audio", "voip"]);
});

test("Info.plist explains each permission in the product's words", () => {
  const infoPlist = readProjectFile("ios/Ringfolk/Info.plist");
  const permissions = matchAllGroups(infoPlist, /<key>NS(\w+)UsageDescription</g);
  const explainedPermissions = matchAllGroups(
    infoPlist,
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>Ringfolk /g,
  );
  assert.deepEqual(explainedPermissions, ["Camera", "Contacts", "Microphone", "PhotoLibrary"]);
  // expo-dev-launcher adds its own text for the local network.
  assert.deepEqual(
    permissions.filter((permission) => permission !== "LocalNetwork"),
    explainedPermissions,
  );
});

test("the only entitlement is push notifications", () => {
  const entitlements = readProjectFile("ios/Ringfolk/Ringfolk.entitlements");
  assert.deepEqual(matchAllGroups(entitlements, /<key>(.*?)</g), ["aps-environment"]);
});

test("AppDelegate forwards the launch to its subscribers", () => {
  const appDelegate = readProjectFile("ios/Ringfolk/AppDelegate.swift");
  assert.match(appDelegate, /class AppDelegate: ExpoAppDelegate/);
  assert.match(appDelegate, /super\.application\(application, didFinishLaunchingWithOptions/);
});

test("the PushKit receiver is linked as an AppDelegate subscriber", () => {
  const { modules }: { modules: { appDelegateSubscribers: string[] }[] } = JSON.parse(
    runTool("expo-modules-autolinking", "resolve", "--platform", "apple", "--json"),
  );
  const subscribers = modules.flatMap((module) => module.appDelegateSubscribers);
  assert.ok(subscribers.includes("VoipPushAppDelegateSubscriber"));
});

test("the manifest requests only the permissions that the app uses", async () => {
  assert.deepEqual(await readPermissionNames({ isRemoved: false }), [
    "ACCESS_NETWORK_STATE",
    "BLUETOOTH",
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_MICROPHONE",
    "FOREGROUND_SERVICE_PHONE_CALL",
    "INTERNET",
    "MANAGE_OWN_CALLS",
    "MODIFY_AUDIO_SETTINGS",
    "POST_NOTIFICATIONS",
    "READ_CONTACTS",
    "RECORD_AUDIO",
    "VIBRATE",
    "WAKE_LOCK",
    // Limited to old versions, where the image picker needs it for the camera.
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the manifest removes the phone permissions that CallKeep's own manifest merges in", async () => {
  const removedPermissions = await readPermissionNames({ isRemoved: true });
  for (const permission of ["CALL_PHONE", "READ_PHONE_NUMBERS", "READ_PHONE_STATE"]) {
    assert.ok(removedPermissions.includes(permission), permission);
  }
});

test("the connection service has the app's label and a call's foreground service types", async () => {
  const attributes = await readServiceAttributes("VoiceConnectionService");
  assert.equal(attributes["android:label"], "@string/app_name");
  assert.equal(attributes["android:foregroundServiceType"], "phoneCall|microphone");
});

test("other apps cannot start the background messaging service", async () => {
  const attributes = await readServiceAttributes("RNCallKeepBackgroundMessagingService");
  assert.equal(attributes["android:exported"], "false");
});

test("the screen capture service is removed", async () => {
  const attributes = await readServiceAttributes("MediaProjectionService");
  assert.equal(attributes["tools:node"], "remove");
});
