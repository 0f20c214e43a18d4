import { useQuery } from "@tanstack/react-query";
import { useShallow } from "zustand/react/shallow";

import { loadAttachmentUri } from "./attachment-files";
import { useOutboxStore } from "./outbox-store";
import type { OutboxEntry } from "./types";

/** The matching entries, oldest first. The component rerenders only when those change. */
export function useOutboxEntries(predicate: (entry: OutboxEntry) => boolean): OutboxEntry[] {
  return useOutboxStore(useShallow(({ entries }) => entries.filter(predicate)));
}

export function useUnsentCount(): number {
  return useOutboxStore(({ entries }) => entries.length);
}

/** The uploaded fraction of the entry's attachments, or null if they are not uploading. */
export function useUploadFraction(clientId: string): number | null {
  return useOutboxStore(({ upload }) => (upload?.clientId === clientId ? upload.fraction : null));
}

export function useAttachmentUri(attachmentId: string): string | null {
  const { data } = useQuery({
    queryKey: ["outbox-attachment", attachmentId],
    queryFn: () => loadAttachmentUri(attachmentId),
    staleTime: "static",
    gcTime: 0,
    refetchInterval: false,
    meta: { persist: false },
  });
  return data ?? null;
}
