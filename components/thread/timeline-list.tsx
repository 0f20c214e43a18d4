import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  StyleSheet,
  View,
} from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { SlideIn } from "@/components/ui/slide-in";
import { VirtualList } from "@/components/ui/virtual-list";
import { formatList } from "@/lib/format/name";
import { isOutboxEntry, type TimelineRow } from "@/lib/threads/timeline-rows";
import type { NamedAddress } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { TimelineRowView } from "./timeline-row-view";

/** Within this fraction of a screen from the end, the list follows new items. */
const FOLLOW_THRESHOLD = 0.25;
/** Scroll offsets are rounded, so the distance to the end is not always 0 there. */
const END_TOLERANCE = 2;

interface TimelineListProps {
  rows: TimelineRow[];
  counterparts: NamedAddress[];
  /** The item at which the list opens, instead of the newest. */
  anchorItemId?: string | null;
  onLoadOlder?: () => void;
  /** Present while newer items remain to be loaded. */
  newerItems?: { onLoad: () => void; onJump: () => void };
}

function getDistanceToEnd(event: NativeScrollEvent): number {
  const { contentSize, contentOffset, layoutMeasurement } = event;
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

export function TimelineList({
  rows,
  counterparts,
  anchorItemId,
  onLoadOlder,
  newerItems,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation("thread");
  const { getCounterpartName } = useThreadLabels();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [openedAt] = useState(Date.now);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  const isAnchor = ({ content }: TimelineRow): boolean =>
    !isOutboxEntry(content) && content.id === anchorItemId;
  const [anchorIndex] = useState(() => rows.findIndex(isAnchor));
  const isFollowingEndRef = useRef(anchorIndex < 0 && !newerItems);
  const previousScrollRef = useRef({ offset: 0, contentHeight: 0 });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const previous = previousScrollRef.current;
    previousScrollRef.current = { offset, contentHeight };
    // Added and removed rows also move the end away, but they change the content's height.
    const isUserScrollingBack =
      offset < previous.offset && contentHeight === previous.contentHeight;
    const distanceToEnd = getDistanceToEnd(nativeEvent);
    if (distanceToEnd <= END_TOLERANCE) isFollowingEndRef.current = !newerItems;
    else if (isUserScrollingBack) isFollowingEndRef.current = false;
    setIsScrolledBack(distanceToEnd > nativeEvent.layoutMeasurement.height);
  }

  /** FlashList stops following the end after a burst of rows, or when the keyboard covers much of it. */
  function keepEndVisible(): void {
    if (!isFollowingEndRef.current) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // The user's own text always comes into view, however far back they had scrolled.
  const lastRow = rows.at(-1);
  const lastQueuedKey = lastRow && isOutboxEntry(lastRow.content) ? lastRow.key : null;
  useEffect(() => {
    if (lastQueuedKey !== null) listRef.current?.scrollToEnd();
  }, [lastQueuedKey]);

  function getAddressName(address: string): string {
    const counterpart = counterparts.find((candidate) => candidate.address === address);
    return getCounterpartName(counterpart ?? { address, name: null });
  }

  function getAuthorName({ content }: TimelineRow): string | null {
    if (counterparts.length < 2 || !("fromAddress" in content) || !content.fromAddress) return null;
    return getAddressName(content.fromAddress);
  }

  function getFailedNames({ content }: TimelineRow): string | null {
    // A message in a cache that an earlier version stored has no `failedAddresses`.
    if (!("failedAddresses" in content) || !content.failedAddresses?.length) return null;
    return formatList(content.failedAddresses.map(getAddressName));
  }

  function renderRow({ item: row }: { item: TimelineRow }): ReactElement {
    const { key, ...rowProps } = row;
    const view = (
      <TimelineRowView
        {...rowProps}
        authorName={getAuthorName(row)}
        failedNames={getFailedNames(row)}
        isHighlighted={isAnchor(row)}
      />
    );
    const isNew = Date.parse(row.createdAt) > openedAt;
    return isNew ? (
      <SlideIn key={key} offset={12}>
        {view}
      </SlideIn>
    ) : (
      view
    );
  }

  return (
    <View className="flex-1" onLayout={keepEndVisible}>
      <VirtualList
        ref={listRef}
        role="region"
        aria-label={t("timeline.label")}
        tabIndex={0}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.content.type}
        renderItem={renderRow}
        initialScrollIndex={anchorIndex >= 0 ? anchorIndex : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          animateAutoScrollToBottom: false,
          autoscrollToBottomThreshold: newerItems ? undefined : FOLLOW_THRESHOLD,
        }}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onEndReached={newerItems?.onLoad}
        onScroll={handleScroll}
        onContentSizeChange={keepEndVisible}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "none"}
        contentContainerStyle={styles.content}
      />
      {(isScrolledBack || newerItems) && (
        <IconButton
          icon="arrow-down"
          size={40}
          label={t("timeline.jumpToLatest")}
          onPress={newerItems?.onJump ?? (() => listRef.current?.scrollToEnd())}
          className="absolute bottom-3 right-4 border border-border bg-surface"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: 4 } });
