import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { SearchResult } from "@/lib/search";
import { apiMock, buildErrorBody } from "@/test/api-mock";
import { DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import { chooseDateTime } from "@/test/pickers";
import { renderScreen } from "@/test/render";

import { SearchScreen } from "./search-screen";

function buildResult(overrides: Partial<SearchResult> = {}): SearchResult {
  return {
    type: "message",
    id: "message-1",
    threadId: "thread-1",
    numberId: MAIN_NUMBER.id,
    counterparts: [
      {
        address: "+12125550163",
        contactId: null,
        name: "James Okafor",
        company: null,
        isBlocked: false,
        isOptedOut: false,
      },
    ],
    contactName: null,
    excerpt: [
      { text: "Your ", isMatch: false },
      { text: "invoice", isMatch: true },
      { text: " is paid.", isMatch: false },
    ],
    direction: "out",
    userId: DANA.id,
    durationSec: null,
    occurredAt: "2027-04-12T13:00:00Z",
    ...overrides,
  };
}

async function searchInvoice(...pages: SearchResult[][]): ReturnType<typeof renderScreen> {
  apiMock
    .onGet("/search")
    .reply(({ params: { page } }) => [
      200,
      { results: pages[page - 1], next: page < pages.length ? page + 1 : null },
    ]);
  const app = await renderScreen(<SearchScreen />);
  fireEvent.changeText(screen.getByLabelText("Search texts, calls and contacts"), " INVOICE ");
  return app;
}

it("highlights the match and names the sender", async () => {
  await searchInvoice([buildResult()]);

  expect(await screen.findByTestId("search-match")).toHaveTextContent("invoice");
  expect(await screen.findByText("Sent by Dana · Main")).toBeOnTheScreen();
});

it("opens the thread at the matching item", async () => {
  const { getUrl } = await searchInvoice([buildResult()]);

  fireEvent.press(await screen.findByText("James Okafor"));

  expect(getUrl()).toBe("/threads/thread-1?itemId=message-1");
});

it("opens a contact that has no thread", async () => {
  const contactName = [{ text: "Invoice Desk", isMatch: true }];
  const { getUrl } = await searchInvoice([
    buildResult({ type: "contact", id: "contact-1", threadId: null, contactName }),
  ]);

  fireEvent.press(await screen.findByText("Invoice Desk"));

  expect(getUrl()).toBe("/contacts/contact-1");
});

it("appends the next page without repeating a result", async () => {
  await searchInvoice([buildResult()], [buildResult(), buildResult({ id: "message-2" })]);

  fireEvent.press(await screen.findByRole("button", { name: "Show more results" }));

  expect(await screen.findByText("2 results")).toBeOnTheScreen();
});

it("sends the chosen date range", async () => {
  await searchInvoice([buildResult()]);
  await screen.findByText("1 result");

  fireEvent.press(screen.getByRole("button", { name: "Any time" }));
  chooseDateTime("From", new Date(2020, 3, 1));
  chooseDateTime("To", new Date(2020, 3, 13));
  fireEvent.press(screen.getByRole("button", { name: "Apply" }));

  await screen.findByText("1 result");
  await waitFor(() =>
    expect(apiMock.history.get.at(-1)?.params).toEqual({
      q: "INVOICE",
      from: "2020-04-01",
      to: "2020-04-13",
      page: 1,
    }),
  );
});

it("refuses a range that ends before it starts", async () => {
  await renderScreen(<SearchScreen />);

  fireEvent.press(screen.getByRole("button", { name: "Any time" }));
  chooseDateTime("To", new Date(2020, 3, 13));

  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

it("says when nothing matches", async () => {
  await searchInvoice([]);

  expect(await screen.findByText(/Nothing matches “INVOICE”/)).toBeOnTheScreen();
});

it("keeps the text when the search fails", async () => {
  await searchInvoice();
  apiMock.onGet("/search").reply(403, buildErrorBody("permission_denied"));

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByDisplayValue("INVOICE")).toBeOnTheScreen();
});
