import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";

import { apiClient, configureApi, isTransientError } from "@/lib/api";
import { clearMediaCache } from "@/lib/media";
import type { TokenStorage } from "@/lib/platform/token-storage-types";
import { clearPersistedQueries } from "@/lib/query";
import type { Services } from "@/lib/services";

import { type CurrentUser, type SessionState, useSessionStore } from "./session-store";

const USER_STORAGE_KEY = "session-user";

let tokenStorage: TokenStorage;
let restoration: Promise<void> = Promise.resolve();

function setSession(session: SessionState): void {
  configureApi({ token: session.token });
  useSessionStore.setState(session);
}

function setSignedOut(hasExpired: boolean): void {
  setSession({ status: "signedOut", token: null, user: null, hasExpired });
}

/** Revokes the stored token. While the server is unreachable, it is kept for a later attempt. */
async function revokeStoredToken(): Promise<void> {
  const token = await tokenStorage.readToken();
  if (!token) return;
  try {
    await apiClient.post("/auth/sign-out", null, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (isTransientError(error)) return;
  }
  // A sign-in may have replaced the token during the request.
  if ((await tokenStorage.readToken()) === token) await tokenStorage.deleteToken();
}

async function loadStoredSession(): Promise<void> {
  const [token, userJson] = await Promise.all([
    tokenStorage.readToken(),
    AsyncStorage.getItem(USER_STORAGE_KEY),
  ]);
  if (token && userJson) {
    setSession({ status: "signedIn", token, user: JSON.parse(userJson), hasExpired: false });
    return;
  }
  setSignedOut(false);
  // A token without a user remains after an offline sign-out or, on iOS, a reinstallation.
  void revokeStoredToken();
}

async function clearUserData(userId: string): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(USER_STORAGE_KEY),
    clearPersistedQueries(userId),
    clearMediaCache(),
  ]);
}

/** After a restart, a push can launch the app before the first unlock opens the keychain. */
function reloadSessionInForeground(): void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") return;
    subscription.remove();
    if (useSessionStore.getState().status === "signedIn") return;
    restoration = loadStoredSession().catch(() => setSignedOut(false));
  });
}

/** Points the API client at the server and begins to restore the stored session. */
export function startSession(services: Pick<Services, "serverUrl" | "tokenStorage">): void {
  tokenStorage = services.tokenStorage;
  configureApi({ serverUrl: services.serverUrl, onUnauthorized: () => void expireSession() });
  restoration = loadStoredSession().catch((error: unknown) => {
    console.warn("The stored session is unreadable.", error);
    setSignedOut(false);
    reloadSessionInForeground();
  });
}

/** Resolves once `useSessionStore` holds the stored session. It makes no request. */
export function restoreSession(): Promise<void> {
  return restoration;
}

export async function signIn(token: string, user: CurrentUser): Promise<void> {
  await revokeStoredToken();
  await tokenStorage.writeToken(token);
  await AsyncStorage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
  setSession({ status: "signedIn", token, user, hasExpired: false });
}

/** Applies changes to the signed-in user. A late response for another user is ignored. */
export function updateCurrentUser(changes: Partial<CurrentUser> & Pick<CurrentUser, "id">): void {
  const previousUser = useSessionStore.getState().user;
  if (previousUser?.id !== changes.id) return;
  const user = { ...previousUser, ...changes };
  const userJson = JSON.stringify(user);
  if (userJson === JSON.stringify(previousUser)) return;
  useSessionStore.setState({ user });
  void AsyncStorage.setItem(USER_STORAGE_KEY, userJson);
}

/** Ends the session at the user's request, also while offline. */
export async function signOut(): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  setSignedOut(false);
  await clearUserData(user.id);
  await revokeStoredToken();
}

/** Ends the session after a 401. The outbox stays, for the same user's next sign-in. */
async function expireSession(): Promise<void> {
  const { user } = useSessionStore.getState();
  if (!user) return;
  setSignedOut(true);
  await Promise.all([tokenStorage.deleteToken(), clearUserData(user.id)]);
}
