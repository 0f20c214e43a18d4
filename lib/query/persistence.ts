import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { DehydratedState } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";

import { isPagedList, keepFirstPages } from "./paged-list";
import { CACHE_LIFETIME_MS } from "./query-client";

type StoredQuery = DehydratedState["queries"][number];

/** Android's AsyncStorage cannot read a value of over 2 MB. */
const MAX_STORED_CHARACTERS = 1_000_000;
/** A larger query would displace most of the others. */
const MAX_QUERY_CHARACTERS = MAX_STORED_CHARACTERS / 2;

/** The user whose cache may be written. A throttled write must not outlive a sign-out. */
let writableUserId: string | null = null;

function getStorageKey(userId: string): string {
  return `query-cache:${userId}`;
}

/** Keeps the first pages of a list, and marks the data as readable but due for a refetch. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedList(data) ? keepFirstPages(data) : data,
      status: "success",
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently fetched queries, up to `MAX_STORED_CHARACTERS`. */
function serializeCache(client: PersistedClient): string {
  const newestQueries = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let characterCount = 0;
  for (const query of newestQueries.map(trimQuery)) {
    const { length } = JSON.stringify(query);
    if (length > MAX_QUERY_CHARACTERS) continue;
    characterCount += length;
    // This runs every second while events arrive, so the older queries are not measured.
    if (characterCount > MAX_STORED_CHARACTERS) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A query opts out of persistence with `meta: { persist: false }`. */
export function createPersistOptions(
  userId: string,
): PersistQueryClientProviderProps["persistOptions"] {
  writableUserId = userId;
  return {
    persister: createAsyncStoragePersister({
      key: getStorageKey(userId),
      serialize: serializeCache,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: async (key, value) => {
          if (writableUserId === userId) await AsyncStorage.setItem(key, value);
        },
      },
    }),
    maxAge: CACHE_LIFETIME_MS,
    // Another app version may expect other response fields.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_LIFETIME_MS } } },
  };
}

export async function clearPersistedQueries(userId: string): Promise<void> {
  if (writableUserId === userId) writableUserId = null;
  await AsyncStorage.removeItem(getStorageKey(userId));
}
