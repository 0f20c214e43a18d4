import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Analytics } from "@/lib/analytics";
import { getRecentDateRange } from "@/lib/format/calendar";
import { openDownload } from "@/lib/media";
import { apiMock, buildPage } from "@/test/api-mock";
import { buildNumber, MAIN_NUMBER, WORKSPACE } from "@/test/factories/accounts";
import { buildAnalytics, buildCallCounts } from "@/test/factories/analytics";
import { chooseSelectValue } from "@/test/pickers";
import { renderScreen } from "@/test/render";

import { AnalyticsScreen } from "./analytics-screen";

jest.mock("@/lib/media/download", () => ({ openDownload: jest.fn() }));

async function renderAnalytics(analytics: Analytics = buildAnalytics()): Promise<void> {
  apiMock.onGet("/analytics").reply(200, analytics);
  await renderScreen(<AnalyticsScreen />);
  await screen.findByText("Incoming calls");
}

it("shows the answered share", async () => {
  await renderAnalytics();

  expect(screen.getByLabelText("Answered: 80%, 176 of 221")).toBeOnTheScreen();
});

it("shows a dash for the wait when no call was answered", async () => {
  await renderAnalytics(buildAnalytics({ calls: buildCallCounts(0, 0, 2), averageWaitSec: null }));

  expect(screen.getByLabelText("Average wait: –, to answer")).toBeOnTheScreen();
});

it("counts calls per campaign", async () => {
  await renderAnalytics();

  expect(screen.getByLabelText("spring: 61 calls")).toBeOnTheScreen();
  expect(screen.getByLabelText("No tag: 36 calls")).toBeOnTheScreen();
});

it("names the busiest hour", async () => {
  await renderAnalytics();

  expect(screen.getByText("Busiest from 9 AM to 10 AM, with 40 calls")).toBeOnTheScreen();
});

it("draws a column for each day once the chart has a width", async () => {
  await renderAnalytics();
  const chart = screen.getByRole("img", {
    name: "Call volume chart. Answered 176, Voicemail 31, Missed 14",
  });

  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });

  expect(chart).toHaveTextContent(/TueWedThuFriSatSunMon$/);
});

it("switches a chart to a table of its values", async () => {
  await renderAnalytics();

  fireEvent.press(screen.getByRole("button", { name: "Show table: Average wait" }));

  expect(screen.getByRole("row", { name: "Apr 7, 2020" })).toHaveTextContent(/10 s$/);
});

it("exports the selected range and number", async () => {
  apiMock
    .onGet("/numbers")
    .reply(200, buildPage([MAIN_NUMBER, buildNumber({ id: "number-radio", label: "Radio" })]));
  await renderAnalytics();
  fireEvent.press(screen.getByRole("button", { name: "30 days" }));
  chooseSelectValue("Number", "number-radio");

  fireEvent.press(await screen.findByRole("button", { name: "Export CSV" }));

  const params = { ...getRecentDateRange(30, WORKSPACE.timezone), numberId: "number-radio" };
  await waitFor(() =>
    expect(openDownload).toHaveBeenCalledWith(
      expect.objectContaining({ path: "/analytics/export", params }),
    ),
  );
});

it("explains a range without activity", async () => {
  await renderAnalytics(
    buildAnalytics({
      calls: buildCallCounts(),
      messages: { sent: 0, received: 0 },
      averageWaitSec: null,
    }),
  );

  expect(screen.getByText("Nothing on these dates")).toBeOnTheScreen();
});
