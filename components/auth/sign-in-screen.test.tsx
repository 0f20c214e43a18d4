import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { useSessionStore } from "@/lib/auth";
import { apiMock, buildErrorBody, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser } from "@/test/factories/accounts";
import { renderScreen } from "@/test/render";

import { SignInScreen } from "./sign-in-screen";

const EMAIL = "alex@harborplumbing.example";

async function submitEmail(email = EMAIL): Promise<void> {
  await renderScreen(<SignInScreen />, { user: null });
  await userEvent.paste(screen.getByLabelText("Work email"), email);
  await userEvent.press(screen.getByRole("button", { name: "Email me a code" }));
}

async function enterCode(code: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText("6-digit code"), code);
}

describe("email step", () => {
  test("an invalid address is refused without a request", async () => {
    await submitEmail("alex@");

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(apiMock.history.post).toHaveLength(0);
  });

  test("the address is trimmed and lowercased", async () => {
    apiMock.onPost("/auth/request").reply(204);

    await submitEmail(" Alex@HarborPlumbing.example ");

    await screen.findByText("Check your email");
    expect(getRequestBodies("post", "/auth/request")).toEqual([{ email: EMAIL }]);
  });

  test("a timeout is retried", async () => {
    apiMock.onPost("/auth/request").timeoutOnce().onPost("/auth/request").replyOnce(204);

    await submitEmail();

    expect(await screen.findByText("Check your email")).toBeOnTheScreen();
  });

  test("an unreachable server shows No connection and keeps the address", async () => {
    apiMock.onPost("/auth/request").networkError();

    await submitEmail();

    expect(await screen.findAllByText("No connection")).not.toHaveLength(0);
    expect(screen.getByLabelText("Work email")).toHaveDisplayValue(EMAIL);
  });
});

describe("code step", () => {
  beforeEach(() => apiMock.onPost("/auth/request").reply(204));

  test("a pasted code with a space signs in", async () => {
    apiMock
      .onPost("/auth/verify", expect.objectContaining({ email: EMAIL, code: "123456" }))
      .reply(200, { token: "token-1", user: buildCurrentUser() });
    await submitEmail();

    await enterCode("123 456");

    await waitFor(() => expect(useSessionStore.getState().token).toBe("token-1"));
  });

  test("a request that timed out is repeated with the same clientId", async () => {
    apiMock.onPost("/auth/verify").timeoutOnce();
    apiMock.onPost("/auth/verify").reply(200, { token: "token-1", user: buildCurrentUser() });
    await submitEmail();

    await enterCode("123456");

    await waitFor(() => expect(useSessionStore.getState().token).toBe("token-1"), {
      timeout: 5000,
    });
    const [firstBody, secondBody] = getRequestBodies("post", "/auth/verify");
    expect(secondBody).toEqual(firstBody);
  });

  test("a wrong code is explained", async () => {
    apiMock.onPost("/auth/verify").reply(422, buildErrorBody("invalid_code"));
    await submitEmail();

    await enterCode("000000");

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
  });

  test("a new code can be requested", async () => {
    await submitEmail();

    await userEvent.press(await screen.findByRole("button", { name: "Send a new code" }));

    expect(await screen.findByText("New code sent")).toBeOnTheScreen();
    expect(getRequestBodies("post", "/auth/request")).toHaveLength(2);
  });

  test("going back keeps the address", async () => {
    await submitEmail();

    await userEvent.press(await screen.findByRole("button", { name: "Use another email" }));

    expect(screen.getByLabelText("Work email")).toHaveDisplayValue(EMAIL);
  });
});
