import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { enqueueEntry } from "@/lib/outbox";
import { apiMock, buildErrorBody, buildPage } from "@/test/api-mock";
import { ALEX, buildCurrentUser, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import { fakeSocket } from "@/test/fakes/socket-client";
import { pressButton } from "@/test/interactions";
import { renderApp } from "@/test/render";

jest.mock("socket.io-client", () => jest.requireActual("@/test/fakes/socket-client"));
jest.mock("@/lib/media");

const PHONE_WINDOW = Dimensions.get("window");
const MEMBER = buildCurrentUser(DANA);

beforeEach(() => {
  Dimensions.set({ window: PHONE_WINDOW });
  apiMock.onGet("/threads").reply(200, buildPage([]));
  apiMock.onGet("/threads/unread-counts").reply(200, {
    total: 4,
    numbers: [{ numberId: MAIN_NUMBER.id, count: 4 }],
  });
});

describe("access", () => {
  test("without a session, every address leads to sign-in", async () => {
    const { getUrl } = await renderApp({ user: null, url: "/settings/team" });

    expect(getUrl()).toBe("/sign-in");
  });

  test("a user without a workspace is led to onboarding", async () => {
    const { getUrl } = await renderApp({ user: buildCurrentUser({ workspace: null }) });

    expect(getUrl()).toBe("/welcome");
  });

  test("a member cannot open an admin screen", async () => {
    await renderApp({ user: MEMBER, url: "/settings/numbers" });

    expect(await screen.findByText("Only admins can open this")).toBeOnTheScreen();
  });

  test("a 401 returns to sign-in and says why", async () => {
    apiMock.onGet("/me").reply(401, buildErrorBody("unauthenticated"));

    await renderApp({ url: "/settings" });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  test("sign-out warns about unsent texts", async () => {
    apiMock.onPost().networkError();
    await renderApp({ url: "/settings" });
    await act(() =>
      enqueueEntry({
        type: "message",
        threadId: null,
        numberId: MAIN_NUMBER.id,
        counterpartE164s: ["+17185550142"],
        body: "On my way",
        pictures: [],
      }),
    );

    await pressButton("Sign out");

    expect(screen.getByText(/1 text hasn’t been sent yet/)).toBeOnTheScreen();
  });
});

describe("layout", () => {
  test("the Inbox tab has the unread count and opens the Inbox", async () => {
    const { getUrl } = await renderApp({ url: "/settings" });

    await userEvent.press(await screen.findByRole("tab", { name: "Inbox, 4 unread" }));

    expect(getUrl()).toBe("/");
  });

  test("from 1000 wide, the sidebar replaces the tab bar", async () => {
    Dimensions.set({ window: { ...PHONE_WINDOW, width: 1000 } });

    await renderApp({ url: "/settings" });

    expect(await screen.findByRole("link", { name: /^Main .*4 unread$/ })).toBeOnTheScreen();
    expect(screen.queryByRole("tab", { name: /^Inbox/ })).toBeNull();
  });
});

describe("socket events", () => {
  test("the Available switch sends presence:set", async () => {
    await renderApp({ url: "/settings" });

    await userEvent.press(screen.getByRole("switch", { name: "Available" }));

    await waitFor(() =>
      expect(fakeSocket.emit).toHaveBeenCalledWith("presence:set", { status: "away" }),
    );
  });

  test("a demotion removes the admin rows", async () => {
    await renderApp({ url: "/settings" });
    await screen.findByText("Numbers");

    act(() => fakeSocket.receiveEvent("member:updated", { ...ALEX, role: "member" }));

    expect(screen.queryByText("Numbers")).toBeNull();
  });

  test("a transfer's notification opens the thread", async () => {
    const { getUrl } = await renderApp({ url: "/settings" });

    act(() =>
      fakeSocket.receiveEvent("notification:new", {
        kind: "transfer",
        title: "Maria Santos",
        body: "Dana transferred this conversation to you",
        threadId: "thread-1",
        callId: null,
      }),
    );
    await pressButton("Open");

    expect(getUrl()).toBe("/threads/thread-1");
  });
});
