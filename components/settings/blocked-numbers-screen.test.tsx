import { screen } from "@testing-library/react-native";

import { apiMock, buildPage } from "@/test/api-mock";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { BlockedNumbersScreen } from "./blocked-numbers-screen";

const BLOCK = { address: "+12125550142", blockedAt: "2027-01-07T14:00:00Z" };

beforeEach(() => {
  apiMock.onGet("/blocks").reply(200, buildPage([BLOCK]));
});

test("an unblocked number leaves the list", async () => {
  apiMock.onDelete("/blocks", { params: { address: BLOCK.address } }).reply(() => {
    apiMock.onGet("/blocks").reply(200, buildPage([]));
    return [204];
  });
  await renderScreen(<BlockedNumbersScreen />);

  await pressButton("Unblock (212) 555-0142");

  expect(await screen.findByText("No blocked numbers")).toBeOnTheScreen();
});

test("a failed unblock is shown and keeps the number", async () => {
  apiMock.onDelete("/blocks").reply(500);
  await renderScreen(<BlockedNumbersScreen />);

  await pressButton("Unblock (212) 555-0142");

  expect(await screen.findByText(/Ringfolk is having trouble/)).toBeOnTheScreen();
  expect(screen.getByText("(212) 555-0142")).toBeOnTheScreen();
});

test("the next page loads on request", async () => {
  const pages = [buildPage([BLOCK], "cursor-1"), buildPage([{ ...BLOCK, address: "55501" }])];
  apiMock.onGet("/blocks").reply(({ params }) => [200, pages[params.cursor ? 1 : 0]]);
  await renderScreen(<BlockedNumbersScreen />);

  await pressButton("Show more");

  expect(await screen.findByText("55501")).toBeOnTheScreen();
});
