import AsyncStorage from "@react-native-async-storage/async-storage";
import { type QueryClient, QueryObserver } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { fetchJson } from "@/lib/api";
import { apiMock, buildPage } from "@/test/api-mock";

import { MAX_UNUSED_QUERY_COUNT } from "./cache-limits";
import type { PagedList } from "./paged-list";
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

function buildPagedList(pageSizes: number[]): PagedList<{ id: string }> {
  const pages = pageSizes.map((length, pageIndex) =>
    buildPage(
      Array.from({ length }, (_, index) => ({ id: `${pageIndex}:${index}` })),
      "cursor",
    ),
  );
  return { pages, pageParams: pageSizes.map((_, pageIndex) => String(pageIndex)) };
}

/** Returns the function that ends the observation, as a screen does when it unmounts. */
function observeQuery(options: { meta?: Record<string, unknown> } = {}): () => void {
  return new QueryObserver(queryClient, { queryKey, enabled: false, ...options }).subscribe(
    () => {},
  );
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

it("notifies no subscriber of an update that changes nothing", () => {
  queryClient.setQueryData(queryKey, ["a"]);
  const listener = jest.fn();
  queryClient.getQueryCache().subscribe(listener);
  updateQueries<string[]>(queryClient, queryKey, (letters) => letters);
  expect(listener).not.toHaveBeenCalled();
});

describe("unused data", () => {
  it("drops the later pages of a list that loses its last observer", () => {
    queryClient.setQueryData(queryKey, buildPagedList([30, 30, 30]));
    observeQuery()();
    expect(queryClient.getQueryData(queryKey)).toEqual(buildPagedList([30, 30]));
  });

  it("keeps every page of a list that has another observer", () => {
    queryClient.setQueryData(queryKey, buildPagedList([30, 30, 30]));
    observeQuery();
    observeQuery()();
    expect(queryClient.getQueryData(queryKey)).toEqual(buildPagedList([30, 30, 30]));
  });

  it("keeps every page of an unpersisted list", () => {
    queryClient.setQueryData(queryKey, buildPagedList([30, 30, 30]));
    observeQuery({ meta: { persist: false } })();
    expect(queryClient.getQueryData(queryKey)).toEqual(buildPagedList([30, 30, 30]));
  });

  it("removes the oldest unused query beyond the limit", () => {
    for (let index = 0; index < MAX_UNUSED_QUERY_COUNT; index++) {
      queryClient.setQueryData(["number", index], index, { updatedAt: index + 1 });
    }
    queryClient.setQueryData(queryKey, ["a"]);
    observeQuery()();
    expect([0, 1].map((index) => queryClient.getQueryData(["number", index]))).toEqual([
      undefined,
      1,
    ]);
  });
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

  it("stores only the first pages of a list", async () => {
    queryClient.setQueryData(queryKey, buildPagedList([30, 30, 30]));
    await saveClient("user-a");
    expect((await restoreClient("user-a")).getQueryData(queryKey)).toEqual(
      buildPagedList([30, 30]),
    );
  });

  it("stores a later page when events have emptied the first ones", async () => {
    queryClient.setQueryData(queryKey, buildPagedList([0, 0, 30]));
    await saveClient("user-a");
    expect((await restoreClient("user-a")).getQueryData(queryKey)).toEqual(
      buildPagedList([0, 0, 30]),
    );
  });

  it("stores the newest queries when the cache exceeds its size limit", async () => {
    for (const updatedAt of [1, 2, 3]) {
      queryClient.setQueryData([updatedAt], "a".repeat(400_000), { updatedAt });
    }
    await saveClient("user-a");
    const queries = (await restoreClient("user-a")).getQueryCache().getAll();
    expect(queries.map((query) => query.queryKey)).toEqual([[3], [2]]);
  });

  it("stores the queries that are older than an oversized one", async () => {
    queryClient.setQueryData(queryKey, ["a"], { updatedAt: 1 });
    queryClient.setQueryData(["oversized"], "a".repeat(2_000_000));
    await saveClient("user-a");
    expect((await restoreClient("user-a")).getQueryData(queryKey)).toEqual(["a"]);
  });

  it("writes nothing after the user's cache is cleared", async () => {
    const persistOptions = createPersistOptions("user-a");
    await clearPersistedQueries("user-a");
    await persistQueryClientSave({ queryClient, ...persistOptions });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
