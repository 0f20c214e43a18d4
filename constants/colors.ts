/** The app's only color literals. tailwind.config.js turns each into a CSS variable and a class. */

const LIGHT_COLORS = {
  background: "#F8FAFF",
  surface: "#FFFFFF",
  foreground: "#0D0F14",
  muted: "#636976",
  border: "#E2E8F0",
  "control-border": "#D9E1EC",
  "input-border": "#7793B9",
  fill: "#EAEFF7",
  "fill-selected": "#FFFFFF",
  connector: "#BCCADD",
  primary: "#0057FF",
  "primary-text": "#0055FA",
  success: "#00A97F",
  "success-text": "#007B5D",
  warning: "#FF9500",
  "warning-text": "#9F5D00",
  danger: "#ED0D00",
  "danger-text": "#D10B00",
  "violet-text": "#7740F4",
  cyan: "#06B6D4",
  "cyan-text": "#04768A",
  "on-primary": "#FFFFFF",
  "on-warning": "#0D0F14",
  navy: "#0D1F3C",
  scrim: "#000000",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  background: "#0D0F14",
  surface: "#161A24",
  foreground: "#F0F4FF",
  muted: "#8B95A8",
  border: "#1E2535",
  "control-border": "#2F3A54",
  "input-border": "#526590",
  fill: "#1E2535",
  "fill-selected": "#37435F",
  connector: "#37435F",
  primary: "#216CFF",
  "primary-text": "#4D8AFF",
  "success-text": "#00E5A8",
  warning: "#FFB340",
  "warning-text": "#FFB340",
  "danger-text": "#FF453A",
  "violet-text": "#9C73F7",
  "cyan-text": "#06B6D4",
};

export const COLORS: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const TINT_OPACITY = 0.1;

/** The color from which each `bg-<name>-tint` class is derived. */
export const TINT_SOURCES = {
  primary: "primary",
  success: "success",
  warning: "warning",
  danger: "danger",
  violet: "violet-text",
  cyan: "cyan",
} as const satisfies Record<string, ColorName>;

export function parseRgbChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Values are space-separated RGB channels, so that classes accept an opacity (`bg-scrim/50`). */
export function buildColorVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(COLORS[scheme]).map(([name, hexColor]) => [
      `--color-${name}`,
      parseRgbChannels(hexColor).join(" "),
    ]),
  );
}
