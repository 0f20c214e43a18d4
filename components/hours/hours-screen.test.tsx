import { act, fireEvent, screen } from "@testing-library/react-native";

import { useSessionStore } from "@/lib/auth";
import type { Hours, Schedule } from "@/lib/hours";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildFlow, buildHours, buildVoicemailStep } from "@/test/factories/routing";
import { pressButton } from "@/test/interactions";
import { chooseDateTime } from "@/test/pickers";
import { renderScreen } from "@/test/render";

import { HoursScreen } from "./hours-screen";

async function renderHours(hours: Hours = buildHours()): Promise<void> {
  apiMock.onGet("/hours").reply(200, hours);
  apiMock.onPut("/hours").reply((request) => [200, { ...hours, ...JSON.parse(request.data) }]);
  await renderScreen(<HoursScreen />);
  await screen.findByText("Weekly hours");
}

async function saveHours(): Promise<Schedule> {
  await pressButton("Save");
  await screen.findByText("Business hours saved");
  return getRequestBodies("put", "/hours").at(-1) as Schedule;
}

it("says whether the business is open", async () => {
  await renderHours(buildHours({ isOpen: false }));

  expect(screen.getByText("Closed now")).toBeOnTheScreen();
});

it.each([
  ["there is no flow", []],
  ["the flow with an hours step has no number", [buildFlow({ numberIds: [] })]],
  ["the flow has no hours step", [buildFlow({ steps: [buildVoicemailStep("voicemail")] })]],
])("warns that the hours have no effect when %s", async (_condition, flows) => {
  apiMock.onGet("/flows").reply(200, buildPage(flows));
  await renderHours();

  expect(await screen.findByText("Calls still ring at any hour")).toBeOnTheScreen();
});

it("does not warn when a number's flow checks the hours", async () => {
  apiMock.onGet("/flows").reply(200, buildPage([buildFlow()]));
  await renderHours();

  expect(screen.queryByText("Calls still ring at any hour")).toBeNull();
});

it("changes the status when the business closes while the screen is open", async () => {
  await renderHours();
  apiMock.onGet("/hours").reply(200, buildHours({ isOpen: false }));

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(await screen.findByText("Closed now")).toBeOnTheScreen();
});

it("opens a closed day with the first open day's hours", async () => {
  await renderHours();

  fireEvent.press(screen.getByRole("switch", { name: "Open on Saturday" }));

  expect((await saveHours()).weekly).toContainEqual({ day: 6, open: "07:00", close: "18:00" });
});

it("marks an interval that closes the next day", async () => {
  await renderHours();

  chooseDateTime("Monday closes", new Date(2027, 0, 4, 2, 0));

  expect(screen.getByText("Closes the next day")).toBeOnTheScreen();
});

it("adds a second interval to a day", async () => {
  await renderHours();

  await pressButton("Tuesday options");
  await pressButton("Add more hours");

  expect((await saveHours()).weekly.slice(1)).toEqual([
    { day: 2, open: "09:00", close: "17:00" },
    { day: 2, open: "18:00", close: "20:00" },
  ]);
});

it("copies a day to the weekdays", async () => {
  await renderHours();

  await pressButton("Monday options");
  await pressButton("Copy to Monday–Friday");

  expect((await saveHours()).weekly).toEqual(
    [1, 2, 3, 4, 5].map((day) => ({ day, open: "07:00", close: "18:00" })),
  );
});

it("adds a holiday in date order", async () => {
  await renderHours(buildHours({ holidays: ["2027-12-25"] }));

  await pressButton("Add holiday");
  chooseDateTime("Date", new Date(2027, 6, 5));
  await pressButton("Add");

  expect((await saveHours()).holidays).toEqual(["2027-07-05", "2027-12-25"]);
});

it("applies a saved time zone to the workspace", async () => {
  await renderHours();

  await pressButton("Time zone");
  fireEvent.changeText(screen.getByLabelText("Search by city or country"), "germany");
  fireEvent.press(screen.getByRole("radio", { name: "Berlin" }));
  await saveHours();

  expect(useSessionStore.getState().user?.workspace?.timezone).toBe("Europe/Berlin");
});

it("keeps the edits when a save fails", async () => {
  await renderHours();
  apiMock.onPut("/hours").reply(500);
  fireEvent.press(screen.getByRole("switch", { name: "Open on Monday" }));

  await pressButton("Save");

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Open on Monday" })).not.toBeChecked();
});

it("saves with the version that the edit started from", async () => {
  await renderHours();
  fireEvent.press(screen.getByRole("switch", { name: "Open on Saturday" }));
  apiMock
    .onGet("/hours")
    .reply(200, buildHours({ holidays: ["2027-12-25"], version: "version-2" }));
  await act(async () => jest.advanceTimersByTime(60_000));

  fireEvent.press(screen.getByRole("switch", { name: "Open on Sunday" }));

  expect((await saveHours()).version).toBe("version-1");
});

it("keeps the edit after a conflict, and saves it without a version on request", async () => {
  await renderHours();
  apiMock
    .onPut("/hours")
    .reply(({ data }) =>
      "version" in JSON.parse(data) ? [409, buildErrorBody("stale_version")] : [200, buildHours()],
    );
  fireEvent.press(screen.getByRole("switch", { name: "Open on Saturday" }));
  await pressButton("Save");
  await screen.findByText(/Someone else changed this/);

  await pressButton("Overwrite");

  await screen.findByText("Business hours saved");
  expect(getRequestBodies("put", "/hours").at(-1)).toMatchObject({
    weekly: expect.arrayContaining([{ day: 6, open: "07:00", close: "18:00" }]),
  });
});
