import i18next from "i18next";
import { z } from "zod";

/** The server's `max_length` of each text field. */
export const MAX_LENGTHS = {
  autoReplyText: 320,
  campaignTag: 40,
  numberLabel: 60,
  userName: 80,
  workspaceName: 80,
} as const;

export function buildOptionalTextRule(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18next.t("forms.tooLong", { maxLength }) });
}

export function buildRequiredTextRule(maxLength: number): z.ZodString {
  return buildOptionalTextRule(maxLength).min(1, { error: () => i18next.t("errors:required") });
}

export const emailRule = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => i18next.t("forms.invalidEmail") });
