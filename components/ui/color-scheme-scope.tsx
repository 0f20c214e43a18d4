import { vars } from "nativewind";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { buildColorVariables, type ColorScheme } from "@/constants/colors";
import { ColorSchemeContext } from "@/hooks/use-theme-colors";

const SCHEME_VARIABLES = {
  light: vars(buildColorVariables("light")),
  dark: vars(buildColorVariables("dark")),
};

type ColorSchemeScopeProps = ViewProps & { scheme: ColorScheme };

/** A view whose subtree uses `scheme` whatever the system setting, as the call screens do. */
export function ColorSchemeScope({
  scheme,
  style,
  ...viewProps
}: ColorSchemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext.Provider value={scheme}>
      <View style={[SCHEME_VARIABLES[scheme], style]} {...viewProps} />
    </ColorSchemeContext.Provider>
  );
}
