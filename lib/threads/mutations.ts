import { useMutation, useQueryClient } from "@tanstack/react-query";

import { apiClient } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";

import { threadKeys } from "./keys";
import { upsertThread } from "./thread-cache";
import { removeTimelineItem, upsertTimelineItem } from "./timeline-cache";
import type { Message, Note, Thread, ThreadAddress } from "./types";

type ThreadChanges = Partial<Pick<Thread, "state" | "assigneeId">> & { isUnread?: boolean };

interface ThreadUpdate {
  thread: Thread;
  changes: ThreadChanges;
}

function applyChanges({ thread, changes }: ThreadUpdate, userId: string): Thread {
  const { isUnread = thread.unreadBy.includes(userId), ...fields } = changes;
  const otherUserIds = thread.unreadBy.filter((id) => id !== userId);
  return { ...thread, ...fields, unreadBy: isUnread ? [...otherUserIds, userId] : otherUserIds };
}

/** Updates the cache optimistically, and rolls back if the server refuses the change. */
export function useUpdateThread() {
  const queryClient = useQueryClient();
  const { id: userId } = useCurrentUser();
  return useMutation({
    mutationFn: async ({ thread, changes }: ThreadUpdate) =>
      (await apiClient.patch<Thread>(`/threads/${thread.id}`, changes)).data,
    onMutate: (update) => upsertThread(queryClient, applyChanges(update, userId), userId),
    onSuccess: (thread) => upsertThread(queryClient, thread, userId),
    onError: (_error, { thread }) => upsertThread(queryClient, thread, userId),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: threadKeys.unreadCounts }),
  });
}

/** Gets the thread with this address, or creates it. */
export function useEnsureThread() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (address: ThreadAddress) =>
      (await apiClient.post<Thread>("/threads", address)).data,
    onSuccess: (thread) => queryClient.setQueryData(threadKeys.detail(thread.id), thread),
  });
}

export function useTransferThread(threadId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (toUserId: string) =>
      apiClient.post("/transfers", { threadId, toUserId, kind: "cold" }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: threadKeys.all });
      void queryClient.invalidateQueries({ queryKey: threadKeys.timelines(threadId) });
    },
  });
}

export function useSetBlocked() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ address, isBlocked }: { address: string; isBlocked: boolean }) =>
      isBlocked
        ? apiClient.post("/blocks", { address })
        : apiClient.delete("/blocks", { params: { address } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: threadKeys.all }),
  });
}

/** Queues a message again that the server accepted and the carrier did not deliver. */
export function useRetryMessage() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (messageId: string) =>
      (await apiClient.post<Message>(`/messages/${messageId}/retry`)).data,
    onSuccess: (message) => upsertTimelineItem(queryClient, message.threadId, message),
  });
}

export function useEditNote(noteId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: string) =>
      (await apiClient.patch<Note>(`/notes/${noteId}`, { body })).data,
    onSuccess: (note) => upsertTimelineItem(queryClient, note.threadId, note),
  });
}

export function useDeleteNote({ id, threadId }: Note) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/notes/${id}`),
    onSuccess: () => removeTimelineItem(queryClient, threadId, id),
  });
}
