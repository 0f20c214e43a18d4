import { create } from "zustand";

import type { Schemas } from "@/lib/api";

export type CurrentUser = Schemas["User"];

export interface SessionState {
  status: "restoring" | "signedOut" | "signedIn";
  token: string | null;
  user: CurrentUser | null;
  /** Whether the server, not the user, ended the previous session. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: "restoring",
  token: null,
  user: null,
  hasExpired: false,
}));
