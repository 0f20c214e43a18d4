import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CallCaption } from "@/components/call/call-caption";
import { CallDayList, type CallRowProps } from "@/components/call/call-day-list";
import { RetryButton } from "@/components/call/retry-button";
import { useCallBack } from "@/components/call/use-call-back";
import { buildAudioTrack } from "@/components/player/audio-track";
import { InlinePlayer } from "@/components/player/inline-player";
import { PlayButton } from "@/components/player/play-button";
import { CounterpartTitle } from "@/components/thread/counterpart-title";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Icon } from "@/components/ui/icon";
import { Pressable, ROW_HOVER_CLASS_NAME } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { describeCounterpart } from "@/lib/calls/call-summary";
import { describeTranscript } from "@/lib/calls/transcript";
import type { Call, Voicemail } from "@/lib/calls/types";
import { joinClassNames } from "@/lib/class-names";
import { formatTime } from "@/lib/format/date";
import { formatDuration } from "@/lib/format/duration";
import { usePlayback } from "@/lib/playback/use-playback";

import { HeardButton } from "./heard-button";
import { UnheardBar } from "./unheard-bar";
import { useHeardByText, useHeardState, useMarkHeardOnFinish } from "./use-heard-state";

function RowActions({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation(["voicemail", "calls"]);
  const callBack = useCallBack(call);
  useMarkHeardOnFinish(call);

  return (
    <View className="flex-row flex-wrap gap-2">
      {callBack && (
        <Button
          variant="secondary"
          size="small"
          icon="call"
          label={t("calls:actions.callBack")}
          onPress={callBack}
        />
      )}
      <HeardButton call={call} />
    </View>
  );
}

function RowContent({
  call,
  voicemail,
  onOpen,
}: CallRowProps & { voicemail: Voicemail }): ReactElement {
  const { t } = useTranslation("voicemail");
  const { title, name, colorKey } = describeCounterpart(call, useWorkspace().country);
  const { isHeard } = useHeardState(call);
  const heardByText = useHeardByText(voicemail);
  // A teammate who has heard it may already have called back.
  const teammateNotice = isHeard ? null : heardByText;
  const track = buildAudioTrack(voicemail);
  const { isSelected } = usePlayback(track.source);
  const transcript = describeTranscript(voicemail);
  const timing = `${formatTime(call.startedAt)} · ${formatDuration(voicemail.durationSec)}`;

  return (
    <View className={joinClassNames("pb-3", ROW_HOVER_CLASS_NAME)}>
      <Pressable
        aria-label={[
          title,
          !isHeard && t("unheard"),
          call.numberLabel,
          timing,
          transcript,
          teammateNotice,
        ]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(call.threadId, call.id)}
        className="flex-row gap-3 px-5 pt-2.5"
      >
        {!isHeard && (
          <View className="absolute left-1.5 top-[30px] size-2 rounded-full bg-primary" />
        )}
        <Avatar name={name} colorKey={colorKey} size={48} />
        <View className="flex-1">
          <View className="min-h-12 justify-center gap-0.5 pr-11">
            <CounterpartTitle isNumber={!name} weight={isHeard ? "medium" : "bold"}>
              {title}
            </CounterpartTitle>
            <CallCaption numberLabel={call.numberLabel} timing={timing} />
          </View>
          {transcript && (
            <Text
              variant="secondary"
              color={!isHeard && voicemail.transcript ? "foreground" : "muted"}
              numberOfLines={isSelected ? 6 : 2}
              maxFontSizeMultiplier={1.5}
            >
              {transcript}
            </Text>
          )}
          {teammateNotice && (
            <View className="mt-1 flex-row items-center gap-1">
              <Icon name="check" size={13} color="success-text" />
              <Text variant="caption" color="success-text" numberOfLines={1} className="shrink">
                {teammateNotice}
              </Text>
            </View>
          )}
        </View>
      </Pressable>
      <View className="absolute right-5 top-4">
        <PlayButton source={track.source} name={t("nameFrom", { name: title })} />
      </View>
      <View className="pl-20 pr-5">
        {voicemail.transcriptState === "failed" && (
          <RetryButton callId={call.id} job="transcript" className="my-2 self-start" />
        )}
        <InlinePlayer {...track} />
        {isSelected && <RowActions call={call} />}
      </View>
      <View className="absolute bottom-0 left-20 right-0 h-px bg-border" />
    </View>
  );
}

const VoicemailRow = memo(function VoicemailRow(props: CallRowProps): ReactElement | null {
  const { voicemail } = props.call;
  return voicemail && <RowContent {...props} voicemail={voicemail} />;
});

export function VoicemailList({ numberId }: { numberId: string | null }): ReactElement {
  const { t } = useTranslation("voicemail");
  const empty = <EmptyState icon="voicemail" title={t("emptyTitle")} message={t("emptyMessage")} />;
  return (
    <>
      <UnheardBar numberId={numberId} />
      <CallDayList params={{ numberId, state: "voicemail" }} Row={VoicemailRow} empty={empty} />
    </>
  );
}
