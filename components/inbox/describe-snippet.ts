import type { TFunction } from "i18next";

import type { IconName } from "@/components/ui/icon";
import { formatDuration } from "@/lib/format/duration";
import type { OutboxEntry } from "@/lib/outbox";
import type { Draft } from "@/lib/threads/drafts";
import type { Snippet } from "@/lib/threads/types";

export interface SnippetLine {
  text: string;
  icon?: IconName;
  isAlert?: boolean;
}

type Translate = TFunction<"inbox">;

function addPrefix(t: Translate, prefix: string | null, text: string): string {
  return prefix ? t("snippet.prefixed", { prefix, text }) : text;
}

function describeCall(t: Translate, { callState, direction, durationSec }: Snippet): SnippetLine {
  const duration = formatDuration(durationSec);
  const isInbound = direction === "in";
  switch (callState) {
    case "ringing":
      return { icon: "ringing", text: t("snippet.ringing") };
    case "voicemail":
      return { icon: "voicemail", text: t("snippet.voicemail", { duration }) };
    case "failed":
      return { icon: "error", text: t("snippet.failedCall") };
    case "missed":
      return isInbound
        ? { icon: "call-missed", text: t("snippet.missedCall"), isAlert: true }
        : { icon: "call-outbound", text: t("snippet.unansweredCall") };
    case "completed":
      return isInbound
        ? { icon: "call-inbound", text: t("snippet.inboundCall", { duration }) }
        : { icon: "call-outbound", text: t("snippet.outboundCall", { duration }) };
    default:
      return { icon: "call", text: t("snippet.onCall") };
  }
}

function describeMessage(t: Translate, snippet: Snippet, authorName: string | null): SnippetLine {
  const { mediaCount: count, imageCount } = snippet;
  const hasOnlyPictures = imageCount === count;
  const mediaText = t(hasOnlyPictures ? "snippet.pictures" : "snippet.attachments", { count });
  const text = snippet.text || (count > 0 ? mediaText : t("snippet.emptyMessage"));
  if (snippet.messageStatus === "failed") {
    return { icon: "error", text: addPrefix(t, t("snippet.notSent"), text) };
  }
  // The only outbound text without a sender answers a missed call.
  if (snippet.direction === "out" && snippet.userId === null) {
    return { icon: "call-missed", text: addPrefix(t, t("snippet.autoReply"), text) };
  }
  const mediaIcon = hasOnlyPictures ? "image" : "attachment";
  return { icon: count > 0 ? mediaIcon : undefined, text: addPrefix(t, authorName, text) };
}

export function describeSnippet(
  t: Translate,
  snippet: Snippet,
  authorName: string | null,
): SnippetLine {
  switch (snippet.type) {
    case "message":
      return describeMessage(t, snippet, authorName);
    case "call":
      return describeCall(t, snippet);
    case "note":
      return { icon: "lock", text: addPrefix(t, authorName, snippet.text) };
    case "transfer":
      return { icon: "transfer", text: t("snippet.transferred", { name: authorName }) };
  }
}

export function describeOutboxEntry(t: Translate, entry: OutboxEntry): SnippetLine {
  const text = entry.body || t("snippet.pictures", { count: entry.attachments.length });
  return entry.failureCode === null
    ? { icon: "clock", text: addPrefix(t, t("snippet.queued"), text) }
    : { icon: "error", text: addPrefix(t, t("snippet.notSent"), text), isAlert: true };
}

export function describeDraft(t: Translate, { body, pictures }: Draft): SnippetLine {
  const text = body.trim() || t("snippet.pictures", { count: pictures.length });
  return { icon: "edit", text: addPrefix(t, t("snippet.draft"), text) };
}
