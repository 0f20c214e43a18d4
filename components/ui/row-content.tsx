import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import type { Tone } from "./tones";

export const ROW_CLASS_NAME = "min-h-[58px] flex-row items-center gap-3 px-4 py-2.5";

export type RowContentProps = {
  label: string;
  /** A string, or nested `Text` elements. */
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile, for example with an avatar. */
  leading?: ReactNode;
  /** Beside the text, or below it when both do not fit. */
  badge?: ReactNode;
  isDestructive?: boolean;
};

/** The icon, label and detail that settings, switch and choice rows share. */
export function RowContent({
  label,
  detail,
  icon,
  tone,
  leading,
  badge,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? "danger" : tone} />)}
      <View
        className={joinClassNames(
          "flex-1",
          Boolean(badge) && "flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1",
        )}
      >
        <View className="max-w-full">
          <Text
            variant="rowTitle"
            color={isDestructive ? "danger-text" : "foreground"}
            numberOfLines={2}
            className="text-left"
          >
            {label}
          </Text>
          {detail ? (
            <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
    </>
  );
}
