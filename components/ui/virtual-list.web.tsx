import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { Activity, type ReactElement, type Ref } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useIsFocused } from "@/lib/navigation";

import { SortedDomCell } from "./sorted-dom-cell";

/** Drops a scroll event that arrives after the screen was covered, because its offset reads 0. */
function ListScrollView({ onScroll, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      scrollEventThrottle={1}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}

/**
 * A covered screen has `display: none`, where every row measures 0. FlashList would then mount all
 * rows, load all pages and lose its scroll position. A hidden `Activity` stops its measuring.
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Activity mode={isFocused ? "visible" : "hidden"}>
      <FlashList
        CellRendererComponent={SortedDomCell}
        renderScrollComponent={ListScrollView}
        {...props}
      />
    </Activity>
  );
}
