import MockAdapter from "axios-mock-adapter";

import { apiClient, type Page, setServerReachable } from "@/lib/api";

import { ALEX, DANA, MAIN_NUMBER } from "./factories/accounts";

/**
 * Replaces the transport of the app's axios client, so that its interceptors still run. An
 * unmatched request gets a 404. A later handler for the same request replaces the earlier one.
 */
export const apiMock = new MockAdapter(apiClient);

export function buildPage<Item>(results: Item[], next: string | null = null): Page<Item> {
  return { results, next };
}

export function buildErrorBody(code: string, fields?: Record<string, string[]>): object {
  return { code, message: `Request failed with ${code}.`, fields };
}

/** The JSON bodies of the requests so far with this method and path. */
export function getRequestBodies(
  method: "post" | "put" | "patch" | "delete",
  path: string,
): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === path)
    .map((request) => (typeof request.data === "string" ? JSON.parse(request.data) : request.data));
}

beforeEach(() => {
  setServerReachable(true);
  apiMock.reset();
  apiMock.onGet("/members").reply(200, buildPage([ALEX, DANA]));
  apiMock.onGet("/numbers").reply(200, buildPage([MAIN_NUMBER]));
});
