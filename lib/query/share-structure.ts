import { replaceEqualDeep } from "@tanstack/react-query";

import { hasSameElements, isPagedList, type PagedList } from "./paged-list";

function getId(item: unknown): unknown {
  return typeof item === "object" && item !== null && "id" in item ? item.id : undefined;
}

function indexById(items: unknown[]): Map<unknown, unknown> {
  return new Map(items.map((item) => [getId(item), item]));
}

function shareItems(oldItemsById: Map<unknown, unknown>, items: unknown[]): unknown[] {
  return items.map((item) => replaceEqualDeep(oldItemsById.get(getId(item)), item));
}

/** Compares no items by index: after a move, that would traverse every item in between. */
function shareList(oldItems: unknown[], items: unknown[]): unknown[] {
  const sharedItems = shareItems(indexById(oldItems), items);
  return hasSameElements(sharedItems, oldItems) ? oldItems : sharedItems;
}

/** An event changes one or two pages. The others have their old identity and are not traversed. */
function sharePages(oldList: PagedList<unknown>, list: PagedList<unknown>): PagedList<unknown> {
  if (replaceEqualDeep(oldList, list) === oldList) return oldList;
  const [oldPages, newPages] = [new Set(oldList.pages), new Set(list.pages)];
  const oldItemsById = indexById(
    oldList.pages.flatMap((page) => (newPages.has(page) ? [] : page.results)),
  );
  const pages = list.pages.map((page) =>
    oldPages.has(page) ? page : { ...page, results: shareItems(oldItemsById, page.results) },
  );
  return { ...list, pages };
}

/**
 * Keeps the identity of every unchanged list item, so that a memoized row does not rerender.
 * TanStack Query's default pairs items by index, which copies all of them when one moves.
 */
export function shareStructure(oldData: unknown, data: unknown): unknown {
  if (isPagedList(oldData) && isPagedList(data)) return sharePages(oldData, data);
  if (Array.isArray(oldData) && Array.isArray(data) && getId(data[0]) !== undefined) {
    return shareList(oldData, data);
  }
  return replaceEqualDeep(oldData, data);
}
