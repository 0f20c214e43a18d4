import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import { fetchJson } from "@/lib/api";
import type { TokenStorage } from "@/lib/platform/token-storage-types";
import { apiMock, buildErrorBody } from "@/test/api-mock";
import { buildCurrentUser } from "@/test/factories/accounts";
import { createFakeTokenStorage } from "@/test/fakes/services";

import { restoreSession, signIn, signOut, startSession, updateCurrentUser } from "./session";
import { useSessionStore } from "./session-store";

jest.mock("@/lib/media");

const USER = buildCurrentUser();
let tokenStorage: TokenStorage;

async function launchApp(): Promise<void> {
  useSessionStore.setState(useSessionStore.getInitialState());
  startSession({ serverUrl: "http://127.0.0.1:8000", tokenStorage });
  await restoreSession();
}

function listRevokedTokens(): unknown[] {
  return apiMock.history.post.map((request) => request.headers?.Authorization);
}

beforeEach(async () => {
  tokenStorage = createFakeTokenStorage();
  await launchApp();
  await signIn("token-1", USER);
});

test("a launch restores the session without a request", async () => {
  await launchApp();

  expect(useSessionStore.getState()).toMatchObject({ status: "signedIn", user: USER });
  expect(apiMock.history).toHaveLength(0);
});

test("a launch with an unreadable stored user starts signed out", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  await AsyncStorage.setItem("session-user", "{");

  await launchApp();

  expect(useSessionStore.getState().status).toBe("signedOut");
  warn.mockRestore();
});

test("a token that was locked at launch is read when the app is opened", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(tokenStorage, "readToken").mockRejectedValueOnce(new Error("Keychain is locked."));
  await launchApp();

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active");
  await restoreSession();

  expect(useSessionStore.getState().status).toBe("signedIn");
  warn.mockRestore();
});

test("sign-out revokes and deletes the token", async () => {
  apiMock.onPost("/auth/sign-out").reply(204);

  await signOut();

  expect(listRevokedTokens()).toEqual(["Bearer token-1"]);
  expect(await tokenStorage.readToken()).toBeNull();
});

test("sign-out deletes the user's cached data", async () => {
  await AsyncStorage.setItem(`query-cache:${USER.id}`, "{}");

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("the token of an offline sign-out is revoked at the next launch", async () => {
  apiMock.onPost("/auth/sign-out").networkError();
  await signOut();
  apiMock.onPost("/auth/sign-out").reply(204);

  await launchApp();

  expect(useSessionStore.getState().status).toBe("signedOut");
  await waitFor(async () => expect(await tokenStorage.readToken()).toBeNull());
});

test("the token of an offline sign-out is revoked before the next sign-in", async () => {
  apiMock.onPost("/auth/sign-out").networkError();
  await signOut();
  apiMock.resetHistory();
  apiMock.onPost("/auth/sign-out").reply(204);

  await signIn("token-2", buildCurrentUser({ id: "user-carla" }));

  expect(listRevokedTokens()).toEqual(["Bearer token-1"]);
  expect(await tokenStorage.readToken()).toBe("token-2");
});

test("a 401 ends the session", async () => {
  apiMock.onGet("/me").reply(401, buildErrorBody("unauthenticated"));

  await expect(fetchJson("/me")).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ status: "signedOut", hasExpired: true });
});

test("a change to another user leaves the current user unchanged", () => {
  updateCurrentUser({ id: "user-dana", name: "Dana" });

  expect(useSessionStore.getState().user).toEqual(USER);
});
