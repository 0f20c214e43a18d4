import type { InfiniteData } from "@tanstack/react-query";

import type { Page } from "@/lib/api";

/** Several screens of rows. */
const MIN_KEPT_ITEM_COUNT = 60;

interface Identified {
  id: string;
}

/** The cached data of an infinite query over a keyset-paginated route. */
export type PagedList<Item> = InfiniteData<Page<Item>, unknown>;

/** Spread into `useInfiniteQuery`; `pageParam` is then the `cursor` request parameter. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }): string | undefined => page.next ?? undefined,
};

export function isPagedList(data: unknown): data is PagedList<unknown> {
  return typeof data === "object" && data !== null && "pages" in data && "pageParams" in data;
}

/** The items of all pages. An item that moved between two page requests appears once. */
export function flattenPages<Item extends Identified>(list: PagedList<Item> | undefined): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of list?.pages.flatMap((page) => page.results) ?? []) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return [...itemsById.values()];
}

export function findListItem<Item extends Identified>(
  list: PagedList<Item> | undefined,
  id: string,
): Item | undefined {
  for (const page of list?.pages ?? []) {
    const item = page.results.find((other) => other.id === id);
    if (item) return item;
  }
  return undefined;
}

/** The first pages that hold `MIN_KEPT_ITEM_COUNT` items, or `list` itself if it has no others. */
export function keepFirstPages<Item>(list: PagedList<Item>): PagedList<Item> {
  let itemCount = 0;
  const pages = list.pages.filter((page) => {
    const isKept = itemCount < MIN_KEPT_ITEM_COUNT;
    itemCount += page.results.length;
    return isKept;
  });
  if (pages.length === list.pages.length) return list;
  return { pages, pageParams: list.pageParams.slice(0, pages.length) };
}

export function hasSameElements(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** An unchanged page, and an unchanged list, keep their identity. */
function mapResults<Item>(
  list: PagedList<Item>,
  mapper: (results: Item[], pageIndex: number) => Item[],
): PagedList<Item> {
  const pages = list.pages.map((page, index) => {
    const results = mapper(page.results, index);
    return hasSameElements(results, page.results) ? page : { ...page, results };
  });
  return hasSameElements(pages, list.pages) ? list : { ...list, pages };
}

export function updateListItem<Item extends Identified>(
  list: PagedList<Item>,
  id: string,
  update: (item: Item) => Item,
): PagedList<Item> {
  return mapResults(list, (results) =>
    results.map((item) => (item.id === id ? update(item) : item)),
  );
}

export function removeListItem<Item extends Identified>(
  list: PagedList<Item>,
  id: string,
): PagedList<Item> {
  return mapResults(list, (results) => results.filter((item) => item.id !== id));
}

/**
 * Inserts or replaces `item` at its position in the order of `compare`. An item that sorts after
 * the loaded pages is left out, because a later page contains it.
 */
export function upsertListItem<Item extends Identified>(
  list: PagedList<Item>,
  item: Item,
  compare: (first: Item, second: Item) => number,
): PagedList<Item> {
  const pageIndex = list.pages.findIndex(
    (page) => page.next === null || page.results.some((other) => compare(item, other) <= 0),
  );
  return mapResults(removeListItem(list, item.id), (results, index) =>
    index === pageIndex ? [...results, item].sort(compare) : results,
  );
}

/** The milliseconds and the fraction of a millisecond of an ISO 8601 time. */
function parsePreciseTime(time: string): number {
  const microseconds = /\.\d{3}(\d+)/.exec(time)?.[1] ?? "0";
  return Date.parse(time) + Number(`0.${microseconds}`);
}

/** Negative if `first` is earlier. The server's times have microseconds, which `Date` drops. */
function compareTimes(first: string, second: string): number {
  return parsePreciseTime(first) - parsePreciseTime(second);
}

/** A comparator for the server's usual order: descending by a time, then by id. */
export function orderNewestFirst<Item extends Identified>(
  getTime: (item: Item) => string,
): (first: Item, second: Item) => number {
  return (first, second) =>
    compareTimes(getTime(second), getTime(first)) || second.id.localeCompare(first.id);
}
