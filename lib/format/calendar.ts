import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

/** Converts between `Date` and the API's zone-less calendar dates (`2027-04-13`) and times (`08:30`). */

export type DateRange = { from: string; to: string };

export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function toClockTime(date: Date): string {
  return format(date, "HH:mm");
}

export function parseClockTime(clockTime: string): Date {
  // A fixed day without a daylight saving change, so that every time of day exists.
  return parse(clockTime, "HH:mm", new Date(2000, 0, 3));
}

/** The current calendar date and time of day in the IANA zone `timeZone`. */
export function getZonedDateTime(
  timeZone: string,
  now = new Date(),
): { date: string; time: string } {
  const parts = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  }).formatToParts(now);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/** The `dayCount` days that end with today in `timeZone`. */
export function getRecentDateRange(
  dayCount: number,
  timeZone: string,
  now = new Date(),
): DateRange {
  const today = getZonedDateTime(timeZone, now).date;
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

/** The instant at which the wall clock of `timeZone` shows `date` and `time`. */
export function convertZonedTimeToInstant(date: string, time: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const correctGuess = (guessMs: number): number => {
    const zoned = getZonedDateTime(timeZone, new Date(guessMs));
    return guessMs + wallClockMs - Date.parse(`${zoned.date}T${zoned.time}Z`);
  };
  // The second correction applies when a daylight saving change lies between the guesses.
  return new Date(correctGuess(correctGuess(wallClockMs)));
}
