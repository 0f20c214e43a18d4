import { useRouter } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { buildAudioTrack } from "@/components/player/audio-track";
import { InlinePlayer } from "@/components/player/inline-player";
import { PlayButton } from "@/components/player/play-button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useMarkHeardOnFinish } from "@/components/voicemail/use-heard-state";
import { getCallKind, isLiveCall } from "@/lib/calls/call-summary";
import { describeTranscript } from "@/lib/calls/transcript";
import type { Call } from "@/lib/calls/types";
import { useCallOutcome } from "@/lib/calls/use-call-outcome";
import { formatTime } from "@/lib/format/date";
import { formatDuration } from "@/lib/format/duration";
import { joinDetails } from "@/lib/format/text-direction";

import { CALL_KIND_STYLES } from "./call-kinds";
import { useCallBack } from "./use-call-back";

/** A voicemail's transcript or a call's summary. */
function Preview({ call, onPress }: { call: Call; onPress: () => void }): ReactElement | null {
  const { t } = useTranslation("calls");
  const { voicemail, summary, summaryState } = call;
  const pendingOrFailed = summaryState === "pending" || summaryState === "failed";
  const summaryText = pendingOrFailed ? t(`summary.${summaryState}`) : summary;
  const text = voicemail ? describeTranscript(voicemail) : summaryText;
  if (!text) return null;

  return (
    <Pressable onPress={onPress} className="flex-row gap-2 border-t border-border py-2.5">
      {!voicemail && <Icon name="summary" size={16} color="violet-text" />}
      <Text
        variant="secondary"
        color={(voicemail ? voicemail.transcript : summary) ? "foreground" : "muted"}
        numberOfLines={3}
        className="flex-1"
      >
        {text}
      </Text>
    </Pressable>
  );
}

/** A call or a voicemail on a thread's timeline. */
export const CallTimelineItem = memo(function CallTimelineItem({
  call,
}: {
  call: Call;
}): ReactElement {
  const { t } = useTranslation(["calls", "voicemail"]);
  const router = useRouter();
  const outcome = useCallOutcome(call);
  const callBack = useCallBack(call);
  useMarkHeardOnFinish(call);

  const kind = getCallKind(call);
  const audio = call.voicemail ?? call.recording;
  const track = audio && buildAudioTrack(audio);
  const durationSec = call.voicemail?.durationSec ?? (call.answeredAt ? call.durationSec : null);
  const details = [
    kind !== "missed" && kind !== "voicemail" && outcome,
    formatTime(call.startedAt),
    durationSec !== null &&
      (isLiveCall(call) ? t("outcomes.inProgress") : formatDuration(durationSec)),
  ];

  function openDetail(): void {
    router.push(call.voicemail ? `/voicemails/${call.id}` : `/calls/${call.id}`);
  }

  return (
    <Card className="px-3 py-0">
      <View className="flex-row items-center gap-2">
        <Pressable
          onPress={openDetail}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2"
        >
          <IconTile {...CALL_KIND_STYLES[kind]} shape="circle" />
          <View className="flex-1">
            <Text variant="rowTitle" color={kind === "missed" ? "danger-text" : "foreground"}>
              {t(`kinds.${kind}`)}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails(details)}
            </Text>
          </View>
        </Pressable>
        {track && (
          <PlayButton
            source={track.source}
            name={t(call.voicemail ? "voicemail:name" : "recording.name")}
          />
        )}
        {kind === "missed" && callBack && (
          <IconButton
            icon="call"
            label={t("actions.callBack")}
            variant="tinted"
            tone="success"
            onPress={callBack}
          />
        )}
      </View>
      {track && <InlinePlayer {...track} />}
      <Preview call={call} onPress={openDetail} />
    </Card>
  );
});
