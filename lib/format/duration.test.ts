import { formatDuration, formatShortDuration, formatTimer } from "./duration";

it.each([
  [0, "0:00"],
  [204.9, "3:24"],
  [3804, "1:03:24"],
  [-1, "0:00"],
])("formats a duration of %d seconds as %s", (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it("pads a timer's minutes", () => {
  expect(formatTimer(134)).toBe("02:14");
});

it.each([
  [8, "8 s"],
  [59.6, "1 min"],
  [65, "1 min 5 s"],
])("formats a short duration of %d seconds as %s", (seconds, expectedText) => {
  expect(formatShortDuration(seconds)).toBe(expectedText);
});
