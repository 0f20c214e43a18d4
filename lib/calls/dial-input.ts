import { sanitizeDialInput } from "@/lib/format/phone-number";

/** An international prefix and the 15 digits of E.164. */
const MAX_DIAL_LENGTH = 19;
/** A run of characters that a written number consists of; it excludes labels and extensions. */
const NUMBER_PATTERN = /\+?[\p{Nd}(][\p{Nd}\p{Pd}\p{Cf}\p{Zs}()./]*/gu;

export function appendDialKey(digits: string, key: string): string {
  return sanitizeDialInput(digits + key).slice(0, MAX_DIAL_LENGTH);
}

/** Returns the digits of the longest number in `text`, or "" if it has none. */
export function extractDialInput(text: string): string {
  const candidates = (text.match(NUMBER_PATTERN) ?? []).map(sanitizeDialInput);
  const [longest = ""] = candidates.sort((first, second) => second.length - first.length);
  return longest.slice(0, MAX_DIAL_LENGTH);
}
