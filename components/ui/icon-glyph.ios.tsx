import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";

import { type GlyphProps, ICON_GLYPHS } from "./icon-names";

// Material glyphs include padding and SF Symbols do not; this ratio gives both the same visual size.
const SF_SYMBOL_SCALE = 0.84;

export function IconGlyph({ name, size, color }: GlyphProps): ReactElement {
  return (
    <SymbolView name={ICON_GLYPHS[name].ios} size={size * SF_SYMBOL_SCALE} tintColor={color} />
  );
}
