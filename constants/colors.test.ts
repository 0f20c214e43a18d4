import { TONES } from "@/components/ui/tones";

import { COLORS, parseRgbChannels, TINT_OPACITY, TINT_SOURCES, type ColorName } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textChannels: number[], backgroundChannels: number[]): number {
  const luminances = [computeLuminance(textChannels), computeLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"] as const)("the %s scheme", (scheme) => {
  const getChannels = (name: ColorName): number[] => parseRgbChannels(COLORS[scheme][name]);

  it.each<[ColorName, ColorName]>([
    ["foreground", "background"],
    ["foreground", "fill-selected"],
    ["muted", "background"],
    ["muted", "surface"],
    ["muted", "fill"],
    ["primary-text", "fill"],
    ["on-primary", "primary"],
    ["on-primary", "danger"],
    ["on-warning", "warning"],
  ])("has legible %s text on %s", (textColor, backgroundColor) => {
    expect(
      computeContrast(getChannels(textColor), getChannels(backgroundColor)),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(["background", "surface"] as const)("over the %s", (baseColor) => {
    it.each(Object.keys(TINT_SOURCES) as (keyof typeof TINT_SOURCES)[])(
      "has legible text on the %s tint",
      (tone) => {
        const baseChannels = getChannels(baseColor);
        const tintChannels = getChannels(TINT_SOURCES[tone]).map(
          (channel, index) =>
            channel * TINT_OPACITY + (baseChannels[index] ?? 0) * (1 - TINT_OPACITY),
        );

        expect(
          computeContrast(getChannels(TONES[tone].color), tintChannels),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });
});
