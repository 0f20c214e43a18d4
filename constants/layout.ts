export const WIDE_LAYOUT_MIN_WIDTH = 1000;
export const SIDEBAR_WIDTH = 238;
export const CONTENT_MAX_WIDTH = 720;
export const MIN_TOUCH_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;

export const RADII = { badge: 6, field: 12, card: 16, bubble: 18, sheet: 20 } as const;

/** Font size and line height of each `text-<name>` class. */
export const TYPE_SCALE = {
  hero: [28, 34],
  title: [22, 28],
  heading: [17, 22],
  body: [15, 20],
  control: [14, 18],
  secondary: [13, 18],
  caption: [12, 16],
  label: [11, 14],
} as const;

/** Returns the `hitSlop` that extends a control of `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_TARGET_SIZE - size) / 2);
}
