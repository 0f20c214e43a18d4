import type { ColorName } from "@/constants/colors";

/** Each tone pairs a tinted background with the color that is legible on it. */
export const TONES = {
  primary: { tintClassName: "bg-primary-tint", color: "primary-text" },
  success: { tintClassName: "bg-success-tint", color: "success-text" },
  warning: { tintClassName: "bg-warning-tint", color: "warning-text" },
  danger: { tintClassName: "bg-danger-tint", color: "danger-text" },
  violet: { tintClassName: "bg-violet-tint", color: "violet-text" },
  cyan: { tintClassName: "bg-cyan-tint", color: "cyan-text" },
  neutral: { tintClassName: "bg-fill", color: "muted" },
} as const satisfies Record<string, { tintClassName: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
