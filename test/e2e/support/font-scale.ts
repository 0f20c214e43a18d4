import type { Page } from "@playwright/test";

import { TYPE_SCALE } from "@/constants/layout";

/** Android's largest font scale. */
const FONT_SCALE = 2;
const SCALE_LIMITS = [1.1, 1.2, 1.3, 1.4, 1.5];
const INPUT_TYPE_SIZE = [16, 20] as const;

function buildScaleRule(
  selector: string,
  [fontSize, lineHeight]: readonly [number, number],
): string {
  return `${selector}:not([data-max-font-scale="1"]) {
    font-size: calc(${fontSize}px * var(--font-scale)) !important;
    line-height: calc(${lineHeight}px * var(--font-scale)) !important;
  }`;
}

/** Enlarges text as a phone does, up to each `Text`'s own limit. */
export async function applyFontScale(page: Page): Promise<void> {
  const rules = [
    `:root { --font-scale: ${FONT_SCALE}; }`,
    ...SCALE_LIMITS.map((limit) => `[data-max-font-scale="${limit}"] { --font-scale: ${limit}; }`),
    ...Object.entries(TYPE_SCALE).map(([name, size]) => buildScaleRule(`.text-${name}`, size)),
    buildScaleRule(":is(input, textarea)", INPUT_TYPE_SIZE),
  ];
  await page.addStyleTag({ content: rules.join("\n") });
}
