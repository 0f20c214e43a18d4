import { replaceEqualDeep } from "@tanstack/react-query";

import { isPagedList } from "./paged-list";

function getId(item: unknown): unknown {
  return typeof item === "object" && item !== null && "id" in item ? item.id : undefined;
}

function indexById(items: unknown[]): Map<unknown, unknown> {
  return new Map(items.map((item) => [getId(item), item]));
}

function shareItems(oldItemsById: Map<unknown, unknown>, items: unknown[]): unknown[] {
  return items.map((item) => replaceEqualDeep(oldItemsById.get(getId(item)), item));
}

/**
 * Keeps the identity of every unchanged list item, so that a memoized row does not rerender.
 * TanStack Query's default pairs items by index, which copies all of them when one moves.
 */
export function shareStructure(oldData: unknown, data: unknown): unknown {
  const sharedByIndex = replaceEqualDeep(oldData, data);
  if (sharedByIndex === oldData) return oldData;
  if (isPagedList(oldData) && isPagedList(data)) {
    const oldItemsById = indexById(oldData.pages.flatMap((page) => page.results));
    const pages = data.pages.map((page) => ({
      ...page,
      results: shareItems(oldItemsById, page.results),
    }));
    return { ...data, pages };
  }
  if (Array.isArray(oldData) && Array.isArray(data) && getId(data[0]) !== undefined) {
    return shareItems(indexById(oldData), data);
  }
  return sharedByIndex;
}
