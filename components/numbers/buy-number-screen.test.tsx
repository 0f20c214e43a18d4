import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildNumber } from "@/test/factories/accounts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { BuyNumberScreen } from "./buy-number-screen";

const E164 = "+17185550101";

async function searchAreaCode(areaCode: string): ReturnType<typeof renderScreen> {
  apiMock.onGet("/numbers").reply(200, buildPage([]));
  apiMock
    .onGet("/numbers/available")
    .reply(({ params }) => [200, buildPage(params.areaCode === "718" ? [{ e164: E164 }] : [])]);
  const app = await renderScreen(<BuyNumberScreen />);
  await userEvent.paste(screen.getByLabelText("Area code"), areaCode);
  return app;
}

test("a purchase opens the new number's settings", async () => {
  apiMock.onPost("/numbers").reply(201, buildNumber({ id: "number-2", e164: E164 }));
  const { getUrl } = await searchAreaCode("(718)");

  await pressButton(/555-0101/);
  await pressButton("Get this number");

  await waitFor(() => expect(getUrl()).toBe("/settings/numbers/number-2"));
  expect(getRequestBodies("post", "/numbers")).toEqual([{ e164: E164, label: "Main" }]);
});

test("an area code without numbers says so", async () => {
  await searchAreaCode("999");

  expect(await screen.findByText("No numbers in 999")).toBeOnTheScreen();
});

test("a number that was just taken is explained", async () => {
  apiMock.onPost("/numbers").reply(409, buildErrorBody("number_unavailable"));
  await searchAreaCode("718");

  await pressButton(/555-0101/);
  await pressButton("Get this number");

  expect(await screen.findByText(/Someone just took that number/)).toBeOnTheScreen();
});
