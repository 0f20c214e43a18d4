import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import { apiMock, buildErrorBody, getRequestBodies } from "@/test/api-mock";
import { ALEX, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import { buildOutboundMessage, CUSTOMER_E164, THREAD_ID } from "@/test/factories/threads";
import { fileSizesByUri } from "@/test/fakes/in-memory-file-system";

import {
  clearOutbox,
  enqueueEntry,
  loadOutbox,
  retryEntry,
  startOutboxSender,
  unloadOutbox,
} from ".";
import { type NewOutboxEntry, useOutboxStore } from "./outbox-store";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/in-memory-file-system"));

const SEND_PATH = `/threads/${THREAD_ID}/messages`;
const PICTURE = { uri: "file:///cache/picture.jpg", width: 800, height: 600, bytes: 1_000 };
let stopSender = (): void => {};

async function startApp(userId = ALEX.id): Promise<void> {
  stopSender();
  unloadOutbox();
  await loadOutbox(userId);
  stopSender = startOutboxSender(() => {});
}

function enqueueText(body: string, overrides: Partial<NewOutboxEntry> = {}): Promise<void> {
  return enqueueEntry({
    type: "message",
    threadId: THREAD_ID,
    numberId: MAIN_NUMBER.id,
    counterpartE164s: [CUSTOMER_E164],
    pictures: [],
    body,
    ...overrides,
  });
}

function getSentRequests(): { clientId: string; body: string }[] {
  return getRequestBodies("post", SEND_PATH) as { clientId: string; body: string }[];
}

const getSentTexts = (): string[] => getSentRequests().map(({ body }) => body);
const getEntries = () => useOutboxStore.getState().entries;
const advanceOneMinute = (): Promise<void> => jest.advanceTimersByTimeAsync(60_000);

function acceptTexts(): void {
  apiMock.onPost(SEND_PATH).reply(201, buildOutboundMessage());
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  fileSizesByUri.clear();
  fileSizesByUri.set(PICTURE.uri, PICTURE.bytes);
  await startApp();
});

afterEach(() => stopSender());

describe("offline", () => {
  beforeEach(() => {
    onlineManager.setOnline(false);
    acceptTexts();
  });

  it("makes no request", async () => {
    await enqueueText("first");
    await advanceOneMinute();
    expect(getSentTexts()).toEqual([]);
  });

  it("sends in order after a restart, when the connection returns", async () => {
    const texts = Array.from({ length: 50 }, (_, index) => `text ${index}`);
    for (const text of texts) await enqueueText(text);
    await startApp();
    onlineManager.setOnline(true);
    await advanceOneMinute();
    expect(getSentTexts()).toEqual(texts);
  });

  it("keeps the order when the device's clock is set back", async () => {
    await enqueueText("first");
    jest.setSystemTime(Date.now() - 3_600_000);
    await enqueueText("second");
    await startApp();
    expect(getEntries().map(({ body }) => body)).toEqual(["first", "second"]);
  });

  it("does not give one user's entries to another", async () => {
    await enqueueText("first");
    await startApp(DANA.id);
    expect(getEntries()).toEqual([]);
  });

  it("removes entries and their files from the device when it is cleared", async () => {
    await enqueueText("first", { pictures: [PICTURE] });
    await clearOutbox();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect([...fileSizesByUri.keys()]).toEqual([PICTURE.uri]);
  });

  it("uploads a picture after a restart that purged the temporary file", async () => {
    apiMock.onPost("/media").reply(201, { key: "media-1" });
    await enqueueText("first", { pictures: [PICTURE] });
    fileSizesByUri.delete(PICTURE.uri);
    await startApp();
    onlineManager.setOnline(true);
    await advanceOneMinute();
    expect(getSentRequests()).toMatchObject([{ mediaKeys: ["media-1"] }]);
  });
});

it("does not send an accepted text again after a restart", async () => {
  acceptTexts();
  await enqueueText("first");
  await advanceOneMinute();
  await startApp();
  await advanceOneMinute();
  expect(getSentTexts()).toEqual(["first"]);
});

it("repeats the client id after a lost response, before it sends the next text", async () => {
  apiMock.onPost(SEND_PATH).networkErrorOnce();
  acceptTexts();
  await enqueueText("first");
  await enqueueText("second");
  await advanceOneMinute();

  const [firstAttempt, secondAttempt] = getSentRequests();
  expect(getSentTexts()).toEqual(["first", "first", "second"]);
  expect(secondAttempt?.clientId).toBe(firstAttempt?.clientId);
});

it.each([401, 429, 503])("keeps a text queued while the server answers %i", async (status) => {
  apiMock.onPost(SEND_PATH).reply(status);
  await enqueueText("first");
  await advanceOneMinute();
  expect(getEntries()).toMatchObject([{ body: "first", failureCode: null }]);
});

it("fails a refused text and sends the next one", async () => {
  apiMock.onPost(SEND_PATH).replyOnce(409, buildErrorBody("opted_out"));
  acceptTexts();
  await enqueueText("first");
  await enqueueText("second");
  await advanceOneMinute();
  expect(getEntries()).toMatchObject([{ body: "first", failureCode: "opted_out" }]);
});

it("fails a text after three server faults", async () => {
  apiMock.onPost(SEND_PATH).reply(500);
  await enqueueText("first");
  await advanceOneMinute();
  expect(getSentTexts()).toHaveLength(3);
  expect(getEntries()).toMatchObject([{ failureCode: "server_error" }]);
});

it("uploads only the remaining pictures on a retry", async () => {
  apiMock.onPost("/media").replyOnce(201, { key: "media-1" });
  apiMock.onPost("/media").replyOnce(413);
  apiMock.onPost("/media").replyOnce(201, { key: "media-2" });
  acceptTexts();
  await enqueueText("first", { pictures: [PICTURE, PICTURE] });
  await advanceOneMinute();

  await retryEntry(getEntries()[0]?.clientId ?? "");
  await advanceOneMinute();
  expect(getSentRequests()).toMatchObject([{ mediaKeys: ["media-1", "media-2"] }]);
});

it("uploads a picture again after the server refused its media key", async () => {
  apiMock.onPost("/media").replyOnce(201, { key: "media-1" });
  apiMock.onPost("/media").replyOnce(201, { key: "media-2" });
  apiMock.onPost(SEND_PATH).replyOnce(422, buildErrorBody("invalid_media"));
  acceptTexts();
  await enqueueText("first", { pictures: [PICTURE] });
  await advanceOneMinute();

  await retryEntry(getEntries()[0]?.clientId ?? "");
  await advanceOneMinute();
  expect(getSentRequests()).toMatchObject([{ mediaKeys: ["media-1"] }, { mediaKeys: ["media-2"] }]);
});

it("addresses a first text by number and counterparts", async () => {
  apiMock.onPost("/messages").reply(201, buildOutboundMessage());
  await enqueueText("first", { threadId: null });
  await advanceOneMinute();
  expect(getRequestBodies("post", "/messages")).toMatchObject([
    { numberId: MAIN_NUMBER.id, counterpartE164s: [CUSTOMER_E164], body: "first" },
  ]);
});

it("sends nothing that it could not store", async () => {
  acceptTexts();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("The disk is full"));
  await expect(enqueueText("first")).rejects.toThrow("The disk is full");
  await advanceOneMinute();
  expect(getSentTexts()).toEqual([]);
});
