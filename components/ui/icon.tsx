import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { IconGlyph } from "./icon-glyph";
import type { IconName } from "./icon-names";

export type { IconName };

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = "foreground" }: IconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <IconGlyph name={name} size={size} color={colorValue} />
    </View>
  );
}
