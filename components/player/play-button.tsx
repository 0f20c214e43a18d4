import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { getHitSlop } from "@/constants/layout";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";
import { togglePlayback, type PlaybackSource } from "@/lib/playback/playback-store";
import { usePlayback, useStopPlaybackOnBlur } from "@/lib/playback/use-playback";

type PlayButtonProps = {
  source: PlaybackSource;
  /** Completes the accessible name, as in "Play recording". */
  name?: string;
  /** The tinted variant becomes solid while it plays. */
  variant?: "primary" | "tinted";
  size?: number;
};

export function PlayButton({
  source,
  name,
  variant = "tinted",
  size = 36,
}: PlayButtonProps): ReactElement {
  const { t } = useTranslation("player");
  const colors = useThemeColors();
  const { status } = usePlayback(source);
  useStopPlaybackOnBlur(source);

  const action = status === "playing" || status === "loading" ? "pause" : "play";
  const isSolid = variant === "primary" || action === "pause";
  return (
    <Pressable
      aria-label={name ? t(`${action}Named`, { name }) : t(action)}
      aria-busy={status === "loading"}
      hitSlop={getHitSlop(size)}
      onPress={() => togglePlayback(source)}
      className={joinClassNames(
        "items-center justify-center rounded-full",
        isSolid ? "bg-primary" : "bg-primary-tint",
      )}
      style={{ width: size, height: size }}
    >
      {status === "loading" ? (
        <ActivityIndicator aria-hidden size="small" color={colors["on-primary"]} />
      ) : (
        <Icon name={action} size={size * 0.6} color={isSolid ? "on-primary" : "primary-text"} />
      )}
    </Pressable>
  );
}
