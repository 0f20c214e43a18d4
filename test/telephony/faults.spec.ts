import { expectConversation, expectToHear } from "./support/audio";
import { expect, test } from "./support/fixtures";

const CLOCK_RESOLUTION_MS = 1000;

test("a ring moves to its next step after run_telephony is killed and restarted", async ({
  deployment,
  workspace,
  number,
  dana,
  marcus,
  customer,
}) => {
  const targets = [{ userId: dana.id, timeoutSec: 10 }, { userId: marcus.id }];
  await workspace.assignFlow(number, [{ id: "order", type: "traversal", config: { targets } }]);
  await customer.dial(number.e164);
  await expect(dana.getButton("Answer")).toBeVisible();

  await deployment.services.telephony.kill();
  await deployment.startTelephony();

  await marcus.pressButton("Answer");
  await expectConversation(customer, marcus);
});

test("a call keeps its audio without run_telephony, and ends at the time of its hang-up", async ({
  deployment,
  workspace,
  number,
  dana,
  customer,
  connectCall,
}) => {
  await connectCall();

  await deployment.services.telephony.kill();
  await expectConversation(customer, dana);
  const hangupTime = Date.now();
  await customer.hangUp();
  await expectToHear(dana, "silence");
  const restartTime = Date.now();
  await deployment.startTelephony();

  const call = await workspace.waitForCall(number, { state: "completed" });
  const endTime = Date.parse(call.endedAt ?? "");
  expect(endTime).toBeGreaterThan(hangupTime - CLOCK_RESOLUTION_MS);
  expect(endTime).toBeLessThan(restartTime);
  const durationMs = endTime - Date.parse(call.answeredAt ?? "");
  expect(Math.abs(call.durationSec * 1000 - durationMs)).toBeLessThan(CLOCK_RESOLUTION_MS);
  await expect(dana.getButton("Hang up")).toBeHidden();
});

test("routing resumes when the member who answered gets no audio", async ({
  number,
  dana,
  marcus,
  customer,
}) => {
  // Without a TURN server, this policy leaves the browser no path for its media.
  await dana.page.evaluate(() => {
    const RelayOnlyConnection = RTCPeerConnection.bind(null, { iceTransportPolicy: "relay" });
    Object.assign(window, { RTCPeerConnection: RelayOnlyConnection });
  });
  await customer.dial(number.e164);
  await expect(marcus.getButton("Answer")).toBeVisible();
  await dana.pressButton("Answer");
  await expect(marcus.getButton("Answer")).toBeHidden();

  await marcus.pressButton("Answer");

  await expectConversation(customer, marcus);
});

test("a member rejoins after the SIP WebSocket breaks", async ({
  deployment,
  workspace,
  number,
  dana,
  customer,
  connectCall,
}) => {
  await connectCall();
  const [firstLeg] = (await workspace.waitForCall(number, { state: "active" })).participants;

  await deployment.proxy.kill();
  await deployment.startProxy();

  const legId = expect.not.stringMatching(firstLeg?.legId ?? "");
  await workspace.waitForCall(number, { participants: [{ legId, state: "joined" }] });
  await expectConversation(customer, dana);
});

test("a caller gets hold music when the member's device disappears", async ({
  workspace,
  number,
  dana,
  customer,
  connectCall,
}) => {
  await connectCall();

  // Leaving the app closes its connections without a hang-up.
  await dana.page.goto("/metadata.json");

  await workspace.waitForCall(number, { participants: [{ state: "reconnecting" }] });
  await expectToHear(customer, "other sound");
});

test("a call ends when Asterisk is killed, and the next one works", async ({
  deployment,
  workspace,
  number,
  connectCall,
  dana,
  external,
}) => {
  await connectCall();

  await deployment.asterisk.kill();
  await deployment.asterisk.start().waitForOutput("Asterisk Ready");

  await workspace.waitForCall(number, { state: "completed" });
  await dana.dial(external.e164);
  await external.answer();
  await expectConversation(external, dana);
});
