import { screen } from "@testing-library/react-native";

import { apiMock, buildPage } from "@/test/api-mock";
import { ALEX, buildCurrentUser, buildInvite } from "@/test/factories/accounts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { FirstRunGuide } from "./first-run-guide";

beforeEach(() => {
  apiMock.onGet("/members").reply(200, buildPage([ALEX]));
  apiMock.onGet("/invites").reply(200, buildPage([]));
  apiMock.onGet("/calls").reply(200, buildPage([]));
});

test("after the first number, the guide leads to a teammate", async () => {
  const { getUrl } = await renderScreen(<FirstRunGuide />);

  await pressButton(/^Invite a teammate/);

  expect(getUrl()).toBe("/settings/team");
});

test("after an invite, the guide leads to a call", async () => {
  apiMock.onGet("/invites").reply(200, buildPage([buildInvite()]));
  const { getUrl } = await renderScreen(<FirstRunGuide />);

  await pressButton(/^Try your first call/);

  expect(getUrl()).toBe("/keypad");
});

test("the guide can be hidden", async () => {
  await renderScreen(<FirstRunGuide />, { user: buildCurrentUser({ id: "user-other-admin" }) });

  await pressButton("Hide setup guide");

  expect(screen.queryByText("Set up your business phone")).toBeNull();
});
