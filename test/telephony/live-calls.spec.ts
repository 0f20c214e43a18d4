import { detectTones, expectConversation, expectToHaveHeard, expectToHear } from "./support/audio";
import { expect, test } from "./support/fixtures";
import type { Member } from "./support/member";

const RECORD_EVERY_CALL = { recordingEnabled: true, recordEveryCall: true };

async function startTransfer(member: Member, kind: "Talk first" | "Transfer now"): Promise<void> {
  await member.pressButton("Transfer");
  await member.page.getByText(kind, { exact: true }).click();
  await member.page.getByRole("radio", { name: /Marcus/ }).click();
  await member.pressButton(kind === "Talk first" ? "Talk to Marcus first" : "Transfer to Marcus");
}

test("a held caller hears only music until the call is resumed", async ({
  dana,
  customer,
  connectCall,
}) => {
  await connectCall();

  await dana.pressButton("Hold");
  await Promise.all([expectToHear(customer, "other sound"), expectToHear(dana, "silence")]);

  await dana.pressButton("Resume");
  await expectConversation(customer, dana);
});

test("both parties hear the notice and are in the recording", async ({
  workspace,
  number,
  dana,
  customer,
  connectCall,
}) => {
  await workspace.updateNumber(number, RECORD_EVERY_CALL);
  await connectCall();

  await Promise.all([expectToHaveHeard(customer, "notice"), expectToHaveHeard(dana, "notice")]);
  await expectConversation(customer, dana);
  await customer.hangUp();

  const call = await workspace.waitForCall(number, { recordingKey: expect.any(String) });
  const recordedTones = detectTones(await workspace.downloadAudio(call.recordingKey));
  expect(recordedTones).toEqual(expect.arrayContaining(["customer", "dana"]));
});

test("neither the caller nor the recording hears a consultation", async ({
  workspace,
  number,
  dana,
  marcus,
  customer,
  connectCall,
}) => {
  await workspace.updateNumber(number, RECORD_EVERY_CALL);
  await connectCall();

  await startTransfer(dana, "Talk first");
  await marcus.pressButton("Answer");
  await expectConversation(dana, marcus);
  await expectToHear(customer, "other sound");
  await marcus.pressButton("Decline transfer");
  await expectConversation(customer, dana);
  await customer.hangUp();

  expect(detectTones(await customer.readAudio())).not.toContain("marcus");
  const call = await workspace.waitForCall(number, { recordingKey: expect.any(String) });
  const recordedTones = detectTones(await workspace.downloadAudio(call.recordingKey));
  expect(recordedTones).toContain("dana");
  expect(recordedTones).not.toContain("marcus");
});

test("after a warm transfer, the caller talks to the target, who hears the notice", async ({
  workspace,
  number,
  dana,
  marcus,
  customer,
  connectCall,
}) => {
  await workspace.updateNumber(number, RECORD_EVERY_CALL);
  await connectCall();

  await startTransfer(dana, "Talk first");
  await marcus.pressButton("Answer");
  await marcus.pressButton("Accept transfer");

  await expectToHaveHeard(marcus, "notice");
  await expectConversation(customer, marcus);
  await expect(dana.getButton("Hang up")).toBeHidden();
});

test("after a cold transfer, the caller talks to the target", async ({
  dana,
  marcus,
  customer,
  connectCall,
}) => {
  await connectCall();

  await startTransfer(dana, "Transfer now");
  await marcus.pressButton("Answer");

  await expectConversation(customer, marcus);
});

test("a member holds one call, answers and ends another, and resumes", async ({
  number,
  dana,
  customer,
  external,
}) => {
  await dana.dial(external.e164);
  await external.answer();
  await expectConversation(external, dana);

  await customer.dial(number.e164);
  await dana.pressButton("Hold and answer");
  await expectConversation(customer, dana);
  await expectToHear(external, "other sound");
  await dana.pressButton("Hang up");
  await dana.pressButton("Resume");

  await expectConversation(external, dana);
});
