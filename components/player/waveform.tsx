import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type GestureResponderEvent } from "react-native";

import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";
import { formatDuration } from "@/lib/format/duration";
import { seekPlayback, type PlaybackSource } from "@/lib/playback/playback-store";
import { usePlaybackPosition } from "@/lib/playback/use-playback";
import { resamplePeaks } from "@/lib/playback/waveform";

const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 28;
const STEP_SEC = 5;
const STEP_SEC_BY_KEY: Record<string, number> = {
  ArrowLeft: -STEP_SEC,
  ArrowRight: STEP_SEC,
  Home: -Infinity,
  End: Infinity,
};

export type AudioTrack = { source: PlaybackSource; durationSec: number; peaks: readonly number[] };

type BarsProps = { peaks: readonly number[]; barCount: number; playedBarCount: number };

const Bars = memo(function Bars({ peaks, barCount, playedBarCount }: BarsProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between" style={styles.bars}>
      {resamplePeaks(peaks, barCount).map((amplitude, index) => (
        <View
          key={index}
          className={joinClassNames(
            "w-[3px] rounded-full",
            index < playedBarCount ? "bg-primary-text" : "bg-connector",
          )}
          style={{ height: Math.max(MIN_BAR_HEIGHT, Math.round(amplitude * MAX_BAR_HEIGHT)) }}
        />
      ))}
    </View>
  );
});

/** The elapsed time, the seekable waveform and the total time. */
export function Waveform({ source, durationSec, peaks }: AudioTrack): ReactElement {
  const { t } = useTranslation("player");
  const [width, setWidth] = useState(0);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const playbackPositionSec = usePlaybackPosition(source);

  const clampPosition = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const positionSec = clampPosition(dragPositionSec ?? playbackPositionSec);
  const barCount = Math.floor(width / BAR_PITCH);
  const elapsed = formatDuration(positionSec);
  const total = formatDuration(durationSec);

  function getTouchPosition(event: GestureResponderEvent): number {
    return clampPosition((event.nativeEvent.locationX / Math.max(1, width)) * durationSec);
  }

  function seekBy(offsetSec: number): void {
    seekPlayback(source, clampPosition(positionSec + offsetSec));
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const offsetSec = STEP_SEC_BY_KEY[event.key];
    if (offsetSec === undefined) return;
    event.preventDefault();
    seekBy(offsetSec);
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text aria-hidden variant="caption" weight="semibold" color="primary-text" isTabular>
        {elapsed}
      </Text>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t("position")}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSec)}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t("positionValue", { elapsed, total })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBy(nativeEvent.actionName === "increment" ? STEP_SEC : -STEP_SEC)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={(event) => setDragPositionSec(getTouchPosition(event))}
        onResponderTerminate={() => setDragPositionSec(null)}
        onResponderRelease={(event) => {
          setDragPositionSec(null);
          seekPlayback(source, getTouchPosition(event));
        }}
        className="h-11 flex-1 justify-center web:cursor-pointer"
        {...(Platform.OS === "web" && { onKeyDown: handleKeyDown })}
      >
        <Bars
          peaks={peaks}
          barCount={barCount}
          playedBarCount={Math.round((positionSec / Math.max(1, durationSec)) * barCount)}
        />
      </View>
      <Text aria-hidden variant="caption" color="muted" isTabular>
        {total}
      </Text>
    </View>
  );
}

// `locationX` is relative to the touched view, so the bars must not receive touches.
const styles = StyleSheet.create({ bars: { pointerEvents: "none" } });
