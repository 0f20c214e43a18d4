import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { openSettings } from "expo-linking";

import type { Greeting } from "@/lib/greetings";
import { setPlaybackSuspended } from "@/lib/playback/playback-store";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildGreeting } from "@/test/factories/routing";
import { createAudioPlayer, requestRecordingPermissionsAsync } from "@/test/fakes/expo-audio";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { GreetingsScreen } from "./greetings-screen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openSettings: jest.fn(),
}));

async function renderGreetings(greetings: Greeting[] = []): Promise<void> {
  apiMock.onGet("/greetings").reply(200, buildPage(greetings));
  apiMock.onPost("/media").reply(201, { key: "upload-1" });
  apiMock.onPost("/greetings").reply(201, buildGreeting());
  await renderScreen(<GreetingsScreen />);
}

async function startRecording(): Promise<void> {
  await pressButton("Record or upload: Closed greeting");
  await pressButton("Start recording");
  await screen.findByRole("button", { name: "Stop recording" });
}

beforeEach(() => setPlaybackSuspended(false));

it("plays a built-in greeting with the session's token", async () => {
  await renderGreetings();

  await pressButton("Play Standard menu greeting");

  const expectedSource = {
    uri: expect.stringContaining("/api/greetings/built-in/ivr"),
    headers: { Authorization: expect.any(String) },
  };
  await waitFor(() => expect(createAudioPlayer.mock.lastCall?.[0]).toEqual(expectedSource));
});

it("saves a recording as the default of its kind", async () => {
  await renderGreetings();
  await startRecording();

  await pressButton("Stop recording");
  await pressButton("Save greeting");

  await screen.findByText("Greeting saved");
  expect(getRequestBodies("post", "/greetings")).toEqual([
    { kind: "closed", name: "", isDefault: true, mediaKey: "upload-1" },
  ]);
});

it("stops a recording at the length limit", async () => {
  await renderGreetings();
  await startRecording();

  await act(async () => jest.advanceTimersByTime(119_000));

  expect(await screen.findByRole("button", { name: "Save greeting" })).toBeOnTheScreen();
});

it("stops a recording when a call starts", async () => {
  await renderGreetings();
  await startRecording();

  await act(async () => setPlaybackSuspended(true));

  expect(await screen.findByRole("button", { name: "Save greeting" })).toBeOnTheScreen();
});

it("asks before discarding a recording", async () => {
  await renderGreetings();
  await startRecording();
  await pressButton("Stop recording");

  await pressButton("Close");

  expect(screen.getByText("Discard this recording?")).toBeOnTheScreen();
});

it("links to Settings when the microphone is denied", async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderGreetings();
  await pressButton("Record or upload: Closed greeting");

  await pressButton("Start recording");
  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it("explains an upload that is not audio", async () => {
  const asset = { uri: "file:///cache/notes.mp3", name: "notes.mp3", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderGreetings();
  apiMock.onPost("/greetings").reply(422, buildErrorBody("unreadable_audio"));
  await pressButton("Record or upload: Closed greeting");

  await pressButton("Upload an audio file");
  await pressButton("Save greeting");

  expect(await screen.findByText(/isn’t audio that can be played/)).toBeOnTheScreen();
});

it("renames a greeting", async () => {
  apiMock.onPatch("/greetings/greeting-1").reply(200, buildGreeting());
  await renderGreetings([buildGreeting()]);
  await pressButton("After hours");

  fireEvent.changeText(screen.getByLabelText("Name (optional)"), "Weekend");
  await pressButton("Save");

  await waitFor(() => expect(screen.queryByLabelText("Name (optional)")).toBeNull());
  expect(getRequestBodies("patch", "/greetings/greeting-1")).toEqual([
    { name: "Weekend", isDefault: true },
  ]);
});

it("returns to the built-in greeting after the default is deleted", async () => {
  apiMock.onDelete("/greetings/greeting-1").reply(204);
  await renderGreetings([buildGreeting()]);
  await pressButton("After hours");
  apiMock.onGet("/greetings").reply(200, buildPage([]));

  await pressButton("Delete greeting");
  await pressButton("Delete");

  expect(
    await screen.findByRole("button", { name: "Play Standard closed greeting" }),
  ).toBeOnTheScreen();
});

describe("an upload over the size limit", () => {
  async function pickAudioFile(size: number | undefined): Promise<void> {
    const asset = { uri: "file:///long.wav", name: "long.wav", size, lastModified: 0 };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    await pressButton("Record or upload: Closed greeting");
    await pressButton("Upload an audio file");
  }

  it("is refused with the limit when it is picked", async () => {
    await renderGreetings();

    await pickAudioFile(6_000_000);

    expect(await screen.findByText(/over 5 MB\. Choose a shorter one/)).toBeOnTheScreen();
  });

  it("states the limit when the server refuses a file of unknown size", async () => {
    await renderGreetings();
    apiMock.onPost("/media").reply(413, buildErrorBody("payload_too_large"));
    await pickAudioFile(undefined);

    await pressButton("Save greeting");

    expect(await screen.findByText(/over 5 MB\. Choose a shorter one/)).toBeOnTheScreen();
  });
});
