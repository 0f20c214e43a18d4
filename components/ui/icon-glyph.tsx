import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";

import { type GlyphProps, ICON_GLYPHS } from "./icon-names";

/** A separate iOS file keeps this font out of iOS, and the fonts of expo-symbols out of the web. */
export function IconGlyph({ name, size, color }: GlyphProps): ReactElement {
  return <MaterialIcons name={ICON_GLYPHS[name].material} size={size} color={color} />;
}
