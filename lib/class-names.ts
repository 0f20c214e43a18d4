import { clsx, type ClassValue } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

import { RADII, TYPE_SCALE } from "@/constants/layout";

// Without these groups, tailwind-merge reads `text-body` as a color and drops it beside `text-muted`.
const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { "font-size": [{ text: Object.keys(TYPE_SCALE) }] },
  },
});

/** Joins conditional class names. Of two conflicting classes, the later one applies. */
export function joinClassNames(...classNames: ClassValue[]): string {
  return mergeClassNames(clsx(classNames));
}
