import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatDuration, formatTimer } from "@/lib/format/duration";
import { MAX_GREETING_SEC } from "@/lib/greetings";
import { CAN_OPEN_APP_SETTINGS, openAppSettings } from "@/lib/platform/app-settings";
import { playHaptic } from "@/lib/platform/haptics";
import type { VoiceRecorder } from "@/lib/platform/voice-recorder";
import { stopPlayback, usePlaybackStore } from "@/lib/playback/playback-store";

const LEVEL_BAR_COUNT = 32;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 32;

/** The latest input levels, moving from right to left. */
function LevelMeter({ peaks }: { peaks: number[] }): ReactElement {
  return (
    <View aria-hidden className="h-8 flex-row items-center gap-[3px]">
      {Array.from({ length: LEVEL_BAR_COUNT }, (_, index) => {
        const peak = peaks[peaks.length - LEVEL_BAR_COUNT + index];
        return (
          <View
            key={index}
            className={
              peak === undefined
                ? "w-[3px] rounded-full bg-connector"
                : "w-[3px] rounded-full bg-danger-text"
            }
            style={{ height: Math.max(MIN_BAR_HEIGHT, ((peak ?? 0) / 100) * MAX_BAR_HEIGHT) }}
          />
        );
      })}
    </View>
  );
}

type RecorderPanelProps = { recorder: VoiceRecorder; script: string; onUpload: () => void };

export function RecorderPanel({ recorder, script, onUpload }: RecorderPanelProps): ReactElement {
  const { t } = useTranslation(["greetings", "common"]);
  const isOnCall = usePlaybackStore((state) => state.isSuspended);
  const { status, startRecording, stopRecording } = recorder;
  const isRecording = status === "recording";
  const isBusy = status === "starting" || status === "stopping";

  // A recording that continued would hold the microphone and capture the call.
  useEffect(() => {
    if (isOnCall && isRecording) void stopRecording();
  }, [isOnCall, isRecording, stopRecording]);

  function toggleRecording(): void {
    playHaptic("impact");
    stopPlayback();
    void (isRecording ? stopRecording() : startRecording());
  }

  return (
    <>
      <View className="gap-1.5 rounded-card bg-primary-tint p-4">
        <Text variant="label" color="primary-text">
          {t("recorder.scriptLabel")}
        </Text>
        <Text>{script}</Text>
      </View>
      {status === "denied" && (
        <Banner
          icon="mic-off"
          title={t("recorder.deniedTitle")}
          message={
            CAN_OPEN_APP_SETTINGS ? t("recorder.deniedMessage") : t("recorder.deniedBrowserMessage")
          }
          action={
            CAN_OPEN_APP_SETTINGS
              ? { label: t("common:openSettings"), onPress: openAppSettings }
              : undefined
          }
        />
      )}
      {status === "failed" && <Banner tone="danger" message={t("recorder.failed")} />}
      {isOnCall && <Banner icon="call" message={t("recorder.onCall")} />}
      <View className="items-center gap-3">
        <LevelMeter peaks={isRecording ? recorder.peaks : []} />
        <Text variant="title" isTabular color={isRecording ? "foreground" : "muted"}>
          {formatTimer(isRecording ? recorder.durationSec : 0)}
        </Text>
        <IconButton
          icon={isRecording ? "stop" : "mic"}
          variant="danger"
          size={72}
          label={isRecording ? t("recorder.stop") : t("recorder.start")}
          disabled={isBusy || isOnCall}
          onPress={toggleRecording}
        />
        <Text variant="secondary" color="muted">
          {isRecording
            ? t("recorder.stopHint")
            : t("recorder.startHint", { duration: formatDuration(MAX_GREETING_SEC) })}
        </Text>
      </View>
      <Button
        label={t("recorder.upload")}
        icon="upload"
        variant="secondary"
        disabled={isRecording || isBusy}
        onPress={onUpload}
      />
    </>
  );
}
