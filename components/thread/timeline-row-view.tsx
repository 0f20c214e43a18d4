import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { CallTimelineItem } from "@/components/call/call-timeline-item";
import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";
import { formatDayHeading } from "@/lib/format/date";
import { isOutboxEntry, type TimelineRow } from "@/lib/threads/timeline-rows";

import { MessageItem } from "./message-item";
import { NoteItem } from "./note-item";
import { OutboxItem } from "./outbox-item";
import { TransferItem } from "./transfer-item";

interface TimelineRowViewProps extends Omit<TimelineRow, "key"> {
  /** The author of an inbound message in a group. */
  authorName: string | null;
  /** The recipients that a group text did not reach. */
  failedNames: string | null;
  isHighlighted: boolean;
}

function RowContent({
  content,
  isLastOfRun,
  authorName,
  failedNames,
}: TimelineRowViewProps): ReactElement {
  if (isOutboxEntry(content)) return <OutboxItem entry={content} hasFooter={isLastOfRun} />;
  switch (content.type) {
    case "message":
      return (
        <MessageItem
          message={content}
          authorName={authorName}
          failedNames={failedNames}
          hasFooter={isLastOfRun}
        />
      );
    case "call":
      return <CallTimelineItem call={content} />;
    case "note":
      return <NoteItem key={content.id} note={content} />;
    case "transfer":
      return <TransferItem transfer={content} />;
  }
}

/** The day heading is part of a row, so that loading older items never moves it between rows. */
export const TimelineRowView = memo(function TimelineRowView(
  props: TimelineRowViewProps,
): ReactElement {
  const { createdAt, isFirstOfDay, isLastOfRun, isHighlighted } = props;
  return (
    <View className={isLastOfRun ? "pb-2" : undefined}>
      {isFirstOfDay && (
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          color="muted"
          className="pb-2.5 pt-3 text-center"
        >
          {formatDayHeading(createdAt)}
        </Text>
      )}
      <View
        testID={isHighlighted ? "highlighted-item" : undefined}
        className={joinClassNames("px-4", isHighlighted ? "bg-primary-tint py-2" : "py-0.5")}
      >
        <RowContent {...props} />
      </View>
    </View>
  );
});
