import type { Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";

/** The first of `numbers` whose calls `member` cannot receive. Admins can receive all. */
export function findInaccessibleNumber(
  member: Member,
  numbers: BusinessNumber[],
): BusinessNumber | undefined {
  if (member.role === "admin") return undefined;
  return numbers.find((number) => !number.sharedWith.includes(member.id));
}

export function listMemberIdsWithAccess(members: Member[], numbers: BusinessNumber[]): string[] {
  return members
    .filter((member) => !findInaccessibleNumber(member, numbers))
    .map((member) => member.id);
}
