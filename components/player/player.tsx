import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FieldError } from "@/components/ui/field-error";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getHitSlop } from "@/constants/layout";
import { cyclePlaybackSpeed, skipPlayback, usePlaybackStore } from "@/lib/playback/playback-store";
import { usePlayback } from "@/lib/playback/use-playback";

import { PlayButton } from "./play-button";
import { Waveform, type AudioTrack } from "./waveform";

const SKIP_SEC = 15;

type SkipButtonProps = { direction: "back" | "forward"; onPress: () => void };

function SkipButton({ direction, onPress }: SkipButtonProps): ReactElement {
  const { t } = useTranslation("player");
  return (
    <Pressable
      aria-label={t(direction === "back" ? "skipBack" : "skipForward", { seconds: SKIP_SEC })}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center rounded-field"
    >
      <Icon name={`skip-${direction}`} size={22} />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t("skipAmount", { seconds: SKIP_SEC })}
      </Text>
    </Pressable>
  );
}

/** The full player. `name` completes the play button's accessible name. */
export function Player({ name, ...track }: AudioTrack & { name?: string }): ReactElement {
  const { t } = useTranslation("player");
  const { source, durationSec } = track;
  const { errorMessage } = usePlayback(source);
  const speed = usePlaybackStore((state) => state.speed);

  return (
    <View className="gap-1">
      <Waveform {...track} />
      <View className="flex-row items-center">
        <View className="flex-1" />
        <View className="flex-row items-center gap-2">
          <SkipButton
            direction="back"
            onPress={() => skipPlayback(source, -SKIP_SEC, durationSec)}
          />
          <PlayButton source={source} name={name} variant="primary" size={48} />
          <SkipButton
            direction="forward"
            onPress={() => skipPlayback(source, SKIP_SEC, durationSec)}
          />
        </View>
        <View className="flex-1 items-end">
          <Pressable
            aria-label={t("speedLabel", { speed })}
            hitSlop={getHitSlop(32)}
            onPress={cyclePlaybackSpeed}
            className="min-h-8 min-w-11 items-center justify-center rounded-full border border-control-border"
          >
            <Text variant="secondary" weight="semibold" maxFontSizeMultiplier={1.3} isTabular>
              {t("speed", { speed })}
            </Text>
          </Pressable>
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}
