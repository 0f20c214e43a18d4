import { MAX_RECIPIENT_COUNT } from "@/constants/message-limits";
import { classifyDialInput } from "@/lib/format/phone-number";

export type RecipientProblem =
  "missing" | "invalid" | "emergency" | "premiumRate" | "ownNumber" | "tooMany";

export interface RecipientRules {
  country: string;
  /** The business number that sends. */
  ownE164: string;
}

export type RecipientsResult =
  { e164s: string[]; problem: null } | { e164s: null; problem: RecipientProblem };

/** Adds the number written in `text`, if there is any, to `e164s` and checks the whole list. */
export function resolveRecipients(
  e164s: string[],
  text: string,
  { country, ownE164 }: RecipientRules,
): RecipientsResult {
  const input = classifyDialInput(text, country);
  if (input.kind !== "empty" && input.kind !== "valid") return { e164s: null, problem: input.kind };

  const allE164s = [...new Set(input.kind === "valid" ? [...e164s, input.e164] : e164s)];
  if (allE164s.length === 0) return { e164s: null, problem: "missing" };
  if (allE164s.includes(ownE164)) return { e164s: null, problem: "ownNumber" };
  if (allE164s.length > MAX_RECIPIENT_COUNT) return { e164s: null, problem: "tooMany" };
  return { e164s: allE164s, problem: null };
}
