import { addHours } from "date-fns/addHours";

import { parseClockTime, toClockTime } from "@/lib/format/calendar";

import type { Schedule } from "./queries";

type Weekly = Schedule["weekly"];

/** A `close` at or before `open` is on the next day. */
export type Interval = { open: string; close: string };

/** Day 0 is Sunday. */
export const DAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;
export const WEEKDAYS = [1, 2, 3, 4, 5] as const;
export type Day = (typeof DAYS_FROM_MONDAY)[number];

export const ALL_DAY_INTERVAL: Interval = { open: "00:00", close: "00:00" };
const DEFAULT_INTERVAL: Interval = { open: "09:00", close: "17:00" };

export function getDayIntervals(weekly: Weekly, day: number): Interval[] {
  return weekly
    .filter((interval) => interval.day === day)
    .map(({ open, close }) => ({ open, close }));
}

/** Gives each of `days` the same intervals. The result is sorted by day, as the server's is. */
export function setDayIntervals(
  weekly: Weekly,
  days: readonly number[],
  intervals: Interval[],
): Weekly {
  return [
    ...weekly.filter((interval) => !days.includes(interval.day)),
    ...days.flatMap((day) => intervals.map((interval) => ({ day, ...interval }))),
  ].sort((first, second) => first.day - second.day);
}

/** The intervals for a day that is switched on: those of the first open day. */
export function getTypicalIntervals(weekly: Weekly): Interval[] {
  const openDayIntervals = DAYS_FROM_MONDAY.map((day) => getDayIntervals(weekly, day));
  return openDayIntervals.find((intervals) => intervals.length > 0) ?? [DEFAULT_INTERVAL];
}

/** Appends a two-hour interval that opens an hour after the last one closes. */
export function appendInterval(intervals: Interval[]): Interval[] {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return [DEFAULT_INTERVAL];
  const closeTime = parseClockTime(lastInterval.close);
  return [
    ...intervals,
    { open: toClockTime(addHours(closeTime, 1)), close: toClockTime(addHours(closeTime, 3)) },
  ];
}
