import { expectConversation, expectToHear } from "./support/audio";
import { expect, test } from "./support/fixtures";

test("two members ring, and the first to answer talks to the caller", async ({
  workspace,
  number,
  dana,
  marcus,
  customer,
}) => {
  await customer.dial(number.e164);
  await expect(marcus.getButton("Answer")).toBeVisible();

  await dana.pressButton("Answer");

  await expect(marcus.getButton("Answer")).toBeHidden();
  await expectConversation(customer, dana);
  await customer.hangUp();
  await workspace.waitForCall(number, { state: "completed", answeredByUserId: dana.id });
  await expect(dana.getButton("Hang up")).toBeHidden();
});

test("a caller hears ringback until hanging up, which leaves a missed call", async ({
  workspace,
  number,
  dana,
  customer,
}) => {
  await customer.dial(number.e164);
  await expect(dana.getButton("Answer")).toBeVisible();
  await expectToHear(customer, "other sound");

  await customer.hangUp();

  await expect(dana.getButton("Answer")).toBeHidden();
  await workspace.waitForCall(number, { state: "missed", fromE164: customer.e164 });
});

test("a member calls out and talks", async ({ workspace, number, dana, external }) => {
  await dana.dial(external.e164);
  await external.answer();

  await expectConversation(external, dana);
  await dana.pressButton("Hang up");
  await external.waitForHangup();
  await workspace.waitForCall(number, { state: "completed", direction: "out" });
});

test("a member's keypad digit reaches the other party", async ({ dana, customer, connectCall }) => {
  await connectCall();

  await dana.pressButton("Keypad");
  await dana.pressButton("5");

  await customer.waitForDigit("5");
});

test("a muted member is not heard", async ({ dana, customer, connectCall }) => {
  await connectCall();

  await dana.pressButton("Mute");

  await expectToHear(customer, "silence");
});
