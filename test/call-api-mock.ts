import type { Call } from "@/lib/calls/types";

import { apiMock } from "./api-mock";
import { buildActiveCall, buildJoinedCall } from "./factories/calls";

/** Lets Alex answer `call`, then hold and resume it. Each response has a higher version. */
export function mockAnswerableCall(call: Call = buildActiveCall()): void {
  let { version } = call;
  const path = `/calls/${call.id}`;
  apiMock.onPost(`${path}/answer`).reply(200, buildJoinedCall(call));
  apiMock
    .onPost(`${path}/hold`)
    .reply(() => [200, { ...call, version: ++version, state: "onHold" }]);
  apiMock.onPost(`${path}/resume`).reply(() => [200, { ...call, version: ++version }]);
}

/** The actions that the app has posted for a call, in order: "answer", "hold" and so on. */
export function listCallActions(callId: string): string[] {
  const prefix = `/calls/${callId}/`;
  return apiMock.history.post.flatMap(({ url }) =>
    url?.startsWith(prefix) ? url.slice(prefix.length) : [],
  );
}
