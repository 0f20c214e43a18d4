import { getRecentDateRange } from "./calendar";
import { formatDateRange, formatDateTime, formatListTimestamp } from "./date";

const NOW = new Date(2027, 3, 13, 9, 41);

it.each([
  [new Date(2027, 3, 13, 0, 5), "12:05 AM"],
  [new Date(2027, 3, 12, 23, 59), "Yesterday"],
  [new Date(2027, 3, 7), "Wednesday"],
  [new Date(2027, 3, 6), "Apr 6"],
  [new Date(2026, 11, 31), "Dec 31, 2026"],
])("formats the list timestamp %s as %s", (date, expectedText) => {
  expect(formatListTimestamp(date.toISOString(), NOW)).toBe(expectedText);
});

it("joins the day and the time", () => {
  expect(formatDateTime(new Date(2027, 3, 13, 9, 2), NOW)).toBe("Today at 9:02 AM");
});

it("formats a one-day range as one date", () => {
  expect(formatDateRange("2027-04-07", "2027-04-07", NOW)).toBe("Apr 7");
});

it("ends a recent range on the current day of the given time zone", () => {
  const now = new Date("2027-03-15T02:00:00Z");

  expect(getRecentDateRange(7, "America/New_York", now)).toEqual({
    from: "2027-03-08",
    to: "2027-03-14",
  });
});
