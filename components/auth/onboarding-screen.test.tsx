import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { type CurrentUser, useSessionStore } from "@/lib/auth";
import type { Invite } from "@/lib/members/invites";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser, buildInvite, WORKSPACE } from "@/test/factories/accounts";
import { renderScreen } from "@/test/render";

import { OnboardingScreen } from "./onboarding-screen";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "CA" }],
  getCalendars: () => [{ timeZone: "America/Toronto" }],
}));

async function renderOnboarding(invites: Invite[], overrides: Partial<CurrentUser> = {}) {
  const user = buildCurrentUser({ workspace: null, workspaceId: null, ...overrides });
  apiMock.onGet("/me/invites").reply(200, buildPage(invites));
  apiMock.onGet("/me").reply(200, user);
  apiMock.onPatch("/me").reply(200, user);
  await renderScreen(<OnboardingScreen />, { user });
  apiMock.onGet("/me").reply(200, buildCurrentUser());
}

async function createWorkspace(name: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText("Business name"), name);
  await userEvent.press(screen.getByRole("button", { name: "Create workspace" }));
}

async function selectSegment(name: RegExp): Promise<void> {
  await userEvent.press(screen.getByRole("tab", { name }));
}

function waitForWorkspace(): Promise<void> {
  return waitFor(() => expect(useSessionStore.getState().user?.workspace).toEqual(WORKSPACE));
}

test("a workspace gets the device's country and time zone", async () => {
  apiMock.onPost("/workspaces").reply(201, WORKSPACE);
  await renderOnboarding([]);

  await createWorkspace("Harbor Plumbing");

  await waitForWorkspace();
  expect(getRequestBodies("post", "/workspaces")).toEqual([
    { name: "Harbor Plumbing", country: "CA", timezone: "America/Toronto" },
  ]);
});

test("a blank business name is refused", async () => {
  await renderOnboarding([]);

  await createWorkspace("  ");

  expect(await screen.findByText("Fill in this field.")).toBeOnTheScreen();
});

test("a creation whose response was lost still opens the workspace", async () => {
  apiMock.onPost("/workspaces").timeoutOnce();
  apiMock.onPost("/workspaces").replyOnce(409, buildErrorBody("already_in_workspace"));
  await renderOnboarding([]);

  await createWorkspace("Harbor Plumbing");

  await waitForWorkspace();
  expect(getRequestBodies("post", "/workspaces")).toHaveLength(2);
});

test("an invite is offered first and can be accepted", async () => {
  apiMock.onPost("/invites/accept").reply(200, buildCurrentUser());
  await renderOnboarding([buildInvite()]);

  await userEvent.press(await screen.findByRole("button", { name: /^Accept invite/ }));

  await waitForWorkspace();
  expect(getRequestBodies("post", "/invites/accept")).toEqual([{ inviteId: "invite-1" }]);
});

test("the business name persists across a change of segment", async () => {
  await renderOnboarding([]);
  await userEvent.paste(await screen.findByLabelText("Business name"), "Harbor Plumbing");

  await selectSegment(/Join a team/);
  await selectSegment(/New workspace/);

  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Harbor Plumbing");
});

test("both segments share the typed user name", async () => {
  await renderOnboarding([buildInvite()]);
  await userEvent.paste(await screen.findByLabelText("Your name"), "Sam Ortiz");

  await selectSegment(/New workspace/);

  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam Ortiz");
});

test("a user who may not create a workspace is told to ask for an invite", async () => {
  await renderOnboarding([], { canCreateWorkspace: false });

  expect(await screen.findByText(/Ask your admin to invite alex@/)).toBeOnTheScreen();
});
