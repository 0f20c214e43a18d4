import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import FlowEditorRoute from "@/app/(main)/settings/(admin)/routing/[id]";
import type { Schemas } from "@/lib/api";
import type { Flow } from "@/lib/routing";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import { buildFlow, buildGreeting, buildHours } from "@/test/factories/routing";
import { pressButton } from "@/test/interactions";
import { chooseDateTime, chooseSelectValue } from "@/test/pickers";
import { renderRoutes } from "@/test/render";

import { FlowListScreen } from "./flow-list-screen";

const FLOW_PATH = "/flows/flow-1";

async function renderRouting(
  flows: Flow[],
  url = "/settings/routing",
): ReturnType<typeof renderRoutes> {
  apiMock.onGet("/flows").reply(() => [200, buildPage(flows)]);
  return renderRoutes(
    { "settings/routing/index": FlowListScreen, "settings/routing/[id]": FlowEditorRoute },
    { url },
  );
}

async function renderEditor(): ReturnType<typeof renderRoutes> {
  const app = await renderRouting([buildFlow()]);
  fireEvent.press(await screen.findByText("Front desk"));
  await screen.findByText("Hours check");
  return app;
}

async function saveFlow(): Promise<Flow> {
  await pressButton("Save");
  await screen.findByText("Routing saved");
  return getRequestBodies("put", FLOW_PATH).at(-1) as Flow;
}

beforeEach(() => {
  apiMock.onGet("/hours").reply(200, buildHours());
  apiMock.onGet("/greetings").reply(200, buildPage([buildGreeting()]));
  apiMock.onPut(FLOW_PATH).reply(200, buildFlow());
});

it("creates a flow for the only number from a template", async () => {
  const flows: Flow[] = [];
  apiMock.onPost("/flows").reply(() => {
    flows.push(buildFlow());
    return [201, buildFlow()];
  });
  const { getUrl } = await renderRouting(flows);
  fireEvent.press(await screen.findByText("Open and closed"));

  fireEvent.press(await screen.findByRole("button", { name: "Save" }));

  await waitFor(() => expect(getUrl()).toMatch(/^\/settings\/routing\/flow-1/));
  expect(getRequestBodies("post", "/flows")).toMatchObject([
    {
      numberIds: [MAIN_NUMBER.id],
      steps: [
        { type: "hours" },
        { type: "ringGroup", config: { userIds: [ALEX.id, DANA.id] } },
        { type: "voicemail" },
        { type: "voicemail" },
      ],
    },
  ]);
});

it("labels each branch", async () => {
  await renderEditor();

  for (const label of ["Open", "Closed", "Press 1", "Press 2", "If no one answers"]) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

it("names the closed greeting on the closed branch's voicemail", async () => {
  await renderEditor();

  expect(await screen.findByText("After hours · 0:15")).toBeOnTheScreen();
});

it("saves a ring group's members and timeout", async () => {
  await renderEditor();
  await pressButton("Sales");

  fireEvent.press(screen.getByRole("checkbox", { name: ALEX.name }));
  chooseSelectValue("Ring for", "45");
  await pressButton("Done");

  expect((await saveFlow()).steps[2]).toMatchObject({
    id: "sales",
    config: { userIds: [DANA.id], timeoutSec: 45 },
  });
});

it("reorders the people of a new traversal", async () => {
  await renderEditor();
  await pressButton("Add a step here: When you’re closed");
  await pressButton("Ring in order");

  await pressButton(`Move ${DANA.name} up`);
  await pressButton("Done");

  expect((await saveFlow()).steps.at(-2)).toMatchObject({
    config: { targets: [{ userId: DANA.id }, { userId: ALEX.id }], nextStep: "closed" },
  });
});

it("adds a menu option on the next digit", async () => {
  await renderEditor();
  await pressButton("Phone menu");

  await pressButton("Add option");
  await pressButton("Done");

  expect(screen.getByText("Press 3")).toBeOnTheScreen();
});

it("keeps the edit after a conflict, and saves it without a version on request", async () => {
  await renderEditor();
  apiMock
    .onPut(FLOW_PATH)
    .reply(({ data }) =>
      JSON.parse(data).version === buildFlow().version
        ? [409, buildErrorBody("stale_version")]
        : [200, buildFlow()],
    );
  await pressButton("Sales");
  chooseSelectValue("Ring for", "45");
  await pressButton("Done");
  await pressButton("Save");
  await screen.findByText(/Someone else changed this/);

  await pressButton("Overwrite");

  await screen.findByText("Routing saved");
  const { steps } = getRequestBodies("put", FLOW_PATH).at(-1) as Flow;
  expect(steps[2]).toMatchObject({ config: { timeoutSec: 45 } });
});

it("moves a step to the start", async () => {
  await renderEditor();
  await pressButton("Sales");

  await pressButton("Move step");
  await pressButton("First, when a call comes in");

  expect((await saveFlow()).steps[0]).toMatchObject({ id: "sales", config: { nextStep: "hours" } });
});

it("states what else is deleted with a menu", async () => {
  await renderEditor();
  await pressButton("Phone menu");

  await pressButton("Delete step");
  expect(screen.getByText(/The step on its other path is deleted too/)).toBeOnTheScreen();
  await pressButton("Delete");

  expect(screen.queryByText("Support")).toBeNull();
});

it("shows a validation error until its step is edited", async () => {
  const fields = { "steps.2.config.userIds.1": ["member_without_access"] };
  apiMock.onPut(FLOW_PATH).reply(422, buildErrorBody("invalid_flow", fields));
  await renderEditor();
  await pressButton("Support");
  fireEvent.changeText(screen.getByLabelText("Name (optional)"), "Repairs");
  await pressButton("Done");

  await pressButton("Save");
  expect(await screen.findByText(/Share the number with Dana Whitfield/)).toBeOnTheScreen();
  await pressButton("Sales");
  fireEvent.press(screen.getByRole("checkbox", { name: DANA.name }));

  expect(screen.queryByText(/Share the number with/)).toBeNull();
});

it("keeps the edits when a save fails", async () => {
  apiMock.onPut(FLOW_PATH).reply(500);
  await renderEditor();
  await pressButton("Name and numbers");
  fireEvent.changeText(screen.getByLabelText("Name"), "Reception");
  await pressButton("Done");

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByText("Reception")).toBeOnTheScreen();
});

it("asks before discarding edits", async () => {
  const { getUrl } = await renderEditor();
  await pressButton("Name and numbers");
  fireEvent.press(screen.getByRole("checkbox", { name: "Main" }));
  await pressButton("Done");

  await pressButton("Back");
  expect(getUrl()).toBe("/settings/routing/flow-1");
  await pressButton("Discard changes");

  expect(getUrl()).toBe("/settings/routing");
});

it("tests the flow at a time in the workspace's time zone", async () => {
  const entry = {
    stepId: "sales",
    e164: null,
    digit: null,
    name: "Sales",
    greetingKind: null,
    timeoutSec: 20,
  };
  const result: Schemas["FlowTest"] = {
    isOpen: true,
    path: [{ ...entry, type: "rang", userIds: [ALEX.id, DANA.id] }],
  };
  apiMock.onPost("/flows/test").reply(200, result);
  await renderEditor();
  await pressButton("Test this routing");

  chooseDateTime("Date", new Date(2027, 2, 15));
  chooseDateTime("Time", new Date(2027, 0, 4, 8, 30));
  fireEvent.changeText(screen.getByLabelText("Keys the caller presses"), "1");

  expect(await screen.findByText("Rings Alex and Dana")).toBeOnTheScreen();
  await waitFor(() =>
    expect(getRequestBodies("post", "/flows/test").at(-1)).toMatchObject({
      at: "2027-03-15T12:30:00.000Z",
      digits: "1",
    }),
  );
});

it("returns to the list after deleting a flow", async () => {
  apiMock.onDelete(FLOW_PATH).reply(204);
  const { getUrl } = await renderEditor();

  await pressButton("Delete routing");
  await pressButton("Delete");

  await waitFor(() => expect(getUrl()).toBe("/settings/routing"));
});

it("explains a flow that no longer exists", async () => {
  await renderRouting([], "/settings/routing/flow-9");

  expect(await screen.findByText("This routing is gone")).toBeOnTheScreen();
});
