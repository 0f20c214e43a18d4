import { useRouter } from "expo-router";
import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CounterpartTitle } from "@/components/thread/counterpart-title";
import { Avatar } from "@/components/ui/avatar";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Pressable, ROW_HOVER_CLASS_NAME } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { TONES } from "@/components/ui/tones";
import { useWorkspace } from "@/lib/auth";
import { describeCounterpart, getCallKind, isLiveCall } from "@/lib/calls/call-summary";
import { useCallOutcome } from "@/lib/calls/use-call-outcome";
import { joinClassNames } from "@/lib/class-names";
import { formatTime } from "@/lib/format/date";
import { formatDuration } from "@/lib/format/duration";
import { joinDetails } from "@/lib/format/text-direction";

import { CallBackButton } from "./call-back-button";
import { CallCaption } from "./call-caption";
import { CallDayList, type CallRowProps } from "./call-day-list";
import { CALL_KIND_STYLES } from "./call-kinds";

const CallRow = memo(function CallRow({ call, onOpen }: CallRowProps): ReactElement {
  const { t } = useTranslation("calls");
  const { title, name, colorKey } = describeCounterpart(call, useWorkspace().country);
  const outcome = useCallOutcome(call);
  const kind = getCallKind(call);
  const { icon, tone } = CALL_KIND_STYLES[kind];

  const duration = isLiveCall(call) ? t("outcomes.inProgress") : formatDuration(call.durationSec);
  const voicemailDuration = call.voicemail && formatDuration(call.voicemail.durationSec);
  const detail = joinDetails([outcome, call.answeredAt ? duration : voicemailDuration]);
  const time = formatTime(call.startedAt);

  return (
    <View className={joinClassNames("flex-row items-center pr-4", ROW_HOVER_CLASS_NAME)}>
      <Pressable
        aria-label={[title, t(`kinds.${kind}`), detail, call.numberLabel, time].join(", ")}
        onPress={() => onOpen(call.threadId, call.id)}
        className="min-h-[70px] flex-1 flex-row items-center gap-3 py-2 pl-5 pr-2"
      >
        <Avatar name={name} colorKey={colorKey} size={48} />
        <View className="flex-1 gap-0.5">
          <CounterpartTitle
            isNumber={!name}
            color={kind === "missed" ? "danger-text" : "foreground"}
          >
            {title}
          </CounterpartTitle>
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={14} color={TONES[tone].color} />
            <Text
              variant="secondary"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              className="shrink"
            >
              {detail}
            </Text>
          </View>
          <CallCaption numberLabel={call.numberLabel} timing={time} />
        </View>
      </Pressable>
      <CallBackButton call={call} name={title} className="mr-1" />
      <View className="absolute bottom-0 left-20 right-0 h-px bg-border" />
    </View>
  );
});

const FILTER_PARAMS = { all: {}, missed: { state: "missed", direction: "in" } } as const;
const FILTERS = ["all", "missed"] as const;

export function CallList({ numberId }: { numberId: string | null }): ReactElement {
  const { t } = useTranslation("calls", { keyPrefix: "list" });
  const router = useRouter();
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>("all");
  const empty =
    selectedFilter === "missed" ? (
      <EmptyState icon="check-circle" title={t("noMissedTitle")} message={t("noMissedMessage")} />
    ) : (
      <EmptyState
        icon="call"
        title={t("emptyTitle")}
        message={t("emptyMessage")}
        action={{ label: t("emptyAction"), onPress: () => router.navigate("/keypad") }}
      />
    );

  return (
    <>
      <ChipRow className="px-5 pb-3 pt-0.5">
        {FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipRow>
      <CallDayList
        key={selectedFilter}
        params={{ numberId, ...FILTER_PARAMS[selectedFilter] }}
        Row={CallRow}
        empty={empty}
      />
    </>
  );
}
