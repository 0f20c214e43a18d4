import { detectTones, expectConversation, expectToHaveHeard, expectToHear } from "./support/audio";
import { expect, test } from "./support/fixtures";

test("a caller hears an uploaded greeting, presses 1 and reaches that group", async ({
  workspace,
  number,
  dana,
  marcus,
  customer,
}) => {
  const options = [
    { digit: "1", targetStep: "sales" },
    { digit: "2", targetStep: "service" },
  ];
  const greetingId = await workspace.uploadGreeting("ivr", 60);
  await workspace.assignFlow(number, [
    { id: "menu", type: "ivr", config: { greetingId, options, defaultDigit: "2" } },
    { id: "service", type: "ringGroup", config: { userIds: [dana.id] } },
    { id: "sales", type: "ringGroup", config: { userIds: [marcus.id] } },
  ]);

  await customer.dial(number.e164);
  await expectToHear(customer, "greeting");
  await customer.pressDigit("1");

  await workspace.waitForCall(number, { ringingUserIds: [marcus.id] });
  await marcus.pressButton("Answer");
  await expectConversation(customer, marcus);
});

test("a traversal reaches an external number that accepts with 1", async ({
  workspace,
  number,
  dana,
  customer,
  external,
}) => {
  const targets = [{ userId: dana.id }, { e164: external.e164 }];
  await workspace.assignFlow(number, [{ id: "order", type: "traversal", config: { targets } }]);

  await customer.dial(number.e164);
  await dana.pressButton("Decline");
  await external.answer();
  await expectToHear(external, "other sound");
  expect(detectTones(await customer.readAudio())).toEqual([]);
  await external.pressDigit("1");

  await expectConversation(customer, external);
});

test("a voicemail's stored audio contains the caller's tone", async ({
  workspace,
  number,
  customer,
}) => {
  const greetingId = await workspace.uploadGreeting("voicemail", 1);
  await workspace.assignFlow(number, [
    { id: "message", type: "voicemail", config: { greetingId } },
  ]);

  await customer.dial(number.e164);
  await expectToHaveHeard(customer, "greeting");
  // Each wait spans a second of the recording, and a shorter voicemail is a missed call.
  await expectToHear(customer, "silence");
  await expectToHear(customer, "silence");
  await customer.hangUp();

  const call = await workspace.waitForCall(number, { state: "voicemail" });
  expect(detectTones(await workspace.downloadAudio(call.voicemail?.mediaKey))).toEqual([
    "customer",
  ]);
});
