import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

type SortedDomCellProps = ViewProps & { index: number; ref?: Ref<View> };

const indexesByCell = new WeakMap<Element, number>();
const unsortedContainers = new Set<Element>();

function isBefore(first: Element, second: Element): boolean {
  return Boolean(first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING);
}

/** Sorts outward from a pivot that stays in place, because moving an element drops its focus. */
function sortCells(container: Element): void {
  const getIndex = (cell: Element): number => indexesByCell.get(cell) ?? 0;
  const cells = Array.from(container.children).sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
  const pivot =
    cells.find((cell) => cell.contains(document.activeElement)) ??
    cells[Math.floor(cells.length / 2)];
  if (!pivot) return;
  const pivotIndex = cells.indexOf(pivot);

  let previous = pivot;
  for (const cell of cells.slice(pivotIndex + 1)) {
    if (isBefore(cell, previous)) previous.after(cell);
    previous = cell;
  }
  let next = pivot;
  for (const cell of cells.slice(0, pivotIndex).reverse()) {
    if (isBefore(next, cell)) next.before(cell);
    next = cell;
  }
}

/** One sort serves every cell of a commit. */
function scheduleSort(container: Element): void {
  if (unsortedContainers.has(container)) return;
  unsortedContainers.add(container);
  queueMicrotask(() => {
    unsortedContainers.delete(container);
    sortCells(container);
  });
}

/**
 * FlashList positions a recycled cell without moving its element, and a browser's Tab and screen
 * reader order is the elements' order. This cell keeps the elements sorted by item index.
 */
export function SortedDomCell({ index, ref, ...viewProps }: SortedDomCellProps): ReactElement {
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => viewRef.current as View, []);
  useLayoutEffect(() => {
    // React Native for Web's ref is the DOM element.
    const cell = viewRef.current as unknown as Element;
    indexesByCell.set(cell, index);
    if (cell.parentElement) scheduleSort(cell.parentElement);
  }, [index]);
  return <View ref={viewRef} {...viewProps} />;
}
