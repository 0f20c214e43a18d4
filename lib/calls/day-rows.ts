import { isSameDay } from "date-fns/isSameDay";

import type { Call } from "./types";

export type DayRow =
  { type: "day"; key: string; startedAt: string } | { type: "call"; key: string; call: Call };

/** Puts a heading before each day's calls. `calls` is sorted by `startedAt`. */
export function groupCallsByDay(calls: readonly Call[]): DayRow[] {
  return calls.flatMap((call, index): DayRow[] => {
    const { id, startedAt } = call;
    const previousCall = calls[index - 1];
    const callRow: DayRow = { type: "call", key: id, call };
    if (previousCall && isSameDay(previousCall.startedAt, startedAt)) return [callRow];
    const key = new Date(startedAt).toDateString();
    return [{ type: "day", key, startedAt }, callRow];
  });
}
