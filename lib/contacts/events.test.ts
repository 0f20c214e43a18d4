import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { ALEX } from "@/test/factories/accounts";

import { contactEventHandlers } from "./events";
import { contactKeys } from "./queries";

const fetchContacts = jest.fn(async () => []);
let queryClient: QueryClient;

function emitContactChanges(changeCount: number): void {
  for (let lastRevision = 1; lastRevision <= changeCount; lastRevision += 1) {
    contactEventHandlers["contacts:changed"]?.({ lastRevision }, { queryClient, userId: ALEX.id });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchContacts.mockClear();
  queryClient = new QueryClient();
  new QueryObserver(queryClient, {
    queryKey: contactKeys.list(""),
    queryFn: fetchContacts,
    initialData: [],
    staleTime: Infinity,
  }).subscribe(jest.fn());
});

afterEach(() => jest.useRealTimers());

test("a single change is refetched at once", () => {
  emitContactChanges(1);

  expect(fetchContacts).toHaveBeenCalledTimes(1);
});

test("a burst of changes is refetched at its start and after its end", async () => {
  emitContactChanges(100);

  await jest.runAllTimersAsync();

  expect(fetchContacts).toHaveBeenCalledTimes(2);
});
