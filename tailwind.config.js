const path = require("node:path");

const plugin = require("tailwindcss/plugin");

const { COLORS, TINT_OPACITY, TINT_SOURCES, buildColorVariables } = require("./constants/colors");
const { CONTENT_MAX_WIDTH, RADII, TYPE_SCALE } = require("./constants/layout");

const solidColors = Object.keys(COLORS.light).map((name) => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);
const tintColors = Object.entries(TINT_SOURCES).map(([name, source]) => [
  `${name}-tint`,
  `rgb(var(--color-${source}) / ${TINT_OPACITY})`,
]);
const fontSizes = Object.entries(TYPE_SCALE).map(([name, [fontSize, lineHeight]]) => [
  name,
  [`${fontSize}px`, `${lineHeight}px`],
]);
const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // NativeWind throws on the web with 'media'. The variables below follow the system scheme instead.
  darkMode: "class",
  // Without this, a hover style stays on the last element tapped on a touch screen.
  future: { hoverOnlyWhenSupported: true },
  // Absolute, because dev/ is a second project root that re-exports this file.
  content: ["app", "components", "lib"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  theme: {
    colors: { transparent: "transparent", ...Object.fromEntries([...solidColors, ...tintColors]) },
    extend: {
      // react-native-web's stack falls back to Arial on Linux, which has only two weights.
      fontFamily: {
        system: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui',
      },
      fontSize: Object.fromEntries(fontSizes),
      borderRadius: Object.fromEntries(radii),
      maxWidth: { content: `${CONTENT_MAX_WIDTH}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": buildColorVariables("light"),
        "@media (prefers-color-scheme: dark)": { ":root": buildColorVariables("dark") },
      }),
    ),
  ],
};
