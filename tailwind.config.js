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
  // Absolute, because dev/ is a second project root that re-exports this file.
  content: ["app", "components", "lib"].map((directory) =>
    path.join(__dirname, directory, "**/*.{ts,tsx}"),
  ),
  presets: [require("nativewind/preset")],
  theme: {
    colors: { transparent: "transparent", ...Object.fromEntries([...solidColors, ...tintColors]) },
    extend: {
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
