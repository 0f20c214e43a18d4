/** Hebrew, Arabic and the other right-to-left blocks, with their presentation forms. */
const RTL_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = "\u200e";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_DIRECTIONAL_ISOLATE = "\u2069";

/** Prevents right-to-left `text` from reordering the line around it, such as a time that follows. */
export function isolateRtlText(text: string): string {
  if (!RTL_CHARACTER.test(text)) return text;
  // Browsers take a line's direction from its first letter, even if that letter is in an isolate.
  return LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** "Dana · 5:57 AM". Empty parts are omitted, and the parts stay in left-to-right order. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolateRtlText(part) : [])).join(" · ");
}
