import { screen, userEvent } from "@testing-library/react-native";

import type { Invite } from "@/lib/members/invites";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import {
  ALEX,
  buildInvite,
  buildMember,
  buildNumber,
  DANA,
  MAIN_NUMBER,
} from "@/test/factories/accounts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { TeamScreen } from "./team-screen";

const INVITE = buildInvite();

async function renderTeam(invites: Invite[] = []): Promise<void> {
  apiMock.onGet("/invites").reply(200, buildPage(invites));
  await renderScreen(<TeamScreen />);
}

async function typeInviteEmail(email: string): Promise<void> {
  await pressButton("Invite");
  await userEvent.paste(screen.getByLabelText("Their work email"), email);
}

test("removed members are not listed", async () => {
  const removedMember = buildMember({ id: "user-tom", name: "Tom Becker", isRemoved: true });
  apiMock.onGet("/members").reply(200, buildPage([ALEX, DANA, removedMember]));
  await renderTeam();

  expect(await screen.findByText("Dana Whitfield")).toBeOnTheScreen();
  expect(screen.queryByText("Tom Becker")).toBeNull();
});

test("a member without a number is pointed out", async () => {
  apiMock.onGet("/numbers").reply(200, buildPage([buildNumber({ sharedWith: [ALEX.id] })]));
  await renderTeam();

  expect(await screen.findByText("No numbers shared yet")).toBeOnTheScreen();
});

test("an invite is sent with the chosen role", async () => {
  apiMock.onPost("/invites").reply(201, INVITE);
  await renderTeam();

  await typeInviteEmail(INVITE.email);
  await userEvent.press(screen.getByRole("radio", { name: /^Admin/ }));
  await pressButton("Send invite");

  expect(await screen.findByText(`Invite sent to ${INVITE.email}`)).toBeOnTheScreen();
  expect(getRequestBodies("post", "/invites")).toMatchObject([
    { email: INVITE.email, role: "admin" },
  ]);
});

test("an invite shares every number that stays checked", async () => {
  const emergencyNumber = buildNumber({ id: "number-2", label: "Emergency" });
  apiMock.onGet("/numbers").reply(200, buildPage([MAIN_NUMBER, emergencyNumber]));
  apiMock.onPost("/invites").reply(201, INVITE);
  await renderTeam();

  await typeInviteEmail(INVITE.email);
  await userEvent.press(await screen.findByRole("checkbox", { name: /^Emergency/ }));
  await pressButton("Send invite");

  await screen.findByText(`Invite sent to ${INVITE.email}`);
  expect(getRequestBodies("post", "/invites")).toMatchObject([{ numberIds: [MAIN_NUMBER.id] }]);
});

test("a pending invite names its numbers", async () => {
  await renderTeam([buildInvite({ numberIds: [MAIN_NUMBER.id] })]);

  expect(await screen.findByText(/Invited as a member.*Main/)).toBeOnTheScreen();
});

test("inviting a current member is explained", async () => {
  apiMock.onPost("/invites").reply(409, buildErrorBody("already_member"));
  await renderTeam();

  await typeInviteEmail(DANA.email);
  await pressButton("Send invite");

  expect(await screen.findByText("That person is already on your team.")).toBeOnTheScreen();
});

test("an expired invite can be resent", async () => {
  apiMock.onPost(`/invites/${INVITE.id}/resend`).reply(200, INVITE);
  await renderTeam([buildInvite({ expiresAt: "2020-01-01T00:00:00Z" })]);

  await pressButton(/Invite expired/);
  await pressButton(/^Resend invite/);

  expect(await screen.findByText(`Invite sent to ${INVITE.email}`)).toBeOnTheScreen();
});

test("a revoked invite leaves the list", async () => {
  apiMock.onDelete(`/invites/${INVITE.id}`).reply(204);
  await renderTeam([INVITE]);
  await pressButton(/Invited as a member/);
  apiMock.onGet("/invites").reply(200, buildPage([]));

  await pressButton(/^Revoke invite/);

  await screen.findByText("Invite revoked");
  expect(screen.queryByText(INVITE.email)).toBeNull();
});
