import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useThemeColors } from "@/hooks/use-theme-colors";

import { ICON_GLYPHS, type IconName } from "./icon-names";

export type { IconName };

// Material glyphs include padding and SF Symbols do not; this ratio gives both the same visual size.
const SF_SYMBOL_SCALE = 0.84;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = "foreground" }: IconProps): ReactElement {
  const colorValue = useThemeColors()[color];
  const glyphs = ICON_GLYPHS[name];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {Platform.OS === "ios" ? (
        <SymbolView name={glyphs.ios} size={size * SF_SYMBOL_SCALE} tintColor={colorValue} />
      ) : (
        <MaterialIcons name={glyphs.material} size={size} color={colorValue} />
      )}
    </View>
  );
}
