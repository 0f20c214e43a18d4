import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/components/ui/tones";
import type { CallKind } from "@/lib/calls/call-summary";

export const CALL_KIND_STYLES: Record<CallKind, { icon: IconName; tone: Tone }> = {
  inbound: { icon: "call-inbound", tone: "success" },
  outbound: { icon: "call-outbound", tone: "success" },
  missed: { icon: "call-missed", tone: "danger" },
  voicemail: { icon: "voicemail", tone: "violet" },
};
