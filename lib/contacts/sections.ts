import type { Contact } from "./queries";

export type ContactListItem =
  | { type: "heading"; key: string; letter: string }
  | { type: "contact"; key: string; contact: Contact };

/** Removes case and accents, as the server does for its order and its search. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}

function getSectionLetter(name: string): string {
  return /^[a-z]/.exec(foldText(name))?.[0].toUpperCase() ?? "#";
}

/** Inserts a heading wherever the first letter of the sorted `contacts` changes. */
export function buildContactListItems(
  contacts: Contact[],
  hasHeadings: boolean,
): ContactListItem[] {
  const items: ContactListItem[] = [];
  let currentLetter = "";
  for (const contact of contacts) {
    const letter = getSectionLetter(contact.name);
    if (hasHeadings && letter !== currentLetter) {
      items.push({ type: "heading", key: `heading:${contact.id}`, letter });
    }
    currentLetter = letter;
    items.push({ type: "contact", key: contact.id, contact });
  }
  return items;
}
