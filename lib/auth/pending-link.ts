import { useLinkingURL } from "expo-linking";
import { useRouter } from "expo-router";
import { useEffect } from "react";

import { useSessionStore } from "./session-store";

const APP_LINK = /^(?:https?:\/\/[^/]+|ringfolk:)\/+([^/].*)$/;
/** The sign-in routes, and the URL with which a development build launches. */
const IGNORED_PATH = /^(sign-in|welcome|expo-development-client)\b/;

let pendingPath: string | null = null;

/** The route that `url` opens, or null if there is none to return to after sign-in. */
export function parseLinkPath(url: string): string | null {
  const path = APP_LINK.exec(url)?.[1];
  return path && !IGNORED_PATH.test(path) ? `/${path}` : null;
}

/** Stores a link that arrives while the member routes are protected. */
export function useStorePendingLink(): void {
  const url = useLinkingURL();
  const isRestoring = useSessionStore((session) => session.status === "restoring");
  useEffect(() => {
    if (!url || isRestoring || useSessionStore.getState().user?.workspace) return;
    pendingPath = parseLinkPath(url) ?? pendingPath;
  }, [url, isRestoring]);
}

/** Opens the stored link once. The caller must render the member routes' navigator. */
export function useOpenPendingLink(): void {
  const router = useRouter();
  useEffect(() => {
    if (pendingPath) router.navigate(pendingPath);
    pendingPath = null;
  }, [router]);
}
