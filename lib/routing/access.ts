import type { Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";

import type { Flow, Step } from "./types";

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

function doesStepRingMember(step: Step, memberId: string): boolean {
  if (step.type === "ringGroup") return step.config.userIds.includes(memberId);
  return step.type === "traversal" && step.config.targets.some(({ userId }) => userId === memberId);
}

/** The flow of `number`, if the number is shared with the member and no step rings them. */
export function findFlowThatOmitsMember(
  flows: Flow[],
  number: BusinessNumber,
  memberId: string,
): Flow | undefined {
  if (!number.sharedWith.includes(memberId)) return undefined;
  const flow = flows.find(({ id }) => id === number.routingFlowId);
  return flow?.steps.some((step) => doesStepRingMember(step, memberId)) ? undefined : flow;
}
