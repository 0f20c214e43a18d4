import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { fetchJson } from "@/lib/api";
import { apiMock, buildPage } from "@/test/api-mock";

import { clearPersistedQueries, createPersistOptions } from "./persistence";
import { createQueryClient } from "./query-client";
import { updateQueries } from "./update-queries";

const queryKey = ["letters"];
const lettersQuery = { queryKey, queryFn: () => fetchJson<string[]>("/letters"), staleTime: 0 };
let queryClient: QueryClient;

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  queryClient = createQueryClient();
});

afterEach(() => jest.useRealTimers());

async function restoreClient(userId: string): Promise<QueryClient> {
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions(userId) });
  return restoredClient;
}

function saveClient(userId: string): Promise<void> {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(userId) });
}

describe("retries", () => {
  it("repeats a request that timed out", async () => {
    apiMock.onGet("/letters").timeoutOnce().onGet("/letters").replyOnce(200, ["a"]);
    await expect(queryClient.fetchQuery(lettersQuery)).resolves.toEqual(["a"]);
  });

  it("reports an unreachable server without a retry", async () => {
    apiMock.onGet("/letters").networkError();
    await queryClient.prefetchQuery(lettersQuery);
    expect(apiMock.history.get).toHaveLength(1);
  });
});

it("keeps an update that arrives while an older response is in flight", async () => {
  apiMock.onGet("/letters").reply(() => {
    updateQueries<string[]>(queryClient, queryKey, (letters) => [...new Set([...letters, "b"])]);
    return [200, ["a"]];
  });
  await queryClient.prefetchQuery(lettersQuery);
  expect(queryClient.getQueryData(queryKey)).toEqual(["a", "b"]);
});

describe("persistence", () => {
  it("restores data whose latest refetch failed", async () => {
    queryClient.setQueryData(queryKey, ["a"]);
    apiMock.onGet("/letters").networkError();
    await queryClient.prefetchQuery(lettersQuery);
    await saveClient("user-a");

    const state = (await restoreClient("user-a")).getQueryState(queryKey);
    expect(state).toMatchObject({ data: ["a"], error: null });
  });

  it("does not restore another user's data", async () => {
    queryClient.setQueryData(queryKey, ["a"]);
    await saveClient("user-a");
    expect((await restoreClient("user-b")).getQueryData(queryKey)).toBeUndefined();
  });

  it("stores only the first two pages of a list", async () => {
    const pages = ["a", "b", "c"].map((id) => buildPage([{ id }], "cursor"));
    queryClient.setQueryData(queryKey, { pages, pageParams: [null, "1", "2"] });
    await saveClient("user-a");
    expect((await restoreClient("user-a")).getQueryData(queryKey)).toMatchObject({
      pages: pages.slice(0, 2),
    });
  });

  it("writes nothing after the user's cache is cleared", async () => {
    const persistOptions = createPersistOptions("user-a");
    await clearPersistedQueries("user-a");
    await persistQueryClientSave({ queryClient, ...persistOptions });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
