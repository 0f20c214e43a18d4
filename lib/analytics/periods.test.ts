import { buildCallCounts, buildDays } from "@/test/factories/analytics";

import { groupDaysIntoPeriods } from "./periods";

it.each([
  [7, 7],
  [31, 31],
  [90, 13],
  [365, 12],
  [1096, 3],
])("groups %d days into %d periods that keep every call", (dayCount, expectedPeriodCount) => {
  const periods = groupDaysIntoPeriods(buildDays("2026-01-01", dayCount));

  expect(periods).toHaveLength(expectedPeriodCount);
  expect(periods.reduce((sum, period) => sum + period.answered, 0)).toBe(dayCount);
});

it("weights a period's average wait by each day's answered calls", () => {
  const days = buildDays("2026-01-01", 35).map((day, index) =>
    index === 0 ? { ...day, calls: buildCallCounts(4), averageWaitSec: 35 } : day,
  );

  expect(groupDaysIntoPeriods(days)[0]?.averageWaitSec).toBe(20);
});
