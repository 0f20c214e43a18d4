import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { RetryButton } from "@/components/call/retry-button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { Transcribed } from "@/lib/calls/transcript";
import type { Call } from "@/lib/calls/types";
import { formatDuration } from "@/lib/format/duration";
import { seekPlayback } from "@/lib/playback/playback-store";

const COLLAPSED_SEGMENT_COUNT = 3;
const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

type JobStatusProps = {
  callId: string;
  job: "transcript" | "summary";
  state: "pending" | "failed";
};

function JobStatus({ callId, job, state }: JobStatusProps): ReactElement {
  const { t } = useTranslation("calls");
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-2.5">
      {state === "pending" && <ActivityIndicator aria-hidden size="small" color={colors.muted} />}
      <Text role="status" color={state === "failed" ? "danger-text" : "muted"} className="flex-1">
        {t(`${job}.${state}`)}
      </Text>
      {state === "failed" && <RetryButton callId={callId} job={job} />}
    </View>
  );
}

export function SummaryCard({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation("calls");
  if (call.summaryState === "none") return null;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-1.5">
        <Icon name="summary" size={16} color="violet-text" />
        <Text role="heading" aria-level={2} variant="label" color="violet-text">
          {t("summary.title")}
        </Text>
      </View>
      {call.summaryState === "ready" ? (
        <Text selectable>{call.summary}</Text>
      ) : (
        <JobStatus callId={call.id} job="summary" state={call.summaryState} />
      )}
    </Card>
  );
}

type TranscriptCardProps = { callId: string; mediaKey: string; transcribed: Transcribed };

export function TranscriptCard({
  callId,
  mediaKey,
  transcribed,
}: TranscriptCardProps): ReactElement | null {
  const { t } = useTranslation("calls");
  const [isExpanded, setIsExpanded] = useState(false);
  const { transcript, transcriptState, transcriptSegments: segments } = transcribed;
  if (transcriptState === "none") return null;

  const isLong = transcriptState === "ready" && (transcript ?? "").length > MAX_UNCOLLAPSED_LENGTH;
  const isCollapsed = isLong && !isExpanded;
  const toggle = {
    label: t(isExpanded ? "transcript.showLess" : "transcript.showAll"),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderContent(): ReactElement | ReactElement[] {
    if (transcriptState === "pending" || transcriptState === "failed") {
      return <JobStatus callId={callId} job="transcript" state={transcriptState} />;
    }
    if (!transcript) return <Text color="muted">{t("transcript.empty")}</Text>;
    if (segments.length < 2) {
      return (
        <Text selectable numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {transcript}
        </Text>
      );
    }
    const visibleSegments = isCollapsed ? segments.slice(0, COLLAPSED_SEGMENT_COUNT) : segments;
    return visibleSegments.map(({ startSec, text }, index) => (
      <View key={index} className="flex-row items-start gap-2">
        <Pressable
          aria-label={t("transcript.seek", { time: formatDuration(startSec) })}
          hitSlop={10}
          onPress={() => seekPlayback({ mediaKey }, startSec)}
          className="min-h-6 min-w-9 pt-0.5"
        >
          <Text variant="caption" color="primary-text" isTabular>
            {formatDuration(startSec)}
          </Text>
        </Pressable>
        <Text selectable className="flex-1">
          {text}
        </Text>
      </View>
    ));
  }

  return (
    <Card className="gap-2 pt-3">
      <SectionLabel
        label={t("transcript.title")}
        action={isLong ? toggle : undefined}
        className="px-0"
      />
      {renderContent()}
    </Card>
  );
}
