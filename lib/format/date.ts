import { daysInWeek } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { t } from "i18next";

/** An ISO 8601 timestamp, a calendar date (`2027-04-13`) or a `Date`. Output uses the device's time zone. */
type DateInput = string | Date;

function toDate(input: DateInput): Date {
  return typeof input === "string" ? parseISO(input) : input;
}

/** "9:36 AM" */
export function formatTime(input: DateInput): string {
  return format(toDate(input), "p");
}

/** "Apr 7", with the year when it is not the current one. */
export function formatShortDate(input: DateInput, now = new Date()): string {
  const date = toDate(input);
  return format(date, isSameYear(date, now) ? "MMM d" : "MMM d, yyyy");
}

/** "Mon, May 31, 2027" */
export function formatFullDate(input: DateInput): string {
  return format(toDate(input), "EEE, MMM d, yyyy");
}

/** "Today", "Yesterday", a weekday within the last week, else the short date. */
export function formatDayHeading(input: DateInput, now = new Date()): string {
  const date = toDate(input);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return t("ui:date.today");
  if (dayCount === 1) return t("ui:date.yesterday");
  if (dayCount > 1 && dayCount < daysInWeek) return format(date, "EEEE");
  return formatShortDate(date, now);
}

/** The time for today, else the day heading. */
export function formatListTimestamp(input: DateInput, now = new Date()): string {
  const date = toDate(input);
  return differenceInCalendarDays(now, date) === 0 ? formatTime(date) : formatDayHeading(date, now);
}

/** "Today at 9:02 AM" */
export function formatDateTime(input: DateInput, now = new Date()): string {
  return t("ui:date.dayAtTime", { day: formatDayHeading(input, now), time: formatTime(input) });
}

/** "Apr 7 – Apr 13", or one date when `from` equals `to`. */
export function formatDateRange(from: string, to: string, now = new Date()): string {
  if (from === to) return formatShortDate(from, now);
  return `${formatShortDate(from, now)} – ${formatShortDate(to, now)}`;
}
