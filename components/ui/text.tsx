import { createContext, useContext, type ReactElement } from "react";
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { adaptTextProps } from "./adapt-text-props";

const VARIANT_CLASS_NAMES = {
  hero: "text-hero font-bold tracking-[-0.5px]",
  title: "text-title font-bold tracking-[-0.3px]",
  heading: "text-heading font-semibold",
  rowTitle: "text-body font-semibold",
  body: "text-body",
  control: "text-control font-semibold",
  secondary: "text-secondary",
  caption: "text-caption",
  label: "text-label font-bold uppercase tracking-[0.6px]",
};

const COLOR_CLASS_NAMES = {
  foreground: "text-foreground",
  background: "text-background",
  muted: "text-muted",
  "primary-text": "text-primary-text",
  "success-text": "text-success-text",
  "warning-text": "text-warning-text",
  "danger-text": "text-danger-text",
  "violet-text": "text-violet-text",
  "cyan-text": "text-cyan-text",
  "on-primary": "text-on-primary",
  "on-warning": "text-on-warning",
};

const WEIGHT_CLASS_NAMES = {
  light: "font-light",
  regular: "font-normal",
  medium: "font-medium",
  semibold: "font-semibold",
  bold: "font-bold",
};

export type TextColor = keyof typeof COLOR_CLASS_NAMES;

export type TextProps = NativeTextProps & {
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  color?: TextColor;
  weight?: keyof typeof WEIGHT_CLASS_NAMES;
  /** Gives digits equal widths, for timers and counts. */
  isTabular?: boolean;
};

const IsNestedTextContext = createContext(false);

/** Defaults to body text in the foreground color. Inside another `Text`, it inherits instead. */
export function Text({
  variant,
  color,
  weight,
  isTabular,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  const isNested = useContext(IsNestedTextContext);
  return (
    <IsNestedTextContext.Provider value>
      <NativeText
        className={joinClassNames(
          !isNested && "text-body text-foreground web:font-system",
          variant && VARIANT_CLASS_NAMES[variant],
          color && COLOR_CLASS_NAMES[color],
          weight && WEIGHT_CLASS_NAMES[weight],
          className,
        )}
        style={[isTabular && styles.tabular, style]}
        {...adaptTextProps(textProps)}
      />
    </IsNestedTextContext.Provider>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ["tabular-nums"] } });
