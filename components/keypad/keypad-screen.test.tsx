import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import * as Linking from "expo-linking";

import { CallOverlay } from "@/components/call/call-overlay";
import { setServerReachable } from "@/lib/api";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser, MAIN_NUMBER } from "@/test/factories/accounts";
import { buildActiveCall, buildJoinedCall } from "@/test/factories/calls";
import { FakeCallAudio } from "@/test/fakes/call-audio";
import { renderScreen } from "@/test/render";

import { KeypadScreen } from "./keypad-screen";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(),
  openSettings: jest.fn(),
}));

let callAudio: FakeCallAudio;

const getCallButton = () => screen.getByRole("button", { name: "Call" });

async function renderKeypad(keys = ""): Promise<void> {
  const element = (
    <>
      <KeypadScreen />
      <CallOverlay />
    </>
  );
  await renderScreen(element, { services: { callAudio } });
  await screen.findByLabelText("Call from");
  for (const key of keys) fireEvent.press(screen.getByLabelText(key));
}

beforeEach(() => {
  jest.clearAllMocks();
  callAudio = new FakeCallAudio();
});

it("formats the number as it is typed", async () => {
  await renderKeypad("2125550");
  expect(screen.getByText("(212) 555-0")).toBeOnTheScreen();
});

it("deletes a digit, not the formatting around it", async () => {
  await renderKeypad("212");
  fireEvent.press(screen.getByRole("button", { name: "Delete digit" }));
  expect(screen.getByText("21")).toBeOnTheScreen();
});

it("enters a plus sign on a long press of 0", async () => {
  await renderKeypad();
  fireEvent(screen.getByLabelText("0"), "longPress");
  fireEvent.press(screen.getByLabelText("4"));
  expect(screen.getByText("+4")).toBeOnTheScreen();
});

it("accepts a pasted number that is wrapped in direction marks", async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue("\u202D(212) 555-0142\u202C");
  await renderKeypad();
  fireEvent.press(screen.getByRole("button", { name: "Paste" }));
  await screen.findByText("(212) 555-0142");
  expect(getCallButton()).toBeEnabled();
});

it.each([
  ["5550142", "Check the number."],
  ["9005550142", "Premium-rate numbers aren’t allowed."],
])("disables the call button for %s", async (keys, hint) => {
  await renderKeypad(keys);
  expect(await screen.findByText(hint)).toBeOnTheScreen();
  expect(getCallButton()).toBeDisabled();
});

it("names the contact that has the number", async () => {
  const contact = { id: "contact-1", name: "James Okafor", company: null, e164s: ["+12125550163"] };
  apiMock.onGet("/contacts/lookup").reply(200, { contact });
  await renderKeypad("2125550163");
  expect(await screen.findByText("James Okafor")).toBeOnTheScreen();
});

it("calls from the business number and shows the In-call screen", async () => {
  const call = buildActiveCall({ direction: "out", state: "ringing", answeredAt: null });
  apiMock.onPost("/calls").reply(201, buildJoinedCall(call));
  await renderKeypad("2125550163");
  fireEvent.press(getCallButton());
  expect(await screen.findByText("Calling…")).toBeOnTheScreen();
  expect(getRequestBodies("post", "/calls")).toEqual([
    { clientId: expect.any(String), numberId: MAIN_NUMBER.id, toE164: "+12125550163" },
  ]);
});

it("keeps the number when the server refuses the call", async () => {
  apiMock.onPost("/calls").reply(422, buildErrorBody("own_number"));
  await renderKeypad("2125550100");
  fireEvent.press(getCallButton());
  await screen.findByText("That’s the number you’re using. Enter another.");
  expect(screen.getByText("(212) 555-0100")).toBeOnTheScreen();
});

it("disables calling while offline", async () => {
  await renderKeypad("212555016");
  apiMock.onGet().networkError();
  act(() => setServerReachable(false));
  fireEvent.press(screen.getByLabelText("3"));
  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  expect(getCallButton()).toBeDisabled();
});

it("blocks the call and links to Settings when the microphone is denied", async () => {
  callAudio.permission = "denied";
  await renderKeypad("2125550163");
  fireEvent.press(getCallButton());
  fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(apiMock.history.post).toEqual([]);
});

it("says that an emergency number opens the device's dialer", async () => {
  await renderKeypad("911");
  expect(screen.getByText("Emergency calls open your phone’s own dialer.")).toBeOnTheScreen();
});

it("opens the device's dialer for 911, even offline and without a microphone", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  callAudio.permission = "denied";
  await renderKeypad("911");
  act(() => setServerReachable(false));
  fireEvent.press(getCallButton());
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith("tel:911"));
});

it("says to use another phone when the device has no dialer", async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error("No activity handles the URL."));
  await renderKeypad("988");
  fireEvent.press(getCallButton());
  expect(await screen.findByText(/Dial 988 on another phone/)).toBeOnTheScreen();
});

it("tells a member without a number to ask an admin", async () => {
  apiMock.onGet("/numbers").reply(200, buildPage([]));
  await renderScreen(<KeypadScreen />, { user: buildCurrentUser({ role: "member" }) });
  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
});
