import { shareAsync } from "expo-sharing";

import { configureApi } from "@/lib/api";
import { apiMock } from "@/test/api-mock";

import { loadMediaSource, openDownload } from ".";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/in-memory-file-system"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

beforeEach(() => configureApi({ serverUrl: "http://127.0.0.1:8000", token: "token-1" }));

it("puts the token in a source's header and not in its URL", async () => {
  expect(await loadMediaSource("/media/media-1")).toEqual({
    uri: "http://127.0.0.1:8000/api/media/media-1",
    headers: { Authorization: "Bearer token-1" },
  });
});

it.each([
  ["estimate.pdf", "estimate.pdf"],
  ["../../outbox/entry.jpg", "-..-outbox-entry.jpg"],
  ["..", "file"],
])("shares a download named %s from the downloads directory", async (fileName, storedName) => {
  apiMock.onGet("/media/media-1").reply(200, new ArrayBuffer(4));
  await openDownload({ path: "/media/media-1", fileName, mimeType: "application/pdf" });
  expect(shareAsync).toHaveBeenLastCalledWith(
    `file:///cache/downloads/${storedName}`,
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});
