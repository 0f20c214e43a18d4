import type { Analytics } from "@/lib/analytics";
import { addCalendarDays } from "@/lib/format/calendar";

import { DANA } from "./accounts";

export function buildCallCounts(answered = 0, voicemail = 0, missed = 0): Analytics["calls"] {
  return { inbound: answered + voicemail + missed, answered, voicemail, missed, outbound: 0 };
}

/** Consecutive days, each with one answered call after 10 s and one sent text. */
export function buildDays(firstDate: string, dayCount: number): Analytics["days"] {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays(firstDate, index),
    calls: buildCallCounts(1),
    messages: { sent: 1, received: 0 },
    averageWaitSec: 10,
  }));
}

export function buildAnalytics(overrides: Partial<Analytics> = {}): Analytics {
  return {
    from: "2020-04-07",
    to: "2020-04-13",
    timezone: "America/New_York",
    calls: buildCallCounts(176, 31, 14),
    messages: { sent: 186, received: 204 },
    averageWaitSec: 11.2,
    days: buildDays("2020-04-07", 7),
    hours: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      calls: buildCallCounts(hour === 9 ? 40 : 1),
    })),
    members: [
      {
        userId: DANA.id,
        name: DANA.name,
        isRemoved: false,
        answeredCalls: 62,
        outboundCalls: 8,
        sentMessages: 90,
      },
    ],
    campaigns: [
      { tag: "spring", calls: buildCallCounts(61) },
      { tag: null, calls: buildCallCounts(36) },
    ],
    ...overrides,
  };
}
