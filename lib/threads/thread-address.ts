import type { OutboxEntry } from "@/lib/outbox";

import type { Counterpart, Thread, ThreadAddress } from "./types";

/** Equal for the same business number and the same counterparts in any order. */
export function getAddressKey({ numberId, counterpartE164s }: ThreadAddress): string {
  return [numberId, ...[...counterpartE164s].sort()].join(",");
}

/** Whether `entry` belongs in `thread`. A first text has only its address. */
export function isEntryOfThread(entry: OutboxEntry, thread: Thread): boolean {
  return entry.threadId === null
    ? getAddressKey(entry) === getAddressKey(thread)
    : entry.threadId === thread.id;
}

/** False for a short code or an alphanumeric sender. */
export function isPhoneNumber(address: string): boolean {
  return address.startsWith("+");
}

export function canCallCounterpart(thread: Thread, { address, isBlocked }: Counterpart): boolean {
  return thread.sendRestriction !== "number_released" && isPhoneNumber(address) && !isBlocked;
}
