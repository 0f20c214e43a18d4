import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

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
  isDestructive?: boolean;
};

/** The icon, label and detail that settings, switch and choice rows share. */
export function RowContent({
  label,
  detail,
  icon,
  tone,
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={isDestructive ? "danger" : tone} />)}
      <View className="flex-1">
        <Text
          variant="rowTitle"
          color={isDestructive ? "danger-text" : "foreground"}
          numberOfLines={2}
          className="text-left"
        >
          {label}
        </Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}
