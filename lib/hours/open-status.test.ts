import { buildHours } from "@/test/factories/routing";

import { describeOpenStatus } from "./open-status";

// Tuesday, 9:41 in New York.
const NOW = new Date("2027-04-13T13:41:00Z");

it.each([
  [true, "2027-04-13T22:00:00Z", "until 6:00 PM"],
  [true, "2027-04-14T03:00:00Z", "until 11:00 PM"],
  [false, "2027-04-14T11:00:00Z", "opens tomorrow 7:00 AM"],
  [false, "2027-04-19T11:00:00Z", "opens Mon 7:00 AM"],
  [false, "2027-04-20T11:00:00Z", "opens Apr 20 7:00 AM"],
])("describes isOpen=%s with a change at %s as %j", (isOpen, nextChangeAt, expectedDetail) => {
  expect(describeOpenStatus(buildHours({ isOpen, nextChangeAt }), NOW).detail).toBe(expectedDetail);
});
