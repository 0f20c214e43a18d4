import {
  buildInboundMessage,
  buildOutboundMessage,
  buildOutboxEntry,
} from "@/test/factories/threads";

import { buildTimelineRows } from "./timeline-rows";

it("orders items oldest first, followed by unsent entries", () => {
  const rows = buildTimelineRows(
    [buildOutboundMessage(), buildInboundMessage()],
    [buildOutboxEntry()],
  );
  expect(rows.map(({ key }) => key)).toEqual(["message-1", "message-2", "client-1"]);
});

it("shows a text once when its event precedes its response", () => {
  const message = buildOutboundMessage({ clientId: "client-1" });
  const rows = buildTimelineRows([message], [buildOutboxEntry({ clientId: "client-1" })]);
  expect(rows).toMatchObject([{ key: "client-1", content: message }]);
});

it("starts a day at its first item", () => {
  const items = ["2027-01-09T12:30:00Z", "2027-01-09T12:20:00Z", "2027-01-08T12:20:00Z"].map(
    (createdAt) => buildInboundMessage({ id: createdAt, createdAt }),
  );
  expect(buildTimelineRows(items, []).map((row) => row.isFirstOfDay)).toEqual([true, true, false]);
});

it.each([
  { difference: "nothing", later: {}, isOneRun: true },
  { difference: "the status", later: { status: "queued" }, isOneRun: false },
  { difference: "the sender", later: { senderUserId: "user-dana" }, isOneRun: false },
  { difference: "five minutes", later: { createdAt: "2027-01-08T14:15:00Z" }, isOneRun: false },
] as const)("groups two texts separated by $difference: $isOneRun", ({ later, isOneRun }) => {
  const items = [buildOutboundMessage({ id: "later", ...later }), buildOutboundMessage()];
  expect(buildTimelineRows(items, [])[0]?.isLastOfRun).toBe(!isOneRun);
});
