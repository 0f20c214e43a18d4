import { t } from "i18next";

const ARABIC_LETTER = /[\u0600-\u06ff]/;

/** The first letters of the first and last words. Empty for text without letters, such as a phone number. */
export function getInitials(name: string, maxLength = 2): string {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = firstLetters.length > 2 ? [firstLetters[0], firstLetters.at(-1)] : firstLetters;
  // Adjacent Arabic letters join, and would read as an unrelated word.
  const length = ARABIC_LETTER.test(initials[0] ?? "") ? 1 : maxLength;
  return initials.slice(0, length).join("").toUpperCase();
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? "";
}

/** "Dana", "Dana and Priya", "Alex, Dana and Priya". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return t("ui:list.pair", { leading: items.slice(0, -1).join(", "), last: items.at(-1) });
}
