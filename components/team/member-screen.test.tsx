import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { apiMock, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import { buildFlow, buildVoicemailStep } from "@/test/factories/routing";
import { getDialogButton, pressButton } from "@/test/interactions";
import { renderRoutes } from "@/test/render";

import { MemberScreen } from "./member-screen";

function renderMember(memberId: string): ReturnType<typeof renderRoutes> {
  apiMock
    .onGet(`/members/${memberId}/flows`)
    .reply(200, buildPage([{ id: "flow-1", name: "Front desk" }]));
  return renderRoutes({ "team/[id]": MemberScreen }, { url: `/team/${memberId}` });
}

test("a member becomes an admin", async () => {
  apiMock.onPatch(`/members/${DANA.id}`).reply(200, { ...DANA, role: "admin" });
  await renderMember(DANA.id);

  await userEvent.press(await screen.findByRole("radio", { name: /^Admin/ }));

  await waitFor(() => expect(screen.getByRole("radio", { name: /^Admin/ })).toBeChecked());
  expect(getRequestBodies("patch", `/members/${DANA.id}`)).toEqual([{ role: "admin" }]);
});

test("an admin confirms before giving up their own role", async () => {
  await renderMember(ALEX.id);

  await userEvent.press(await screen.findByRole("radio", { name: /^Member/ }));

  expect(screen.getByText("Give up your admin role?")).toBeOnTheScreen();
  expect(apiMock.history.patch).toHaveLength(0);
});

describe("a shared number with a flow", () => {
  beforeEach(() => {
    apiMock.onGet("/numbers").reply(200, buildPage([{ ...MAIN_NUMBER, routingFlowId: "flow-1" }]));
  });

  test("is pointed out when no step rings the member", async () => {
    const flow = buildFlow({ steps: [buildVoicemailStep("voicemail")] });
    apiMock.onGet("/flows").reply(200, buildPage([flow]));
    await renderMember(DANA.id);

    expect(await screen.findByText("Doesn’t ring: not in “Front desk”")).toBeOnTheScreen();
  });

  test("shows its phone number when a step rings the member", async () => {
    apiMock.onGet("/flows").reply(200, buildPage([buildFlow()]));
    await renderMember(DANA.id);

    expect(await screen.findByText("(212) 555-0100")).toBeOnTheScreen();
  });
});

test("a number is unshared from the member", async () => {
  const path = `/numbers/${MAIN_NUMBER.id}`;
  apiMock.onPatch(path).reply(200, MAIN_NUMBER);
  await renderMember(DANA.id);

  await userEvent.press(await screen.findByRole("checkbox", { name: /^Main/ }));

  await waitFor(() => expect(getRequestBodies("patch", path)).toEqual([{ sharedWith: [ALEX.id] }]));
});

test("the removal dialog lists the affected flows", async () => {
  await renderMember(DANA.id);

  await pressButton("Remove from team");

  expect(await screen.findByText("They’ll no longer ring in Front desk.")).toBeOnTheScreen();
});

test("a removal returns to the team", async () => {
  apiMock.onDelete(`/members/${DANA.id}`).reply(204);
  const { getUrl } = await renderMember(DANA.id);
  await pressButton("Remove from team");
  await screen.findByText("Call routing will change");

  await userEvent.press(getDialogButton("Remove from team"));

  await waitFor(() => expect(getUrl()).toBe("/settings/team"));
});
