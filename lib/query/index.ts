export { dropLaterPages } from "./cache-limits";
export { getIsOnline, subscribeToConnectivity, useIsForeground, useIsOnline } from "./connectivity";
export { loadPage } from "./load-page";
export {
  cursorPagination,
  findListItem,
  flattenPages,
  orderNewestFirst,
  type PagedList,
  removeListItem,
  updateListItem,
  upsertListItem,
} from "./paged-list";
export { clearPersistedQueries } from "./persistence";
export { createQueryClient, shouldRetryTimeout } from "./query-client";
export { QueryProvider } from "./query-provider";
export { updateQueries } from "./update-queries";
