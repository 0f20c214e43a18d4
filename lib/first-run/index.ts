import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { fetchJson, type Page } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import { useMembers } from "@/lib/members";
import { useInvites } from "@/lib/members/invites";
import { useActiveNumbers } from "@/lib/numbers";
import type { ServerEventHandlers } from "@/lib/realtime";

const HAS_CALL_KEY = ["first-run", "has-call"] as const;

interface FirstRunProgress {
  /** The workspace's first active number. */
  e164: string;
  hasTeammate: boolean;
  hasCall: boolean;
}

const useDismissalStore = create(
  persist(() => ({ userIds: [] as string[] }), {
    name: "first-run-dismissals",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const firstRunEventHandlers: ServerEventHandlers = {
  "call:ended": (_call, { queryClient }) =>
    void queryClient.invalidateQueries({ queryKey: HAS_CALL_KEY }),
};

export function dismissFirstRun(userId: string): void {
  useDismissalStore.setState(({ userIds }) => ({ userIds: [...userIds, userId] }));
}

export function useIsFirstRunDismissed(): boolean {
  const { id } = useCurrentUser();
  return useDismissalStore(({ userIds }) => userIds.includes(id));
}

/** Null while loading, and while the workspace has no number. Admins only. */
export function useFirstRunProgress(): FirstRunProgress | null {
  const firstNumber = useActiveNumbers().data?.[0];
  const members = useMembers().data;
  const invites = useInvites().data;
  const hasCall = useQuery({
    queryKey: HAS_CALL_KEY,
    queryFn: async () => (await fetchJson<Page<unknown>>("/calls")).results.length > 0,
  }).data;

  if (!firstNumber || !members || !invites || hasCall === undefined) return null;
  return { e164: firstNumber.e164, hasTeammate: members.length + invites.length > 1, hasCall };
}
