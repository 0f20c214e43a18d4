import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { apiClient, fetchJson, hasErrorCode, type Page, type Schemas } from "@/lib/api";
import { shouldRetryTimeout } from "@/lib/query";

import { signIn, updateCurrentUser } from "./session";
import type { CurrentUser } from "./session-store";

/** A user without a workspace has no socket, so a new invite is found by polling. */
const INVITE_POLL_INTERVAL_MS = 10_000;

export const accountKeys = {
  currentUser: ["account", "user"] as const,
  receivedInvites: ["account", "invites"] as const,
};

async function refreshCurrentUser(signal?: AbortSignal): Promise<CurrentUser> {
  const user = await fetchJson<CurrentUser>("/me", undefined, signal);
  updateCurrentUser(user);
  return user;
}

/** Keeps the session's user current. The session store persists the user itself. */
export function useCurrentUserRefresh(): UseQueryResult<CurrentUser> {
  return useQuery({
    queryKey: accountKeys.currentUser,
    queryFn: ({ signal }) => refreshCurrentUser(signal),
    meta: { persist: false },
  });
}

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (email) => apiClient.post("/auth/request", { email }),
    retry: shouldRetryTimeout,
  });
}

export function useVerifyCode(email: string): UseMutationResult<void, Error, string> {
  // The server accepts a used code again with the same clientId, in case its response was lost.
  const [clientId] = useState(randomUUID);
  return useMutation({
    mutationFn: async (code) => {
      const body: Schemas["CodeVerification"] = { email, code, clientId };
      const { data } = await apiClient.post<Schemas["SignIn"]>("/auth/verify", body);
      await signIn(data.token, data.user);
    },
    retry: shouldRetryTimeout,
  });
}

export function useReceivedInvites(): UseQueryResult<Schemas["Invite"][]> {
  return useQuery({
    queryKey: accountKeys.receivedInvites,
    queryFn: async () => (await fetchJson<Page<Schemas["Invite"]>>("/me/invites")).results,
    refetchInterval: INVITE_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

async function enterWorkspace(userName: string, path: string, body: object): Promise<void> {
  await apiClient.patch("/me", { name: userName });
  try {
    await apiClient.post(path, body);
  } catch (error) {
    // An earlier attempt succeeded, and its response was lost.
    if (!hasErrorCode(error, "already_in_workspace")) throw error;
  }
  await refreshCurrentUser();
}

type NewWorkspace = Schemas["WorkspaceCreate"] & { userName: string };

export function useCreateWorkspace(): UseMutationResult<void, Error, NewWorkspace> {
  return useMutation({
    mutationFn: ({ userName, ...workspace }) => enterWorkspace(userName, "/workspaces", workspace),
    retry: shouldRetryTimeout,
  });
}

type InviteAcceptance = { userName: string; inviteId: string };

export function useAcceptInvite(): UseMutationResult<void, Error, InviteAcceptance> {
  return useMutation({
    mutationFn: ({ userName, inviteId }) =>
      enterWorkspace(userName, "/invites/accept", { inviteId }),
    retry: shouldRetryTimeout,
  });
}
