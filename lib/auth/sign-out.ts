import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { apiClient } from "@/lib/api";
import { clearOutbox } from "@/lib/outbox";
import { clearDrafts } from "@/lib/threads";

import { signOut } from "./session";
import { useSessionStore } from "./session-store";

/** Signs out at the user's request. Unlike a 401, it also discards their unsent messages and drafts. */
export async function signOutAndDiscardOutbox(): Promise<void> {
  await clearOutbox();
  await clearDrafts();
  await signOut();
}

async function deleteAndSignOut(path: string): Promise<void> {
  await apiClient.delete(path);
  await signOutAndDiscardOutbox();
  // Another request's 401 can arrive before this response, but the user ended the session.
  useSessionStore.setState({ hasExpired: false });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteAndSignOut("/me") });
}

export function useDeleteWorkspace(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => deleteAndSignOut("/workspace") });
}
