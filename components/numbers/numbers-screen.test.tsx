import { screen } from "@testing-library/react-native";

import { apiMock, buildPage } from "@/test/api-mock";
import { MAIN_NUMBER } from "@/test/factories/accounts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { NumbersScreen } from "./numbers-screen";

test("a row opens its number", async () => {
  const { getUrl } = await renderScreen(<NumbersScreen />);

  await pressButton(/555-0100/);

  expect(getUrl()).toBe(`/settings/numbers/${MAIN_NUMBER.id}`);
});

test("the empty state leads to a purchase", async () => {
  apiMock.onGet("/numbers").reply(200, buildPage([]));
  const { getUrl } = await renderScreen(<NumbersScreen />);

  await pressButton("Get a number");

  expect(getUrl()).toBe("/settings/numbers/new");
});

test("Retry loads the list after a failure", async () => {
  apiMock.onGet("/numbers").networkError();
  await renderScreen(<NumbersScreen />);
  await screen.findByText("This didn’t load");
  apiMock.onGet("/numbers").reply(200, buildPage([MAIN_NUMBER]));

  await pressButton("Retry");

  expect(await screen.findByText("Main")).toBeOnTheScreen();
});
