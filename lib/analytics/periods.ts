import { format } from "date-fns/format";

import { parseCalendarDate } from "@/lib/format/calendar";
import { formatDateRange } from "@/lib/format/date";

import type { Analytics } from "./queries";

type Day = Analytics["days"][number];

/** One column of a chart: consecutive days with their totals. */
export interface Period {
  /** Below the column. */
  axisLabel: string;
  /** In the chart's table. */
  label: string;
  answered: number;
  voicemail: number;
  missed: number;
  sent: number;
  received: number;
  averageWaitSec: number | null;
}

interface Granularity {
  maxDayCount: number;
  getGroupKey: (day: Day, index: number) => string | number;
  axisPattern: string;
}

const YEARLY: Granularity = {
  maxDayCount: Infinity,
  getGroupKey: (day) => day.date.slice(0, 4),
  axisPattern: "yyyy",
};

/** Each keeps a chart to at most about 31 columns. */
const GRANULARITIES: Granularity[] = [
  { maxDayCount: 7, getGroupKey: (day) => day.date, axisPattern: "EEE" },
  { maxDayCount: 31, getGroupKey: (day) => day.date, axisPattern: "MMM d" },
  { maxDayCount: 182, getGroupKey: (_day, index) => Math.floor(index / 7), axisPattern: "MMM d" },
  { maxDayCount: 900, getGroupKey: (day) => day.date.slice(0, 7), axisPattern: "MMM ''yy" },
];

function buildPeriod(days: [Day, ...Day[]], axisPattern: string): Period {
  const sumDays = (getValue: (day: Day) => number): number =>
    days.reduce((sum, day) => sum + getValue(day), 0);
  const firstDate = days[0].date;
  const answered = sumDays((day) => day.calls.answered);
  return {
    axisLabel: format(parseCalendarDate(firstDate), axisPattern),
    label: formatDateRange(firstDate, days.at(-1)?.date ?? firstDate),
    answered,
    voicemail: sumDays((day) => day.calls.voicemail),
    missed: sumDays((day) => day.calls.missed),
    sent: sumDays((day) => day.messages.sent),
    received: sumDays((day) => day.messages.received),
    averageWaitSec:
      answered === 0
        ? null
        : sumDays((day) => (day.averageWaitSec ?? 0) * day.calls.answered) / answered,
  };
}

/** Groups `days` into days, weeks, months or years, according to their count. */
export function groupDaysIntoPeriods(days: Day[]): Period[] {
  const { getGroupKey, axisPattern } =
    GRANULARITIES.find(({ maxDayCount }) => days.length <= maxDayCount) ?? YEARLY;
  const groups = new Map<string | number, [Day, ...Day[]]>();
  days.forEach((day, index) => {
    const key = getGroupKey(day, index);
    const group = groups.get(key);
    if (group) group.push(day);
    else groups.set(key, [day]);
  });
  return [...groups.values()].map((group) => buildPeriod(group, axisPattern));
}

/** "9 AM". `hour` 24 is midnight. */
export function formatHour(hour: number): string {
  return format(new Date(2000, 0, 3, hour), "h a");
}
