import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { router } from "expo-router";

import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildNumber, MAIN_NUMBER } from "@/test/factories/accounts";
import {
  buildInboundMessage,
  buildNote,
  buildOutboundMessage,
  buildThread,
  THREAD_ID,
} from "@/test/factories/threads";
import { createFile, createPictureFile } from "@/test/fakes/image-manipulator";
import { fileSizesByUri } from "@/test/fakes/in-memory-file-system";
import { pressButton } from "@/test/interactions";
import { chooseSelectValue } from "@/test/pickers";
import { mockThread, renderMessaging, setDeviceOnline, typeText } from "@/test/render-messaging";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/in-memory-file-system"));
jest.mock("expo-image-manipulator", () => jest.requireActual("@/test/fakes/image-manipulator"));
jest.mock("expo-image-picker");

const THREAD_PATH = `/threads/${THREAD_ID}`;
const SEND_PATH = `${THREAD_PATH}/messages`;

async function renderComposer(): ReturnType<typeof renderMessaging> {
  const rendered = await renderMessaging(THREAD_PATH);
  await screen.findByText("The heater is leaking.");
  return rendered;
}

async function sendText(body: string): Promise<void> {
  await typeText(body);
  await pressButton("Send");
}

async function attachPictures(uris: string[]): Promise<void> {
  const assets = uris.map((uri) => ({ uri, width: 4_000, height: 3_000 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton("Add pictures");
  await pressButton("Choose from library");
}

function acceptTexts(): void {
  apiMock.onPost(SEND_PATH).reply(({ data }) => [201, buildOutboundMessage(JSON.parse(data))]);
}

beforeEach(() => {
  mockThread(buildThread(), [buildInboundMessage()]);
  acceptTexts();
});

describe("sending", () => {
  it("shows the bubble before the server responds", async () => {
    apiMock.onPost(SEND_PATH).reply(() => new Promise(() => {}));
    await renderComposer();
    await sendText("On my way.");
    expect(screen.getByText("On my way.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Write a text")).toHaveDisplayValue("");
  });

  it("sends once after a double tap", async () => {
    await renderComposer();
    await typeText("On my way.");
    const sendButton = screen.getByRole("button", { name: "Send" });
    await act(async () => [fireEvent.press(sendButton), fireEvent.press(sendButton)]);
    await screen.findByText(/Sent$/);
    expect(getRequestBodies("post", SEND_PATH)).toHaveLength(1);
  });

  it("queues a text offline and sends it when the connection returns", async () => {
    await renderComposer();
    await setDeviceOnline(false);
    await sendText("On my way.");
    expect(screen.getByText("Queued")).toBeOnTheScreen();

    mockThread(buildThread(), [buildOutboundMessage({ body: "On my way." })]);
    await setDeviceOnline(true);
    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
    expect(getRequestBodies("post", SEND_PATH)).toHaveLength(1);
  });

  it("shows the reason for a refusal and retries on a tap", async () => {
    apiMock.onPost(SEND_PATH).reply(409, buildErrorBody("opted_out"));
    await renderComposer();
    await sendText("On my way.");
    await screen.findByText("They unsubscribed from your texts.");

    acceptTexts();
    await pressButton("Not sent – tap to retry");
    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
  });

  it("keeps the draft when the device cannot store the text", async () => {
    await renderComposer();
    await typeText("On my way.");
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("The disk is full"));
    await pressButton("Send");
    expect(screen.getByText(/Your message is still here/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Write a text")).toHaveDisplayValue("On my way.");
  });

  it("blocks a text of over 1,600 characters", async () => {
    await renderComposer();
    await sendText("a".repeat(1_601));
    expect(screen.getByText(/^That’s over 1,600 characters/)).toBeOnTheScreen();
    expect(getRequestBodies("post", SEND_PATH)).toEqual([]);
  });

  it("posts a note as a note and the next text as a text", async () => {
    apiMock.onPost(`${THREAD_PATH}/notes`).reply(({ data }) => [201, buildNote(JSON.parse(data))]);
    await renderComposer();
    fireEvent.press(screen.getByRole("tab", { name: "Note" }));
    fireEvent.changeText(screen.getByLabelText("Write a note for your team"), "Quote $180.");
    await pressButton("Add note");
    fireEvent.press(screen.getByRole("tab", { name: "Text" }));
    await sendText("About $200.");

    await screen.findByText(/Sent$/);
    expect(getRequestBodies("post", `${THREAD_PATH}/notes`)).toMatchObject([
      { body: "Quote $180." },
    ]);
    expect(getRequestBodies("post", SEND_PATH)).toMatchObject([{ body: "About $200." }]);
  });
});

describe("drafts", () => {
  it("stay in their own thread", async () => {
    mockThread(buildThread({ id: "thread-2" }));
    await renderComposer();
    await typeText("Half a thought");

    act(() => router.replace("/threads/thread-2"));
    expect(await screen.findByLabelText("Write a text")).toHaveDisplayValue("");
    act(() => router.replace(THREAD_PATH));
    expect(await screen.findByLabelText("Write a text")).toHaveDisplayValue("Half a thought");
  });

  it("survive a restart", async () => {
    await renderComposer();
    await typeText("Half a thought");
    screen.unmount();
    await renderComposer();
    expect(screen.getByLabelText("Write a text")).toHaveDisplayValue("Half a thought");
  });

  it("follow the user to another from-number's thread", async () => {
    const emergency = buildNumber({ id: "number-2", label: "Emergency", e164: "+12125550101" });
    const otherThread = buildThread({ id: "thread-2", numberId: emergency.id });
    apiMock.onGet("/numbers").reply(200, buildPage([MAIN_NUMBER, emergency]));
    apiMock.onPost("/threads").reply(201, otherThread);
    mockThread(otherThread);
    const { getUrl } = await renderComposer();
    await typeText("Call this line.");

    chooseSelectValue("Send from", emergency.id);
    await waitFor(() => expect(getUrl()).toContain("/threads/thread-2"));
    expect(await screen.findByLabelText("Write a text")).toHaveDisplayValue("Call this line.");
  });
});

describe("pictures", () => {
  it("are uploaded and sent without text", async () => {
    apiMock.onPost("/media").reply(201, { key: "media-1" });
    await renderComposer();
    await attachPictures([createPictureFile()]);
    await pressButton("Send");
    await waitFor(() =>
      expect(getRequestBodies("post", SEND_PATH)).toMatchObject([{ mediaKeys: ["media-1"] }]),
    );
  });

  it("show the progress of their upload", async () => {
    apiMock.onPost("/media").replyOnce(201, { key: "media-1" });
    apiMock.onPost("/media").reply(() => new Promise(() => {}));
    await renderComposer();
    await attachPictures([createPictureFile(), createPictureFile()]);
    await pressButton("Send");
    expect(
      await screen.findByRole("progressbar", { name: "Uploading pictures", value: { now: 50 } }),
    ).toBeOnTheScreen();
  });

  it("can be sent after a restart that purged the picker's file", async () => {
    apiMock.onPost("/media").reply(201, { key: "media-1" });
    const pickedUri = createPictureFile();
    await renderComposer();
    await attachPictures([pickedUri]);
    screen.unmount();
    fileSizesByUri.delete(pickedUri);

    await renderComposer();
    await pressButton("Send");

    await waitFor(() =>
      expect(getRequestBodies("post", SEND_PATH)).toMatchObject([{ mediaKeys: ["media-1"] }]),
    );
  });

  it("leave no file behind when they are removed", async () => {
    const pickedUri = createPictureFile();
    const expectedUris = [...fileSizesByUri.keys()];
    await renderComposer();
    await attachPictures([pickedUri]);

    await pressButton("Remove picture 1");

    expect([...fileSizesByUri.keys()]).toEqual(expectedUris);
  });

  it("block the send when there are 11", async () => {
    await renderComposer();
    await attachPictures(Array.from({ length: 11 }, () => createPictureFile()));
    await pressButton("Send");
    expect(screen.getByText(/^You can send up to 10 attachments/)).toBeOnTheScreen();
    expect(apiMock.history.post).toEqual([]);
  });

  it("stay in the draft when one is unreadable", async () => {
    await renderComposer();
    await attachPictures([createFile()]);
    await pressButton("Send");
    expect(await screen.findByText(/can’t be read/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Remove picture 1" })).toBeOnTheScreen();
  });

  it("can be taken with the camera", async () => {
    const permission = { granted: true } as PermissionResponse;
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(permission);
    const assets = [{ uri: createPictureFile(), width: 4_000, height: 3_000 }];
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets });
    await renderComposer();
    await pressButton("Add pictures");
    await pressButton("Take a picture");
    expect(await screen.findByRole("button", { name: "Remove picture 1" })).toBeOnTheScreen();
  });

  it("lead to Settings when the camera is denied", async () => {
    const denial = { granted: false } as PermissionResponse;
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue(denial);
    await renderComposer();
    await pressButton("Add pictures");
    await pressButton("Take a picture");
    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });
});
