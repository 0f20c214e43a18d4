import { daysInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { t } from "i18next";

import { getZonedDateTime, parseCalendarDate, parseClockTime } from "@/lib/format/calendar";
import { formatShortDate, formatTime } from "@/lib/format/date";

import { useHours, type Hours } from "./queries";

/** "6:00 PM", "tomorrow 7:00 AM", "Mon 7:00 AM" or "Jul 6 7:00 AM", in `timeZone`. */
function formatUpcomingTime(instant: Date, timeZone: string, now: Date): string {
  const zoned = getZonedDateTime(timeZone, instant);
  const date = parseCalendarDate(zoned.date);
  const time = formatTime(parseClockTime(zoned.time));
  const dayCount = differenceInCalendarDays(
    date,
    parseCalendarDate(getZonedDateTime(timeZone, now).date),
  );
  if (dayCount <= 0) return time;
  if (dayCount === 1) return t("hours:status.tomorrow", { time });
  return `${dayCount < daysInWeek ? format(date, "EEE") : formatShortDate(date, now)} ${time}`;
}

/** `detail` is null when the status does not change within a year. */
export function describeOpenStatus(
  hours: Hours,
  now = new Date(),
): { status: string; detail: string | null } {
  const status = t(hours.isOpen ? "hours:status.open" : "hours:status.closed");
  if (!hours.nextChangeAt) return { status, detail: null };
  const time = formatUpcomingTime(new Date(hours.nextChangeAt), hours.timezone, now);
  return {
    status,
    detail: t(hours.isOpen ? "hours:status.until" : "hours:status.opens", { time }),
  };
}

/** "Open now, until 6:00 PM"; undefined until the hours have loaded. */
export function useOpenStatusLabel(): string | undefined {
  const { data: hours } = useHours();
  if (!hours) return undefined;
  const { status, detail } = describeOpenStatus(hours);
  return detail ? `${status}, ${detail}` : status;
}
