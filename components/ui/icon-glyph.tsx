import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";

import { type GlyphProps, ICON_GLYPHS } from "./icon-names";

/** iOS has its own file, so that each bundle contains only its platform's icon library and fonts. */
export function IconGlyph({ name, size, color }: GlyphProps): ReactElement {
  return <MaterialIcons name={ICON_GLYPHS[name].material} size={size} color={color} />;
}
