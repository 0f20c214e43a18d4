import type { IconName } from "@/components/ui/icon";
import type { Tone } from "@/components/ui/tones";
import type { StepType } from "@/lib/routing/types";

export const STEP_APPEARANCES: Record<StepType, { icon: IconName; tone: Tone }> = {
  ringGroup: { icon: "team", tone: "success" },
  traversal: { icon: "ordered-list", tone: "cyan" },
  forward: { icon: "call-forward", tone: "cyan" },
  ivr: { icon: "keypad", tone: "violet" },
  hours: { icon: "clock", tone: "warning" },
  voicemail: { icon: "voicemail", tone: "primary" },
};

export const STEP_TYPES = Object.keys(STEP_APPEARANCES) as StepType[];
